import { randomUUID } from "node:crypto";
import { hasEnded } from "@tow/rules";
import { nextSeq } from "../db/companyTx.js";
import { announceDriver } from "../fleet/roster.js";
import { conflict } from "../http/refusal.js";
import { closeOffers, expiryOf, openOffers, tellOffered } from "./offers.js";
import { findJob } from "./queries.js";
import { announceJob, moveJob, reviseJob } from "./revise.js";
import { dispatchView } from "./views.js";

const jobEnded = () => conflict("job_ended", "This job has ended");

export const createJob = async (ctx, { offerTo, offerSeconds, notes, ...fields }) => {
  const { tx, companyId, now } = ctx;
  const job = await tx
    .insertInto("jobs")
    .values({
      ...fields,
      id: randomUUID(),
      companyId,
      seq: await nextSeq(tx, "jobs", { companyId }),
      revision: 1,
      status: "offered",
      notes: notes ?? "",
      offerExpiresAt: expiryOf(now, offerSeconds),
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirst();
  await openOffers(ctx, job.id, offerTo, job.offerExpiresAt);
  return tellOffered(ctx, await announceJob(ctx, job), "job:offered");
};

export const editJob = async (ctx, jobId, changes) => {
  const job = await findJob(ctx, jobId);
  if (hasEnded(job.status)) throw jobEnded();
  return tellOffered(ctx, await reviseJob(ctx, job, changes), "job:updated");
};

export const cancelJob = async (ctx, jobId, cancelReason) => {
  const job = await findJob(ctx, jobId);
  if (job.status === "cancelled") return dispatchView(ctx, job);
  if (job.status === "completed") throw jobEnded();
  await closeOffers(ctx, jobId, "cancelled");
  const changes = { cancelReason, unansweredSeq: null };
  const cancelled = await moveJob(ctx, job, { toStatus: "cancelled" }, changes);
  if (job.assignedDriverId) await announceDriver(ctx, job.assignedDriverId);
  return cancelled;
};
