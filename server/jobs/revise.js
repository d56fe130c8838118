import { randomUUID } from "node:crypto";
import { hasEnded, isRealPlace, isSameStop, nextStop } from "@tow/rules";
import { dispatchRoom, driverRoom } from "../live/rooms.js";
import { dispatchView, withoutDispatchFields } from "./views.js";

const NO_ESTIMATE = { etaSeconds: null, etaApproximate: null, etaUpdatedAt: null };

/** Tells dispatch and the job's driver, and returns the job as dispatch sees it. */
export const announceJob = async (ctx, job, event = "job:updated") => {
  const view = await dispatchView(ctx, job);
  ctx.emit(dispatchRoom(ctx.companyId), event, view);
  if (job.assignedDriverId) {
    ctx.emit(driverRoom(job.assignedDriverId), event, withoutDispatchFields(view));
  }
  return view;
};

/** The one way that a job changes: its revision grows, and an estimate never outlives its stop. */
export const reviseJob = async (ctx, job, changes = {}) => {
  const keepsStop = isSameStop(nextStop(job), nextStop({ ...job, ...changes }));
  const revised = await ctx.tx
    .updateTable("jobs")
    .set({
      ...changes,
      ...(keepsStop ? {} : NO_ESTIMATE),
      revision: job.revision + 1,
      updatedAt: ctx.now,
    })
    .where("id", "=", job.id)
    .returningAll()
    .executeTakeFirst();
  return announceJob(
    ctx,
    revised,
    changes.status === "cancelled" ? "job:cancelled" : "job:updated",
  );
};

/** Moves a job to `toStatus` and records the event. Its time is kept after the previous event's. */
export const moveJob = async (ctx, job, event, changes = {}) => {
  const { tx, now } = ctx;
  const { toStatus, driverId = null } = event;
  const { lat = null, lng = null } = isRealPlace(event) ? event : {};
  const previous = await tx
    .selectFrom("events")
    .select(["seq", "at"])
    .where("jobId", "=", job.id)
    .orderBy("seq", "desc")
    .limit(1)
    .executeTakeFirst();
  const id = randomUUID();
  const at = Math.max(event.at ?? now, previous?.at ?? 0);
  await tx
    .insertInto("events")
    .values({
      id,
      jobId: job.id,
      seq: (previous?.seq ?? 0) + 1,
      driverId,
      clientEventId: event.clientEventId ?? id,
      fromStatus: job.status,
      toStatus,
      at,
      receivedAt: now,
      lat,
      lng,
    })
    .execute();
  const endedAt = hasEnded(toStatus) ? at : null;
  return reviseJob(ctx, job, { ...changes, status: toStatus, endedAt });
};
