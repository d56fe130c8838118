import { STEPS, dropoffOf, hasReached, nextStop, pickupOf } from "@tow/rules";
import { clockTime } from "../../times.js";
import { WORDS } from "../../words.js";

/** The stepper's seven steps. */
export const stepsOf = (job) =>
  STEPS.map((status) => {
    const isThis = ({ toStatus }) => toStatus === status;
    const waiting = job.waiting.find(isThis);
    const taken = waiting ?? job.events.find(isThis);
    if (!hasReached(job.status, status)) return { status };
    return { status, time: taken && clockTime(taken.at), state: waiting ? "waiting" : "reached" };
  });

export const mapOf = (job, position, route) => {
  const stops = [
    { kind: "pickup", label: WORDS.pickup, ...pickupOf(job) },
    { kind: "dropoff", label: WORDS.dropoff, ...dropoffOf(job) },
  ];
  // The view is fitted again only when there is something new to see, so a driver's own pan holds.
  const fitKey = JSON.stringify([stops, nextStop(job), Boolean(position), route.length > 0]);
  return { stops, route, truck: position, fitKey };
};
