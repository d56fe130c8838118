import { useChange } from "../../store/changes.js";
import { useNow } from "../../store/selectors.js";
import Form from "../../ui/Form.js";
import Notice from "../../ui/Notice.js";
import { useWords } from "../../words/useWords.js";
import { textOf } from "./commentText.js";

const detailOf = (job, { kind, at, comment, eventId }, now, words) => {
  if (comment) return textOf(comment, words);
  if (kind === "silent") return words.flagDetails.silent(words.span((now - Date.parse(at)) / 1000));
  if (kind !== "wrong_place") return words.flagDetails[kind];
  const { toStatus, distanceToStopM } = job.events.find(({ id }) => id === eventId);
  return words.flagDetails.wrong_place(words.status[toStatus], words.distance(distanceToStopM));
};

/** One cause for attention. A flag of the server's stays until it is answered or settled here. */
const FlagNotice = ({ job, flag, onReply }) => {
  const words = useWords();
  const now = useNow();
  const settleFlag = useChange("settleFlag");
  const actions = flag.id && (
    <Form
      submitLabel={flag.kind === "comment" ? words.job.markRead : words.job.settle}
      look="outlined"
      onSubmit={() => settleFlag({ id: job.id, flagId: flag.id })}
      buttons={
        flag.comment && (
          <button type="button" onClick={() => onReply(flag)}>
            {words.job.reply}
          </button>
        )
      }
    />
  );

  return (
    <Notice action={actions}>
      <strong>{words.flags[flag.kind]}.</strong> {detailOf(job, flag, now, words)}
    </Notice>
  );
};

export default FlagNotice;
