import { formatCountdown } from "@tow/rules";
import { msSince } from "../time.js";

/** How long a job's offer stays open; null when none is open. */
export const offerCountdown = (job, now) =>
  job.offers.some((offer) => offer.state === "open")
    ? formatCountdown(-msSince(job.offerExpiresAt, now))
    : null;
