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
  ...(point.timeUncertain && { timeUncertain: true }),
});

/** The latest point of each of a company's drivers who has any, by driver id. */
export const companyPositions = async (tx, companyId) => {
  const points = await tx
    .selectFrom("drivers")
    .innerJoin("positions", "positions.driverId", "drivers.id")
    .selectAll("positions")
    .where("drivers.companyId", "=", companyId)
    .execute();
  return new Map(points.map((point) => [point.driverId, point]));
};

export const driverPosition = (tx, driverId) =>
  tx.selectFrom("positions").selectAll().where("driverId", "=", driverId).executeTakeFirst();
