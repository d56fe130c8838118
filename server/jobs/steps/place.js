import { LIMITS, distanceM, isRealPlace, standsOf, stopOfStep, visitTo } from "@tow/rules";
import { DAY_MS } from "../../http/times.js";
import { raiseFlag } from "../attention/flags.js";

// Hours of track, and few enough to read while the company waits.
const MOST_POINTS = 2000;

const wasSeenAt = async ({ tx }, job, stop, until) => {
  const points = await tx
    .selectFrom("points")
    .selectAll()
    .where((eb) => eb.and({ jobId: job.id, driverId: job.assignedDriverId }))
    .where("recordedAt", ">=", until - DAY_MS)
    .where("recordedAt", "<=", until)
    .orderBy("recordedAt", "desc")
    .limit(MOST_POINTS)
    .execute();
  return visitTo(standsOf(points.reverse(), until), stop) !== null;
};

/**
 * Where a step was confirmed. It is judged against the stop as that stands now, and flagged if far
 * from it, unless the truck had stopped there and only the tap was late.
 */
export const placeStep = async (ctx, job, eventId, step) => {
  if (!isRealPlace(step)) return { lat: null, lng: null, distanceToStopM: null };
  const stop = stopOfStep(job, step.toStatus);
  const distanceToStopM = stop && Math.round(distanceM(step, stop));
  if (distanceToStopM > LIMITS.wrongPlaceM && !(await wasSeenAt(ctx, job, stop, step.at))) {
    await raiseFlag(ctx, job.id, "wrong_place", { eventId, assignmentSeq: job.assignmentSeq });
  }
  return { lat: step.lat, lng: step.lng, distanceToStopM };
};
