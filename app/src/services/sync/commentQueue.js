import { clockChanged } from "../../store/persisted/clock.js";
import { queued } from "../../store/persisted/outbox.js";
import { commentsFailed, commentsSending } from "../../store/runtime/live.js";
import { selectWaitingCommentIds } from "../../store/selectors/index.js";

export const retryComments = ({ store, scheduler }) => {
  scheduler.retryNow("sendComments");
  store.dispatch(
    commentsSending({ ids: selectWaitingCommentIds(store.getState()), transport: "http" }),
  );
};

/** Rejects if the comment cannot be stored. One whose id already waits is left alone. */
export const queueComment = async ({ store, clock, scheduler }, fields) => {
  const { at: sentAt, doubt } = clock.stamp();
  const { live, device, persisted } = store.getState();
  const { assignmentSeq } = persisted.jobs[fields.jobId] ?? {};
  const comment = { ...fields, assignmentSeq, sentAt, doubt };
  // Behind other apps no timer would notice that the acknowledgement never came.
  const isLive = live.isSocketOpen && device.isInFront;
  store.dispatch(
    isLive
      ? commentsSending({ ids: [comment.id], transport: "socket" })
      : commentsFailed({ ids: [], now: clock.now() }),
  );
  await store.commit(
    (state) =>
      !selectWaitingCommentIds(state).includes(comment.id) && [
        clockChanged(clock.snapshot()),
        queued({ lane: "comments", items: [comment] }),
      ],
  );
  // Those that failed before it go first, so that dispatch reads them in order.
  if (isLive) retryComments({ store, scheduler });
};
