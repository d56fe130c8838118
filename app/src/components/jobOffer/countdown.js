import { formatCountdown, offerMsLeft } from "@tow/rules";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";

/** An offer's countdown on the server's clock: `text` reads like "1:25", `share` drains from 1 to 0. */
export const countdownOf = (job, now) => {
  const leftMs = offerMsLeft(job, now);
  const wholeMs = differenceInMilliseconds(job.offerExpiresAt, job.offeredAt);
  return { text: formatCountdown(leftMs), share: Math.min(1, leftMs / Math.max(1, wholeMs)) };
};
