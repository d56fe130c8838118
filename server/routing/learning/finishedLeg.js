import { distanceM, isRealPlace, LIMITS, nextStop } from "@tow/rules";
import { truckForJob } from "../trucks.js";

const LEG_STARTS = { on_scene: "en_route", delivered: "in_transit" };

const tapOf = (job, status) => {
  const event = job.events.findLast(({ toStatus }) => toStatus === status);
  // Dispatch records a step some time after it happened, and with no place.
  if (!event || event.recordedBy === "dispatch" || event.timeUncertain) return null;
  return { lat: event.lat, lng: event.lng, recordedAt: Date.parse(event.at) };
};

/**
 * The leg that a driver's latest step ended, without its track. Null when the step ended none, when
 * nobody knows just when or where it began or when it ended, or when arrival was confirmed
 * somewhere else. `job` is as its driver sees it, with only their own steps.
 */
export const finishedLeg = async (db, job) => {
  const status = LEG_STARTS[job.status];
  const [start, end] = status ? [tapOf(job, status), tapOf(job, job.status)] : [];
  if (!start || !end || !isRealPlace(start)) return null;
  const stop = nextStop({ ...job, status });
  const arrival = isRealPlace(end) ? end : null;
  if (arrival && distanceM(arrival, stop) > LIMITS.wrongPlaceM) return null;
  return {
    companyId: job.companyId,
    from: start,
    to: stop,
    truck: await truckForJob(db, { ...job, status }),
    startedAt: start.recordedAt,
    endedAt: end.recordedAt,
    arrival,
  };
};
