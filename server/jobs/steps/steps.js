import { STEPS, STOP_FIELDS, nextStep } from "@tow/rules";
import { Refusal } from "../../http/refusal.js";
import { reportedTime } from "../../http/times.js";
import { logDetails, requireUnchanged } from "../orders/details.js";
import { findJob, findOwnJob } from "../queries.js";
import { jobCancelled, wrongStep } from "../refusals.js";
import { reviseForDispatch, reviseJob } from "../revise.js";
import { driverView } from "../views/driverJob.js";
import { reportLateStep } from "./lateSteps.js";
import { missedBy, precedesDropoff } from "./missedChanges.js";
import { addTap, eventsOf, moveJob } from "./timeline.js";

const NO_DROPOFF = Object.fromEntries(
  Object.values(STOP_FIELDS.dropoff).map((field) => [field, null]),
);

const receiverOf = (job, { toStatus, receivedBy }) =>
  toStatus === "delivered" && receivedBy && !job.receivedBy ? { receivedBy } : {};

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
    if (!job.handedOver) return (await reviseJob(ctx, job, receiverOf(job, tap))).forDriver;
    await reviseForDispatch(ctx, job);
    return driverView(ctx, job);
  }
  if (job.status !== "cancelled") throw wrongStep(job);
  if (!recorded) await reportLateStep(ctx, job, tap);
  return jobCancelled();
};

const takeNewTap = async (ctx, job, tap) => {
  const missed = await missedBy(ctx, job, tap);
  const take = async (changes) => (await moveJob(ctx, job, { ...tap, missed }, changes)).forDriver;
  if (tap.toStatus === nextStep(job)) return take(receiverOf(job, tap));
  // Only a roadside job that has since become a tow has another next step as the driver had it.
  if (tap.toStatus === nextStep({ ...job, ...missed }) && (await precedesDropoff(ctx, job, tap))) {
    return take(await logDetails(ctx, job, NO_DROPOFF));
  }
  return takeOtherTap(ctx, job, tap);
};

/**
 * Resolves to the driver's Job, or to the refusal for a cancelled job: that one is not
 * thrown, because its comment to dispatch must still commit.
 */
export const takeStep = async (ctx, caller, jobId, step, onTaken) => {
  const { driverId } = caller;
  const times = { at: reportedTime(step.at, ctx.now), givenAt: step.at && Date.parse(step.at) };
  const tap = { ...step, ...times, recordedBy: "driver", driverId };
  const job = await findOwnJob(ctx, caller, jobId, tap);
  if (await findTap(ctx, tap)) return driverView(ctx, job);
  const answer = await takeNewTap(ctx, job, tap);
  if (!(answer instanceof Refusal)) ctx.afterCommit(() => onTaken(answer));
  return answer;
};

/** Dispatch records the next step, for a driver who phoned it in. */
export const recordStep = async (ctx, jobId, step, onTaken) => {
  const { toStatus, reason, at, assignmentSeq } = step;
  const job = await findJob(ctx, jobId);
  if (job.status === "cancelled") throw jobCancelled();
  await requireUnchanged(ctx, job, { assignmentSeq });
  if (toStatus !== nextStep(job)) throw wrongStep(job);
  const event = {
    toStatus,
    reason,
    recordedBy: "dispatch",
    driverId: job.assignedDriverId,
    givenAt: at && Date.parse(at),
  };
  const { forDriver, forDispatch } = await moveJob(ctx, job, event, receiverOf(job, step));
  ctx.afterCommit(() => onTaken(forDriver));
  return forDispatch;
};
