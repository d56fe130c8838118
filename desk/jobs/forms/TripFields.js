import { changesTo, isEmpty } from "../../ui/formValues.js";
import SelectField from "../../ui/SelectField.js";
import { useWords } from "../../words/useWords.js";
import DetailField, { readDetails } from "./DetailField.js";
import StopFields from "./StopFields.js";
import { readStops } from "./stops.js";

/** A job's details from a form that holds `TripFields`, in groups that change as one. */
export const readTrip = (values, job) => [
  ...readStops(values),
  ...Object.entries(readDetails(values, job)).map(([name, value]) => ({ [name]: value })),
];

/** The details of `trip` that differ from the job's, as fields for the API. */
export const changesToTrip = (job, trip) =>
  Object.assign({}, ...trip.filter((detail) => !isEmpty(changesTo(job, detail))));

const TripFields = ({ job, editor, onTruckType }) => {
  const { job: words, service } = useWords();
  const detail = (name, props) => <DetailField name={name} job={job} {...props} />;
  return (
    <div className="stack">
      <div className="pair">
        {detail("reference")}
        {job?.service !== "tow" && (
          <SelectField
            label={words.service}
            name="service"
            options={service}
            value={editor.isTow ? "tow" : "roadside"}
            onChange={({ target }) => editor.setTow(target.value === "tow")}
          />
        )}
      </div>
      <StopFields editor={editor} />
      <div className="pair roomy">
        {detail("vehicleDesc")}
        {detail("truckType", {
          none: words.anyTruck,
          onChange: ({ target }) => onTruckType?.(target.value),
        })}
        {detail("contactName")}
        {detail("contactPhone")}
      </div>
      {detail("notes")}
      <div className="pair roomy">
        {detail("client")}
        {detail("requestedAt")}
        {detail("dueAt")}
        {detail("holdUntil", { hint: words.holdHint })}
      </div>
    </div>
  );
};

export default TripFields;
