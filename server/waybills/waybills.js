import { serviceOf } from "@tow/rules";
import { nextSeq } from "../db/companyTx.js";
import { conflict, notFound } from "../http/refusal.js";
import { toIso } from "../http/times.js";
import { addToLog } from "../jobs/log.js";
import { findJob, findOwnJob } from "../jobs/queries.js";
import { tellDispatch } from "../live/tellDispatch.js";
import { tellDrivers } from "../live/tellDrivers.js";
import { keepUpload } from "./files.js";

const MOST_WAYBILLS = 20;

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

/** A driver who lost the job keeps the waybills that it had then, and learns of nothing since. */
const waybillsOf = async ({ tx }, { id, handedOver }) => {
  const rows = await tx
    .selectFrom("waybills")
    .selectAll()
    .where("jobId", "=", id)
    .orderBy("version", "desc")
    .execute();
  if (!handedOver) return rows;
  const known = rows.filter(({ version }) => version <= handedOver.lastWaybillVersion);
  return known.map((waybill) => ({ ...waybill, savedAt: null }));
};

export const listWaybills = async (ctx, caller, jobId) =>
  (await waybillsOf(ctx, await findOwnJob(ctx, caller, jobId))).map(presentWaybill);

export const findWaybill = async (ctx, caller, waybillId) => {
  const { jobId } = await ctx.tx
    .selectFrom("waybills")
    .select("jobId")
    .where("id", "=", waybillId)
    .executeTakeFirstOrThrow(() => notFound("waybill"));
  const visible = await listWaybills(ctx, caller, jobId).catch((error) => {
    if (error.status === 404) return [];
    throw error;
  });
  const waybill = visible.find(({ id }) => id === waybillId);
  if (!waybill) throw notFound("waybill");
  return waybill;
};

/** Refuses a job that can have no more. */
export const nextWaybillVersion = async ({ tx }, job) => {
  if (serviceOf(job) === "roadside") {
    throw conflict("roadside_job", "A roadside job has no waybill");
  }
  const version = await nextSeq(tx, "waybills", { jobId: job.id }, "version");
  if (version <= MOST_WAYBILLS) return version;
  const limit = MOST_WAYBILLS;
  throw conflict("too_many_waybills", `A job has at most ${limit} waybills`, { limit });
};

/** Makes an upload, `{id, mimeType, sizeBytes}`, the job's next waybill. */
export const issueWaybill = async (ctx, jobId, upload) => {
  const { tx, now } = ctx;
  const job = await findJob(ctx, jobId);
  const { assignedDriverId } = job;
  const version = await nextWaybillVersion(ctx, job);
  const row = { ...upload, jobId, version, issuedAt: now, savedAt: null };
  await keepUpload(tx, upload.id);
  await tx.insertInto("waybills").values(row).execute();
  await addToLog(ctx, job, "waybill", { waybillId: row.id, version });
  const waybill = presentWaybill(row);
  await tellDispatch(ctx, "waybill:issued", waybill);
  if (assignedDriverId) await tellDrivers(ctx, [assignedDriverId], "waybill:issued", waybill);
  return waybill;
};

const setSavedAt = async (ctx, savedAt, narrow) => {
  const query = narrow(ctx.tx.updateTable("waybills").set({ savedAt }));
  for (const row of await query.returningAll().execute()) {
    await tellDispatch(ctx, "waybill:updated", presentWaybill(row));
  }
};

/** Records that the phone of the job's driver holds these files. One who lost the job does not count. */
export const markWaybillsSaved = async (ctx, job, ids) => {
  if (job.handedOver || ids.length === 0) return;
  await setSavedAt(ctx, ctx.now, (query) =>
    query.where("jobId", "=", job.id).where("id", "in", ids).where("savedAt", "is", null),
  );
};

/** After a hand-over, the files have yet to reach the next driver's phone. */
export const markWaybillsUnsaved = (ctx, jobId) =>
  setSavedAt(ctx, null, (query) =>
    query.where("jobId", "=", jobId).where("savedAt", "is not", null),
  );
