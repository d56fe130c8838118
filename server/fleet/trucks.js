import { randomUUID } from "node:crypto";
import { conflict, notFound } from "../http/refusal.js";
import { toIso } from "../http/times.js";
import { tellDispatch } from "../live/tellDispatch.js";
import { tellDrivers } from "../live/tellDrivers.js";
import { freeExternalId } from "./externalIds.js";
import { nameKey, sortedBy } from "./names.js";

const presentTruck = (truck) => ({
  id: truck.id,
  companyId: truck.companyId,
  unitNumber: truck.unitNumber,
  plate: truck.plate,
  type: truck.type,
  externalId: truck.externalId,
  active: truck.active === 1,
  attachedDriverId: truck.attachedDriverId,
  attachedAt: toIso(truck.attachedAt),
});

export const truckTaken = (details) =>
  conflict("truck_taken", "Another driver has this truck", details);

const trucksOf = ({ tx, companyId }) =>
  tx.selectFrom("trucks").selectAll().where("companyId", "=", companyId);

export const listTrucks = async (ctx, filter) => {
  const trucks = await trucksOf(ctx)
    .where((eb) => eb.and(filter))
    .execute();
  return sortedBy("unitNumber", trucks).map(presentTruck);
};

export const findTruck = async (ctx, truckId) =>
  presentTruck(
    await trucksOf(ctx)
      .where("id", "=", truckId)
      .executeTakeFirstOrThrow(() => notFound("truck")),
  );

const announceTruck = async (ctx, truckId) => {
  const truck = await findTruck(ctx, truckId);
  await tellDispatch(ctx, "truck:updated", truck);
  return truck;
};

export const updateTruck = async (ctx, truckId, changes) => {
  await ctx.tx.updateTable("trucks").set(changes).where("id", "=", truckId).execute();
  return announceTruck(ctx, truckId);
};

const freeUnitKey = async (ctx, unitNumber, truckId) => {
  const unitKey = nameKey(unitNumber);
  const holder = await trucksOf(ctx).where("unitKey", "=", unitKey).executeTakeFirst();
  if (!holder || holder.id === truckId) return unitKey;
  throw conflict("unit_taken", "That unit number is taken", { field: "unitNumber" });
};

export const addTruck = async (ctx, fields) => {
  const id = randomUUID();
  const unitKey = await freeUnitKey(ctx, fields.unitNumber, id);
  const externalId = await freeExternalId(ctx, "trucks", { ...fields, id });
  await ctx.tx
    .insertInto("trucks")
    .values({ ...fields, id, companyId: ctx.companyId, unitKey, externalId })
    .execute();
  return announceTruck(ctx, id);
};

export const editTruck = async (ctx, truckId, changes) => {
  const truck = await findTruck(ctx, truckId);
  const { active, unitNumber } = { ...truck, ...changes };
  if (!active && truck.attachedDriverId) throw truckTaken();
  const edited = await updateTruck(ctx, truckId, {
    ...changes,
    active: Number(active),
    unitKey: await freeUnitKey(ctx, unitNumber, truckId),
    externalId: await freeExternalId(ctx, "trucks", { ...changes, id: truckId }),
  });
  if (truck.attachedDriverId) {
    await tellDrivers(ctx, [truck.attachedDriverId], "resync", { truck: edited });
  }
  return edited;
};
