import { sql } from "kysely";
import { waitingSince } from "@tow/rules";
import { driversAtWork } from "../fleet/roster.js";

const isOpen = (now) => (eb) => eb("state", "=", "open").and("expiresAt", ">", now);

/** The jobs that the server is to offer, but for those booked for later that are on offer to nobody. */
export const queuedJobs = ({ tx, now }) =>
  tx
    .selectFrom("jobs")
    .where("autoOfferSeconds", "is not", null)
    .where((eb) => eb("status", "=", sql.lit("offered")))
    .where((eb) =>
      eb("holdUntil", "is", null).or("holdUntil", "<=", now).or("offerExpiresAt", ">", now),
    );

/** The drivers who are on duty with no job, or one of them: `{driverId, type, isOldApp, decidingOn}`. */
export const freeDrivers = ({ tx, companyId, now }, driverId) =>
  driversAtWork(tx)
    .clearSelect()
    .select(["drivers.id as driverId", "trucks.type", "isOldApp"])
    .select((eb) =>
      eb
        .selectFrom("offers")
        // An offer of an earlier round seems open again once the clock has gone back.
        .innerJoin("jobs as offered", "offered.id", "offers.jobId")
        .select("jobId")
        .whereRef("offers.driverId", "=", "drivers.id")
        .where(isOpen(now))
        .where("offered.status", "=", "offered")
        .whereRef("offered.offerExpiresAt", "=", "expiresAt")
        .limit(1)
        .as("decidingOn"),
    )
    .where((eb) => eb.and({ "drivers.companyId": companyId, "drivers.id": driverId }))
    .where("sessions.id", "is not", null)
    .where("jobs.id", "is", null)
    .execute();

/** The queue, longest wait first. `offeredTo` is the driver whose offer of that job is open, or null. */
export const waitingJobs = async (ctx) => {
  const jobs = await queuedJobs(ctx)
    .select(["id", "seq", "revision", "pickupLat", "pickupLng", "dropAddress", "truckType"])
    .select(["requestedAt", "holdUntil", "offeredAt", "foundNobody"])
    .select((eb) =>
      eb
        .selectFrom("offers")
        .select("driverId")
        .whereRef("jobId", "=", "jobs.id")
        .where(isOpen(ctx.now))
        .whereRef("expiresAt", "=", "offerExpiresAt")
        .limit(1)
        .as("offeredTo"),
    )
    .where("companyId", "=", ctx.companyId)
    .execute();
  return jobs.sort((a, b) => waitingSince(a) - waitingSince(b) || a.seq - b.seq);
};

/** Returns `wasAsked(job, driver)`. An offer that was withdrawn before its answer does not count. */
export const whoWasAsked = async (ctx) => {
  const jobIds = queuedJobs(ctx).select("id").where("companyId", "=", ctx.companyId);
  const offers = await ctx.tx
    .selectFrom("offers")
    .select(["jobId", "driverId"])
    .where("jobId", "in", jobIds)
    .where("state", "!=", "closed")
    .execute();
  const asked = new Set(offers.map(({ jobId, driverId }) => jobId + driverId));
  return (job, { driverId }) => asked.has(job.id + driverId);
};
