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

const Comment = ({ comment, now }) => {
  const words = useWords();
  const from = comment.system ? "system" : comment.authorType;
  return (
    <div className={`comment from-${from}`}>
      <p className="typed">
        {isCancelRequest(comment) && <strong>{words.flags.cancel_request}: </strong>}
        {textOf(comment, words)}
      </p>
      <small className="muted">
        {words.comments.authors[from] ?? comment.authorName}, {words.time(comment.sentAt, now)}{" "}
        {from === "dispatch" && <State of={receiptOf(comment)} />}
      </small>
    </div>
  );
};

/** Follows new comments, unless the reader has scrolled back. */
const Thread = ({ comments }) => {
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
        <Comment key={comment.id} comment={comment} now={now} />
      ))}
    </div>
  );
};

export default Thread;
