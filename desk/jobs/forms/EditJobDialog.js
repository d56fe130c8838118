import { STOP_FIELDS, stopsOf } from "@tow/rules";
import { useChange } from "../../store/changes.js";
import FormDialog from "../../ui/FormDialog.js";
import { isEmpty } from "../../ui/formValues.js";
import { useWords } from "../../words/useWords.js";
import StopPicker from "./StopPicker.js";
import { useStopCheck } from "./stops.js";
import TripFields, { changesToTrip, readTrip } from "./TripFields.js";
import { useReferenceCheck } from "./useReferenceCheck.js";
import { useStops } from "./useStops.js";
import { useUnlessChanged } from "./useUnlessChanged.js";

/** Sends only what was changed here, and never over a colleague's edit that has not been shown. */
const EditJobDialog = ({ job, asTow, onClose }) => {
  const words = useWords();
  const changeJob = useChange("changeJob");
  const askIfReferenceOpen = useReferenceCheck();
  const editor = useStops(stopsOf(job), asTow);
  const askAboutStops = useStopCheck(editor);
  const unlessChanged = useUnlessChanged(job);

  const save = async (values) => {
    const changes = changesToTrip(job, readTrip(values, job));
    if (isEmpty(changes)) return;
    await askAboutStops(changes);
    const change = (body) => changeJob({ id: job.id, body });
    await unlessChanged(Object.keys(changes), (expected) =>
      askIfReferenceOpen({ ...changes, expected }, change),
    );
  };

  return (
    <FormDialog
      wide
      title={words.form.editOf(job.reference)}
      startsAt={asTow && STOP_FIELDS.dropoff.address}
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
