import { offerMarked } from "../../store/jobs.js";
import { NO_ANSWER, isDone, isFinal } from "../verdicts.js";
import { learnJob } from "./news.js";

const CLOSED_AS = {
  job_taken: "taken",
  job_cancelled: "cancelled",
  offer_expired: "expired",
  not_found: "withdrawn",
};

/** Accepting and declining need the server, and are never queued. */
export const createOffers = ({ call, show }, refetch, steps) => ({
  accept: async (jobId) => {
    if (!(await steps.flush())) return NO_ANSWER;
    const outcome = await call(`POST /jobs/${jobId}/accept`);
    const closedAs = CLOSED_AS[outcome.code];
    if (isDone(outcome)) await show(learnJob(outcome.data));
    else if (closedAs) await show(offerMarked({ jobId, closedAs }));
    // With no answer the job may be ours all the same, and this finds out.
    refetch.want();
    return outcome;
  },

  decline: async (jobId, reason) => {
    const outcome = await call(`POST /jobs/${jobId}/decline`, { data: { reason } });
    if (isFinal(outcome)) await show(offerMarked({ jobId, closedAs: "declined" }));
    return outcome;
  },
});
