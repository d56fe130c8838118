import { STEPS, nextStatus } from "@tow/rules";
import { reportedTime } from "../../http/times.js";
import { requireUnchanged } from "../orders/details.js";
import { findJob, findOwnJob } from "../queries.js";
import { jobCancelled, wrongStep } from "../refusals.js";
import { reviseForDispatch, reviseJob } from "../revise.js";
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
    if (recorded.tappedAt !== null) return driverView(ctx, job);
    await addTap(ctx, job, { recorded, previous }, tap);
    if (!job.handedOver) return (await reviseJob(ctx, job)).forDriver;
    await reviseForDispatch(ctx, job);
    return driverView(ctx, job);
  }
  if (job.status !== "cancelled") throw wrongStep(job);
  if (!recorded) await reportLateStep(ctx, job, tap);
  return jobCancelled();
};

/**
 * Resolves to the driver's Job, or to the refusal for a cancelled job: that one is not
 * thrown, because its comment to dispatch must still commit.
 */
export const takeStep = async (ctx, caller, jobId, step, onTaken) => {
  const { driverId } = caller;
  const tap = { ...step, recordedBy: "driver", driverId, at: reportedTime(step.at, ctx.now) };
  const job = await findOwnJob(ctx, caller, jobId, tap);
  if (await findTap(ctx, tap)) return driverView(ctx, job);
  if (tap.toStatus !== nextStatus(job.status)) return takeOtherTap(ctx, job, tap);
  const { forDriver } = await moveJob(ctx, job, tap);
  ctx.afterCommit(() => onTaken(forDriver));
  return forDriver;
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
