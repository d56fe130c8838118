import { randomUUID } from "node:crypto";
import { hasEnded } from "@tow/rules";
import { nextSeq } from "../../db/companyTx.js";
import { conflict } from "../../http/refusal.js";
import { hasReference, searchTextOf } from "../lists/searchText.js";
import { closeOffers, offerJob, tellOffered } from "../offers/offering.js";
import { findJob } from "../queries.js";
import { jobEnded } from "../refusals.js";
import { reviseJob } from "../revise.js";
import { moveJob } from "../steps/timeline.js";
import { awaitReceipt } from "../undelivered.js";
import { dispatchView } from "../views/dispatchJob.js";
import {
  applyDetails,
  differingFields,
  requireRealStops,
  requireUnchanged,
  tidyDetails,
} from "./details.js";

const requireFreeReference = async ({ tx, companyId }, { id, reference }) => {
  const open = await tx
    .selectFrom("jobs")
    .select("id")
    .where("companyId", "=", companyId)
    .where("id", "!=", id)
    .where("endedAt", "is", null)
    .where(hasReference(reference))
    .executeTakeFirst();
  if (open) {
    const details = { field: "reference", jobId: open.id };
    throw conflict("reference_open", "An open job has this reference", details);
  }
};

export const createJob = async (ctx, { offerTo, offerSeconds, ifReferenceFree, ...given }) => {
  const { tx, companyId, now } = ctx;
  const details = tidyDetails({ notes: "", ...given });
  requireRealStops(details);
  const job = {
    ...details,
    id: randomUUID(),
    companyId,
    seq: await nextSeq(tx, "jobs", { companyId }),
    // Its first round of offers makes revision 1.
    revision: 0,
    status: "offered",
    searchText: searchTextOf(details),
    offerExpiresAt: now,
    createdAt: now,
    updatedAt: now,
  };
  if (ifReferenceFree) await requireFreeReference(ctx, job);
  await tx.insertInto("jobs").values(job).execute();
  return offerJob(ctx, job, { offerTo, offerSeconds });
};

export const editJob = async (ctx, jobId, given, { expected = {}, ifReferenceFree }) => {
  const job = await findJob(ctx, jobId);
  if (hasEnded(job.status)) throw jobEnded();
  const details = tidyDetails(given);
  // A repeat after a lost answer has nothing to change, and so overwrites nobody.
  const fields = differingFields(job, details);
  if (fields.length === 0) return dispatchView(ctx, job);
  await requireUnchanged(ctx, job, tidyDetails(expected));
  if (ifReferenceFree && fields.includes("reference")) {
    await requireFreeReference(ctx, { ...job, ...details });
  }
  const changes = await applyDetails(ctx, job, details);
  await awaitReceipt(ctx, job);
  return tellOffered(ctx, await reviseJob(ctx, job, changes), "job:updated");
};

export const cancelJob = async (ctx, jobId, reason) => {
  const job = await findJob(ctx, jobId);
  if (job.status === "cancelled") return dispatchView(ctx, job);
  if (job.status === "completed") throw jobEnded();
  await closeOffers(ctx, jobId, "cancelled");
  await awaitReceipt(ctx, job);
  const event = { toStatus: "cancelled", recordedBy: "dispatch", reason };
  return (await moveJob(ctx, job, event, { cancelReason: reason })).forDispatch;
};
