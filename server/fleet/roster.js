import { notFound } from "../http/refusal.js";
import { toIso } from "../http/times.js";
import { tellDispatch } from "../live/tellDispatch.js";
import { sortedBy } from "./names.js";
import { companyPositions, driverPosition, presentPoint } from "./positions.js";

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
      "sessions.appVersion as dutyAppVersion",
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

export const updateDriver = ({ tx }, driverId, changes) =>
  tx.updateTable("drivers").set(changes).where("id", "=", driverId).execute();

// On Node 20, fields that follow a spread take a slow path, which a list of a thousand feels.
const presentToDispatch = (driver, position) =>
  Object.assign(presentDriver(driver), {
    externalId: driver.externalId,
    phone: driver.phone,
    appVersion: driver.dutySessionId ? driver.dutyAppVersion : driver.appVersion,
    onDuty: driver.dutySessionId !== null,
    onDutySince: toIso(driver.onDutySince),
    truckId: driver.truckId,
    activeJobId: driver.activeJobId,
    handedOverAt: toIso(driver.lostJobAt),
    position: position ? presentPoint(position) : null,
  });

export const listDrivers = async ({ tx, companyId }, { externalId } = {}) => {
  const drivers = await driversAtWork(tx)
    .where((eb) => eb.and({ "drivers.companyId": companyId, "drivers.externalId": externalId }))
    .execute();
  const positions = await companyPositions(tx, companyId);
  return sortedBy("displayName", drivers).map((driver) =>
    presentToDispatch(driver, positions.get(driver.id)),
  );
};

export const describeDriver = async (ctx, driverId) =>
  presentToDispatch(await findDriver(ctx, driverId), await driverPosition(ctx.tx, driverId));

export const announceDriver = async (ctx, driverId) => {
  const view = await describeDriver(ctx, driverId);
  await tellDispatch(ctx, "driver:updated", view);
  await ctx.hooks.driverChanged?.(ctx, driverId);
  return view;
};
