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
export const closeOffers = async (ctx, jobId, reason, kept = []) => {
  const closed = await ctx.tx
    .updateTable("offers")
    .set({ state: "closed" })
    .where((eb) => eb.and({ jobId, state: "open" }))
    .where("expiresAt", ">", ctx.now)
    .$if(kept.length > 0, (query) => query.where("driverId", "not in", kept))
    .returning("driverId")
    .execute();
  const rooms = closed.map(({ driverId }) => driverRoom(driverId));
  ctx.emit(rooms, "offer:closed", { jobId, reason });
};

/** Sends a job, as dispatch sees it, to the drivers who could accept it now. */
export const tellOffered = (ctx, job, event) => {
  const reachable = job.offers.filter((offer) => offer.state === "open" && offer.available);
  const rooms = reachable.map(({ driverId }) => driverRoom(driverId));
  ctx.emit(rooms, event, withoutDispatchFields(job));
  return job;
};

export const offerAgain = async (ctx, jobId, { offerTo, offerSeconds }) => {
  const job = await findJob(ctx, jobId);
  if (job.status === "cancelled") throw jobCancelled();
  if (job.status !== "offered") throw jobTaken();
  const offerExpiresAt = expiryOf(ctx.now, offerSeconds);
  await openOffers(ctx, jobId, offerTo, offerExpiresAt);
  await closeOffers(ctx, jobId, "withdrawn", offerTo);
  return tellOffered(ctx, await reviseJob(ctx, job, { offerExpiresAt }), "job:offered");
};

export const acceptOffer = async (ctx, driverId, jobId) => {
  const offer = await findOffer(ctx, jobId, driverId);
  const job = await findJob(ctx, jobId);
  if (job.status === "cancelled") throw jobCancelled();
  if (job.assignedDriverId === driverId) return driverView(ctx, job);
  if (job.assignedDriverId) throw jobTaken();
  if (!isOpen(offer, ctx.now)) throw new Refusal(410, "offer_expired", "Offer expired");
  const { activeJobId, truckId } = await findDriver(ctx, driverId);
  if (activeJobId) throw conflict("job_active", "Finish your current job first");
  if (!truckId) throw noTruck();

  await setOffer(ctx, offer, { state: "accepted" });
  await closeOffers(ctx, jobId, "taken");
  const event = { toStatus: "accepted", driverId };
  const accepted = await moveJob(ctx, job, event, { assignedDriverId: driverId, truckId });
  await announceDriver(ctx, driverId);
  return accepted;
};

/** Declining an offer that is no longer open changes nothing. */
export const declineOffer = async (ctx, driverId, jobId, reason) => {
  const offer = await findOffer(ctx, jobId, driverId);
  if (!isOpen(offer, ctx.now)) return;
  await setOffer(ctx, offer, { state: "declined", reason: reason || null });
  await reviseJob(ctx, await findJob(ctx, jobId));
};
