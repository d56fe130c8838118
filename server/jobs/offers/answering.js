import { noTruck } from "../../fleet/duty.js";
import { announceDriver, findDriver, updateDriver } from "../../fleet/roster.js";
import { noteShiftChoice } from "../../fleet/shiftChoices.js";
import { conflict } from "../../http/refusal.js";
import { tellDrivers } from "../../live/tellDrivers.js";
import { beginAssignment } from "../assignments/assignments.js";
import { addToLog } from "../log.js";
import { findJob, findOffer, isOpen } from "../queries.js";
import { jobCancelled, jobTaken, offerExpired } from "../refusals.js";
import { reviseJob } from "../revise.js";
import { moveJob } from "../steps/timeline.js";
import { driverView } from "../views/driverJob.js";
import { closeOffers, setOffer, wakeSweep } from "./offering.js";

/** Why an offer that is not open can no longer be answered. */
const refusalFor = (offer, job) => {
  if (job.status === "cancelled" || offer.state === "handed_over") return jobCancelled();
  if (offer.state === "accepted") return conflict("job_yours", "You have accepted this job");
  return job.assignedDriverId ? jobTaken() : offerExpired();
};

export const acceptOffer = async (ctx, caller, jobId) => {
  const { driverId } = caller;
  const offer = await findOffer(ctx, jobId, driverId);
  const job = await findJob(ctx, jobId);
  if (job.assignedDriverId === driverId && job.status !== "cancelled") return driverView(ctx, job);
  if (!isOpen(offer, job, ctx.now)) throw refusalFor(offer, job);
  const { activeJobId, truckId, lostJobAt } = await findDriver(ctx, driverId);
  if (activeJobId) throw conflict("job_active", "Finish your current job first");
  if (!truckId) throw noTruck();

  await setOffer(ctx, offer, { state: "accepted" });
  await closeOffers(ctx, jobId, "taken");
  await noteShiftChoice(ctx, caller);
  if (lostJobAt) await updateDriver(ctx, driverId, { lostJobAt: null });
  await beginAssignment(ctx, job, driverId, truckId);
  const event = { toStatus: "accepted", recordedBy: "driver", driverId };
  const { forDriver } = await moveJob(ctx, job, event, { assignedDriverId: driverId, truckId });
  await announceDriver(ctx, driverId);
  return forDriver;
};

/** Declining an offer that is no longer open changes nothing, and is refused only with `ifOpen`. */
export const declineOffer = async (ctx, driverId, jobId, { reason: given, ifOpen }) => {
  const offer = await findOffer(ctx, jobId, driverId);
  const job = await findJob(ctx, jobId);
  if (!isOpen(offer, job, ctx.now)) {
    if (ifOpen && offer.state !== "declined") throw refusalFor(offer, job);
    return;
  }
  const reason = given || null;
  await setOffer(ctx, offer, { state: "declined", reason });
  await addToLog(ctx, job, "declined", { driverId, reason });
  await tellDrivers(ctx, [driverId], "offer:closed", { jobId, reason: "declined" });
  await reviseJob(ctx, job);
  wakeSweep(ctx);
};
