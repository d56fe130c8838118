import { hasReached } from "@tow/rules";
import { noticeRaised } from "../../../store/persisted/notices.js";
import { settled } from "../../../store/persisted/outbox.js";
import { refetchWanted } from "../../../store/runtime/live.js";
import { selectSteps } from "../../../store/selectors/index.js";
import { WORDS } from "../../../words.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { applyJob, fetchJob } from "../serverUpdates.js";

const noticeOfRefusal = (step, outcome, job) => {
  // The cancellation has its own notice, with dispatch's reason.
  if (job?.status === "cancelled") return null;
  const text =
    job && hasReached(job.status, step.toStatus)
      ? WORDS.notices.stepTakenElsewhere(step)
      : WORDS.notices.stepRefused(step, outcome.data?.message);
  return noticeRaised({ id: step.id, text });
};

/** Sends the oldest waiting step, and removes it only once the server has ruled on it. */
export const sendSteps = ({ api, store, clock }) => ({
  isDue: () => selectSteps(store.getState()).length > 0,
  run: async (signal) => {
    const [step] = selectSteps(store.getState());
    if (!(await api.checkTimeOf(step, signal))) return false;
    const { id, jobId, toStatus, at, doubt, lat, lng } = step;
    const data = { clientEventId: id, toStatus, at: clock.toTrueIso(at, doubt), lat, lng };
    const outcome = await api.call(`POST /jobs/${jobId}/status`, { data, signal });
    if (!isFinal(outcome)) return false;
    const removal = settled({ lane: "steps", id });

    if (isSuccess(outcome)) {
      await store.commitBestEffort((state) => [...applyJob(outcome.data)(state), removal]);
      if (toStatus === "completed") store.dispatch(refetchWanted());
      return true;
    }
    // The job is fetched first, so that the screen never falls back to a status from before.
    if (!(await fetchJob({ api, store }, jobId, signal))) return false;
    await store.commitBestEffort(({ persisted }) => [
      noticeOfRefusal(step, outcome, persisted.jobs[jobId]),
      removal,
    ]);
    return true;
  },
});
