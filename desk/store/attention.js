import { hasOfferExpired, isActive, isSilent } from "@tow/rules";

/** The server sends no event when an offer runs out, or when its driver comes on duty. */
export const offerStateOf = (job, offer, { drivers, now }) => {
  if (offer.state !== "open") return offer.state;
  if (hasOfferExpired(job, now)) return "expired";
  const driver = drivers[offer.driverId];
  return (driver ? driver.onDuty && !driver.activeJobId : offer.available) ? "open" : "unavailable";
};

const offerFlag = (job, fleet) => {
  if (job.status !== "offered") return null;
  if (job.offeredAt === null) return { kind: "not_offered" };
  if (job.declinedByAll) return { kind: "declined" };
  if (hasOfferExpired(job, fleet.now)) return { kind: "unanswered" };
  const isDeciding = (offer) => offerStateOf(job, offer, fleet) === "open";
  return job.offers.some(isDeciding) ? null : { kind: "reached_nobody" };
};

const silenceFlag = (job, { positions, now }) => {
  if (!isActive(job.status)) return null;
  // Silence from before this driver accepted the job does not count.
  const acceptedAt = job.assignments.at(-1).acceptedAt;
  const reportedAt = positions[job.assignedDriverId]?.recordedAt;
  const at = reportedAt > acceptedAt ? reportedAt : acceptedAt;
  return isSilent({ recordedAt: at }, now) ? { kind: "silent", at } : null;
};

/**
 * Why a job needs a dispatcher: the server's flags, which have an `id` to settle them by, then
 * those that follow from the clock and the `fleet`, `{drivers, positions, now}`.
 */
export const flagsOf = (job, fleet) =>
  [...job.attention, offerFlag(job, fleet), silenceFlag(job, fleet)].filter(Boolean);
