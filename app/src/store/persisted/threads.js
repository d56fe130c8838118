import { createPerJobSlice } from "./jobs.js";
import { markUnchecked } from "./stream.js";

const COMMENTS_KEPT = 300;

// A restored server gives the same `seq` out again, so that only settles a tie.
const byArrival = (a, b) => Date.parse(a.receivedAt) - Date.parse(b.receivedAt) || a.seq - b.seq;

/**
 * By job: the `comments` that the server has had, in its order; the `readIds` of those that the driver
 * has read, last at `readAt`; and `isUnchecked` until it has been compared with a new epoch's.
 */
export const threads = createPerJobSlice(
  "threads",
  {
    commentsReceived: (state, { payload: { jobId, comments } }) => {
      if (comments.length === 0) return;
      const thread = (state[jobId] ??= { comments: [], readIds: [] });
      const isKnown = ({ id, receivedAt, readAt }) =>
        thread.comments.some(
          (known) => known.id === id && known.receivedAt >= receivedAt && (known.readAt || !readAt),
        );
      const fresh = comments.slice(-COMMENTS_KEPT).filter((comment) => !isKnown(comment));
      if (fresh.length === 0) return;
      const merged = new Map(
        [...thread.comments, ...fresh].map((comment) => [comment.id, comment]),
      );
      thread.comments = [...merged.values()].sort(byArrival).slice(-COMMENTS_KEPT);
    },
    commentsRead: (state, { payload: { jobId, ids, now } }) => {
      const thread = state[jobId];
      if (!thread || ids.every((id) => thread.readIds.includes(id))) return;
      thread.readIds = [...new Set([...thread.readIds, ...ids])].slice(-COMMENTS_KEPT);
      thread.readAt = now;
    },
    threadChecked: (state, { payload: { jobId, lostIds } }) => {
      const thread = state[jobId];
      if (!thread?.isUnchecked) return;
      thread.comments = thread.comments.filter(({ id }) => !lostIds.includes(id));
      delete thread.isUnchecked;
    },
  },
  (state) => markUnchecked(Object.values(state)),
);

export const { commentsReceived, commentsRead, threadChecked } = threads.actions;
