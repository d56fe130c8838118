import { hasEnded } from "@tow/rules";
import { jobsForgotten } from "../../../store/persisted/jobs.js";
import { selectSteps, selectWaitingComments } from "../../../store/selectors/index.js";

const ENDED_KEPT_MS = 12 * 3_600_000;

const selectSpentJobIds = (state, now) => {
  const waiting = [...selectSteps(state), ...selectWaitingComments(state)];
  const isSpent = (job) =>
    job.status === "offered"
      ? Date.parse(job.offerExpiresAt) <= now
      : // From when the server heard of the end, or a late answer could bring the job back.
        hasEnded(job.status) &&
        Date.parse(job.updatedAt) + ENDED_KEPT_MS <= now &&
        !waiting.some(({ jobId }) => jobId === job.id);
  return Object.values(state.persisted.jobs)
    .filter(isSpent)
    .map((job) => job.id);
};

/** Forgets offers that have expired and jobs that ended a while ago, so that storage stays small. */
export const evictJobs = ({ store, clock }) => ({
  isDue: () => selectSpentJobIds(store.getState(), clock.now()).length > 0,
  run: () =>
    store.commitBestEffort((state) => jobsForgotten(selectSpentJobIds(state, clock.now()))),
});
