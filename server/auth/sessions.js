import { randomUUID } from "node:crypto";
import { announceShift } from "../fleet/duty.js";
import { toIso } from "../http/times.js";
import { sessionRoom } from "../live/rooms.js";
import { driverByRefreshToken } from "./callers.js";
import { deriveSecret, hashSecret, newSecret } from "./secrets.js";

const MOST_SESSIONS = 20;
const MOST_ACCESS_TOKENS = 20;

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

/** The sessions longest unused go, and never the one on duty. */
const makeRoomForSession = async (ctx, driverId) => {
  const sessions = await ctx.tx
    .selectFrom("sessions")
    .select("id")
    .where("driverId", "=", driverId)
    .orderBy("onDuty", "desc")
    .orderBy("usedAt", "desc")
    .execute();
  for (const { id } of sessions.slice(MOST_SESSIONS - 1)) await endSessions(ctx, { id });
};

const makeRoomForAccessToken = (tx, sessionId) => {
  const its = (query) => query.where("sessionId", "=", sessionId);
  const latest = its(tx.selectFrom("accessTokens").select("hash"))
    .orderBy("expiresAt", "desc")
    .limit(MOST_ACCESS_TOKENS - 1);
  return its(tx.deleteFrom("accessTokens")).where("hash", "not in", latest).execute();
};

export const openSession = async (ctx, driverId, accessSeconds, deviceHash) => {
  await makeRoomForSession(ctx, driverId);
  const id = randomUUID();
  const refreshToken = newSecret();
  await ctx.tx
    .insertInto("sessions")
    .values({
      id,
      driverId,
      refreshHash: hashSecret(refreshToken),
      dataHash: hashSecret(dataTokenOf(refreshToken)),
      deviceHash,
      usedAt: ctx.now,
      onDuty: 0,
    })
    .execute();
  return { sessionId: id, ...(await issueTokens(ctx, id, refreshToken, accessSeconds)) };
};

/** The refresh token never rotates, so an answer that is lost on the way costs nothing. */
export const refreshSession = async (ctx, refreshToken, accessSeconds) => {
  const { tx, now } = ctx;
  const { sessionId } = await driverByRefreshToken(tx, refreshToken, now);
  await tx.updateTable("sessions").set({ usedAt: now }).where("id", "=", sessionId).execute();
  await makeRoomForAccessToken(tx, sessionId);
  return issueTokens(ctx, sessionId, refreshToken, accessSeconds);
};

/** Ends the sessions that match `scope`, with their tokens, their sockets and their duty. */
export const endSessions = async (ctx, scope) => {
  const { tx } = ctx;
  const matching = (query) => query.where((eb) => eb.and(scope));
  await tx
    .deleteFrom("accessTokens")
    .where("sessionId", "in", matching(tx.selectFrom("sessions").select("id")))
    .execute();
  const ended = await matching(tx.deleteFrom("sessions")).returningAll().execute();
  for (const session of ended) {
    ctx.afterCommit((io) => io.in(sessionRoom(session.id)).disconnectSockets(true));
    if (session.onDuty)
      await announceShift(ctx, { driverId: session.driverId }, { wasOnDuty: true });
  }
};

export const sessionsWithCompany = (db) =>
  db
    .selectFrom("sessions")
    .innerJoin("drivers", "drivers.id", "sessions.driverId")
    .select(["sessions.id", "companyId"]);

export const logOut = async ({ db, inCompanyTx }, refreshToken) => {
  const session = await sessionsWithCompany(db)
    .where("refreshHash", "=", hashSecret(refreshToken))
    .executeTakeFirst();
  if (session)
    await inCompanyTx({ companyId: session.companyId }, (ctx) =>
      endSessions(ctx, { id: session.id }),
    );
};
