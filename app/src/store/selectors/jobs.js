import { createSelector } from "@reduxjs/toolkit";
import { hasReached, isActive } from "@tow/rules";
import { selectSteps } from "./outbox.js";
import { selectOnDuty } from "./shift.js";

const NONE = [];

const withSteps = (job, steps) => {
  const isAhead = (step) => step.jobId === job.id && !hasReached(job.status, step.toStatus);
  const waiting = isActive(job.status) ? steps.filter(isAhead) : NONE;
  return { ...job, status: waiting.at(-1)?.toStatus ?? job.status, waiting };
};

/** Jobs as the driver sees them: the server's, plus the steps that are still `waiting`. */
export const selectJobs = createSelector(
  [(state) => state.persisted.jobs, selectSteps],
  (jobs, steps) => Object.values(jobs).map((job) => withSteps(job, steps)),
);

export const selectJob = (state, jobId) => selectJobs(state).find((job) => job.id === jobId);

export const selectActiveJob = (state) => selectJobs(state).findLast((job) => isActive(job.status));

export const selectOffers = createSelector(
  [selectJobs, selectActiveJob, selectOnDuty],
  (jobs, activeJob, onDuty) =>
    jobs
      .filter((job) => onDuty && !activeJob && job.status === "offered" && !job.closedAs)
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

export const selectWaybills = (state, jobId) => state.persisted.waybills[jobId] ?? NONE;
