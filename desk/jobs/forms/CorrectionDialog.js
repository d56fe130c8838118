import { fieldsWhere } from "@tow/rules";
import { refusal } from "../../refusal.js";
import { useChange } from "../../store/changes.js";
import FormDialog from "../../ui/FormDialog.js";
import { changesTo, isEmpty } from "../../ui/formValues.js";
import MessageField from "../../ui/MessageField.js";
import { useWords } from "../../words/useWords.js";
import DetailField, { readDetails } from "./DetailField.js";

const APPLIES = {
  cancelCode: (job) => job.status === "cancelled",
  receivedBy: (job) => job.service === "tow",
};

const CorrectionDialog = ({ job, onClose }) => {
  const { correction: words, form } = useWords();
  const correctJob = useChange("correctJob");
  const names = fieldsWhere((row) => row.isCorrectable && (APPLIES[row.field]?.(job) ?? true));
  const correct = (values, { idempotencyKey }) => {
    const changes = changesTo(job, readDetails(values, job));
    if (isEmpty(changes)) throw refusal("nothing_changed");
    return correctJob({ id: job.id, body: { ...changes, reason: values.reason }, idempotencyKey });
  };

  return (
    <FormDialog
      title={words.title(job.reference)}
      submitLabel={form.save}
      onSubmit={correct}
      onClose={onClose}
    >
      <p>{words.effect}</p>
      <MessageField label={form.reason} name="reason" />
      {names.map((name) => (
        <DetailField key={name} name={name} job={job} />
      ))}
    </FormDialog>
  );
};

export default CorrectionDialog;
