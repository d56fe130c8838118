import { hasReached } from "@tow/rules";
import { stepSetAside } from "../../../store/persisted/lost.js";
import { noticeRaised, noticesUndone } from "../../../store/persisted/notices.js";
import { settled } from "../../../store/persisted/outbox.js";
import {
  isSameAssignment,
  isStepOf,
  selectLostJob,
  selectSteps,
} from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { fetchJob } from "../fetches.js";
import { applyJob } from "../serverUpdates.js";

const noticeOfRefusal = (step, cause, job, at) => {
  // A job that was cancelled, handed over or lost has its own notice.
  if (step.wasLate) return null;
  if (job && (job.status === "cancelled" || job.isLost || !isSameAssignment(job, step)))
    return null;
  const { id, jobId, reference, toStatus } = step;
  const code = job && hasReached(job.status, toStatus) ? "stepTakenElsewhere" : "stepRefused";
  return noticeRaised({ id, code, at, jobId, reference, toStatus, cause });
};

const bodyOf = (
  { id, jobId: _jobId, reference: _reference, wasLate: _wasLate, doubt, ...step },
  clock,
) => {
  const { at, isUncertain } = clock.resolve({ at: step.at, doubt });
  return { ...step, clientEventId: id, at, timeUncertain: step.timeUncertain || isUncertain };
};

/** Sends the oldest waiting step, and removes it only once the server has ruled on it. */
export const sendSteps = ({ api, store, clock }) => ({
  isDue: () => selectSteps(store.getState()).length > 0,
  run: async () => {
    const [step] = selectSteps(store.getState());
    if (!(await api.checkTimeOf(step))) return false;
    const { id, jobId } = step;
    const removal = settled({ lane: "steps", id });
    const apply = (job) => [applyJob(job), stepSetAside(step), noticesUndone([id]), removal];
    const outcome = await api.callInto(`POST /jobs/${jobId}/status`, apply, bodyOf(step, clock));
    if (outcome.kind !== "refused") return isSuccess(outcome);
    // The job is fetched first, so that the screen never falls back to a status from before.
    if (!isFinal(await fetchJob({ api, store }, jobId))) return false;
    await store.commitBestEffort((state) => {
      // A restored server has first to be sent the steps before it.
      if (selectSteps(state)[0].id !== id) return null;
      const job = selectLostJob(state, jobId) ?? state.persisted.jobs[jobId];
      return [
        noticeOfRefusal(step, outcome.code, job, clock.now()),
        job && outcome.code === "job_cancelled" && stepSetAside({ ...step, wasLate: true }),
        job && !isStepOf(job, step) && stepSetAside(step),
        removal,
      ];
    });
    return true;
  },
});
