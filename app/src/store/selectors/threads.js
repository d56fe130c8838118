import { createSelector } from "@reduxjs/toolkit";
import { isCancelRequest } from "@tow/rules";
import { isSameAssignment } from "./jobs.js";
import { selectWaitingComments } from "./outbox.js";

const NONE = [];

const selectSentComments = ({ persisted: { threads, history } }, jobId) =>
  threads[jobId]?.comments ?? history?.find(({ id }) => id === jobId)?.comments ?? NONE;

/** The job's comments, each with its `state`: sent, pending or failed. */
export const selectThread = createSelector(
  [selectSentComments, selectWaitingComments, (state) => state.live.sending, (_state, id) => id],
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

export const isFromDispatch = (comment) => comment.authorType === "dispatch";

export const selectDriverId = ({ session }) => (session.driver ?? session.lastDriver)?.id;

/** One to an earlier driver is only context. `readAt` is for one that was read on another phone. */
export const unreadIn = (thread, driverId) =>
  (thread?.comments ?? NONE)
    .filter((comment) => isFromDispatch(comment) && (comment.addresseeId ?? driverId) === driverId)
    .filter(({ id, readAt }) => !readAt && !thread.readIds.includes(id));

export const selectUnread = createSelector(
  [(state, jobId) => state.persisted.threads[jobId], selectDriverId],
  unreadIn,
);

/** The driver's cancel request, from the tap until dispatch settles it. */
export const selectCancelRequest = (state, jobId) => {
  const job = state.persisted.jobs[jobId];
  if (!job) return null;
  const isWaiting = (comment) =>
    comment.state === "sent"
      ? comment.id === job.cancelRequestId
      : isCancelRequest(comment) && isSameAssignment(comment, job);
  return selectThread(state, jobId).findLast(isWaiting) ?? null;
};

export const selectDraft = (state, jobId) => state.persisted.drafts[jobId] ?? "";
