import { useAccess } from "../../store/access.js";
import { useChange } from "../../store/changes.js";
import { useNow } from "../../store/selectors.js";
import Form from "../../ui/Form.js";
import Notice from "../../ui/Notice.js";
import { useWords } from "../../words/useWords.js";
import { nameDetails } from "../details.js";
import { textOf } from "./commentText.js";

const detailOf = (job, { kind, since, comment, eventId }, now, words) => {
  if (comment) return textOf(comment, words);
  const step = job.events.find(({ id }) => id === eventId);
  return words.flagDetails[kind]({
    isAutomatic: job.autoOffer,
    isAhead: Date.parse(since) > now,
    span: words.span(Math.max(0, now - Date.parse(since)) / 1000),
    time: words.time(since, now),
    step: step && words.status[step.toStatus],
    distance: step && words.distance(step.distanceToStopM),
    missed: step?.missed && nameDetails(step.missed, words),
  });
};

/** One cause for attention. It stays until its cause ends, or it is answered or settled here. */
const FlagNotice = ({ job, flag, onReply }) => {
  const words = useWords();
  const now = useNow();
  const settleFlag = useChange("settleFlag");
  const earlier = job.assignments.find(
    (held) => held.handedOverAt && held.seq === flag.assignmentSeq,
  );
  const actions = useAccess("dispatch") && (
    <Form
      submitLabel={flag.kind === "comment" ? words.job.markRead : words.job.settle}
      look="outlined"
      onSubmit={() => settleFlag({ id: job.id, flagId: flag.id })}
      buttons={
        (flag.comment || flag.eventId) && (
          <button type="button" onClick={() => onReply(flag)}>
            {words.job.reply}
          </button>
        )
      }
    />
  );

  return (
    <Notice action={actions}>
      <strong>
        {words.flags[flag.kind]}
        {earlier && ` (${earlier.driverName})`}.
      </strong>{" "}
      {detailOf(job, flag, now, words)}
    </Notice>
  );
};

export default FlagNotice;
