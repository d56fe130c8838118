import { createSelector } from "@reduxjs/toolkit";
import { asWorked, hasEnded, hasReached, isActive, nextStep, stepsOf } from "@tow/rules";
import { newestFirst } from "../persisted/history.js";
import { selectSteps } from "./outbox.js";
import { selectOnDuty } from "./shift.js";

const NONE = [];

/** A job that is handed over and comes back is a new assignment, and nothing carries over. */
export const isSameAssignment = (a, b) => a.assignmentSeq === b.assignmentSeq;

export const assignmentKeyOf = (job) => job && `${job.id} ${job.assignmentSeq}`;

/** A restore can make a tow a roadside job again, which has no place for the tow's steps. */
export const isStepOf = (job, step) => stepsOf(job).some(({ status }) => status === step.toStatus);

const withSteps = (job, steps) => {
  const isAhead = (step) =>
    step.jobId === job.id &&
    isSameAssignment(step, job) &&
    isStepOf(job, step) &&
    !hasReached(job.status, step.toStatus);
  const waiting = isActive(job.status) ? steps.filter(isAhead) : NONE;
  const last = waiting.at(-1);
  const endedAt = last?.toStatus === "completed" ? last.at : job.endedAt;
  const receivedBy = job.receivedBy ?? waiting.find((step) => step.receivedBy)?.receivedBy ?? null;
  return { ...job, status: last?.toStatus ?? job.status, endedAt, receivedBy, waiting };
};

/** Jobs as the driver sees them: the server's, plus the steps that are still `waiting`. */
export const selectJobs = createSelector(
  [(state) => state.persisted.jobs, selectSteps],
  (jobs, steps) => Object.values(jobs).map((job) => withSteps(job, steps)),
);

/** Jobs that this driver was on and the server no longer gives them, as they were last shown. */
export const selectLostJobs = (state) => state.persisted.lost.jobs;

export const selectLostJob = (state, jobId) => selectLostJobs(state).find(({ id }) => id === jobId);

export const selectJob = (state, jobId) =>
  selectJobs(state).find(({ id }) => id === jobId) ?? selectLostJob(state, jobId);

export const selectActiveJob = (state) => selectJobs(state).findLast((job) => isActive(job.status));

/** The step that the driver seems to have forgotten, until it is taken. */
export const selectReminder = (state) => {
  const [job, { shown }] = [selectActiveJob(state), state.persisted.reminder];
  return job && shown?.jobId === job.id && shown.toStatus === nextStep(job) ? shown : null;
};

/** A job with steps or comments that the server, in its new epoch, may turn out to lack. */
export const selectUncheckedJob = (state) => {
  const { jobs, threads } = state.persisted;
  // An offer has a thread if this driver had the job before.
  const wasHeld = ({ id, status }) =>
    status !== "offered" || (threads[id] && !selectLostJob(state, id));
  return Object.values(jobs).find(
    (job) => (job.isUnchecked || threads[job.id]?.isUnchecked) && wasHeld(job),
  );
};

export const isOpenOffer = (job) => job.status === "offered" && !job.closedAs;

export const selectOffers = createSelector(
  [selectJobs, selectActiveJob, selectOnDuty],
  (jobs, activeJob, onDuty) =>
    jobs
      .filter((job) => onDuty && !activeJob && isOpenOffer(job))
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

/** Ended jobs as they were worked, newest first, with those still to be sent. Null until known. */
export const selectHistory = createSelector(
  [selectJobs, (state) => state.persisted.history],
  (jobs, fetched) => {
    const recent = jobs.filter((job) => hasEnded(job.status));
    if (!fetched && recent.length === 0) return null;
    const isOutdated = (old) =>
      jobs.some(
        (job) => job.id === old.id && job.status !== "offered" && job.revision >= old.revision,
      );
    const older = (fetched ?? NONE).filter((job) => !isOutdated(job));
    const isListed = (job) => older.some(({ id }) => id === job.id);
    return [
      ...recent.filter((job) => !isListed(job)),
      ...older.map((job) => ({ ...job, waiting: NONE })),
    ]
      .map(asWorked)
      .sort(newestFirst);
  },
);

export const selectEndedJob = (state, jobId) =>
  selectHistory(state)?.find(({ id }) => id === jobId);

export const selectWaybills = (state, jobId) => state.persisted.waybills[jobId] ?? NONE;

export const selectDownload = (state, waybillId) => state.live.downloads[waybillId];
