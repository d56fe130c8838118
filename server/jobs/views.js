import { presentComment } from "./comments/schemas.js";
import { driversAtWork, isAvailable } from "../fleet/roster.js";
import { toIso } from "../http/times.js";

const groupByJob = (jobs, rows) => {
  const groups = new Map(jobs.map((job) => [job.id, []]));
  for (const row of rows) groups.get(row.jobId).push(row);
  return groups;
};

const presentEvent = ({ seq, driverId, ...event }) => ({
  ...event,
  at: toIso(event.at),
  receivedAt: toIso(event.receivedAt),
});

const presentJob = ({ seq, unansweredSeq, ...job }, events) => ({
  ...job,
  offerExpiresAt: toIso(job.offerExpiresAt),
  etaApproximate: job.etaApproximate === null ? null : job.etaApproximate === 1,
  etaUpdatedAt: toIso(job.etaUpdatedAt),
  createdAt: toIso(job.createdAt),
  updatedAt: toIso(job.updatedAt),
  endedAt: toIso(job.endedAt),
  events: events.map(presentEvent),
});

const idsOf = (jobs) => jobs.map((job) => job.id);

/** Job rows as drivers see them. */
export const driverViews = async ({ tx }, jobs) => {
  if (jobs.length === 0) return [];
  const rows = await tx
    .selectFrom("events")
    .selectAll()
    .where("jobId", "in", idsOf(jobs))
    .orderBy("jobId")
    .orderBy("seq")
    .execute();
  const events = groupByJob(jobs, rows);
  return jobs.map((job) => presentJob(job, events.get(job.id)));
};

// Expiry is read off the clock and never written, so it needs no timer in any process.
const presentOffer = (offer, now) => ({
  driverId: offer.id,
  state: offer.state === "open" && offer.expiresAt <= now ? "expired" : offer.state,
  reason: offer.reason,
  available: isAvailable(offer),
});

const unansweredComments = async (tx, jobs) => {
  const waiting = jobs.filter((job) => job.unansweredSeq !== null);
  if (waiting.length === 0) return new Map();
  const rows = await tx
    .selectFrom("jobs")
    .innerJoin("comments", (join) =>
      join.onRef("jobId", "=", "jobs.id").onRef("comments.seq", "=", "unansweredSeq"),
    )
    .selectAll("comments")
    .where("jobs.id", "in", idsOf(waiting))
    .execute();
  return new Map(rows.map((comment) => [comment.jobId, presentComment(comment)]));
};

/** Job rows as dispatch sees them. */
export const dispatchViews = async (ctx, jobs) => {
  if (jobs.length === 0) return [];
  const rows = await driversAtWork(ctx.tx)
    .innerJoin("offers", "offers.driverId", "drivers.id")
    .select(["offers.jobId", "offers.state", "offers.reason", "offers.expiresAt"])
    .where("offers.jobId", "in", idsOf(jobs))
    .orderBy("drivers.usernameKey")
    .execute();
  const offers = groupByJob(jobs, rows);
  const unanswered = await unansweredComments(ctx.tx, jobs);
  return (await driverViews(ctx, jobs)).map((job) => ({
    ...job,
    offers: offers.get(job.id).map((offer) => presentOffer(offer, ctx.now)),
    unanswered: unanswered.get(job.id) ?? null,
  }));
};

export const driverView = async (ctx, job) => (await driverViews(ctx, [job]))[0];
export const dispatchView = async (ctx, job) => (await dispatchViews(ctx, [job]))[0];
export const withoutDispatchFields = ({ offers, unanswered, ...job }) => job;
