import Field from "../ui/Field.js";
import { useWords } from "../words/useWords.js";

/** The fields that a driver and the company have in common. `record` calls its name `nameField`. */
const NameAndPhone = ({ record, nameField }) => {
  const { fleet: words, form } = useWords();
  return (
    <>
      <Field label={words.name} name={nameField} defaultValue={record?.[nameField]} />
      <Field
        label={form.optional(words.phone)}
        name="phone"
        type="tel"
        required={false}
        defaultValue={record?.phone}
      />
    </>
  );
};

export default NameAndPhone;
