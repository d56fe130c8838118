/** `now` is on the server's clock. */
export const offerMsLeft = (job, now) => Math.max(0, Date.parse(job.offerExpiresAt) - now);

export const hasOfferExpired = (job, now) => offerMsLeft(job, now) === 0;

/** The time left on an offer, like "1:25". */
export const formatCountdown = (leftMs) => {
  const seconds = Math.round(Math.max(0, leftMs) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
};
