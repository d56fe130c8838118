/** `now` is on the server's clock. */
export const offerMsLeft = (job, now) => Math.max(0, Date.parse(job.offerExpiresAt) - now);

export const hasOfferExpired = (job, now) => offerMsLeft(job, now) === 0;

/** The time left on an offer, like "1:25". */
export const formatCountdown = (leftMs) => {
  const seconds = Math.round(Math.max(0, leftMs) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
};

/** When a call began to wait, in epoch milliseconds. A booked job waits only once it is released. */
export const waitingSince = ({ requestedAt, holdUntil }) =>
  Math.max(new Date(requestedAt), new Date(holdUntil ?? 0));

// A hand-over most often means a breakdown, which the driver may not have gone off duty for.
const JUST_HANDED_OVER_MS = 30 * 60_000;

const hasOffer = (job, driver, wanted) =>
  job.offers.some(({ driverId, state }) => driverId === driver.id && state === wanted);

/** Why a driver should not be proposed for `job`, or for a new one, or null. `jobs` are the open ones. */
export const offerObstacle = (driver, { job, jobs, now }) => {
  const isDecidingOn = (other) =>
    other.id !== job?.id && !hasOfferExpired(other, now) && hasOffer(other, driver, "open");
  if (!driver.onDuty) return "off_duty";
  if (driver.activeJobId) return "busy";
  if (job && hasOffer(job, driver, "declined")) return "declined";
  const hasLostThis = job?.assignments.some(({ driverId }) => driverId === driver.id);
  if (hasLostThis || now - Date.parse(driver.handedOverAt) < JUST_HANDED_OVER_MS) {
    return "handed_over";
  }
  return jobs.some(isDecidingOn) ? "deciding" : null;
};
