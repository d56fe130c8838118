import { LIMITS, distanceM, hasReached, nextStop, stopsOf } from "@tow/rules";

/** The stop that the truck is going to or standing at, and the other: `upcoming` when on scene. */
export const stopsAround = (job) => {
  const [pickup, dropoff] = stopsOf(job);
  if (hasReached(job.status, "loaded")) return { current: dropoff, other: pickup };
  return { current: pickup, [job.status === "on_scene" ? "upcoming" : "other"]: dropoff };
};

/** A step confirmed too early leaves the truck with a way still to go. */
export const needsNavigation = (job, position) =>
  Boolean(nextStop(job)) ||
  !position ||
  distanceM(position, stopsAround(job).current) > LIMITS.wrongPlaceM;

export const mapOf = (job, position, route) => {
  const stops = stopsOf(job);
  // The view is fitted again only when there is something new to see, so a driver's own pan holds.
  const fitKey = JSON.stringify([stops, nextStop(job), Boolean(position), route.length > 0]);
  return { stops, route, truck: position, fitKey };
};
