import { createPerJobSlice } from "./jobs.js";

const COMMENTS_KEPT = 300;

/** By job: the comments that the server has, in its order, and those that the driver has read. */
export const threads = createPerJobSlice("threads", {
  commentsReceived: (state, { payload: { jobId, comments } }) => {
    if (comments.length === 0) return;
    const thread = (state[jobId] ??= { comments: [], readIds: [] });
    const isKnown = ({ id, receivedAt, readAt }) =>
      thread.comments.some(
        (known) => known.id === id && known.receivedAt >= receivedAt && (known.readAt || !readAt),
      );
    const fresh = comments.slice(-COMMENTS_KEPT).filter((comment) => !isKnown(comment));
    if (fresh.length === 0) return;
    const merged = new Map([...thread.comments, ...fresh].map((comment) => [comment.id, comment]));
    thread.comments = [...merged.values()]
      .sort((a, b) => Date.parse(a.receivedAt) - Date.parse(b.receivedAt))
      .slice(-COMMENTS_KEPT);
  },
  commentsRead: (state, { payload: { jobId, ids } }) => {
    const thread = state[jobId];
    if (!thread || ids.length === 0) return;
    thread.readIds = [...new Set([...thread.readIds, ...ids])].slice(-COMMENTS_KEPT);
  },
});

export const { commentsReceived, commentsRead } = threads.actions;
