import { queued } from "../../store/persisted/outbox.js";
import { commentsFailed, commentsSending } from "../../store/runtime/live.js";
import { selectWaitingCommentIds } from "../../store/selectors/index.js";

export const retryComments = ({ store, scheduler }) => {
  scheduler.retryNow("sendComments");
  store.dispatch(commentsSending({ ids: selectWaitingCommentIds(store.getState()), road: "http" }));
};

/** Rejects if the comment cannot be stored. One whose id already waits is left alone. */
export const queueComment = async ({ store, clock, scheduler }, fields) => {
  const now = clock.now();
  const comment = { ...fields, sentAt: new Date(now).toISOString(), doubt: clock.doubt() };
  const { isSocketOpen } = store.getState().live;
  store.dispatch(
    isSocketOpen
      ? commentsSending({ ids: [comment.id], road: "socket" })
      : commentsFailed({ ids: [], now }),
  );
  await store.commit(
    (state) =>
      !selectWaitingCommentIds(state).includes(comment.id) &&
      queued({ lane: "comments", items: [comment] }),
  );
  // Those that failed before it go first, so that dispatch reads them in order.
  if (isSocketOpen) retryComments({ store, scheduler });
};
