import { sql } from "kysely";
import { LIMITS, hasEnded } from "@tow/rules";
import { findDriver } from "../fleet/roster.js";
import { notFound } from "../http/refusal.js";
import { DAY_MS } from "../http/times.js";

const jobsOf = ({ tx, companyId }) =>
  tx.selectFrom("jobs").selectAll("jobs").where("jobs.companyId", "=", companyId);

/** Any job of the company, for dispatch. */
export const findJob = (ctx, jobId) =>
  jobsOf(ctx)
    .where("id", "=", jobId)
    .executeTakeFirstOrThrow(() => notFound("job"));

/** A job that the caller may work on: any of the company's for dispatch, their own for a driver. */
export const findOwnJob = async (ctx, { kind, driverId }, jobId) => {
  const job = await findJob(ctx, jobId);
  if (kind !== "dispatch" && job.assignedDriverId !== driverId) throw notFound("job");
  return job;
};

export const findOffer = ({ tx }, jobId, driverId) =>
  tx
    .selectFrom("offers")
    .selectAll()
    .where((eb) => eb.and({ jobId, driverId }))
    .executeTakeFirstOrThrow(() => notFound("job"));

export const isOpen = (offer, now) => offer.state === "open" && offer.expiresAt > now;

/** As `findOwnJob`, and also a job that is on offer to the driver right now. */
export const findVisibleJob = async (ctx, { kind, driverId }, jobId) => {
  const job = await findJob(ctx, jobId);
  if (kind === "dispatch" || job.assignedDriverId === driverId) return job;
  if (isOpen(await findOffer(ctx, jobId, driverId), ctx.now)) return job;
  throw notFound("job");
};

/** The driver's active job; with none, and on duty, their open offers. */
export const currentJobs = async (ctx, driverId) => {
  const driver = await findDriver(ctx, driverId);
  if (driver.activeJobId) return [await findJob(ctx, driver.activeJobId)];
  if (!driver.dutySessionId) return [];
  return ctx.tx
    .selectFrom("offers")
    .innerJoin("jobs", "jobs.id", "offers.jobId")
    .selectAll("jobs")
    .where((eb) => eb.and({ driverId, state: "open" }))
    .where("expiresAt", ">", ctx.now)
    .orderBy("expiresAt")
    .execute();
};

export const endedJobs = ({ tx, now }, driverId) =>
  tx
    .selectFrom("jobs")
    .selectAll()
    .where("assignedDriverId", "=", driverId)
    .where("endedAt", ">=", now - LIMITS.historyDays * DAY_MS)
    .orderBy("endedAt", "desc")
    .execute();

export const searchJobs = async (ctx, { status, updatedSince, before, limit }) => {
  const statuses = status?.split(",");
  // Open or recent jobs are few. "+ 0" has them found by their own index and then sorted, where
  // the database would walk through every job there has ever been, in order.
  const areFew = updatedSince || statuses?.every((wanted) => !hasEnded(wanted));
  const seq = areFew ? sql`seq + 0` : "seq";
  let query = jobsOf(ctx).orderBy(seq, "desc").limit(limit);
  if (statuses) query = query.where("status", "in", statuses);
  if (updatedSince) query = query.where("updatedAt", ">=", Date.parse(updatedSince));
  if (before) query = query.where(seq, "<", (await findJob(ctx, before)).seq);
  return query.execute();
};
