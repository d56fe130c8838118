import { conflict, unauthorized } from "../http/refusal.js";
import { driverRoom, sessionRoom } from "../live/rooms.js";
import { announceDriver, findDriver } from "./roster.js";

export const noTruck = () => conflict("no_truck", "Take a truck first");

export const clearDuty = (tx, driverId) =>
  tx.updateTable("sessions").set({ onDuty: 0 }).where("driverId", "=", driverId).execute();

/** Tells dispatch, and each of the driver's phones except the one that made the change. */
export const announceShift = async (ctx, { driverId, sessionId }) => {
  await announceDriver(ctx, driverId);
  ctx.afterCommit((io) =>
    io.to(driverRoom(driverId)).except(sessionRoom(sessionId)).emit("resync"),
  );
};

export const setDuty = async (ctx, caller, onDuty) => {
  const driver = await findDriver(ctx, caller.driverId);
  if (onDuty && !driver.truckId) throw noTruck();
  await clearDuty(ctx.tx, driver.id);
  if (onDuty && driver.active) {
    await ctx.tx
      .updateTable("sessions")
      .set({ onDuty: 1 })
      .where("id", "=", caller.sessionId)
      .returning("id")
      .executeTakeFirstOrThrow(unauthorized);
  }
  await announceShift(ctx, caller);
};
