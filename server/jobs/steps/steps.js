import { STEPS, nextStatus } from "@tow/rules";
import { findDriver } from "../../fleet/roster.js";
import { reportedTime } from "../../http/times.js";
import { requireUnchanged } from "../orders/details.js";
import { findJob, findOwnJob } from "../queries.js";
import { jobCancelled, wrongStep } from "../refusals.js";
import { reviseJob } from "../revise.js";
import { driverView } from "../views/driverJob.js";
import { reportLateStep } from "./lateSteps.js";
import { addTap, eventsOf, moveJob } from "./timeline.js";

const findTap = ({ tx }, { driverId, clientEventId }) =>
  tx
    .selectFrom("events")
    .select("id")
    .where((eb) => eb.and({ driverId, clientEventId }))
    .executeTakeFirst();

/** A tap for anything but the next step: one that dispatch recorded first, a late one or a wrong one. */
const takeOtherTap = async (ctx, job, tap) => {
  const own = (await eventsOf(ctx, job)).filter(
    ({ assignmentSeq, toStatus }) =>
      assignmentSeq === job.assignmentSeq && STEPS.includes(toStatus),
  );
  const index = own.findIndex(({ toStatus }) => toStatus === tap.toStatus);
  const [previous, recorded] = [own[index - 1], own[index]];
  if (recorded?.recordedBy === "dispatch") {
    if (recorded.tappedAt !== null) return { job: await driverView(ctx, job) };
    await addTap(ctx, job, { recorded, previous }, tap);
    const { forDriver } = await reviseJob(ctx, job);
    return { job: job.handedOver ? await driverView(ctx, job) : forDriver };
  }
  if (job.status !== "cancelled") throw wrongStep(job);
  if (!recorded) await reportLateStep(ctx, job, tap);
  return { refusal: jobCancelled() };
};

/**
 * Resolves to `{job, isNew, syncVersion}`, or to `{refusal}` for a cancelled job: that one is not
 * thrown, because its comment to dispatch must still commit.
 */
export const takeStep = async (ctx, caller, jobId, step) => {
  const { driverId } = caller;
  const tap = { ...step, recordedBy: "driver", driverId, at: reportedTime(step.at, ctx.now) };
  const job = await findOwnJob(ctx, caller, jobId, tap);
  if (await findTap(ctx, tap)) return { job: await driverView(ctx, job) };
  if (tap.toStatus !== nextStatus(job.status)) return takeOtherTap(ctx, job, tap);
  const { forDriver } = await moveJob(ctx, job, tap);
  const { syncVersion } = await findDriver(ctx, driverId);
  return { job: forDriver, isNew: true, syncVersion };
};

/** Dispatch records the next step, for a driver who phoned it in. */
export const recordStep = async (ctx, jobId, { toStatus, reason, at, assignmentSeq }) => {
  const job = await findJob(ctx, jobId);
  if (job.status === "cancelled") throw jobCancelled();
  await requireUnchanged(ctx, job, { assignmentSeq });
  if (toStatus !== nextStatus(job.status)) throw wrongStep(job);
  const { forDispatch } = await moveJob(ctx, job, {
    toStatus,
    reason,
    recordedBy: "dispatch",
    driverId: job.assignedDriverId,
    at: reportedTime(at, ctx.now),
  });
  return forDispatch;
};
