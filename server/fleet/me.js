import { toIso } from "../http/times.js";
import { currentEpoch } from "../live/epoch.js";
import { driverRoom, sessionRoom } from "../live/rooms.js";
import { nextMarks } from "../live/tellDrivers.js";
import { findCompany, presentContact } from "./company.js";
import { findDriver, presentDriver } from "./roster.js";
import { findTruck } from "./trucks.js";

const describeShift = async (ctx, driver) => ({
  driver: presentDriver(driver),
  company: presentContact(await findCompany(ctx)),
  truck: driver.truckId && (await findTruck(ctx, driver.truckId)),
  truckReleasedAt: toIso(driver.truckReleasedAt),
  onDuty: driver.dutySessionId !== null,
  dutyEndedAt: toIso(driver.dutyEndedAt),
});

export const describeMe = async (ctx, { driverId, sessionId }) => {
  const driver = await findDriver(ctx, driverId);
  return {
    ...(await describeShift(ctx, driver)),
    isDutyHere: driver.dutySessionId === sessionId,
    syncVersion: driver.syncVersion,
    ...(await ctx.tx.selectNoFrom(currentEpoch.as("epoch")).executeTakeFirst()),
  };
};

/** Sends each of the driver's phones the shift as it now stands. */
export const tellShift = async (ctx, driver) => {
  const shift = await describeShift(ctx, driver);
  const [{ mark }] = await nextMarks(ctx, [driver.id]);
  const onDuty = sessionRoom(driver.dutySessionId);
  const tell = (phones, isDutyHere) => ctx.emit(phones, "resync", { ...shift, isDutyHere }, mark);
  if (shift.onDuty) tell(onDuty, true);
  tell({ room: driverRoom(driver.id), except: onDuty }, false);
};
