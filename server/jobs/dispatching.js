import { randomUUID } from "node:crypto";
import { hasEnded } from "../../rules/index.js";
import { nextSeq } from "../db/changes.js";
import { announceDriver } from "../fleet/roster.js";
import { conflict } from "../http/refusal.js";
import { closeOffers, expiryOf, openOffers, tellOffered } from "./offers.js";
import { findJob } from "./queries.js";
import { announceJob, moveJob, reviseJob } from "./revise.js";
import { dispatchView } from "./views.js";

const jobEnded = () => conflict("job_ended", "This job has ended");

export const createJob = async (unit, { offerTo, offerSeconds, notes, ...fields }) => {
  const { tx, companyId, now } = unit;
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
  await openOffers(unit, job.id, offerTo, job.offerExpiresAt);
  return tellOffered(unit, await announceJob(unit, job), "job:offered");
};

export const editJob = async (unit, jobId, changes) => {
  const job = await findJob(unit, jobId);
  if (hasEnded(job.status)) throw jobEnded();
  return tellOffered(unit, await reviseJob(unit, job, changes), "job:updated");
};

export const cancelJob = async (unit, jobId, cancelReason) => {
  const job = await findJob(unit, jobId);
  if (job.status === "cancelled") return dispatchView(unit, job);
  if (job.status === "completed") throw jobEnded();
  await closeOffers(unit, jobId, "cancelled");
  const changes = { cancelReason, unansweredSeq: null };
  const cancelled = await moveJob(unit, job, { toStatus: "cancelled" }, changes);
  if (job.assignedDriverId) await announceDriver(unit, job.assignedDriverId);
  return cancelled;
};
