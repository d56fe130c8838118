import simplify from "simplify-js";
import { dropoffOf, hasReached, pickupOf } from "@tow/rules";
import { driverPosition } from "../fleet/positions.js";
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

const stopsAhead = (job, position) => {
  const isPickupAhead = !position || !hasReached(job.status, "on_scene");
  return [position, isPickupAhead && pickupOf(job), dropoffOf(job)].filter(Boolean);
};

/** The road still ahead of a job's driver, or of `viewerId` who is offered it. */
export const roadAhead = async ({ db, roads }, job, viewerId) => {
  if (job.status === "cancelled" || hasReached(job.status, "delivered")) return [];
  const driverId = job.assignedDriverId ?? viewerId;
  const position = driverId && (await driverPosition(db, driverId));
  const truck = driverId && (await truckOfDriver(db, driverId));
  const stops = stopsAhead(job, position);
  const legs = stops
    .slice(1)
    .map((to, index) => roads.route({ stops: [stops[index], to], truckType: truck?.type }));
  return Promise.all(legs).then(
    (routes) => routes.flatMap(({ points }) => thin(points)),
    unroutedAs([]),
  );
};
