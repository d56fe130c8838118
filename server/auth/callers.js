import { precompiled } from "../db/precompiled.js";
import { Refusal, unauthorized } from "../http/refusal.js";
import { DAY_MS } from "../http/times.js";
import { currentEpoch } from "../live/epoch.js";
import { hashSecret } from "./secrets.js";

export const SESSION_IDLE_MS = 30 * DAY_MS;

export const accountDisabled = () =>
  new Refusal(403, "account_disabled", "Account disabled, contact dispatch");

const asDriver = (row) => {
  if (!row) throw unauthorized();
  if (row.active === 0) throw accountDisabled();
  const { companyId, driverId, sessionId, epoch } = row;
  return { kind: "driver", companyId, driverId, sessionId, epoch };
};

const asDispatch = (row) => {
  if (!row) throw unauthorized();
  return { kind: "dispatch", companyId: row.companyId };
};

const driverWhere = (narrow) => {
  const find = precompiled((db, [given]) =>
    narrow(db.selectFrom("sessions"), given)
      .innerJoin("drivers", "drivers.id", "sessions.driverId")
      .select(["sessions.id as sessionId", "driverId", "companyId", "active"])
      .select(currentEpoch.as("epoch"))
      .where("usedAt", ">", given.idleBefore),
  );
  return async (db, token, now) => {
    const [row] = await find({ db }, [
      { hash: hashSecret(token), now, idleBefore: now - SESSION_IDLE_MS },
    ]);
    return asDriver(row);
  };
};

// Each resolves to the caller, or refuses. Rights follow from the caller's `kind` alone.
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
      .selectFrom("companies")
      .select("id as companyId")
      .where("keyHash", "=", hashSecret(key))
      .executeTakeFirst(),
  );
