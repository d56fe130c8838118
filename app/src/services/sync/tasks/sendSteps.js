import { hasReached } from "@tow/rules";
import { noticeRaised } from "../../../store/persisted/notices.js";
import { settled } from "../../../store/persisted/outbox.js";
import { isSameAssignment, selectSteps } from "../../../store/selectors/index.js";
import { isSuccess } from "../../api/outcomes.js";
import { applyJob, fetchJob } from "../serverUpdates.js";

const noticeOfRefusal = (step, cause, job, at) => {
  // A cancellation or a hand-over has its own notice, with dispatch's reason.
  if (job && (job.status === "cancelled" || !isSameAssignment(job, step))) return null;
  const { id, jobId, reference, toStatus } = step;
  const code = job && hasReached(job.status, toStatus) ? "stepTakenElsewhere" : "stepRefused";
  return noticeRaised({ id, code, at, jobId, reference, toStatus, cause });
};

/** Sends the oldest waiting step, and removes it only once the server has ruled on it. */
export const sendSteps = ({ api, store, clock }) => ({
  isDue: () => selectSteps(store.getState()).length > 0,
  run: async () => {
    const [step] = selectSteps(store.getState());
    if (!(await api.checkTimeOf(step))) return false;
    const { id, jobId, assignmentSeq, toStatus, lat, lng } = step;
    const { at, isUncertain: timeUncertain } = clock.resolve(step);
    const data = { clientEventId: id, assignmentSeq, toStatus, at, timeUncertain, lat, lng };
    const removal = settled({ lane: "steps", id });
    const apply = (job) => [applyJob(job), removal];
    const outcome = await api.callInto(`POST /jobs/${jobId}/status`, apply, data);
    if (outcome.kind !== "refused") return isSuccess(outcome);
    // The job is fetched first, so that the screen never falls back to a status from before.
    if (!(await fetchJob({ api, store }, jobId))) return false;
    await store.commitBestEffort(({ persisted }) => [
      noticeOfRefusal(step, outcome.code, persisted.jobs[jobId], clock.now()),
      removal,
    ]);
    return true;
  },
});
