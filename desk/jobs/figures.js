import { msSince } from "../time.js";

/** How long a job's offer stays open, like "1:25"; null when none is open. */
export const offerCountdown = (job, now) => {
  if (!job.offers.some((offer) => offer.state === "open")) return null;
  const seconds = Math.ceil(-msSince(job.offerExpiresAt, now) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
};
