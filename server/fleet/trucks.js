import { randomUUID } from "node:crypto";
import { conflict, notFound } from "../http/refusal.js";
import { toIso } from "../http/times.js";
import { driverRoom } from "../live/rooms.js";
import { announceShift, clearDuty } from "./duty.js";
import { nameKey, sortedBy } from "./names.js";
import { findDriver } from "./roster.js";

const presentTruck = (truck) => ({ ...truck, attachedAt: toIso(truck.attachedAt) });
const truckTaken = () => conflict("truck_taken", "Another driver has this truck");

const trucksOf = ({ tx, companyId }) =>
  tx.selectFrom("trucks").selectAll().where("companyId", "=", companyId);

export const listTrucks = async (ctx) =>
  sortedBy("unitNumber", await trucksOf(ctx).execute()).map(presentTruck);

export const findTruck = async (ctx, truckId) =>
  presentTruck(
    await trucksOf(ctx)
      .where("id", "=", truckId)
      .executeTakeFirstOrThrow(() => notFound("truck")),
  );

const updateTruck = async (ctx, truckId, changes) => {
  await ctx.tx.updateTable("trucks").set(changes).where("id", "=", truckId).execute();
  return findTruck(ctx, truckId);
};

const freeUnitKey = async (ctx, unitNumber, truckId) => {
  const unitKey = nameKey(unitNumber);
  const holder = await trucksOf(ctx).where("unitKey", "=", unitKey).executeTakeFirst();
  if (holder && holder.id !== truckId) throw conflict("unit_taken", "That unit number is taken");
  return unitKey;
};

export const addTruck = async (ctx, fields) => {
  const id = randomUUID();
  const unitKey = await freeUnitKey(ctx, fields.unitNumber, id);
  await ctx.tx
    .insertInto("trucks")
    .values({ ...fields, id, companyId: ctx.companyId, unitKey })
    .execute();
  return findTruck(ctx, id);
};

export const editTruck = async (ctx, truckId, changes) => {
  const truck = await findTruck(ctx, truckId);
  const unitKey = await freeUnitKey(ctx, changes.unitNumber ?? truck.unitNumber, truckId);
  if (truck.attachedDriverId) ctx.emit(driverRoom(truck.attachedDriverId), "resync");
  return updateTruck(ctx, truckId, { ...changes, unitKey });
};

export const attachTruck = async (ctx, caller, truckId) => {
  const truck = await findTruck(ctx, truckId);
  if (truck.attachedDriverId === caller.driverId) return truck;
  if (truck.attachedDriverId) throw truckTaken();
  const driver = await findDriver(ctx, caller.driverId);
  if (driver.truckId) throw conflict("already_attached", "Detach your truck first");
  const changes = { attachedDriverId: driver.id, attachedAt: ctx.now };
  const attached = await updateTruck(ctx, truckId, changes);
  await announceShift(ctx, caller);
  return attached;
};

/** Frees a truck, for its own driver or for dispatch. The driver goes off duty. */
export const freeTruck = async (ctx, caller, truckId) => {
  const truck = await findTruck(ctx, truckId);
  const driverId = truck.attachedDriverId;
  if (!driverId) return truck;
  if (caller.kind !== "dispatch" && caller.driverId !== driverId) throw truckTaken();
  const { activeJobId } = await findDriver(ctx, driverId);
  if (activeJobId) throw conflict("job_active", "The truck is on a job");
  const freed = await updateTruck(ctx, truckId, { attachedDriverId: null, attachedAt: null });
  await clearDuty(ctx.tx, driverId);
  await announceShift(ctx, { driverId, sessionId: caller.sessionId });
  return freed;
};
