import { invalid, notFound } from "../../http/refusal.js";
import { tellDrivers } from "../../live/tellDrivers.js";
import { addToLog } from "../log.js";
import { requireUnchanged } from "../orders/details.js";
import { findJob } from "../queries.js";
import { jobCancelled, jobTaken } from "../refusals.js";
import { reviseJob } from "../revise.js";
import { dispatchView } from "../views/dispatchJob.js";

const openOffers = async ({ tx, companyId }, job, driverIds, expiresAt) => {
  const known = await tx
    .selectFrom("drivers")
    .select("companyId")
    .where("id", "in", driverIds)
    .execute();
  if (known.filter((driver) => driver.companyId === companyId).length < driverIds.length) {
    throw notFound("driver in offerTo", { field: "offerTo" });
  }
  const fresh = { state: "open", reason: null, expiresAt, round: job.revision + 1 };
  await tx
    .insertInto("offers")
    .values(driverIds.map((driverId) => ({ jobId: job.id, driverId, ...fresh })))
    .onConflict((clash) => clash.columns(["jobId", "driverId"]).doUpdateSet(fresh))
    .execute();
};

/** Only saves waiting for the sweep's next turn, which would find the same work. */
export const wakeSweep = (ctx) => ctx.afterCommit(() => ctx.hooks.wakeSweep?.("offers"));

export const setOffer = ({ tx }, { jobId, driverId }, changes) =>
  tx
    .updateTable("offers")
    .set(changes)
    .where((eb) => eb.and({ jobId, driverId }))
    .execute();

/** Closes the job's open offers, except to `kept`, and tells those drivers why. */
export const closeOffers = async (ctx, jobId, reason, kept = []) => {
  const closed = await ctx.tx
    .updateTable("offers")
    .set({ state: "closed" })
    .where((eb) => eb.and({ jobId, state: "open" }))
    .where("expiresAt", ">", ctx.now)
    .$if(kept.length > 0, (query) => query.where("driverId", "not in", kept))
    .returning("driverId")
    .execute();
  const driverIds = closed.map(({ driverId }) => driverId);
  await tellDrivers(ctx, driverIds, "offer:closed", { jobId, reason });
};

/** After a hand-over, those who let an offer run out may be asked again. */
export const closeLapsedOffers = ({ tx }, jobId) =>
  tx
    .updateTable("offers")
    .set({ state: "closed" })
    .where((eb) => eb.and({ jobId, state: "open" }))
    .execute();

/** Sends a revised job to the drivers who could accept it now, and returns dispatch's view. */
export const tellOffered = async (ctx, { forDriver, forDispatch }, event) => {
  const driverIds = forDispatch.offers
    .filter(({ state, available }) => state === "open" && available)
    .map(({ driverId }) => driverId);
  if (forDriver.status === "offered") await tellDrivers(ctx, driverIds, event, forDriver);
  return forDispatch;
};

/** Revises a job with `changes` and a new round of offers, which may be to nobody. */
export const startRound = async (ctx, job, { driverIds, seconds, automatic }, changes) => {
  const round = { offeredAt: null, offerExpiresAt: ctx.now, foundNobody: 0 };
  if (driverIds.length > 0) {
    const expiresAt = ctx.now + seconds * 1000;
    Object.assign(round, { offeredAt: ctx.now, offerExpiresAt: expiresAt });
    await openOffers(ctx, job, driverIds, expiresAt);
    await addToLog(ctx, job, "offered", { driverIds, expiresAt, automatic });
  }
  return tellOffered(ctx, await reviseJob(ctx, job, { ...round, ...changes }), "job:offered");
};

/** Offers a job as dispatch asks: to the drivers named, to nobody, or by putting it in the queue. */
export const offerJob = (ctx, job, { offerTo = [], autoOffer, offerSeconds }, changes) => {
  if (autoOffer && offerTo.length > 0) {
    const details = { field: "autoOffer", reason: "not_allowed" };
    throw invalid("autoOffer takes the place of offerTo; give only one", details);
  }
  const round = { driverIds: [...new Set(offerTo)], seconds: Math.round(offerSeconds) };
  if (autoOffer) wakeSweep(ctx);
  return startRound(ctx, job, round, {
    ...changes,
    autoOfferSeconds: autoOffer ? round.seconds : null,
  });
};

/** The queue passing an offer on is no other dispatcher's doing, and so no change to be shown. */
const requireRoundUnchanged = (ctx, job, expected = {}) => {
  const autoOffer = job.autoOfferSeconds !== null;
  const seen = autoOffer && expected.autoOffer ? { ...expected, offeredAt: undefined } : expected;
  return requireUnchanged(ctx, { ...job, autoOffer }, seen);
};

export const offerAgain = async (ctx, jobId, { expected, ...round }) => {
  if (round.autoOffer === undefined && !round.offerTo?.length) {
    const details = { field: "offerTo", reason: round.offerTo ? "empty" : "required" };
    throw invalid("offerTo must name a driver, unless autoOffer is given", details);
  }
  const job = await findJob(ctx, jobId);
  if (job.status === "cancelled") throw jobCancelled();
  if (job.status !== "offered") throw jobTaken();
  await requireRoundUnchanged(ctx, job, expected);
  const isQueuedSo = round.autoOffer && job.autoOfferSeconds === Math.round(round.offerSeconds);
  if (isQueuedSo && !round.offerTo?.length) return dispatchView(ctx, job);
  await closeOffers(ctx, jobId, "withdrawn", round.offerTo);
  return offerJob(ctx, job, round);
};
