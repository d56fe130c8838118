import { isActive } from "@tow/rules";
import { hashSecret } from "../auth/secrets.js";
import { presentPoint } from "../fleet/positions.js";
import { findDriver } from "../fleet/roster.js";
import { findTruck } from "../fleet/trucks.js";
import { notFound } from "../http/refusal.js";
import { HOUR_MS } from "../http/times.js";
import { findJob } from "../jobs/queries.js";
import { driverView } from "../jobs/views.js";
import { lastJobPoint } from "../locations/tracks.js";

export const addLink = async (ctx, jobId, token) => {
  await findJob(ctx, jobId);
  await ctx.tx
    .insertInto("shareLinks")
    .values({ hash: hashSecret(token), jobId, revoked: 0 })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return { token, path: `/share/${token}` };
};

export const revokeLinks = async (ctx, jobId) => {
  await findJob(ctx, jobId);
  await ctx.tx.updateTable("shareLinks").set({ revoked: 1 }).where("jobId", "=", jobId).execute();
};

export const findSharedJob = (db, token, now) =>
  db
    .selectFrom("shareLinks")
    .innerJoin("jobs", "jobs.id", "shareLinks.jobId")
    .selectAll("jobs")
    .where((eb) => eb.and({ hash: hashSecret(token), revoked: 0 }))
    .where((eb) => eb("endedAt", "is", null).or("endedAt", ">", now - HOUR_MS))
    .executeTakeFirst();

const sharedPosition = async (ctx, job) => {
  if (!isActive(job.status)) return null;
  const { dutySessionId } = await findDriver(ctx, job.assignedDriverId);
  const point = dutySessionId && (await lastJobPoint(ctx.tx, job.id));
  return point ? presentPoint(point) : null;
};

/** The route's answer schema keeps all but the shared fields out. */
export const sharedState = async ({ db, readCtx, now }, token) => {
  const job = await findSharedJob(db, token, now());
  if (!job) throw notFound("link");
  const ctx = readCtx(job);
  return {
    ...(await driverView(ctx, job)),
    position: await sharedPosition(ctx, job),
    truck: job.truckId && (await findTruck(ctx, job.truckId)),
  };
};
