import { prepared } from "../db/prepared.js";
import { toIso } from "../http/times.js";

export const presentPoint = (point) => ({
  id: point.id,
  driverId: point.driverId,
  jobId: point.jobId,
  lat: point.lat,
  lng: point.lng,
  speed: point.speed,
  heading: point.heading,
  accuracyM: point.accuracyM,
  recordedAt: toIso(point.recordedAt),
});

/** Drivers' positions: for each who has any, their latest point. */
export const latestPoints = (tx) =>
  tx
    .selectFrom("drivers")
    .innerJoin("positions as points", "points.driverId", "drivers.id")
    .selectAll("points");

const selectPosition = prepared((db, [{ driverId }]) =>
  db.selectFrom("positions").selectAll().where("driverId", "=", driverId),
);

export const driverPosition = async (tx, driverId) => (await selectPosition(tx, [{ driverId }]))[0];
