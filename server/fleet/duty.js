import { unauthorized } from "../auth/callers.js";
import { conflict } from "../http/refusal.js";
import { driverRoom, sessionRoom } from "../live/rooms.js";
import { announceDriver, findDriver } from "./roster.js";

export const noTruck = () => conflict("no_truck", "Take a truck first");

export const clearDuty = (tx, driverId) =>
  tx.updateTable("sessions").set({ onDuty: 0 }).where("driverId", "=", driverId).execute();

/** Tells dispatch, and each of the driver's phones except the one that made the change. */
export const announceShift = async (unit, { driverId, sessionId }) => {
  await announceDriver(unit, driverId);
  unit.afterCommit((io) =>
    io.to(driverRoom(driverId)).except(sessionRoom(sessionId)).emit("resync"),
  );
};

export const setDuty = async (unit, caller, onDuty) => {
  const driver = await findDriver(unit, caller.driverId);
  if (onDuty && !driver.truckId) throw noTruck();
  await clearDuty(unit.tx, driver.id);
  if (onDuty && driver.active) {
    await unit.tx
      .updateTable("sessions")
      .set({ onDuty: 1 })
      .where("id", "=", caller.sessionId)
      .returning("id")
      .executeTakeFirstOrThrow(unauthorized);
  }
  await announceShift(unit, caller);
};
