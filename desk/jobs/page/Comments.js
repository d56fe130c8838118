import { useDispatch, useSelector } from "react-redux";
import { api } from "../../store/api.js";
import { useChange } from "../../store/changes.js";
import { draftChanged, draftSent } from "../../store/drafts.js";
import Form from "../../ui/Form.js";
import Loaded from "../../ui/Loaded.js";
import MessageField from "../../ui/MessageField.js";
import Section from "../../ui/Section.js";
import { useWords } from "../../words/useWords.js";
import Thread from "./Thread.js";
import { useMarkRead } from "./useMarkRead.js";

const Comments = ({ job, messageRef, answeredId, onAnswer }) => {
  const words = useWords();
  const dispatch = useDispatch();
  const comments = api.useCommentsQuery(job.id);
  const addComment = useChange("addComment");
  const draft = useSelector((state) => state.drafts[job.id] ?? "");
  const { threadRef, markAllRead } = useMarkRead(job, comments.data);
  // A message settles only the flag that it is said to answer.
  const answerable = job.attention.filter(
    ({ id, kind }) => kind === "cancel_request" || (id === answeredId && kind !== "comment"),
  );

  const send = async ({ body }, { idempotencyKey }) => {
    const settles = answerable.map(({ id }) => id).filter((id) => id === answeredId);
    await addComment({ id: job.id, body: { body, settles }, idempotencyKey });
    dispatch(draftSent({ jobId: job.id, text: draft }));
  };

  return (
    <Section title={words.comments.title}>
      <div className="stack" onClick={markAllRead} onKeyDown={markAllRead}>
        <Loaded queries={[comments]}>
          <div ref={threadRef}>
            <Thread comments={comments.data} />
          </div>
        </Loaded>
        <Form submitLabel={words.comments.send} onSubmit={send}>
          <MessageField
            ref={messageRef}
            label={words.comments.message}
            name="body"
            placeholder={words.comments.placeholder}
            value={draft}
            onChange={({ target }) => dispatch(draftChanged({ jobId: job.id, text: target.value }))}
          />
          {answerable.map(({ id, kind }) => (
            <label key={id} className="choice">
              <input
                type="checkbox"
                checked={id === answeredId}
                onChange={({ target }) => onAnswer(target.checked ? id : null)}
              />
              {words.comments.answers(words.flags[kind])}
            </label>
          ))}
        </Form>
      </div>
    </Section>
  );
};

export default Comments;
