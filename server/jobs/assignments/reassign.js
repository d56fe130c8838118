import { hasEnded } from "@tow/rules";
import { announceDriver, updateDriver } from "../../fleet/roster.js";
import { conflict, invalid } from "../../http/refusal.js";
import { tellDrivers } from "../../live/tellDrivers.js";
import { endFlagsOfKind } from "../attention/flags.js";
import { tellOpenOffers } from "../lists/driverLists.js";
import { closeLapsedOffers, offerJob, setOffer } from "../offers/offering.js";
import { applyDetails, requireUnchanged } from "../orders/details.js";
import { findJob } from "../queries.js";
import { jobEnded } from "../refusals.js";
import { pickupFields } from "../schemas.js";
import { addEvent } from "../steps/timeline.js";
import { awaitReceipt } from "../undelivered.js";
import { driverView } from "../views/driverJob.js";
import { freezeAssignment } from "./assignments.js";

// Each adds its steps and its assignment to every later event of the job.
const MOST_HANDOVERS = 20;

const requireWholePickup = (pickup) => {
  const field = Object.keys(pickupFields).find((name) => !(name in pickup));
  if (field && Object.keys(pickup).length > 0) {
    throw invalid(`${field} is required when the pickup moves`, { field, reason: "required" });
  }
};

const takeFromDriver = async (ctx, job, reason) => {
  const driverId = job.assignedDriverId;
  await addEvent(ctx, job, { toStatus: "offered", recordedBy: "dispatch", reason });
  await setOffer(ctx, { jobId: job.id, driverId }, { state: "handed_over" });
  await closeLapsedOffers(ctx, job.id);
  await endFlagsOfKind(ctx, job.id, ["cancel_request", "tracking_lost"]);
  await awaitReceipt(ctx, job);
  await updateDriver(ctx, driverId, { lostJobAt: ctx.now });
  const frozen = await freezeAssignment(ctx, job, reason);
  await tellDrivers(ctx, [driverId], "job:cancelled", await driverView(ctx, frozen));
  return frozen;
};

export const reassignJob = async (ctx, jobId, order) => {
  const { reason, offerTo, autoOffer, offerSeconds, assignmentSeq, ...pickup } = order;
  requireWholePickup(pickup);
  const job = await findJob(ctx, jobId);
  if (hasEnded(job.status)) throw jobEnded();
  if (job.status === "delivered") throw conflict("job_ended", "The vehicle has been delivered");
  await requireUnchanged(ctx, job, { assignmentSeq });
  if (!job.assignedDriverId) throw conflict("not_assigned", "No driver has this job");
  if (job.assignmentSeq > MOST_HANDOVERS) {
    const details = { limit: MOST_HANDOVERS };
    throw conflict("too_many_handovers", "This job has changed hands too often", details);
  }

  const frozen = await takeFromDriver(ctx, job, reason);
  const changes = {
    ...(await applyDetails(ctx, job, pickup)),
    // Above the frozen one, or an offer back to the same driver would be taken for old news.
    revision: frozen.revision + 1,
    status: "offered",
    assignmentSeq: job.assignmentSeq + 1,
    assignedDriverId: null,
    truckId: null,
    etaStop: null,
  };
  const offered = await offerJob(ctx, job, { offerTo, autoOffer, offerSeconds }, changes);
  await announceDriver(ctx, job.assignedDriverId);
  await tellOpenOffers(ctx, job.assignedDriverId);
  return offered;
};
