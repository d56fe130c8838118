// An assignment is one driver's time on a job, from accepting it to its end or a hand-over.
import { nextSeq } from "../../db/companyTx.js";
import { findTruck } from "../../fleet/trucks.js";
import { addressWaitingComments } from "../undelivered.js";
import { withoutHidden } from "../views/driverJob.js";

export const beginAssignment = async (ctx, job, driverId, truckId) => {
  const { unitNumber, plate } = await findTruck(ctx, truckId);
  const key = { jobId: job.id, seq: job.assignmentSeq };
  await ctx.tx
    .insertInto("assignments")
    .values({ ...key, driverId, truckId, unitNumber, plate, acceptedAt: ctx.now })
    .execute();
  await addressWaitingComments(ctx, job.id, driverId);
};

/** Ends the job's assignment. Resolves to the row that its driver is shown from now on. */
export const freezeAssignment = async ({ tx, now }, job, cancelReason) => {
  const ofJob = { jobId: job.id };
  const frozen = withoutHidden({
    ...job,
    revision: job.revision + 1,
    status: "cancelled",
    cancelReason,
    updatedAt: now,
    endedAt: now,
    handedOver: {
      lastCommentSeq: (await nextSeq(tx, "comments", ofJob)) - 1,
      lastWaybillVersion: (await nextSeq(tx, "waybills", ofJob, "version")) - 1,
    },
  });
  await tx
    .updateTable("assignments")
    .set({ handedOverAt: now, frozenJob: JSON.stringify(frozen) })
    .where((eb) => eb.and({ ...ofJob, seq: job.assignmentSeq }))
    .execute();
  return frozen;
};
