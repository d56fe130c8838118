import { estimateReport } from "@tow/rules";
import { estimateSent } from "../../../store/persisted/estimates.js";
import { selectActiveJob, selectEstimate } from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { applyJob } from "../serverUpdates.js";

const selectUnsentEstimate = (state) => {
  const job = selectActiveJob(state);
  // Until the job's steps have arrived, the server would take the estimate for another stop's.
  const estimate = job?.waiting.length === 0 && selectEstimate(state, job);
  if (!estimate) return null;
  // Dispatch can be left with none by changes that this phone never saw.
  const wasLost = job.etaSeconds === null && job.revision > estimate.sentRevision;
  return estimate.sentRevision === undefined || wasLost ? { job, estimate } : null;
};

/** Tells dispatch the active job's latest estimate. */
export const sendEstimate = ({ api, store }) => ({
  isDue: () => selectUnsentEstimate(store.getState()) !== null,
  run: async () => {
    const { job, estimate } = selectUnsentEstimate(store.getState());
    const data = { ...estimateReport(estimate), assignmentSeq: job.assignmentSeq };
    const outcome = await api.callInto(`POST /jobs/${job.id}/eta`, applyJob, data);
    const { revision } = isSuccess(outcome) ? outcome.data : job;
    const sent = estimateSent({ jobId: job.id, computedAt: estimate.computedAt, revision });
    return isFinal(outcome) && store.commitBestEffort(sent);
  },
});
