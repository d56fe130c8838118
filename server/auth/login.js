import { nameKey } from "../fleet/names.js";
import { findDriver, presentDriver } from "../fleet/roster.js";
import { Refusal } from "../http/refusal.js";
import { accountDisabled } from "./callers.js";
import { rememberDevice } from "./devices.js";
import { inHashingTurn, passwordMatches } from "./passwords.js";
import { hashSecret } from "./secrets.js";
import { openSession } from "./sessions.js";
import { attemptsFor } from "./throttle.js";

const wrongCredentials = () =>
  new Refusal(401, "invalid_credentials", "Invalid username or password");

const findAccount = (db, usernameKey, keyHash) =>
  db
    .selectFrom("drivers")
    .leftJoin("knownDevices", (join) =>
      join.onRef("driverId", "=", "id").on("keyHash", "=", keyHash),
    )
    .select(["id", "companyId", "passwordHash", "keyHash as knownDevice"])
    .where("usernameKey", "=", usernameKey)
    .executeTakeFirst();

/** Text copied from a message comes with spaces, line ends and direction marks around it. */
const withoutPadding = (pasted) => pasted.replace(/^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu, "");

// As typed comes first: a password issued by an earlier release may itself end in a space.
const isRightPassword = async (passwordHash, typed) => {
  for (const password of new Set([typed, withoutPadding(typed)])) {
    if (await passwordMatches(passwordHash, password)) return true;
  }
  return false;
};

export const logIn = async (services, { username, password, deviceKey }, address) => {
  const { db, inCompanyTx, now, accessSeconds } = services;
  const usernameKey = nameKey(withoutPadding(username));
  const account = await findAccount(db, usernameKey, hashSecret(deviceKey ?? ""));
  const { id, companyId, passwordHash, knownDevice } = account ?? {};
  const attempts = attemptsFor(db, { usernameKey, passwordHash, address, knownDevice });
  await attempts.refuseIfSpent(now());

  await inHashingTurn(async () => {
    await attempts.spend(now());
    if (!(await isRightPassword(passwordHash, password))) throw wrongCredentials();
    await attempts.forgive();
  });

  return inCompanyTx({ companyId }, async (ctx) => {
    // Dispatch may have changed the account while the password was being checked.
    const driver = await findDriver(ctx, id);
    if (driver.passwordHash !== passwordHash) throw wrongCredentials();
    if (!driver.active) throw accountDisabled();
    if (deviceKey) await rememberDevice(ctx, id, deviceKey);
    return { ...(await openSession(ctx, id, accessSeconds)), driver: presentDriver(driver) };
  });
};
