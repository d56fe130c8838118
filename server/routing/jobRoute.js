import { dropoffOf, hasReached, pickupOf } from "@tow/rules";
import { driverPosition } from "../fleet/positions.js";
import { Refusal } from "../http/refusal.js";
import { jobTrack } from "../locations/tracks.js";
import { truckOfDriver } from "./trucks.js";

/** Turns "no route" and "routing is unavailable" into `value`, and lets real faults through. */
export const unroutedAs = (value) => (error) => {
  if (error instanceof Refusal) return value;
  throw error;
};

const stopsAhead = (job, position) => {
  const isPickupAhead = !position || !hasReached(job.status, "on_scene");
  return [position, isPickupAhead && pickupOf(job), dropoffOf(job)].filter(Boolean);
};

const roadAhead = async ({ db, roads }, job, driverId) => {
  if (job.status === "cancelled" || hasReached(job.status, "delivered")) return [];
  const position = driverId && (await driverPosition(db, driverId));
  const truck = driverId && (await truckOfDriver(db, driverId));
  return roads
    .route({ stops: stopsAhead(job, position), truckType: truck?.type, withPoints: true })
    .then(({ points }) => points, unroutedAs([]));
};

/** The road still ahead of a job's driver, or of one who is offered it, and the way driven. */
export const jobRoute = async (services, job, viewerId) => ({
  points: await roadAhead(services, job, job.assignedDriverId ?? viewerId),
  track: await jobTrack(services.db, job.id),
});
