import {
  distanceM,
  hasReached,
  isNearStop,
  isRealPlace,
  LIMITS,
  standingSince,
  stepsOf,
  STOP_FIELDS,
} from "@tow/rules";
import { legKey } from "../../jobs/estimates/given.js";
import { placeAt } from "../../reports/odometer.js";

// Dispatch records a step some time after it happened.
const isWellTimed = (step) => step.recordedBy === "driver" && !step.timeUncertain;

/** For a truck that was not seen to stop. The tap is then its last fix, and may end a wait. */
const tappedArrival = (step, stop, track) => {
  if (!isWellTimed(step)) return null;
  if (!isRealPlace(step)) return step.at;
  if (distanceM(step, stop) > LIMITS.wrongPlaceM) return null;
  return standingSince([...track, { ...step, recordedAt: step.at }], step.at) ?? step.at;
};

const wasMovedAfter = (edits, stop, time) => {
  const { lat, lng } = STOP_FIELDS[stop.target];
  return edits.some(
    ({ at, details: { changes } }) =>
      at > time &&
      changes[lat] &&
      !isNearStop({ lat: changes[lat].old, lng: changes[lng].old }, stop),
  );
};

/**
 * The legs that a driver's steps have ended, from their `work` and the job's `edits`. `endedAt` is when
 * the truck was seen to stop, or else the tap. It is null when nobody knows just when the leg began or
 * ended. `from` is null when nobody knows where it began, or the truck set out for another place.
 */
export const finishedLegs = ({ job, assignment, steps, points, way, stops }, edits) =>
  stepsOf(job).flatMap(({ status, arrivesAt }, index, all) => {
    if (!arrivesAt || !steps[status]) return [];
    const start = steps[all[index - 1].status];
    const { lat, lng, visit } = stops[arrivesAt];
    const to = { target: arrivesAt, lat, lng };
    const trackUntil = (time) =>
      points.filter(({ recordedAt }) => recordedAt >= start.at && recordedAt <= time);

    const arrivedAt =
      visit?.reachedAt ?? tappedArrival(steps[status], to, trackUntil(steps[status].at));
    const track = trackUntil(arrivedAt);
    const isSure = isWellTimed(start) && !job.clockSetBack && !track.some((it) => it.timeUncertain);
    const from = isRealPlace(start) ? start : placeAt(way, start.at);
    return {
      key: legKey(job.id, assignment.seq, arrivesAt),
      endedBy: steps[status].id,
      points: points.length,
      companyId: job.companyId,
      truck: { type: assignment.truckType, isLoaded: hasReached(start.toStatus, "loaded") },
      from: from && !wasMovedAfter(edits, to, start.at) ? { lat: from.lat, lng: from.lng } : null,
      to,
      startedAt: start.at,
      endedAt: isSure ? arrivedAt : null,
      track,
    };
  });
