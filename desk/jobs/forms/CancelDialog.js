import { useChange } from "../../store/changes.js";
import FormDialog from "../../ui/FormDialog.js";
import MessageField from "../../ui/MessageField.js";
import { useWords } from "../../words/useWords.js";

const CancelDialog = ({ job, onClose }) => {
  const words = useWords();
  const cancelJob = useChange("cancelJob");
  return (
    <FormDialog
      title={words.cancel.title(job.reference)}
      submitLabel={words.cancel.submit}
      look="danger"
      onSubmit={(body) => cancelJob({ id: job.id, body })}
      onClose={onClose}
    >
      <p>{words.cancel.effect}</p>
      <MessageField label={words.form.reason} name="reason" />
    </FormDialog>
  );
};

export default CancelDialog;
