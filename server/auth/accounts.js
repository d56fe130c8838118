import { randomUUID } from "node:crypto";
import { endSessions } from "./sessions.js";
import { conflict } from "../http/refusal.js";
import { driverRoom } from "../live/rooms.js";
import { announceShift, endDuty } from "../fleet/duty.js";
import { freeExternalId } from "../fleet/externalIds.js";
import { nameKey } from "../fleet/names.js";
import { announceDriver, findDriver, updateDriver } from "../fleet/roster.js";

export const addDriver = async (
  ctx,
  { username, displayName, phone, externalId, passwordHash },
) => {
  const { id } = await ctx.tx
    .insertInto("drivers")
    .values({
      id: randomUUID(),
      companyId: ctx.companyId,
      username,
      usernameKey: nameKey(username),
      displayName,
      phone,
      externalId: await freeExternalId(ctx, "drivers", { externalId }),
      passwordHash,
      active: 1,
    })
    .onConflict((clash) => clash.column("usernameKey").doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(() =>
      conflict("username_taken", "That username is taken", { field: "username" }),
    );
  return announceDriver(ctx, id);
};

export const editDriver = async (ctx, driverId, given) => {
  const { active, displayName, phone, passwordHash } = given;
  const before = await findDriver(ctx, driverId);
  const externalId = await freeExternalId(ctx, "drivers", { ...given, id: driverId });
  const changes = {
    displayName,
    phone,
    externalId,
    passwordHash,
    active: Number(active ?? before.active),
  };
  await updateDriver(ctx, driverId, changes);

  // A disabled driver's sessions stay, so that the phone can be told why it is refused. They end
  // when the account is enabled again, so that a lost phone does not come back to life with it.
  if (passwordHash || (active && !before.active)) await endSessions(ctx, { driverId });
  if (active !== false) return announceShift(ctx, { driverId });
  ctx.afterCommit((io) => io.in(driverRoom(driverId)).disconnectSockets(true));
  return endDuty(ctx, driverId);
};
