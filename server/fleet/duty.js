import { conflict, unauthorized } from "../http/refusal.js";
import { tellShift } from "./me.js";
import { announceDriver, findDriver, updateDriver } from "./roster.js";
import { happenedSince, isSuperseded, noteShiftChoice } from "./shiftChoices.js";

export const noTruck = () => conflict("no_truck", "Take a truck first");

export const clearDuty = (tx, driverId) =>
  tx
    .updateTable("sessions")
    .set({ onDuty: 0, onDutySince: null })
    .where("driverId", "=", driverId)
    .execute();

/** Tells the driver's phones and dispatch, and lets the driver's offers and job follow. */
export const announceShift = async (ctx, { driverId }) => {
  const driver = await findDriver(ctx, driverId);
  await tellShift(ctx, driver);
  await ctx.hooks.shiftChanged?.(ctx, driver);
  return announceDriver(ctx, driverId);
};

/** Resolves to whether that session still exists, and so now holds the duty. */
const giveDuty = async (ctx, driver, sessionId) => {
  await clearDuty(ctx.tx, driver.id);
  const { numUpdatedRows } = await ctx.tx
    .updateTable("sessions")
    .set({ onDuty: 1, onDutySince: driver.onDutySince ?? ctx.now })
    .where("id", "=", sessionId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
};

/** The phone that is leaving may still hold the duty under which another has since taken a job. */
const leaveNewerShift = async (ctx, driver, caller) => {
  if (driver.dutySessionId !== caller.sessionId) return;
  if (driver.activeJobId) await giveDuty(ctx, driver, driver.shiftChosenBy);
  else await clearDuty(ctx.tx, driver.id);
  await announceShift(ctx, caller);
};

export const setDuty = async (ctx, caller, onDuty, chosenAt = ctx.now) => {
  const driver = await findDriver(ctx, caller.driverId);
  if (isSuperseded(ctx, driver, caller, chosenAt)) {
    if (!onDuty) await leaveNewerShift(ctx, driver, caller);
    return;
  }
  if (onDuty && !driver.truckId) throw noTruck();
  if (onDuty && happenedSince(ctx, driver.dutyEndedAt, chosenAt)) return;
  if (!onDuty || !driver.active) await clearDuty(ctx.tx, driver.id);
  else if (!(await giveDuty(ctx, driver, caller.sessionId))) throw unauthorized();
  await noteShiftChoice(ctx, caller, chosenAt);
  await announceShift(ctx, caller);
};

/** Dispatch's own way, for a driver who forgot. The truck and any job stay theirs. */
export const endDuty = async (ctx, driverId) => {
  await findDriver(ctx, driverId);
  await clearDuty(ctx.tx, driverId);
  await updateDriver(ctx, driverId, { dutyEndedAt: ctx.now });
  return announceShift(ctx, { driverId });
};
