import { api } from "../store/api.js";
import DialogButton from "../ui/DialogButton.js";
import Facts from "../ui/Facts.js";
import Section from "../ui/Section.js";
import { useWords } from "../words/useWords.js";
import NameAndPhone from "./NameAndPhone.js";
import { EditDialog } from "./RecordDialogs.js";

const CompanyDialog = ({ company, onClose }) => (
  <EditDialog change="changeCompany" record={company} name={company.name} onClose={onClose}>
    <NameAndPhone record={company} nameField="name" />
  </EditDialog>
);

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
