import { getCountries } from "libphonenumber-js";
import NameAndPhone from "../fleet/NameAndPhone.js";
import { EditDialog } from "../fleet/RecordDialogs.js";
import Field from "../ui/Field.js";
import { useAskFirst } from "../ui/Question.js";
import SelectField from "../ui/SelectField.js";
import { useWords } from "../words/useWords.js";

export const PERIODS = ["keepPositionsDays", "keepContactsDays"];

const CompanyDialog = ({ company, onClose }) => {
  const { company: words, form, country, locale } = useWords();
  const askFirst = useAskFirst();
  const countries = getCountries()
    .map((code) => [code, country(code)])
    .sort(([, a], [, b]) => a.localeCompare(b, locale));

  const read = async (values) => {
    const record = { ...values, country: values.country || null };
    for (const name of PERIODS) {
      const days = values[name] ? Number(values[name]) : null;
      const isShorter = (days ?? Infinity) < (company[name] ?? Infinity);
      if (isShorter) await askFirst(words[name].warning(words.days(days)));
      record[name] = days;
    }
    return record;
  };

  return (
    <EditDialog
      change="changeCompany"
      record={company}
      name={company.name}
      read={read}
      onClose={onClose}
    >
      <NameAndPhone record={company} nameField="name" />
      <SelectField
        label={form.optional(words.country)}
        name="country"
        required={false}
        options={{ "": "", ...Object.fromEntries(countries) }}
        defaultValue={company.country ?? ""}
        hint={words.countryHint}
      />
      {PERIODS.map((name) => (
        <Field
          key={name}
          label={words[name].label}
          name={name}
          type="number"
          min={1}
          required={false}
          defaultValue={company[name]}
          hint={words.periodHint}
        />
      ))}
    </EditDialog>
  );
};

export default CompanyDialog;
