import { conflict, notFound } from "../http/refusal.js";
import { toIso } from "../http/times.js";
import { announceShift, isDutyElsewhere, takeOffDuty } from "./duty.js";
import { findDriver, updateDriver } from "./roster.js";
import { isSuperseded, noteShiftChoice } from "./shiftChoices.js";
import { findTruck, truckTaken, updateTruck } from "./trucks.js";

export const attachTruck = async (ctx, caller, truckId) => {
  const truck = await findTruck(ctx, truckId);
  if (!truck.active) throw notFound("truck in service", { reason: "out_of_service" });
  await noteShiftChoice(ctx, caller);
  if (truck.attachedDriverId === caller.driverId) return truck;
  if (truck.attachedDriverId) throw truckTaken();
  const driver = await findDriver(ctx, caller.driverId);
  if (driver.truckId) {
    const details = { truck: await findTruck(ctx, driver.truckId) };
    throw conflict("already_attached", "Detach your truck first", details);
  }
  const changes = { attachedDriverId: driver.id, attachedAt: ctx.now };
  const attached = await updateTruck(ctx, truckId, changes);
  await updateDriver(ctx, driver.id, { truckReleasedAt: null });
  await announceShift(ctx, caller);
  return attached;
};

/** The driver goes off duty with it. */
const freeTruck = async (ctx, driver, choice) => {
  if (driver.activeJobId) throw conflict("job_active", "The truck is on a job");
  const freed = await updateTruck(ctx, driver.truckId, {
    attachedDriverId: null,
    attachedAt: null,
  });
  await takeOffDuty(ctx, driver, choice);
  return freed;
};

export const detachTruck = async (ctx, caller, truckId, { chosenAt, onlyHere }) => {
  const truck = await findTruck(ctx, truckId);
  const driver = await findDriver(ctx, caller.driverId);
  const release = driver.truckReleasedAt ? { truckReleasedAt: toIso(driver.truckReleasedAt) } : {};
  if (!truck.attachedDriverId) return { ...truck, ...release };
  if (truck.attachedDriverId !== driver.id) throw truckTaken(release);
  if (isSuperseded(ctx, driver, caller, chosenAt)) return truck;
  if (onlyHere && isDutyElsewhere(driver, caller)) return truck;
  await noteShiftChoice(ctx, caller, chosenAt);
  return freeTruck(ctx, driver, { phoneId: caller.phoneId, at: chosenAt });
};

/** Dispatch's own way, for a driver who forgot. */
export const releaseTruck = async (ctx, truckId) => {
  const truck = await findTruck(ctx, truckId);
  if (!truck.attachedDriverId) return truck;
  await updateDriver(ctx, truck.attachedDriverId, { truckReleasedAt: ctx.now });
  return freeTruck(ctx, await findDriver(ctx, truck.attachedDriverId));
};
