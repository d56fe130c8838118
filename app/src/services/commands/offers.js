// Accepting and declining need the server, and are never queued. Each resolves to its outcome, with
// the `result`: "accepted", why the offer is closed, or null while it may still be open.
import { offerMarked } from "../../store/persisted/jobs.js";
import { answeringChanged, refetchWanted } from "../../store/runtime/live.js";
import { selectActiveJob, selectJob } from "../../store/selectors/index.js";
import { NO_ANSWER, isSuccess } from "../api/outcomes.js";
import { fetchJob } from "../sync/fetches.js";
import { applyJob } from "../sync/serverUpdates.js";
import { flushSteps } from "./steps.js";

const CLOSED_AS = {
  job_taken: "taken",
  job_cancelled: "cancelled",
  offer_expired: "expired",
  not_found: "withdrawn",
};

// The server refuses an offer that was withdrawn or declined as it does one that ran out.
const closedBy = ({ code }, job) =>
  code === "offer_expired" && ["withdrawn", "declined"].includes(job?.closedAs)
    ? job.closedAs
    : CLOSED_AS[code];

/** One answer at a time, so that a decline is judged after the accept that was under way. */
const answer = ({ store, scheduler, answerQueue }, jobId, send) =>
  answerQueue(async () => {
    store.dispatch(answeringChanged(true));
    const { closedAs: given, ...outcome } = await scheduler.runFirst(send);
    const closedAs = given ?? closedBy(outcome, selectJob(store.getState(), jobId)) ?? null;
    if (closedAs) await store.commitBestEffort(offerMarked({ jobId, closedAs }));
    store.dispatch(answeringChanged(false));
    // With no answer it may have been taken all the same, and this finds out.
    if (!isSuccess(outcome)) store.dispatch(refetchWanted());
    const isOurs = outcome.code === "job_yours" || selectActiveJob(store.getState())?.id === jobId;
    return { ...outcome, result: isOurs ? "accepted" : closedAs };
  });

export const accept = ({ api, store, scheduler, answerQueue }, jobId) =>
  answer({ store, scheduler, answerQueue }, jobId, async () => {
    if (!(await flushSteps({ store, scheduler }))) return NO_ANSWER;
    return api.callInto(`POST /jobs/${jobId}/accept`, applyJob);
  });

export const decline = ({ api, store, scheduler, answerQueue }, jobId, reason) =>
  answer({ store, scheduler, answerQueue }, jobId, async () => {
    const data = { reason, ifOpen: true };
    const close = () => offerMarked({ jobId, closedAs: "declined" });
    const outcome = await api.callInto(`POST /jobs/${jobId}/decline`, close, data);
    if (outcome.code === "job_yours") await fetchJob({ api, store }, jobId);
    return isSuccess(outcome) ? { ...outcome, closedAs: "declined" } : outcome;
  });
