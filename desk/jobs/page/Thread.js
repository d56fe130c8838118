import { isCancelRequest } from "@tow/rules";
import { useLayoutEffect, useRef } from "react";
import { useNow } from "../../store/selectors.js";
import State from "../../ui/State.js";
import { useWords } from "../../words/useWords.js";
import { textOf } from "./commentText.js";

const NEAR_END_PX = 40;

const receiptOf = ({ deliveredAt, readAt }) => {
  if (readAt) return "read";
  return deliveredAt ? "onPhone" : "undelivered";
};

const Comment = ({ job, comment, now }) => {
  const words = useWords();
  const from = comment.system ? "system" : comment.authorType;
  const author = (!comment.system && comment.authorName) || words.comments.authors[from];
  const addressee =
    from === "dispatch" &&
    job.assignmentSeq > 1 &&
    job.assignments.find(({ seq }) => seq === comment.assignmentSeq);
  return (
    <div className={`comment from-${from}`}>
      <p className="typed">
        {isCancelRequest(comment) && <strong>{words.flags.cancel_request}: </strong>}
        {textOf(comment, words)}
      </p>
      <small className="muted">
        {addressee ? words.comments.fromTo(author, addressee.driverName) : author},{" "}
        {words.time(comment.sentAt, now)}{" "}
        {comment.timeUncertain && <span className="error">{words.log.uncertain} </span>}
        {from === "dispatch" && <State of={receiptOf(comment)} />}
      </small>
    </div>
  );
};

/** Follows new comments, unless the reader has scrolled back. */
const Thread = ({ job, comments }) => {
  const words = useWords();
  const now = useNow();
  const box = useRef(null);
  const isAtEnd = useRef(true);
  useLayoutEffect(() => {
    if (isAtEnd.current) box.current.scrollTop = box.current.scrollHeight;
  }, [comments]);
  const onScroll = ({ target }) => {
    isAtEnd.current = target.scrollHeight - target.scrollTop - target.clientHeight < NEAR_END_PX;
  };

  return (
    <div
      ref={box}
      className="thread stack"
      role="log"
      aria-label={words.comments.thread}
      tabIndex={0}
      onScroll={onScroll}
    >
      {comments.length === 0 && <p className="muted">{words.comments.none}</p>}
      {comments.map((comment) => (
        <Comment key={comment.seq} job={job} comment={comment} now={now} />
      ))}
    </div>
  );
};

export default Thread;
