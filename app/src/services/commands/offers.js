// Accepting and declining need the server, and are never queued.
import { offerMarked } from "../../store/persisted/jobs.js";
import { refetchWanted } from "../../store/runtime/live.js";
import { NO_ANSWER, isFinal, isSuccess } from "../api/outcomes.js";
import { applyJob } from "../sync/serverUpdates.js";
import { flushSteps } from "./steps.js";

const CLOSED_AS = {
  job_taken: "taken",
  job_cancelled: "cancelled",
  offer_expired: "expired",
  not_found: "withdrawn",
};

export const accept = async ({ api, store, scheduler }, jobId) => {
  if (!(await flushSteps({ store, scheduler }))) return NO_ANSWER;
  const outcome = await api.call(`POST /jobs/${jobId}/accept`);
  const closedAs = CLOSED_AS[outcome.code];
  if (isSuccess(outcome)) await store.commitBestEffort(applyJob(outcome.data));
  else if (closedAs) await store.commitBestEffort(offerMarked({ jobId, closedAs }));
  // With no answer the job may be ours all the same, and this finds out.
  store.dispatch(refetchWanted());
  return outcome;
};

export const decline = async ({ api, store }, jobId, reason) => {
  const outcome = await api.call(`POST /jobs/${jobId}/decline`, { data: { reason } });
  if (isFinal(outcome)) await store.commitBestEffort(offerMarked({ jobId, closedAs: "declined" }));
  return outcome;
};
