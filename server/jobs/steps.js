import { STATUS_NAMES, SYSTEM_PREFIX, STEPS, hasReached, nextStatus, nextStop } from "@tow/rules";
import { findComment, putComment } from "./comments/thread.js";
import { announceDriver } from "../fleet/roster.js";
import { conflict } from "../http/refusal.js";
import { reportedTime } from "../http/times.js";
import { jobCancelled } from "./offers.js";
import { findOwnJob } from "./queries.js";
import { moveJob, reviseJob } from "./revise.js";
import { driverView } from "./views.js";

const lateReport = (step) =>
  `${SYSTEM_PREFIX} Before hearing of the cancellation, the driver reported: ${STATUS_NAMES[step]}`;

/** The car may be on the truck, so dispatch gets one comment with the furthest step reported. */
const reportLateStep = async (ctx, job, { toStatus, at }) => {
  if (!STEPS.includes(toStatus)) return;
  const key = { authorId: job.assignedDriverId, id: `after-cancellation-${job.id}` };
  const earlier = await findComment(ctx, key);
  const reported = STEPS.find((step) => earlier?.body === lateReport(step));
  if (hasReached(reported, toStatus)) return;
  const comment = { ...key, authorType: "driver", body: lateReport(toStatus), sentAt: at };
  await putComment(ctx, job, comment);
};

/**
 * Resolves to `{job, isNew}`, or to `{refusal}` for a cancelled job: that one is not thrown,
 * because its comment to dispatch must still commit.
 */
export const takeStep = async (ctx, caller, jobId, step) => {
  const { driverId } = caller;
  const job = await findOwnJob(ctx, caller, jobId);
  const known = await ctx.tx
    .selectFrom("events")
    .select("id")
    .where((eb) => eb.and({ driverId, clientEventId: step.clientEventId }))
    .executeTakeFirst();
  if (known) return { job: await driverView(ctx, job), isNew: false };

  const event = { ...step, driverId, at: reportedTime(step.at, ctx.now) };
  if (job.status === "cancelled") {
    await reportLateStep(ctx, job, event);
    return { refusal: jobCancelled() };
  }
  if (step.toStatus !== nextStatus(job.status)) {
    throw conflict("wrong_step", `The job is ${STATUS_NAMES[job.status].toLowerCase()}`);
  }
  const moved = await moveJob(ctx, job, event);
  if (moved.status === "completed") await announceDriver(ctx, driverId);
  return { job: moved, isNew: true };
};

export const storeEstimate = async (ctx, caller, jobId, estimate) => {
  const job = await findOwnJob(ctx, caller, jobId);
  const stop = nextStop(job);
  const etaUpdatedAt = reportedTime(estimate.computedAt, ctx.now);
  const isForStop = stop && (estimate.target ?? stop.target) === stop.target;
  if (!isForStop || etaUpdatedAt < job.etaUpdatedAt) return driverView(ctx, job);
  return reviseJob(ctx, job, {
    etaSeconds: Math.round(estimate.etaSeconds),
    etaApproximate: Number(estimate.approximate),
    etaUpdatedAt,
  });
};
