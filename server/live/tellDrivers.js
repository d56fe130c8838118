import { driverRoom } from "./rooms.js";

/**
 * Records that these drivers' phones have something new to fetch. A phone whose socket is down
 * learns of it from the `syncVersion` in its next upload's answer.
 */
export const moveSyncVersion = async ({ tx }, driverIds) => {
  if (driverIds.length === 0) return;
  await tx
    .updateTable("drivers")
    .set((eb) => ({ syncVersion: eb("syncVersion", "+", eb.lit(1)) }))
    .where("id", "in", driverIds)
    .execute();
};

/** Sends drivers an event when the change commits, and moves their `syncVersion` with it. */
export const tellDrivers = async (ctx, driverIds, ...event) => {
  await moveSyncVersion(ctx, driverIds);
  ctx.emit(driverIds.map(driverRoom), ...event);
};
