import { nextStep } from "@tow/rules";
import { serverNow } from "../../clock.js";
import { refusal } from "../../refusal.js";
import { useChange } from "../../store/changes.js";
import Field from "../../ui/Field.js";
import FormDialog from "../../ui/FormDialog.js";
import MessageField from "../../ui/MessageField.js";
import { useWords } from "../../words/useWords.js";
import DetailField from "./DetailField.js";

// The field holds whole minutes.
const SLACK_MS = 60_000;

/** The server would move an impossible time silently, so it is refused here. */
const readTime = (job, typed) => {
  if (!typed) return undefined;
  const at = new Date(typed);
  const isPossible =
    at > Date.parse(job.events.at(-1).at) - SLACK_MS && at < serverNow() + SLACK_MS;
  if (!isPossible) throw refusal("impossible_time", { field: "at" });
  return at.toISOString();
};

/** Records the step that was next when the dialog opened, so it is never a later one or another driver's. */
const RecordStepDialog = ({ job, onClose }) => {
  const words = useWords();
  const recordStep = useChange("recordStep");
  const toStatus = nextStep(job);
  const record = ({ reason, at, receivedBy }, { idempotencyKey }) => {
    const body = {
      toStatus,
      reason,
      receivedBy,
      at: readTime(job, at),
      assignmentSeq: job.assignmentSeq,
    };
    return recordStep({ id: job.id, body, idempotencyKey });
  };

  return (
    <FormDialog
      title={words.recordStep.title(words.status[toStatus])}
      submitLabel={words.recordStep.submit}
      onSubmit={record}
      onClose={onClose}
    >
      <p>{words.recordStep.effect(job.reference)}</p>
      <MessageField label={words.form.reason} name="reason" />
      <Field
        label={words.form.optional(words.recordStep.time)}
        name="at"
        type="datetime-local"
        required={false}
        hint={words.recordStep.timeHint}
      />
      {toStatus === "delivered" && <DetailField name="receivedBy" />}
    </FormDialog>
  );
};

export default RecordStepDialog;
