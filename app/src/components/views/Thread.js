import { isSystemComment } from "@tow/rules";
import Bubble from "../cards/Bubble.js";
import SystemComment from "../cards/SystemComment.js";

// A comment that the first release stored has its prefix, but no code.
const isAutomatic = (comment) => ("system" in comment ? comment.system : isSystemComment(comment));

/** After a hand-over, a thread holds another driver's comments too. */
const Thread = ({ thread, driverId, onRetry }) =>
  thread.map((comment) =>
    isAutomatic(comment) ? (
      <SystemComment key={comment.id} comment={comment} />
    ) : (
      <Bubble
        key={comment.id}
        comment={comment}
        isOwn={comment.state !== "sent" || comment.authorId === driverId}
        onRetry={onRetry}
      />
    ),
  );

export default Thread;
