import { historyFetched } from "../../store/persisted/history.js";
import { jobsForgotten } from "../../store/persisted/jobs.js";
import { selectLostJob } from "../../store/selectors/index.js";
import { fetchThread, fetchWaybills } from "../sync/fetches.js";
import { dropLostJob } from "../sync/restores.js";

export const loadHistory = ({ api }) => api.callInto("GET /jobs?scope=history", historyFetched);

/** With its waybills, if the phone still keeps that job. */
export const loadThread = async ({ api, store }, jobId) => {
  const isKept = jobId in store.getState().persisted.jobs;
  const [outcome] = await Promise.all([
    fetchThread({ api, store }, jobId),
    isKept && fetchWaybills({ api }, jobId),
  ]);
  return outcome;
};

export const dismissLostJob = ({ store }, jobId) =>
  store.commitBestEffort((state) => {
    const job = selectLostJob(state, jobId);
    return job && [dropLostJob(job), !(jobId in state.persisted.jobs) && jobsForgotten([jobId])];
  });
