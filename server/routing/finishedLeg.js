import { distanceM, isRealPlace, nextStop } from "@tow/rules";
import { MINUTE_MS } from "../http/times.js";
import { driverTrack } from "../locations/tracks.js";
import { truckForJob } from "./trucks.js";

const LEG_STARTS = { on_scene: "en_route", delivered: "in_transit" };
const AT_THE_STOP_M = 500;
const STANDING_M = 100;
const MOST_POINTS = 20_000;
// Longer than any traffic light on the way; at the stop, longer than parking takes.
const BREAK_MS = 5 * MINUTE_MS;
const LATE_TAP_MS = 2 * MINUTE_MS;

/** The seconds that a track spent standing: breaks on the way, and waiting at its end. */
const secondsStood = (track) => {
  let stoodMs = 0;
  for (let first = 0, last = 0; first < track.length; first = ++last) {
    while (last + 1 < track.length && distanceM(track[first], track[last + 1]) <= STANDING_M)
      last++;
    const ms = track[last].recordedAt - track[first].recordedAt;
    if (ms >= (last === track.length - 1 ? LATE_TAP_MS : BREAK_MS)) stoodMs += ms;
  }
  return stoodMs / 1000;
};

const tapOf = (job, status) => {
  const { lat, lng, at } = job.events.find(({ toStatus }) => toStatus === status);
  return { lat, lng, recordedAt: Date.parse(at) };
};

/**
 * The leg that a job's latest step ended, ready for the estimator. Null when the step ended none,
 * when nobody knows where it began, or when arrival was confirmed somewhere else.
 */
export const finishedLeg = async (db, job) => {
  const status = LEG_STARTS[job.status];
  if (!status) return null;
  const [start, end] = [tapOf(job, status), tapOf(job, job.status)];
  const stop = nextStop({ ...job, status });
  if (!isRealPlace(start) || (isRealPlace(end) && distanceM(end, stop) > AT_THE_STOP_M))
    return null;

  const driven = await driverTrack(
    db,
    job.assignedDriverId,
    start.recordedAt,
    end.recordedAt,
    MOST_POINTS,
  );
  return {
    companyId: job.companyId,
    from: start,
    to: stop,
    truck: await truckForJob(db, { ...job, status }),
    startedAt: start.recordedAt,
    endedAt: end.recordedAt,
    stoodSeconds: secondsStood([start, ...driven, end].filter(isRealPlace)),
  };
};
