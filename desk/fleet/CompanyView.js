import { api } from "../store/api.js";
import DialogButton from "../ui/DialogButton.js";
import Facts from "../ui/Facts.js";
import Field from "../ui/Field.js";
import FormDialog from "../ui/FormDialog.js";
import Section from "../ui/Section.js";
import { useWords } from "../words/useWords.js";
import { useSaveChanges } from "./useSaveChanges.js";

const CompanyDialog = ({ company, onClose }) => {
  const { fleet: words, form } = useWords();
  return (
    <FormDialog
      title={form.editOf(company.name)}
      submitLabel={form.save}
      onSubmit={useSaveChanges("changeCompany", company)}
      onClose={onClose}
    >
      <Field label={words.name} name="name" defaultValue={company.name} />
      <Field
        label={form.optional(words.phone)}
        name="phone"
        type="tel"
        required={false}
        defaultValue={company.phone}
      />
    </FormDialog>
  );
};

const CompanyView = () => {
  const words = useWords();
  const { data: company } = api.useCompanyQuery();
  return (
    <div className="pane narrow">
      <Section
        title={words.desk.views.company}
        heading="h2"
        action={
          <DialogButton dialog={CompanyDialog} company={company}>
            {words.form.edit}
          </DialogButton>
        }
      >
        <p className="muted">{words.company.purpose}</p>
        <Facts
          facts={[
            [words.fleet.name, company.name],
            [words.fleet.phone, company.phone ?? words.company.noPhone],
          ]}
        />
      </Section>
    </div>
  );
};

export default CompanyView;
