import { randomUUID } from "node:crypto";
import { changedDetails, fieldsWhere, hasEnded } from "@tow/rules";
import { nextSeq } from "../../db/companyTx.js";
import { freeExternalId } from "../../fleet/externalIds.js";
import { conflict, invalid } from "../../http/refusal.js";
import { searchTextOf } from "../lists/searchText.js";
import { addToLog } from "../log.js";
import { closeOffers, offerJob, tellOffered } from "../offers/offering.js";
import { findJob } from "../queries.js";
import { jobEnded } from "../refusals.js";
import { reviseForDispatch, reviseJob } from "../revise.js";
import { moveJob } from "../steps/timeline.js";
import { awaitReceipt } from "../undelivered.js";
import { dispatchView } from "../views/dispatchJob.js";
import { requireFreeReference, requireService, requireSoundDetails } from "./checks.js";
import { asStored, contactMark, differingFields, logDetails, requireUnchanged } from "./details.js";

const EDITABLE = fieldsWhere(({ isEditable }) => isEditable);

export const createJob = async (ctx, order) => {
  const { tx, companyId, now } = ctx;
  const blank = {
    id: randomUUID(),
    companyId,
    seq: await nextSeq(tx, "jobs", { companyId }),
    // Its first round of offers makes revision 1.
    revision: 0,
    status: "offered",
    offerExpiresAt: now,
    createdAt: now,
    updatedAt: now,
  };
  const given = Object.fromEntries(EDITABLE.map((field) => [field, order[field] ?? null]));
  const details = asStored(blank, given);
  requireService(order.service, details);
  await requireSoundDetails(ctx, blank, details);
  const row = { ...blank, ...details };
  await freeExternalId(ctx, "jobs", row);
  if (order.ifReferenceFree) await requireFreeReference(ctx, row);
  const job = await tx
    .insertInto("jobs")
    .values({ ...row, ...contactMark(row), searchText: searchTextOf(row) })
    .returningAll()
    .executeTakeFirst();
  await addToLog(ctx, job, "created");
  return offerJob(ctx, job, order);
};

export const editJob = async (ctx, jobId, given, { expected, ifReferenceFree }) => {
  const job = await findJob(ctx, jobId);
  if (hasEnded(job.status)) throw jobEnded();
  const details = asStored(job, given);
  await requireSoundDetails(ctx, job, details);
  // A repeat after a lost answer has nothing to change, and so overwrites nobody.
  const fields = differingFields(job, details);
  if (fields.length === 0) return dispatchView(ctx, job);
  await requireUnchanged(ctx, job, expected);
  const edited = { ...job, ...details };
  await freeExternalId(ctx, "jobs", edited);
  if (ifReferenceFree && fields.includes("reference")) await requireFreeReference(ctx, edited);
  const changes = await logDetails(ctx, job, details);
  if (changedDetails(job, edited).length === 0) {
    return (await reviseForDispatch(ctx, job, changes)).forDispatch;
  }
  await awaitReceipt(ctx, job);
  return tellOffered(ctx, await reviseJob(ctx, job, changes), "job:updated");
};

export const cancelJob = async (ctx, jobId, { reason, code = null, expected }) => {
  const job = await findJob(ctx, jobId);
  if (job.status === "completed") throw jobEnded();
  const changes = { cancelReason: reason, cancelCode: code };
  const isRepeat = differingFields(job, changes).length === 0;
  if (!isRepeat) await requireUnchanged(ctx, job, expected);
  if (job.status === "cancelled") return dispatchView(ctx, job);
  await closeOffers(ctx, jobId, "cancelled");
  await awaitReceipt(ctx, job);
  const event = { toStatus: "cancelled", recordedBy: "dispatch", reason };
  return (await moveJob(ctx, job, event, changes)).forDispatch;
};

/** A correction is of the record, and no news to a driver whose work is done. */
export const correctJob = async (ctx, jobId, given, reason) => {
  const job = await findJob(ctx, jobId);
  if (!hasEnded(job.status)) throw conflict("job_open", "This job has not ended, so edit it");
  const details = asStored(job, given);
  if (details.cancelCode && job.status !== "cancelled") {
    const fault = { field: "cancelCode", reason: "not_allowed" };
    throw invalid("cancelCode is only for a cancelled job", fault);
  }
  await requireSoundDetails(ctx, job, details);
  if (differingFields(job, details).length === 0) return dispatchView(ctx, job);
  const changes = await logDetails(ctx, job, details, "corrected", { reason });
  return (await reviseForDispatch(ctx, job, changes)).forDispatch;
};
