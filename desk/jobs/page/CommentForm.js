import { useDispatch, useSelector } from "react-redux";
import { isMismatch } from "../../refusal.js";
import { useChange } from "../../store/changes.js";
import { draftChanged, draftSent } from "../../store/drafts.js";
import Form from "../../ui/Form.js";
import MessageField from "../../ui/MessageField.js";
import SelectField from "../../ui/SelectField.js";
import { useWords } from "../../words/useWords.js";
import { nameOf } from "../holder.js";

/** Whom a message goes to. After a hand-over, each driver who has had the job can be chosen. */
const Addressee = ({ job, seq, onChange }) => {
  const { comments: words } = useWords();
  const drivers = useSelector((state) => state.drivers);
  const names = { [job.assignmentSeq]: job.endedAt ? words.nobody : words.nextDriver };
  for (const held of job.assignments) {
    const name = nameOf(held, drivers);
    names[held.seq] = held.handedOverAt ? words.earlierDriver(name) : name;
  }
  if (job.assignmentSeq === 1)
    return (
      <small className="muted">
        {words.to}: <b>{names[1]}</b>
      </small>
    );
  const choose = ({ target }) => onChange(Number(target.value));
  return <SelectField label={words.to} options={names} value={seq} onChange={choose} />;
};

const CommentForm = ({ job, comments, messageRef }) => {
  const words = useWords();
  const dispatch = useDispatch();
  const addComment = useChange("addComment");
  const { text = "", assignmentSeq, flagId } = useSelector((state) => state.drafts[job.id]) ?? {};
  const change = (changes) => dispatch(draftChanged({ jobId: job.id, ...changes }));
  const seq = assignmentSeq ?? job.assignmentSeq;
  // A message settles only the flag that it is said to answer, which its addressee raised.
  const answerable = job.attention
    .filter((flag) => flag.assignmentSeq === seq)
    .filter(({ id, kind }) => kind === "cancel_request" || (id === flagId && kind !== "comment"));

  const send = async ({ body }, { idempotencyKey }) => {
    const settles = answerable.map(({ id }) => id).filter((id) => id === flagId);
    const call = { id: job.id, body: { body, settles, assignmentSeq }, idempotencyKey };
    await addComment(call).catch((refused) => {
      // A reply whose answer was lost has settled its flag, so its repeat differs in that alone.
      const first = isMismatch(refused) && comments?.find(({ id }) => id === refused.id);
      if (first?.body !== body || first.assignmentSeq !== seq) throw refused;
    });
    dispatch(draftSent({ job, text }));
  };

  return (
    <Form submitLabel={words.comments.send} onSubmit={send}>
      <Addressee job={job} seq={seq} onChange={(chosen) => change({ assignmentSeq: chosen })} />
      <MessageField
        ref={messageRef}
        label={words.comments.message}
        name="body"
        placeholder={words.comments.placeholder}
        value={text}
        onChange={({ target }) => change({ text: target.value })}
      />
      {answerable.map(({ id, kind }) => (
        <label key={id} className="choice">
          <input
            type="checkbox"
            checked={id === flagId}
            onChange={({ target }) => change({ flagId: target.checked ? id : null })}
          />
          {words.comments.answers(words.flags[kind])}
        </label>
      ))}
    </Form>
  );
};

export default CommentForm;
