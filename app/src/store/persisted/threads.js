import { createPerJobSlice } from "./jobs.js";

const COMMENTS_KEPT = 300;

/** By job: the comments that the server has, in its order, and how far the driver has read. */
export const threads = createPerJobSlice("threads", {
  commentsReceived: (state, { payload: { jobId, comments } }) => {
    const thread = (state[jobId] ??= { comments: [], readUntil: "" });
    const isKnown = ({ id, receivedAt }) =>
      thread.comments.some((known) => known.id === id && known.receivedAt >= receivedAt);
    const fresh = comments.slice(-COMMENTS_KEPT).filter((comment) => !isKnown(comment));
    if (fresh.length === 0) return;
    thread.comments = [
      ...thread.comments.filter(({ id }) => !fresh.some((other) => other.id === id)),
      ...fresh,
    ]
      .sort((a, b) => Date.parse(a.receivedAt) - Date.parse(b.receivedAt))
      .slice(-COMMENTS_KEPT);
  },
  threadRead: (state, { payload: jobId }) => {
    const thread = state[jobId];
    if (thread?.comments.length > 0) thread.readUntil = thread.comments.at(-1).receivedAt;
  },
});

export const { commentsReceived, threadRead } = threads.actions;
