import { estimateSent } from "../../../store/persisted/estimates.js";
import { selectActiveJob, selectEstimate } from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { applyJob } from "../serverUpdates.js";

// Until the job's steps have arrived, the server would take the estimate for another stop's.
const selectUnsentEstimate = (state) => {
  const job = selectActiveJob(state);
  const latest = job?.waiting.length === 0 && selectEstimate(state, job);
  return latest && !latest.isSent ? { ...latest, jobId: job.id } : null;
};

/** Tells dispatch the active job's latest estimate. */
export const sendEstimate = ({ api, store }) => ({
  isDue: () => selectUnsentEstimate(store.getState()) !== null,
  run: async (signal) => {
    const { jobId, etaSeconds, approximate, computedAt, stop } = selectUnsentEstimate(
      store.getState(),
    );
    const data = {
      etaSeconds,
      approximate,
      computedAt: new Date(computedAt).toISOString(),
      target: stop.target,
    };
    const outcome = await api.call(`POST /jobs/${jobId}/eta`, { data, signal });
    if (!isFinal(outcome)) return false;
    return store.commitBestEffort((state) => [
      ...(isSuccess(outcome) ? applyJob(outcome.data)(state) : []),
      estimateSent({ jobId, computedAt }),
    ]);
  },
});
