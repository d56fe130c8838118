import { LRUCache } from "lru-cache";
import simplify from "simplify-js";
import { hasReached, stopsOf } from "@tow/rules";
import { driverPosition } from "../fleet/positions.js";
import { unroutedAs } from "./refusals.js";
import { truckOfDriver } from "./trucks.js";

// About 2 m: no map shows the difference, and a phone fetches the line again every 500 m.
const TOLERANCE_DEGREES = 0.00002;
const TOW_POINTS_CACHED = 100_000;

const thin = (points) =>
  simplify(
    points.map(({ lat, lng }) => ({ x: lng, y: lat })),
    TOLERANCE_DEGREES,
    true,
  ).map(({ x, y }) => ({
    lat: Number(y.toFixed(5)),
    lng: Number(x.toFixed(5)),
  }));

/** Returns `roadAhead(job, viewerId)`: that of the job's driver, or of a viewer who is offered it. */
export const createRoadAhead = ({ db, roads }) => {
  const lineOf = async (trip) => thin((await roads.route(trip)).points);
  // From the pickup to the drop-off is the same road each time that the line is fetched.
  const tows = new LRUCache({
    maxSize: TOW_POINTS_CACHED,
    sizeCalculation: (line) => line.length,
    ignoreFetchAbort: true,
    fetchMethod: (key) => lineOf(JSON.parse(key)),
  });

  return async (job, viewerId) => {
    if (job.status === "cancelled" || hasReached(job.status, "delivered")) return [];
    const driverId = job.assignedDriverId ?? viewerId;
    const position = driverId && (await driverPosition(db, driverId));
    const truckType = driverId ? (await truckOfDriver(db, driverId)).type : undefined;
    const isPickupAhead = !position || !hasReached(job.status, "on_scene");
    const stops = stopsOf(job)
      .slice(isPickupAhead ? 0 : 1)
      .map(({ lat, lng }) => ({ lat, lng }));
    return Promise.all([
      position && stops[0] ? lineOf({ stops: [position, stops[0]], truckType }) : [],
      stops[1] ? tows.fetch(JSON.stringify({ stops, truckType })) : [],
    ]).then((lines) => lines.flat(), unroutedAs([]));
  };
};
