import { conflict, unauthorized } from "../http/refusal.js";
import { tellShift } from "./me.js";
import { announceDriver, findDriver, updateDriver } from "./roster.js";
import { happenedSince, isSuperseded, noteShiftChoice, otherPhoneChoseAt } from "./shiftChoices.js";
import { notePastDuty, setTruckPhone } from "./truckPhone.js";

export const noTruck = () => conflict("no_truck", "Take a truck first");

const clearDuty = (tx, driverId) =>
  tx
    .updateTable("sessions")
    .set({ onDuty: 0, onDutySince: null })
    .where("driverId", "=", driverId)
    .execute();

/**
 * Tells the driver's phones and dispatch. Given `wasOnDuty`, the driver's job and offers follow a
 * change of duty.
 */
export const announceShift = async (ctx, { driverId }, { wasOnDuty } = {}) => {
  const driver = await findDriver(ctx, driverId);
  await tellShift(ctx, driver);
  if (wasOnDuty === !driver.dutySessionId) await ctx.hooks.dutyChanged?.(ctx, driver);
  return announceDriver(ctx, driverId);
};

const announceChangeFrom = (ctx, { id, dutySessionId }) =>
  announceShift(ctx, { driverId: id }, { wasOnDuty: dutySessionId !== null });

/** Resolves to whether that session still exists, and so now holds the duty. */
const giveDuty = async (ctx, driver, sessionId, at) => {
  await clearDuty(ctx.tx, driver.id);
  const session = await ctx.tx
    .updateTable("sessions")
    .set({ onDuty: 1, onDutySince: driver.onDutySince ?? ctx.now })
    .where("id", "=", sessionId)
    .returningAll()
    .executeTakeFirst();
  if (session) await setTruckPhone(ctx, driver, session.deviceHash ?? sessionId, at);
  return Boolean(session);
};

/** Ends the duty as of `at`, by the choice of a phone or of dispatch, and resolves to the driver. */
export const takeOffDuty = async (ctx, driver, { phoneId, at = ctx.now } = {}) => {
  await clearDuty(ctx.tx, driver.id);
  // A phone that goes off duty stops recording by itself, and may be unsure when that was.
  if (phoneId !== driver.truckPhoneId) await setTruckPhone(ctx, driver, null, at);
  return announceChangeFrom(ctx, driver);
};

export const isDutyElsewhere = (driver, { phoneId }) =>
  driver.dutySessionId !== null && driver.truckPhoneId !== phoneId;

/** When a duty chosen at `chosenAt` was overtaken by another phone or by dispatch, or Infinity. */
const overtakenAt = (ctx, driver, caller, chosenAt) => {
  const later = [otherPhoneChoseAt(driver, caller), driver.dutyEndedAt].filter((time) =>
    happenedSince(ctx, time, chosenAt),
  );
  if (later.length > 0 && isDutyElsewhere(driver, caller)) later.push(driver.truckPhoneSince);
  return Math.max(chosenAt, Math.min(...later));
};

const goOnDuty = async (ctx, driver, caller, chosenAt) => {
  const to = overtakenAt(ctx, driver, caller, chosenAt);
  if (to < Infinity) return notePastDuty(ctx, driver, caller.phoneId, { from: chosenAt, to });
  if (!driver.truckId) throw noTruck();
  if (!driver.active || !(await giveDuty(ctx, driver, caller.sessionId, chosenAt))) {
    throw unauthorized();
  }
  if (driver.lostJobAt) await updateDriver(ctx, driver.id, { lostJobAt: null });
  await noteShiftChoice(ctx, caller, chosenAt);
  await announceChangeFrom(ctx, driver);
};

/** The phone that is leaving may still hold the duty under which another has since taken a job. */
const leaveNewerShift = async (ctx, driver, caller) => {
  if (driver.dutySessionId !== caller.sessionId) return;
  if (driver.activeJobId) await giveDuty(ctx, driver, driver.shiftChosenBy, driver.shiftChosenAt);
  else await clearDuty(ctx.tx, driver.id);
  await announceChangeFrom(ctx, driver);
};

const goOffDuty = async (ctx, driver, caller, chosenAt, onlyHere) => {
  if (isSuperseded(ctx, driver, caller, chosenAt)) return leaveNewerShift(ctx, driver, caller);
  // Unless it says so, a phone that leaves does not stop another from tracking a job.
  if ((onlyHere ?? driver.activeJobId) && isDutyElsewhere(driver, caller)) return;
  await noteShiftChoice(ctx, caller, chosenAt);
  await takeOffDuty(ctx, driver, { phoneId: caller.phoneId, at: chosenAt });
};

export const setDuty = async (ctx, caller, onDuty, { chosenAt = ctx.now, onlyHere } = {}) => {
  const driver = await findDriver(ctx, caller.driverId);
  await (onDuty ? goOnDuty : goOffDuty)(ctx, driver, caller, chosenAt, onlyHere);
};

/** Dispatch's own way, for a driver who forgot. The truck and any job stay theirs. */
export const endDuty = async (ctx, driverId) => {
  const driver = await findDriver(ctx, driverId);
  await updateDriver(ctx, driverId, { dutyEndedAt: ctx.now });
  return takeOffDuty(ctx, driver);
};
