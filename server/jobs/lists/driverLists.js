import { LIMITS, hasEnded } from "@tow/rules";
import { findDriver } from "../../fleet/roster.js";
import { DAY_MS } from "../../http/times.js";
import { tellDrivers } from "../../live/tellDrivers.js";
import { findJob, findOwnJob } from "../queries.js";
import { driverViews } from "../views/driverJob.js";

const MOST_UNDELIVERED = 100;

const lastEndedFirst = (a, b) => b.endedAt - a.endedAt;

/** The driver's active job; with none, and on duty, their open offers. */
export const currentJobs = async (ctx, { driverId }) => {
  const driver = await findDriver(ctx, driverId);
  if (driver.activeJobId) return [await findJob(ctx, driver.activeJobId)];
  if (!driver.dutySessionId) return [];
  const jobs = await ctx.tx
    .selectFrom("offers")
    .innerJoin("jobs", "jobs.id", "offers.jobId")
    .selectAll("jobs")
    .where((eb) => eb.and({ driverId, state: "open" }))
    .where("expiresAt", ">", ctx.now)
    .orderBy("expiresAt")
    .execute();
  return jobs.filter(({ status }) => status === "offered");
};

/** For a driver who has just become free: the offers that were hidden from them until now. */
export const tellOpenOffers = async (ctx, driverId) => {
  for (const job of await driverViews(ctx, await currentJobs(ctx, { driverId }))) {
    if (job.status === "offered") await tellDrivers(ctx, [driverId], "job:offered", job);
  }
};

/** Each of these jobs that is over for the driver, as they see it. */
const endedFor = async (ctx, caller, jobIds) => {
  const jobs = [];
  for (const { jobId } of jobIds) jobs.push(await findOwnJob(ctx, caller, jobId));
  return jobs.filter(({ status }) => hasEnded(status));
};

/** The jobs that ended or were handed over lately, each once. */
export const endedJobs = async (ctx, caller) => {
  const since = ctx.now - LIMITS.historyDays * DAY_MS;
  const finished = await ctx.tx
    .selectFrom("jobs")
    .selectAll()
    .where("assignedDriverId", "=", caller.driverId)
    .where("endedAt", ">=", since)
    .execute();
  const lost = await ctx.tx
    .selectFrom("assignments")
    .select("jobId")
    .distinct()
    .where("driverId", "=", caller.driverId)
    .where("handedOverAt", ">=", since)
    .execute();
  const stillLost = (await endedFor(ctx, caller, lost)).filter((job) => job.handedOver);
  return [...finished, ...stillLost].sort(lastEndedFirst);
};

/** Ended jobs about which dispatch has said something that the driver's phone lacks. */
export const undeliveredJobs = async (ctx, caller) => {
  const jobIds = await ctx.tx
    .selectFrom("undelivered")
    .select("jobId")
    .where("driverId", "=", caller.driverId)
    .groupBy("jobId")
    .orderBy((eb) => eb.fn.max("at"), "desc")
    .limit(MOST_UNDELIVERED)
    .execute();
  return endedFor(ctx, caller, jobIds);
};

/** As `undeliveredJobs`, and also those with a comment that a phone has and the driver has not read. */
export const unseenJobs = async (ctx, caller) => {
  const undelivered = await undeliveredJobs(ctx, caller);
  const jobIds = await ctx.tx
    .selectFrom("comments")
    .select("jobId")
    .where("addresseeId", "=", caller.driverId)
    .where("readAt", "is", null)
    .where("deliveredAt", ">=", ctx.now - LIMITS.historyDays * DAY_MS)
    .groupBy("jobId")
    .orderBy((eb) => eb.fn.max("deliveredAt"), "desc")
    .limit(MOST_UNDELIVERED)
    .execute();
  const others = jobIds.filter(({ jobId }) => !undelivered.some(({ id }) => id === jobId));
  return [...undelivered, ...(await endedFor(ctx, caller, others))];
};
