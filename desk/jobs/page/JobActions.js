import { hasEnded, hasReached, isActive } from "@tow/rules";
import { openSheet } from "../../hashRoute.js";
import DialogButton from "../../ui/DialogButton.js";
import { useWords } from "../../words/useWords.js";
import CancelDialog from "../forms/CancelDialog.js";
import CorrectionDialog from "../forms/CorrectionDialog.js";
import EditJobDialog from "../forms/EditJobDialog.js";
import OfferDialog from "../forms/OfferDialog.js";
import ReassignDialog from "../forms/ReassignDialog.js";
import RecordStepDialog from "../forms/RecordStepDialog.js";

const JobActions = ({ job }) => {
  const words = useWords();
  const isHeld = isActive(job.status);
  const action = (dialog, label, look) => (
    <DialogButton dialog={dialog} look={look} job={job}>
      {label}
    </DialogButton>
  );
  const offer = job.offeredAt ? words.offer.again : words.offer.first;

  if (hasEnded(job.status)) {
    return (
      <div className="row">
        <button onClick={() => openSheet(job)}>{words.sheet.title}</button>
        {action(CorrectionDialog, words.correction.label)}
      </div>
    );
  }
  return (
    <div className="row">
      {!isHeld && action(OfferDialog, offer, job.attention.length > 0 ? "solid" : undefined)}
      {isHeld && action(RecordStepDialog, words.recordStep.submit)}
      {isHeld &&
        !hasReached(job.status, "delivered") &&
        action(ReassignDialog, words.reassign.submit)}
      {action(EditJobDialog, words.form.edit)}
      {action(CancelDialog, words.cancel.submit, "danger")}
    </div>
  );
};

export default JobActions;
