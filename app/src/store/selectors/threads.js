import { createSelector } from "@reduxjs/toolkit";
import { isCancelRequest } from "@tow/rules";
import { selectWaitingComments } from "./outbox.js";

const NONE = [];

/** The job's comments, each with its `state`: sent, pending or failed. */
export const selectThread = createSelector(
  [
    (state, jobId) => state.persisted.threads[jobId]?.comments ?? NONE,
    selectWaitingComments,
    (state) => state.live.sending,
    (_state, jobId) => jobId,
  ],
  (sent, waiting, sending, jobId) => [
    ...sent,
    ...waiting
      .filter((comment) => comment.jobId === jobId && !sent.some(({ id }) => id === comment.id))
      .map((comment) => ({
        ...comment,
        authorType: "driver",
        state: sending[comment.id] ? "pending" : "failed",
      })),
  ],
);

const isFromDispatch = (comment) => comment.authorType === "dispatch";

export const selectUnread = createSelector(
  [(state, jobId) => state.persisted.threads[jobId]],
  (thread) =>
    (thread?.comments ?? NONE).filter(
      (comment) => isFromDispatch(comment) && comment.receivedAt > thread.readUntil,
    ),
);

/** The driver's cancel request, until dispatch answers it. */
export const selectCancelRequest = (state, jobId) => {
  const last = selectThread(state, jobId).findLast(
    (comment) => isFromDispatch(comment) || isCancelRequest(comment),
  );
  return last && !isFromDispatch(last) ? last : null;
};
