import { conflict, notFound } from "../http/refusal.js";
import { announceShift, clearDuty } from "./duty.js";
import { findDriver, updateDriver } from "./roster.js";
import { isSuperseded, noteShiftChoice } from "./shiftChoices.js";
import { findTruck, truckTaken, updateTruck } from "./trucks.js";

export const attachTruck = async (ctx, caller, truckId) => {
  const truck = await findTruck(ctx, truckId);
  if (!truck.active) throw notFound("truck");
  await noteShiftChoice(ctx, caller);
  if (truck.attachedDriverId === caller.driverId) return truck;
  if (truck.attachedDriverId) throw truckTaken();
  const driver = await findDriver(ctx, caller.driverId);
  if (driver.truckId) throw conflict("already_attached", "Detach your truck first");
  const changes = { attachedDriverId: driver.id, attachedAt: ctx.now };
  const attached = await updateTruck(ctx, truckId, changes);
  await updateDriver(ctx, driver.id, { truckReleasedAt: null });
  await announceShift(ctx, caller);
  return attached;
};

/** The driver goes off duty with it. */
const freeTruck = async (ctx, driver) => {
  if (driver.activeJobId) throw conflict("job_active", "The truck is on a job");
  const freed = await updateTruck(ctx, driver.truckId, {
    attachedDriverId: null,
    attachedAt: null,
  });
  await clearDuty(ctx.tx, driver.id);
  await announceShift(ctx, { driverId: driver.id });
  return freed;
};

export const detachTruck = async (ctx, caller, truckId, chosenAt = ctx.now) => {
  const truck = await findTruck(ctx, truckId);
  if (!truck.attachedDriverId) return truck;
  if (truck.attachedDriverId !== caller.driverId) throw truckTaken();
  const driver = await findDriver(ctx, caller.driverId);
  if (isSuperseded(ctx, driver, caller, chosenAt)) return truck;
  await noteShiftChoice(ctx, caller, chosenAt);
  return freeTruck(ctx, driver);
};

/** Dispatch's own way, for a driver who forgot. */
export const releaseTruck = async (ctx, truckId) => {
  const truck = await findTruck(ctx, truckId);
  if (!truck.attachedDriverId) return truck;
  await updateDriver(ctx, truck.attachedDriverId, { truckReleasedAt: ctx.now });
  return freeTruck(ctx, await findDriver(ctx, truck.attachedDriverId));
};
