import Bubble from "../cards/Bubble.js";
import SystemComment from "../cards/SystemComment.js";

/** After a hand-over, a thread holds another driver's comments too. */
const Thread = ({ thread, driverId, onRetry }) =>
  thread.map((comment) =>
    comment.system ? (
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
