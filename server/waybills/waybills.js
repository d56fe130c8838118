import { randomUUID } from "node:crypto";
import { nextSeq } from "../db/companyTx.js";
import { notFound } from "../http/refusal.js";
import { toIso } from "../http/times.js";
import { findOwnJob } from "../jobs/queries.js";
import { dispatchRoom } from "../live/rooms.js";
import { tellDrivers } from "../live/tellDrivers.js";

const FACTS = ["id", "jobId", "version", "issuedAt", "savedAt", "mimeType", "sizeBytes"];

const presentWaybill = (waybill) => ({
  id: waybill.id,
  jobId: waybill.jobId,
  version: waybill.version,
  issuedAt: toIso(waybill.issuedAt),
  savedAt: toIso(waybill.savedAt),
  mimeType: waybill.mimeType,
  sizeBytes: waybill.sizeBytes,
  fileKey: waybill.id,
  localPath: null,
});

export const issueWaybill = async (ctx, caller, jobId, { bytes, mimeType }) => {
  const job = await findOwnJob(ctx, caller, jobId);
  const version = await nextSeq(ctx.tx, "waybills", { jobId }, "version");
  const issuedAt = ctx.now;
  const row = await ctx.tx
    .insertInto("waybills")
    .values({
      id: randomUUID(),
      jobId,
      version,
      issuedAt,
      mimeType,
      sizeBytes: bytes.length,
      bytes,
    })
    .returning(FACTS)
    .executeTakeFirst();
  const waybill = presentWaybill(row);
  ctx.emit(dispatchRoom(ctx.companyId), "waybill:issued", waybill);
  if (job.assignedDriverId)
    await tellDrivers(ctx, [job.assignedDriverId], "waybill:issued", waybill);
  return waybill;
};

export const listWaybills = async (ctx, caller, jobId) => {
  await findOwnJob(ctx, caller, jobId);
  const rows = await ctx.tx
    .selectFrom("waybills")
    .select(FACTS)
    .where("jobId", "=", jobId)
    .orderBy("version", "desc")
    .execute();
  return rows.map(presentWaybill);
};

export const readWaybill = ({ tx, companyId }, { kind, driverId }, waybillId) =>
  tx
    .selectFrom("waybills")
    .innerJoin("jobs", "jobs.id", "waybills.jobId")
    .select(["version", "mimeType", "bytes"])
    .where((eb) => eb.and({ "waybills.id": waybillId, companyId }))
    .$if(kind !== "dispatch", (query) => query.where("assignedDriverId", "=", driverId))
    .executeTakeFirstOrThrow(() => notFound("waybill"));
