import { pickupOf } from "@tow/rules";
import { takenAt } from "../jobs/steps/timeline.js";

/** When the first of these steps was taken, or null. */
export const timeOf = (events, ...statuses) => {
  const event = events.find(({ toStatus }) => statuses.includes(toStatus));
  return event ? takenAt(event) : null;
};

/**
 * What each driver of a job drove, as `{kind, driverId, from, to}`: `toPickup`, and `loaded` if they
 * got that far. A leg ends at its stop or when the job is taken away, and until then `to` is null.
 */
export const legsOf = (assignments, allEvents) =>
  assignments.flatMap(({ seq, driverId, acceptedAt }) => {
    const events = allEvents.filter(({ assignmentSeq }) => assignmentSeq === seq);
    const leg = (kind, from, arrival) => {
      const to = timeOf(events, arrival, "cancelled", "offered");
      return from === null ? [] : [{ kind, driverId, from, to }];
    };
    return [
      ...leg("toPickup", seq === 1 ? 0 : acceptedAt, "on_scene"),
      ...leg("loaded", timeOf(events, "loaded"), "delivered"),
    ];
  });

/** Each driver's time on a job, with the pickup that they were sent to: a hand-over may move it. */
export const approachesOf = (job, assignments) =>
  assignments.map(({ seq, driverId, acceptedAt, handedOverAt, frozenJob }) => ({
    driverId,
    from: seq === 1 ? 0 : acceptedAt,
    to: handedOverAt,
    pickup: pickupOf(frozenJob ? JSON.parse(frozenJob) : job),
  }));

export const isDuring = ({ driverId, from, to }, point) =>
  point.driverId === driverId && point.recordedAt >= from && point.recordedAt <= (to ?? Infinity);
