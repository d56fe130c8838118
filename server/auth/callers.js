import { prepared } from "../db/prepared.js";
import { Refusal, unauthorized } from "../http/refusal.js";
import { DAY_MS } from "../http/times.js";
import { hashSecret } from "./secrets.js";

export const SESSION_IDLE_MS = 30 * DAY_MS;

export const accountDisabled = () =>
  new Refusal(403, "account_disabled", "Account disabled, contact dispatch");

const asDriver = ([row]) => {
  if (!row) throw unauthorized();
  if (row.active === 0) throw accountDisabled();
  const { companyId, driverId, sessionId } = row;
  return { kind: "driver", companyId, driverId, sessionId };
};

const asDispatch = ([row]) => {
  if (!row) throw unauthorized();
  return { kind: "dispatch", companyId: row.companyId };
};

const driverWhere = (narrow) => {
  const find = prepared((db, [given]) =>
    narrow(
      db
        .selectFrom("sessions")
        .innerJoin("drivers", "drivers.id", "sessions.driverId")
        .select(["sessions.id as sessionId", "driverId", "companyId", "active"])
        .where("usedAt", ">", given.idleBefore),
      given,
    ),
  );
  return async (db, token, now) =>
    asDriver(await find(db, [{ hash: hashSecret(token), now, idleBefore: now - SESSION_IDLE_MS }]));
};

const findCompany = prepared((db, [{ hash }]) =>
  db.selectFrom("companies").select("id as companyId").where("keyHash", "=", hash),
);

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
  asDispatch(await findCompany(db, [{ hash: hashSecret(key) }]));
