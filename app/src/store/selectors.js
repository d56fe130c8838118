import { createSelector } from "@reduxjs/toolkit";
import { hasReached, isActive, isCancelRequest, isSameStop, nextStop } from "@tow/rules";
import { itemsOf } from "./outbox.js";

const POSITION_LASTS_MS = 5 * 60_000;
const NO_FIX_AFTER_MS = 60_000;
const NONE = [];

const selectLane = (lane) =>
  createSelector([(state) => state.kept.outbox[lane]], (chunks) => itemsOf(lane, chunks));

export const selectSteps = selectLane("steps");
export const selectWaitingComments = selectLane("comments");
export const selectPoints = selectLane("points");

export const selectUnsent = createSelector(
  [selectSteps, selectWaitingComments, selectPoints],
  (steps, comments, points) => ({
    steps: steps.length,
    comments: comments.length,
    points: points.length,
    total: steps.length + comments.length + points.length,
  }),
);

const withSteps = (job, steps) => {
  const isAhead = (step) => step.jobId === job.id && !hasReached(job.status, step.toStatus);
  const waiting = isActive(job.status) ? steps.filter(isAhead) : NONE;
  return { ...job, status: waiting.at(-1)?.toStatus ?? job.status, waiting };
};

/** Jobs as the driver sees them: the server's, plus the steps that are still `waiting`. */
export const selectJobs = createSelector([(state) => state.kept.jobs, selectSteps], (jobs, steps) =>
  Object.values(jobs).map((job) => withSteps(job, steps)),
);

export const selectJob = (state, jobId) => selectJobs(state).find((job) => job.id === jobId);

export const selectActiveJob = (state) => selectJobs(state).findLast((job) => isActive(job.status));

/** Only once our server has failed to answer: not having asked yet is not being offline. */
export const selectIsOffline = ({ live }) => live.isReachable === false;

export const selectOnDuty = ({ kept: { shift } }) => shift.dutyWanted ?? shift.onDuty;

export const selectOffers = createSelector(
  [selectJobs, selectActiveJob, selectOnDuty],
  (jobs, activeJob, onDuty) =>
    jobs
      .filter((job) => onDuty && !activeJob && job.status === "offered" && !job.closedAs)
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

export const selectNotices = createSelector([(state) => state.kept.notices], (notices) =>
  notices.filter((notice) => !notice.isDismissed),
);

export const selectLastPoint = ({ kept }) =>
  kept.outbox.points.at(-1)?.items.at(-1) ?? kept.lastSentPoint;

/** The last known position, or null once it is too old to act on. */
export const selectPosition = (state, now) => {
  const fix = state.live.fix ?? selectLastPoint(state);
  return fix && now - fix.recordedAt < POSITION_LASTS_MS ? fix : null;
};

export const selectIsTracking = ({ session, kept }) =>
  session.phase === "signedIn" && kept.shift.trackingSince !== null;

/** Why this phone is not producing points, or null when it is. */
export const selectTrackingFault = (state, now) => {
  const { locationAccess, updatesStartedAt, hasStartFailed } = state.device;
  if (locationAccess !== "granted") return locationAccess;
  if (!selectIsTracking(state)) return selectOnDuty(state) ? "otherPhone" : "offDuty";
  const lastSign = Math.max(state.live.fix?.recordedAt ?? 0, updatesStartedAt ?? now);
  return hasStartFailed || now - lastSign > NO_FIX_AFTER_MS ? "noFix" : null;
};

/** The estimate for the job's next stop, and never one made for another. */
export const selectEstimate = (state, job) => {
  const estimate = state.kept.estimates[job.id];
  return estimate && isSameStop(estimate.stop, nextStop(job)) ? estimate : null;
};

export const stopsKeyOf = (job) =>
  [job.id, job.pickupLat, job.pickupLng, job.dropLat, job.dropLng].join();

export const selectRoute = ({ kept: { route } }, job) =>
  route?.stopsKey === stopsKeyOf(job) ? route.points : NONE;

export const selectWaybills = (state, jobId) => state.kept.waybills[jobId] ?? NONE;

/** The job's comments, each with its `state`: sent, pending or failed. */
export const selectThread = createSelector(
  [
    (state, jobId) => state.kept.threads[jobId]?.comments ?? NONE,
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
  [(state, jobId) => state.kept.threads[jobId]],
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
