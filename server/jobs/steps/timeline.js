import { randomUUID } from "node:crypto";
import { hasEnded } from "@tow/rules";
import { announceDriver } from "../../fleet/roster.js";
import { endFlagsOfKind, raiseFlag } from "../attention/flags.js";
import { tellOpenOffers } from "../lists/driverLists.js";
import { loadSearchText } from "../lists/searchText.js";
import { actingKey, endOfLog, isMovedFar } from "../log.js";
import { reviseJob } from "../revise.js";
import { loadEvents } from "../views/related.js";
import { newStopAt } from "../views/worked.js";
import { placeStep } from "./place.js";

export const eventsOf = async ({ tx }, job) => (await loadEvents(tx, [job])).get(job.id);

/** The best that is known of when a step was taken: dispatch may have recorded it long after. */
export const takenAt = (event) => Math.min(event.at, event.tappedAt ?? Infinity);

/** When a step counts as taken: as it says, but not before `earliest`, and otherwise not after now. */
const timeStep = ({ now }, { givenAt = now, timeUncertain }, earliest) => {
  const possible = Math.min(givenAt, now);
  const at = Math.max(possible, earliest);
  const isMoved = isMovedFar(givenAt, possible) || isMovedFar(givenAt, at);
  return { at, timeUncertain: Number(timeUncertain || isMoved) };
};

/** Flags the changes that a step missed, unless the step before had missed them too. */
const noteMissed = async (ctx, job, eventId, tap, previous) => {
  const { missed = {} } = tap;
  const fields = Object.keys(missed);
  if (fields.length === 0) return null;
  const before = JSON.parse(previous.missed) ?? {};
  if (fields.some((field) => before[field] !== missed[field])) {
    await raiseFlag(ctx, job.id, "missed_change", { eventId, assignmentSeq: job.assignmentSeq });
  }
  return JSON.stringify({ ...missed, wentTo: newStopAt(job, tap) });
};

/** Adds an event, as part of the job's next revision. Resolves to its time. */
export const addEvent = async (ctx, job, event) => {
  const previous = (await eventsOf(ctx, job)).at(-1);
  const id = randomUUID();
  // What happens on the server comes after all that it has logged. A tap may be much older.
  const earliest = event.givenAt === undefined ? (await endOfLog(ctx, job)).at : takenAt(previous);
  const { at, timeUncertain } = timeStep(ctx, event, earliest);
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
      timeUncertain,
      by: JSON.stringify(actingKey(ctx)) ?? null,
      missed: await noteMissed(ctx, job, id, event, previous),
      ...(await placeStep(ctx, job, id, event)),
    })
    .execute();
  return at;
};

/** Keeps a driver's tap beside the step that dispatch had already recorded. */
export const addTap = async (ctx, job, { recorded, previous }, tap) => {
  const { at: tappedAt, timeUncertain } = timeStep(ctx, tap, takenAt(previous));
  await ctx.tx
    .updateTable("events")
    .set({
      clientEventId: tap.clientEventId,
      tappedAt,
      timeUncertain,
      ...(await placeStep(ctx, job, recorded.id, tap)),
    })
    .where((eb) => eb.and({ jobId: job.id, seq: recorded.seq }))
    .execute();
};

/** The first driver to load the car has its real pickup, wherever a hand-over moves that to. */
export const noteLoaded = ({ tx }, { id, assignmentSeq }) =>
  tx
    .updateTable("jobs")
    .set({ firstLoadedSeq: assignmentSeq })
    .where("id", "=", id)
    .where((eb) => eb("firstLoadedSeq", "is", null).or("firstLoadedSeq", ">", assignmentSeq))
    .execute();

/** Moves a job to the event's `toStatus`, and resolves to its views. */
export const moveJob = async (ctx, job, event, given) => {
  const at = await addEvent(ctx, job, event);
  const status = event.toStatus;
  if (status === "loaded") await noteLoaded(ctx, job);
  const changes = { ...given, status };
  // These two add a truck, or a stop that the driver worked to.
  if (status === "accepted" || Object.keys(event.missed ?? {}).length > 0) {
    changes.searchText = await loadSearchText(ctx, { ...job, ...changes });
  }
  if (!hasEnded(status)) return reviseJob(ctx, job, changes);

  await endFlagsOfKind(ctx, job.id, ["cancel_request"]);
  const views = await reviseJob(ctx, job, { ...changes, endedAt: at });
  if (!job.assignedDriverId) return views;
  await announceDriver(ctx, job.assignedDriverId);
  await tellOpenOffers(ctx, job.assignedDriverId);
  return views;
};
