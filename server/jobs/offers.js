import { noTruck } from "../fleet/duty.js";
import { announceDriver, findDriver } from "../fleet/roster.js";
import { Refusal, conflict, notFound } from "../http/refusal.js";
import { driverRoom } from "../live/rooms.js";
import { findJob, findOffer, isOpen } from "./queries.js";
import { moveJob, reviseJob } from "./revise.js";
import { driverView, withoutDispatchFields } from "./views.js";

export const jobCancelled = () => conflict("job_cancelled", "Dispatch cancelled this job");
const jobTaken = () => conflict("job_taken", "Job taken");

export const expiryOf = (now, offerSeconds) => now + Math.round(offerSeconds) * 1000;

const setOffer = ({ tx }, { jobId, driverId }, changes) =>
  tx
    .updateTable("offers")
    .set(changes)
    .where((eb) => eb.and({ jobId, driverId }))
    .execute();

/** Opens a job to these drivers, afresh for any who had it before. */
export const openOffers = async ({ tx, companyId }, jobId, offerTo, expiresAt) => {
  const driverIds = [...new Set(offerTo)];
  const known = await tx
    .selectFrom("drivers")
    .select("companyId")
    .where("id", "in", driverIds)
    .execute();
  if (known.filter((driver) => driver.companyId === companyId).length < driverIds.length) {
    throw notFound("driver in offerTo");
  }
  const fresh = { state: "open", reason: null, expiresAt };
  await tx
    .insertInto("offers")
    .values(driverIds.map((driverId) => ({ jobId, driverId, ...fresh })))
    .onConflict((clash) => clash.columns(["jobId", "driverId"]).doUpdateSet(fresh))
    .execute();
};

/** Closes the job's open offers, except to `kept`, and tells those drivers why. */
export const closeOffers = async (unit, jobId, reason, kept = []) => {
  const closed = await unit.tx
    .updateTable("offers")
    .set({ state: "closed" })
    .where((eb) => eb.and({ jobId, state: "open" }))
    .where("expiresAt", ">", unit.now)
    .$if(kept.length > 0, (query) => query.where("driverId", "not in", kept))
    .returning("driverId")
    .execute();
  const rooms = closed.map(({ driverId }) => driverRoom(driverId));
  unit.emit(rooms, "offer:closed", { jobId, reason });
};

/** Sends a job, as dispatch sees it, to the drivers who could accept it now. */
export const tellOffered = (unit, job, event) => {
  const reachable = job.offers.filter((offer) => offer.state === "open" && offer.available);
  const rooms = reachable.map(({ driverId }) => driverRoom(driverId));
  unit.emit(rooms, event, withoutDispatchFields(job));
  return job;
};

export const offerAgain = async (unit, jobId, { offerTo, offerSeconds }) => {
  const job = await findJob(unit, jobId);
  if (job.status === "cancelled") throw jobCancelled();
  if (job.status !== "offered") throw jobTaken();
  const offerExpiresAt = expiryOf(unit.now, offerSeconds);
  await openOffers(unit, jobId, offerTo, offerExpiresAt);
  await closeOffers(unit, jobId, "withdrawn", offerTo);
  return tellOffered(unit, await reviseJob(unit, job, { offerExpiresAt }), "job:offered");
};

export const acceptOffer = async (unit, driverId, jobId) => {
  const offer = await findOffer(unit, jobId, driverId);
  const job = await findJob(unit, jobId);
  if (job.status === "cancelled") throw jobCancelled();
  if (job.assignedDriverId === driverId) return driverView(unit, job);
  if (job.assignedDriverId) throw jobTaken();
  if (!isOpen(offer, unit.now)) throw new Refusal(410, "offer_expired", "Offer expired");
  const { activeJobId, truckId } = await findDriver(unit, driverId);
  if (activeJobId) throw conflict("job_active", "Finish your current job first");
  if (!truckId) throw noTruck();

  await setOffer(unit, offer, { state: "accepted" });
  await closeOffers(unit, jobId, "taken");
  const event = { toStatus: "accepted", driverId };
  const accepted = await moveJob(unit, job, event, { assignedDriverId: driverId, truckId });
  await announceDriver(unit, driverId);
  return accepted;
};

/** Declining an offer that is no longer open changes nothing. */
export const declineOffer = async (unit, driverId, jobId, reason) => {
  const offer = await findOffer(unit, jobId, driverId);
  if (!isOpen(offer, unit.now)) return;
  await setOffer(unit, offer, { state: "declined", reason: reason || null });
  await reviseJob(unit, await findJob(unit, jobId));
};
