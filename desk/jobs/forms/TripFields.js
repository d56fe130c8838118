import { DETAILS, STOP_FIELDS } from "@tow/rules";
import Field from "../../ui/Field.js";
import { changesTo, isEmpty } from "../../ui/formValues.js";
import { useWords } from "../../words/useWords.js";
import StopFields from "./StopFields.js";
import { readStop } from "./stops.js";

/** A job's details from a form that holds `TripFields`, in groups that change as one. */
export const readTrip = (values) => [
  ...Object.keys(STOP_FIELDS).map((kind) => readStop(values, kind)),
  ...DETAILS.filter(({ field, stop }) => !stop && field in values).map(({ field }) => ({
    [field]: values[field] || null,
  })),
];

/** The details of `trip` that differ from the job's, as fields for the API. */
export const changesToTrip = (job, trip) =>
  Object.assign({}, ...trip.filter((detail) => !isEmpty(changesTo(job, detail))));

const TripFields = ({ job, editor }) => {
  const words = useWords();
  const detail = (name) => {
    const required = Boolean(DETAILS.find(({ field }) => field === name).isRequired);
    const label = required ? words.fields[name] : words.form.optional(words.fields[name]);
    return { name, label, required, defaultValue: job?.[name] };
  };
  return (
    <div className="stack">
      <Field {...detail("reference")} />
      <StopFields editor={editor} />
      <Field {...detail("vehicleDesc")} />
      <div className="pair">
        <Field {...detail("contactName")} />
        <Field {...detail("contactPhone")} type="tel" />
      </div>
      <Field {...detail("notes")} as="textarea" rows={2} />
    </div>
  );
};

export default TripFields;
