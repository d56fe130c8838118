import { tellDispatch } from "../live/tellDispatch.js";
import { tellDrivers } from "../live/tellDrivers.js";
import { reviewFlags } from "./attention/review.js";
import { bothViews } from "./views/dispatchJob.js";

const eventFor = ({ status }) => (status === "cancelled" ? "job:cancelled" : "job:updated");

/**
 * The one way that a job changes: its revision grows, and dispatch is told.
 * Resolves to the job as each side sees it, `{forDriver, forDispatch}`.
 */
export const reviseForDispatch = async (ctx, { id }, changes = {}) => {
  const job = await ctx.tx
    .updateTable("jobs")
    .set((eb) => ({ revision: eb("revision", "+", eb.lit(1)), updatedAt: ctx.now, ...changes }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
  await reviewFlags(ctx, job);
  const views = await bothViews(ctx, job);
  await tellDispatch(ctx, eventFor(changes), views.forDispatch);
  return views;
};

/** As `reviseForDispatch`, for a change that is also news to the job's driver. */
export const reviseJob = async (ctx, job, changes = {}) => {
  const views = await reviseForDispatch(ctx, job, changes);
  const { assignedDriverId } = views.forDriver;
  if (assignedDriverId) {
    await tellDrivers(ctx, [assignedDriverId], eventFor(changes), views.forDriver);
  }
  return views;
};
