import { useEffect, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";
import Form from "../ui/Form.js";
import Loaded from "../ui/Loaded.js";
import Section from "../ui/Section.js";
import { api, useChange } from "../store/api.js";
import { draftChanged, draftSent, threadSeen } from "../store/records.js";
import { formatTime } from "../time.js";
import MessageField from "./MessageField.js";

const Thread = ({ job, comments, now }) => {
  const dispatch = useDispatch();
  const thread = useRef(null);
  useEffect(() => {
    thread.current.scrollTop = thread.current.scrollHeight;
  }, [comments]);

  useEffect(() => {
    if (!job.hasUnread) return undefined;
    const onView = (entries) => entries.at(-1).isIntersecting && dispatch(threadSeen(job.id));
    const observer = new IntersectionObserver(onView, { threshold: 0.9 });
    observer.observe(thread.current);
    return () => observer.disconnect();
  }, [dispatch, job.id, job.hasUnread]);

  return (
    <div ref={thread} className="thread stack" role="log" aria-label="Thread" tabIndex={0}>
      {comments.length === 0 && <p className="muted">No comments yet.</p>}
      {comments.map(({ id, authorType, body, sentAt }) => (
        <div key={id} className={`comment from-${authorType}`}>
          <p className="typed">{body}</p>
          <small className="muted">
            {authorType === "dispatch" ? "Dispatch" : job.driver?.displayName},{" "}
            {formatTime(sentAt, now)}
          </small>
        </div>
      ))}
    </div>
  );
};

const Comments = ({ job, now, messageRef }) => {
  const dispatch = useDispatch();
  const comments = api.useCommentsQuery(job.id);
  const addComment = useChange("addComment");
  const draft = useSelector((state) => state.drafts[job.id] ?? "");

  const send = async (body, { idempotencyKey }) => {
    await addComment({ id: job.id, body, idempotencyKey });
    dispatch(draftSent({ jobId: job.id, text: draft }));
  };

  return (
    <Section title="Comments">
      <Loaded queries={[comments]}>
        <Thread job={job} comments={comments.data} now={now} />
      </Loaded>
      <Form submitLabel="Send" onSubmit={send}>
        <MessageField
          ref={messageRef}
          label="Message"
          name="body"
          placeholder="Write to the driver"
          value={draft}
          onChange={({ target }) => dispatch(draftChanged({ jobId: job.id, text: target.value }))}
        />
      </Form>
    </Section>
  );
};

export default Comments;
