import Field from "./Field.js";

/** A choice among `options`, which are names by value. */
const SelectField = ({ options, ...field }) => (
  <Field as="select" {...field}>
    {Object.entries(options).map(([value, name]) => (
      <option key={value} value={value}>
        {name}
      </option>
    ))}
  </Field>
);

export default SelectField;
