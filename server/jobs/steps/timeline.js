import { randomUUID } from "node:crypto";
import { LIMITS, distanceM, hasEnded, isRealPlace, stopOfStep } from "@tow/rules";
import { announceDriver } from "../../fleet/roster.js";
import { endFlagsOfKind, raiseFlag } from "../attention/flags.js";
import { tellOpenOffers } from "../lists/driverLists.js";
import { reviseJob } from "../revise.js";
import { loadEvents } from "../views/related.js";

export const eventsOf = async ({ tx }, job) => (await loadEvents(tx, [job])).get(job.id);

/** The best that is known of when a step was taken: dispatch may have recorded it long after. */
export const takenAt = (event) => Math.min(event.at, event.tappedAt ?? Infinity);

const notBefore = (previous, at) => Math.max(at, previous ? takenAt(previous) : 0);

/** Where a step was confirmed. It is judged against the stop as that stands now, and flagged. */
const placeStep = async (ctx, job, eventId, step) => {
  if (!isRealPlace(step)) return { lat: null, lng: null, distanceToStopM: null };
  const stop = stopOfStep(job, step.toStatus);
  const distanceToStopM = stop && Math.round(distanceM(step, stop));
  if (distanceToStopM > LIMITS.wrongPlaceM)
    await raiseFlag(ctx, job.id, "wrong_place", { eventId });
  return { lat: step.lat, lng: step.lng, distanceToStopM };
};

/** Adds an event, as part of the job's next revision. Resolves to its time. */
export const addEvent = async (ctx, job, event) => {
  const previous = (await eventsOf(ctx, job)).at(-1);
  const id = randomUUID();
  const at = notBefore(previous, event.at ?? ctx.now);
  await ctx.tx
    .insertInto("events")
    .values({
      id,
      jobId: job.id,
      seq: (previous?.seq ?? 0) + 1,
      assignmentSeq: job.assignmentSeq,
      revision: job.revision + 1,
      driverId: event.driverId ?? null,
      clientEventId: event.clientEventId ?? id,
      fromStatus: job.status,
      toStatus: event.toStatus,
      at,
      receivedAt: ctx.now,
      recordedBy: event.recordedBy,
      reason: event.reason ?? null,
      timeUncertain: Number(event.timeUncertain ?? false),
      ...(await placeStep(ctx, job, id, event)),
    })
    .execute();
  return at;
};

/** Keeps a driver's tap beside the step that dispatch had already recorded. */
export const addTap = async (ctx, job, { recorded, previous }, tap) =>
  ctx.tx
    .updateTable("events")
    .set({
      clientEventId: tap.clientEventId,
      tappedAt: notBefore(previous, tap.at),
      timeUncertain: Number(tap.timeUncertain ?? false),
      ...(await placeStep(ctx, job, recorded.id, tap)),
    })
    .where((eb) => eb.and({ jobId: job.id, seq: recorded.seq }))
    .execute();

/** Moves a job to the event's `toStatus`, and resolves to its views. */
export const moveJob = async (ctx, job, event, changes) => {
  const at = await addEvent(ctx, job, event);
  const status = event.toStatus;
  if (!hasEnded(status)) return reviseJob(ctx, job, { ...changes, status });

  await endFlagsOfKind(ctx, job.id, ["cancel_request"]);
  const views = await reviseJob(ctx, job, { ...changes, status, endedAt: at });
  if (!job.assignedDriverId) return views;
  await announceDriver(ctx, job.assignedDriverId);
  await tellOpenOffers(ctx, job.assignedDriverId);
  return views;
};
