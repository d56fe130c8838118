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

export const listTrucks = async (unit) =>
  sortedBy("unitNumber", await trucksOf(unit).execute()).map(presentTruck);

export const findTruck = async (unit, truckId) =>
  presentTruck(
    await trucksOf(unit)
      .where("id", "=", truckId)
      .executeTakeFirstOrThrow(() => notFound("truck")),
  );

const updateTruck = async (unit, truckId, changes) => {
  await unit.tx.updateTable("trucks").set(changes).where("id", "=", truckId).execute();
  return findTruck(unit, truckId);
};

const freeUnitKey = async (unit, unitNumber, truckId) => {
  const unitKey = nameKey(unitNumber);
  const holder = await trucksOf(unit).where("unitKey", "=", unitKey).executeTakeFirst();
  if (holder && holder.id !== truckId) throw conflict("unit_taken", "That unit number is taken");
  return unitKey;
};

export const addTruck = async (unit, fields) => {
  const id = randomUUID();
  const unitKey = await freeUnitKey(unit, fields.unitNumber, id);
  await unit.tx
    .insertInto("trucks")
    .values({ ...fields, id, companyId: unit.companyId, unitKey })
    .execute();
  return findTruck(unit, id);
};

export const editTruck = async (unit, truckId, changes) => {
  const truck = await findTruck(unit, truckId);
  const unitKey = await freeUnitKey(unit, changes.unitNumber ?? truck.unitNumber, truckId);
  if (truck.attachedDriverId) unit.emit(driverRoom(truck.attachedDriverId), "resync");
  return updateTruck(unit, truckId, { ...changes, unitKey });
};

export const attachTruck = async (unit, caller, truckId) => {
  const truck = await findTruck(unit, truckId);
  if (truck.attachedDriverId === caller.driverId) return truck;
  if (truck.attachedDriverId) throw truckTaken();
  const driver = await findDriver(unit, caller.driverId);
  if (driver.truckId) throw conflict("already_attached", "Detach your truck first");
  const changes = { attachedDriverId: driver.id, attachedAt: unit.now };
  const attached = await updateTruck(unit, truckId, changes);
  await announceShift(unit, caller);
  return attached;
};

/** Frees a truck, for its own driver or for dispatch. The driver goes off duty. */
export const freeTruck = async (unit, caller, truckId) => {
  const truck = await findTruck(unit, truckId);
  const driverId = truck.attachedDriverId;
  if (!driverId) return truck;
  if (caller.driverId && caller.driverId !== driverId) throw truckTaken();
  const { activeJobId } = await findDriver(unit, driverId);
  if (activeJobId) throw conflict("job_active", "The truck is on a job");
  const freed = await updateTruck(unit, truckId, { attachedDriverId: null, attachedAt: null });
  await clearDuty(unit.tx, driverId);
  await announceShift(unit, { driverId, sessionId: caller.sessionId });
  return freed;
};
