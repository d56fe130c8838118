import { randomUUID } from "node:crypto";
import { announceDriver } from "../fleet/roster.js";
import { toIso } from "../http/times.js";
import { sessionRoom } from "../live/rooms.js";
import { driverByRefreshToken } from "./callers.js";
import { deriveSecret, hashSecret, newSecret } from "./secrets.js";

const dataTokenOf = (refreshToken) => deriveSecret(refreshToken, "data");

const issueTokens = async ({ tx, now }, sessionId, refreshToken, accessSeconds) => {
  const accessToken = newSecret();
  const expiresAt = now + accessSeconds * 1000;
  await tx
    .insertInto("accessTokens")
    .values({ hash: hashSecret(accessToken), sessionId, expiresAt })
    .execute();
  const dataToken = dataTokenOf(refreshToken);
  return { accessToken, refreshToken, dataToken, expiresAt: toIso(expiresAt) };
};

export const openSession = async (unit, driverId, accessSeconds) => {
  const id = randomUUID();
  const refreshToken = newSecret();
  await unit.tx
    .insertInto("sessions")
    .values({
      id,
      driverId,
      refreshHash: hashSecret(refreshToken),
      dataHash: hashSecret(dataTokenOf(refreshToken)),
      usedAt: unit.now,
      onDuty: 0,
    })
    .execute();
  return issueTokens(unit, id, refreshToken, accessSeconds);
};

/** The refresh token never rotates, so an answer that is lost on the way costs nothing. */
export const refreshSession = async (unit, refreshToken, accessSeconds) => {
  const { tx, now } = unit;
  const { sessionId } = await driverByRefreshToken(tx, refreshToken, now);
  await tx.updateTable("sessions").set({ usedAt: now }).where("id", "=", sessionId).execute();
  return issueTokens(unit, sessionId, refreshToken, accessSeconds);
};

/** Ends the sessions that match `scope`, with their tokens, their sockets and their duty. */
export const endSessions = async (unit, scope) => {
  const { tx } = unit;
  const matching = (query) => query.where((eb) => eb.and(scope));
  await tx
    .deleteFrom("accessTokens")
    .where("sessionId", "in", matching(tx.selectFrom("sessions").select("id")))
    .execute();
  const ended = await matching(tx.deleteFrom("sessions")).returningAll().execute();
  for (const session of ended) {
    unit.afterCommit((io) => io.in(sessionRoom(session.id)).disconnectSockets(true));
    if (session.onDuty) await announceDriver(unit, session.driverId);
  }
};

export const sessionsWithCompany = (db) =>
  db
    .selectFrom("sessions")
    .innerJoin("drivers", "drivers.id", "sessions.driverId")
    .select(["sessions.id", "companyId"]);

export const logOut = async ({ db, change }, refreshToken) => {
  const session = await sessionsWithCompany(db)
    .where("refreshHash", "=", hashSecret(refreshToken))
    .executeTakeFirst();
  if (session) await change(session.companyId, (unit) => endSessions(unit, { id: session.id }));
};
