import { useChange } from "../../store/changes.js";
import FormDialog from "../../ui/FormDialog.js";
import MessageField from "../../ui/MessageField.js";
import { useWords } from "../../words/useWords.js";
import DetailField from "./DetailField.js";
import { useUnlessChanged } from "./useUnlessChanged.js";

const CancelDialog = ({ job, onClose }) => {
  const words = useWords();
  const cancelJob = useChange("cancelJob");
  const unlessChanged = useUnlessChanged(job);
  // An automatic offer passes from driver to driver by itself, which is no news.
  const watched = ["status", "assignmentSeq", ...(job.autoOffer ? [] : ["offeredAt"])];
  const cancel = ({ reason, cancelCode }) =>
    unlessChanged(watched, (expected) =>
      cancelJob({ id: job.id, body: { reason, code: cancelCode || undefined, expected } }),
    );

  return (
    <FormDialog
      title={words.cancel.title(job.reference)}
      submitLabel={words.cancel.submit}
      look="danger"
      onSubmit={cancel}
      onClose={onClose}
    >
      <p>{words.cancel.effect}</p>
      <MessageField label={words.form.reason} name="reason" />
      <DetailField name="cancelCode" />
    </FormDialog>
  );
};

export default CancelDialog;
