import { precompiled } from "../db/precompiled.js";
import { Refusal, unauthorized } from "../http/refusal.js";
import { DAY_MS } from "../http/times.js";
import { currentEpoch } from "../live/epoch.js";
import { hashSecret } from "./secrets.js";

export const SESSION_IDLE_MS = 30 * DAY_MS;

/** What a key may do. Each level includes those after it. */
export const ACCESS_LEVELS = ["owner", "dispatch", "read"];

export const accountDisabled = () =>
  new Refusal(403, "account_disabled", "Account disabled, contact dispatch");

const asDriver = (row) => {
  if (!row) throw unauthorized();
  if (row.active === 0) throw accountDisabled();
  const { active, deviceHash, ...caller } = row;
  return { kind: "driver", ...caller, phoneId: deviceHash ?? caller.sessionId };
};

const asDispatch = (row) => {
  if (!row) throw unauthorized();
  const { companyId, ...key } = row;
  return { kind: "dispatch", companyId, key };
};

const driverWhere = (narrow) => {
  const find = precompiled((db, [given]) =>
    narrow(db.selectFrom("sessions"), given)
      .innerJoin("drivers", "drivers.id", "sessions.driverId")
      .select(["sessions.id as sessionId", "driverId", "companyId", "active"])
      .select(["deviceHash", "sessions.appVersion", currentEpoch.as("epoch")])
      .where("usedAt", ">", given.idleBefore),
  );
  return async (db, token, now) => {
    const [row] = await find({ db }, [
      { hash: hashSecret(token), now, idleBefore: now - SESSION_IDLE_MS },
    ]);
    return asDriver(row);
  };
};

// Each resolves to the caller, or refuses. Rights follow from the caller's `kind`, and a key's `access`.
export const driverByRefreshToken = driverWhere((query, { hash }) =>
  query.where("refreshHash", "=", hash),
);
export const driverByDataToken = driverWhere((query, { hash }) =>
  query.where("dataHash", "=", hash),
);
export const driverByAccessToken = driverWhere((query, { hash, now }) =>
  query
    .innerJoin("accessTokens", "accessTokens.sessionId", "sessions.id")
    .where("hash", "=", hash)
    .where("expiresAt", ">", now),
);
export const companyByKey = async (db, key) =>
  asDispatch(
    await db
      .selectFrom("dispatchKeys")
      .select(["companyId", "id", "name", "access"])
      .where("hash", "=", hashSecret(key))
      .executeTakeFirst(),
  );
