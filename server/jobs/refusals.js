import { SHARED_WORDS } from "@tow/rules";
import { Refusal, conflict } from "../http/refusal.js";

export const jobCancelled = () => conflict("job_cancelled", "Dispatch cancelled this job");
export const jobEnded = () => conflict("job_ended", "This job has ended");
export const jobTaken = () => conflict("job_taken", "Job taken");
export const offerExpired = () => new Refusal(410, "offer_expired", "Offer expired");
export const wrongStep = ({ status }) =>
  conflict("wrong_step", `The job is ${SHARED_WORDS.en.status[status].toLowerCase()}`);
