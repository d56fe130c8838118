// Where the tow that took place differs from the job as dispatch last wrote it.
import { LIMITS, STOP_FIELDS, distanceM, fieldsWhere, isRealPlace, stopsOf } from "@tow/rules";
import { asAssigned } from "../queries.js";

const ALWAYS_SEEN = fieldsWhere(({ driverSees }) => driverSees === "always");
// A driver who hears of a change before this step can still go to the right place.
const LAST_STEPS = { pickup: "loaded", dropoff: "delivered" };

const stopOf = (job, wanted) => stopsOf(job).find(({ kind }) => kind === wanted);

/**
 * A driver with no data may have been told by voice, and where they tapped then shows it. Returns
 * that stop's fields, which are kept with the step because its position may one day be erased.
 */
export const newStopAt = (job, tap) => {
  const isThere = (stop) => {
    const old = stopOf({ ...job, ...tap.missed }, stop.kind);
    return old && distanceM(tap, stop) < Math.min(LIMITS.wrongPlaceM, distanceM(tap, old));
  };
  const stops = isRealPlace(tap) ? stopsOf(job).filter(isThere) : [];
  const fields = stops.flatMap(({ kind }) => Object.values(STOP_FIELDS[kind]));
  return Object.fromEntries(fields.map((field) => [field, job[field]]));
};

/** The values that the driver had, for details whose change reached them too late; or null. */
export const workedTo = (job, events) => {
  const own = events.filter(({ assignmentSeq }) => assignmentSeq === job.assignmentSeq);
  if (!own.some(({ missed }) => missed)) return null;
  const eventOf = (status) => own.find(({ toStatus }) => toStatus === status);
  const missedAt = (event) => JSON.parse(event?.missed ?? "{}");

  const had = missedAt(eventOf("completed"));
  for (const [kind, status] of Object.entries(LAST_STEPS)) {
    const event = eventOf(status) ?? eventOf("completed");
    if (!event) continue;
    const { wentTo, ...missed } = missedAt(event);
    const known = { ...job, ...had, ...missed, ...wentTo };
    for (const field of Object.values(STOP_FIELDS[kind])) had[field] = known[field];
  }
  const fields = ALWAYS_SEEN.filter((field) => field in had && had[field] !== job[field]);
  return fields.length > 0 ? Object.fromEntries(fields.map((field) => [field, had[field]])) : null;
};

/** Where the car was first loaded, if the job has since been handed over with another pickup. */
export const firstPickupOf = (job, { events, assignments }) => {
  const first = assignments.find(({ seq }) => seq === job.firstLoadedSeq);
  if (!first?.frozenJob) return null;
  const then = asAssigned(job, first);
  const { address, lat, lng } = stopOf({ ...then, ...workedTo(then, events) }, "pickup");
  const isSame = address === job.pickupAddress && lat === job.pickupLat && lng === job.pickupLng;
  return isSame ? null : { address, lat, lng };
};

/** The job's row with the stops between which the car really went. */
export const recordedDetails = (job, { events, assignments }) => {
  const worked = { ...job, ...workedTo(job, events) };
  const stops = fieldsWhere(({ stop }) => stop).map((field) => [field, worked[field]]);
  const first = Object.entries(firstPickupOf(job, { events, assignments }) ?? {});
  const pickup = first.map(([part, value]) => [STOP_FIELDS.pickup[part], value]);
  return { ...job, ...Object.fromEntries([...stops, ...pickup]) };
};
