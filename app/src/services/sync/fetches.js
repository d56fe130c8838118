// Each of these fetches a part of one job, commits it, and resolves to the call's outcome.
import { oldThreadFetched } from "../../store/persisted/history.js";
import { threadChecked } from "../../store/persisted/threads.js";
import { selectLostJob } from "../../store/selectors/index.js";
import { loseJob, resendComments } from "./restores.js";
import { applyComments, applyJob, applyWaybills } from "./serverUpdates.js";

export const fetchJob = async ({ api, store }, jobId) => {
  const outcome = await api.callInto(`GET /jobs/${jobId}`, applyJob);
  if (outcome.code === "not_found") await store.commitBestEffort(loseJob(jobId));
  return outcome;
};

export const fetchThread = async ({ api, store }, jobId) => {
  const outcome = await api.callInto(`GET /jobs/${jobId}/comments`, (comments) => [
    resendComments(jobId, comments),
    applyComments(jobId, comments),
    oldThreadFetched({ jobId, comments }),
  ]);
  if (outcome.kind !== "refused") return outcome;
  await store.commitBestEffort((state) => {
    // A job that is lost, or may prove so, has its comments sent again if it comes back.
    const mayBeLost = selectLostJob(state, jobId) || state.persisted.jobs[jobId]?.isUnchecked;
    return !mayBeLost && threadChecked({ jobId, lostIds: [] });
  });
  return outcome;
};

export const fetchWaybills = ({ api }, jobId) =>
  api.callInto(`GET /jobs/${jobId}/waybills`, (waybills) => applyWaybills(jobId, waybills));
