import { stopsOf } from "@tow/rules";
import { useRef } from "react";
import { refusal } from "../../refusal.js";
import { useChange } from "../../store/changes.js";
import FormDialog from "../../ui/FormDialog.js";
import { isEmpty } from "../../ui/formValues.js";
import { useWords } from "../../words/useWords.js";
import { describeDetails } from "../describeDetails.js";
import StopPicker from "./StopPicker.js";
import { useOffMapCheck } from "./stops.js";
import TripFields, { changesToTrip, readTrip } from "./TripFields.js";
import { useReferenceCheck } from "./useReferenceCheck.js";
import { useStops } from "./useStops.js";

const pick = (job, fields) => Object.fromEntries(fields.map((field) => [field, job[field]]));

/** Sends only what was changed here, and never over a colleague's edit that has not been shown. */
const EditJobDialog = ({ job, onClose }) => {
  const words = useWords();
  const changeJob = useChange("changeJob");
  const askIfOffMap = useOffMapCheck();
  const askIfReferenceOpen = useReferenceCheck();
  const editor = useStops(stopsOf(job));
  const seen = useRef(job);

  const save = async (values) => {
    const changes = changesToTrip(job, readTrip(values));
    if (isEmpty(changes)) return;
    await askIfOffMap(changes);
    const expected = pick(seen.current, Object.keys(changes));
    const change = (body) => changeJob({ id: job.id, body });
    await askIfReferenceOpen({ ...changes, expected }, change).catch((refused) => {
      if (refused.code !== "job_changed") throw refused;
      // The change may be this dialog's own, whose answer was lost.
      if (isEmpty(changesToTrip(refused.job, [changes]))) return;
      const theirs = pick(refused.job, refused.fields);
      seen.current = { ...seen.current, ...theirs };
      const lines = describeDetails(theirs, words).map(([name, text]) => `${name}: ${text}`);
      throw refusal("edited_meanwhile", { lines });
    });
  };

  return (
    <FormDialog
      wide
      title={words.form.editOf(job.reference)}
      submitLabel={words.form.save}
      onSubmit={save}
      onClose={onClose}
    >
      <div className="columns">
        <TripFields job={job} editor={editor} />
        <div className="stack">
          <StopPicker editor={editor} />
        </div>
      </div>
    </FormDialog>
  );
};

export default EditJobDialog;
