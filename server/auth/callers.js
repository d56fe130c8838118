import { Refusal } from "../http/refusal.js";
import { DAY_MS } from "../http/times.js";
import { hashSecret } from "./secrets.js";

export const SESSION_IDLE_MS = 30 * DAY_MS;

export const unauthorized = () => new Refusal(401, "unauthorized", "Sign in again");
export const accountDisabled = () =>
  new Refusal(403, "account_disabled", "Account disabled, contact dispatch");

export const liveSessions = (db, now) =>
  db
    .selectFrom("sessions")
    .innerJoin("drivers", "drivers.id", "sessions.driverId")
    .select(["sessions.id as sessionId", "driverId", "companyId", "active"])
    .where("usedAt", ">", now - SESSION_IDLE_MS);

const admit = (caller) => {
  if (!caller) throw unauthorized();
  if (caller.active === 0) throw accountDisabled();
  return caller;
};

const driverBy = (column) => async (db, token, now) =>
  admit(await liveSessions(db, now).where(column, "=", hashSecret(token)).executeTakeFirst());

// Each resolves to the caller, `{companyId, driverId?, sessionId?}`, or refuses.
export const driverByRefreshToken = driverBy("refreshHash");
export const driverByDataToken = driverBy("dataHash");

export const driverByAccessToken = async (db, token, now) =>
  admit(
    await liveSessions(db, now)
      .innerJoin("accessTokens", "accessTokens.sessionId", "sessions.id")
      .where("hash", "=", hashSecret(token))
      .where("expiresAt", ">", now)
      .executeTakeFirst(),
  );

export const companyByKey = async (db, key) =>
  admit(
    await db
      .selectFrom("companies")
      .select(["id as companyId", "keyHash"])
      .where("keyHash", "=", hashSecret(key))
      .executeTakeFirst(),
  );
