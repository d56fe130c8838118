import Field from "../../ui/Field.js";
import { changesTo, isEmpty } from "../../ui/formValues.js";
import { useWords } from "../../words/useWords.js";
import StopFields from "./StopFields.js";
import { fieldsOfStop, PREFIXES, readStop } from "./stops.js";

/** A job's details from a form that holds `TripFields`, in groups that change as one. */
export const readTrip = (values) => [
  ...Object.keys(PREFIXES).map((kind) => fieldsOfStop(readStop(values, kind))),
  ...["reference", "vehicleDesc", "notes"].map((name) => ({ [name]: values[name] })),
  ...["contactName", "contactPhone"].map((name) => ({ [name]: values[name] || null })),
];

/** The details of `trip` that differ from the job's, as fields for the API. */
export const changesToTrip = (job, trip) =>
  Object.assign({}, ...trip.filter((detail) => !isEmpty(changesTo(job, detail))));

const TripFields = ({ job, editor }) => {
  const words = useWords();
  const needed = (name) => ({ name, label: words.fields[name], defaultValue: job?.[name] });
  const optional = (name) => ({
    ...needed(name),
    label: words.form.optional(words.fields[name]),
    required: false,
  });
  return (
    <div className="stack">
      <Field {...needed("reference")} />
      <StopFields editor={editor} />
      <Field {...needed("vehicleDesc")} />
      <div className="pair">
        <Field {...optional("contactName")} />
        <Field {...optional("contactPhone")} type="tel" />
      </div>
      <Field {...optional("notes")} as="textarea" rows={2} />
    </div>
  );
};

export default TripFields;
