import { notFound } from "../http/refusal.js";
import { toIso } from "../http/times.js";
import { dispatchRoom } from "../live/rooms.js";
import { sortedBy } from "./names.js";
import { latestPoints, presentPoint } from "./positions.js";

export const presentDriver = ({ id, username, displayName, companyId, active }) => ({
  id,
  username,
  displayName,
  companyId,
  active: active === 1,
});

/** Drivers with `dutySessionId`, `truckId` and `activeJobId`, each null when there is none. */
export const driversAtWork = (tx) =>
  tx
    .selectFrom("drivers")
    .leftJoin("sessions", (join) =>
      join.onRef("sessions.driverId", "=", "drivers.id").on((eb) => eb("onDuty", "=", eb.lit(1))),
    )
    .leftJoin("trucks", "trucks.attachedDriverId", "drivers.id")
    .leftJoin("jobs", (join) =>
      join.onRef("jobs.assignedDriverId", "=", "drivers.id").on("jobs.endedAt", "is", null),
    )
    .selectAll("drivers")
    .select([
      "sessions.id as dutySessionId",
      "onDutySince",
      "trucks.id as truckId",
      "jobs.id as activeJobId",
    ]);

export const isAvailable = (driver) => driver.dutySessionId !== null && driver.activeJobId === null;

export const findDriver = ({ tx, companyId }, driverId) =>
  driversAtWork(tx)
    .where("drivers.id", "=", driverId)
    .where("drivers.companyId", "=", companyId)
    .executeTakeFirstOrThrow(() => notFound("driver"));

/** Drivers as dispatch sees them: the whole company's, or one. */
export const listDrivers = async ({ tx, companyId }, driverId) => {
  const chosen = (query) =>
    driverId
      ? query.where("drivers.id", "=", driverId)
      : query.where("drivers.companyId", "=", companyId);
  const drivers = await chosen(driversAtWork(tx)).execute();
  const points = await chosen(latestPoints(tx)).execute();
  const positions = new Map(points.map((point) => [point.driverId, presentPoint(point)]));
  return sortedBy("displayName", drivers).map((driver) => ({
    ...presentDriver(driver),
    phone: driver.phone,
    onDuty: driver.dutySessionId !== null,
    onDutySince: toIso(driver.onDutySince),
    truckId: driver.truckId,
    activeJobId: driver.activeJobId,
    position: positions.get(driver.id) ?? null,
  }));
};

export const announceDriver = async (ctx, driverId) => {
  const [driver] = await listDrivers(ctx, driverId);
  ctx.emit(dispatchRoom(ctx.companyId), "driver:updated", driver);
  return driver;
};
