import simplify from "simplify-js";
import { dropoffOf, hasReached, pickupOf } from "@tow/rules";
import { driverPosition } from "../fleet/positions.js";
import { jobTrack } from "../locations/tracks.js";
import { unroutedAs } from "./refusals.js";
import { truckOfDriver } from "./trucks.js";

// About 2 m: no map shows the difference, and a phone fetches the line again every 500 m.
const TOLERANCE_DEGREES = 0.00002;

const thin = (points) =>
  simplify(
    points.map(({ lat, lng }) => ({ x: lng, y: lat })),
    TOLERANCE_DEGREES,
    true,
  ).map(({ x, y }) => ({
    lat: Number(y.toFixed(5)),
    lng: Number(x.toFixed(5)),
  }));

/** Thinned from stop to stop, so that the line still touches each. */
const thinRoute = ({ points, stopIndexes }) =>
  stopIndexes.flatMap((last, leg) =>
    thin(points.slice(stopIndexes[leg - 1] ?? 0, last + 1)).slice(leg === 0 ? 0 : 1),
  );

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
    .then(thinRoute, unroutedAs([]));
};

/** The road still ahead of a job's driver, or of one who is offered it, and the way driven. */
export const jobRoute = async (services, job, caller, { withTrack }) => ({
  points: await roadAhead(services, job, job.assignedDriverId ?? caller.driverId),
  ...(withTrack && { track: await jobTrack(services.db, job.id) }),
});
