import { createQueues } from "../db/turns.js";
import { nameKey } from "../fleet/names.js";
import { findDriver, presentDriver } from "../fleet/roster.js";
import { Refusal } from "../http/refusal.js";
import { noteAppVersion } from "./appVersions.js";
import { accountDisabled } from "./callers.js";
import { inHashingTurn, passwordMatches } from "./passwords.js";
import { hashSecret } from "./secrets.js";
import { openSession } from "./sessions.js";
import { attemptsFor } from "./throttle.js";

const MOST_DEVICES = 50;

// A company's offer then waits behind one sign-in, and not behind a whole shift change.
const oneAtATime = createQueues(1);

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

// OWASP's device cookie: a phone sends a secret of its own with each sign-in, and is known to a
// driver's account once the right password has come with it.
const rememberDevice = async ({ tx, now }, driverId, keyHash) => {
  await tx
    .insertInto("knownDevices")
    .values({ driverId, keyHash, usedAt: now })
    .onConflict((clash) => clash.columns(["driverId", "keyHash"]).doUpdateSet({ usedAt: now }))
    .execute();
  const theirs = (query) => query.where("driverId", "=", driverId);
  const latest = theirs(tx.selectFrom("knownDevices").select("keyHash"))
    .orderBy("usedAt", "desc")
    .limit(MOST_DEVICES);
  await theirs(tx.deleteFrom("knownDevices")).where("keyHash", "not in", latest).execute();
};

/** Text copied from a message comes with spaces, line ends and direction marks around it. */
const withoutPadding = (pasted) => pasted.replace(/^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu, "");

// As typed comes first: a password issued by an earlier release may itself end in a space.
const isRightPassword = async (passwordHash, typed) => {
  for (const password of new Set([typed, withoutPadding(typed)])) {
    if (await passwordMatches(passwordHash, password)) return true;
  }
  return false;
};

export const logIn = async (
  services,
  { username, password, deviceKey },
  { address, appVersion },
) => {
  const { db, inCompanyTx, now, accessSeconds } = services;
  const usernameKey = nameKey(withoutPadding(username));
  const deviceHash = deviceKey && hashSecret(deviceKey);
  const account = await findAccount(db, usernameKey, deviceHash ?? "");
  const { id, companyId, passwordHash, knownDevice } = account ?? {};
  const attempts = attemptsFor(db, { usernameKey, passwordHash, address, knownDevice });
  await attempts.refuseIfSpent(now());

  await inHashingTurn(async () => {
    await attempts.spend(now());
    if (!(await isRightPassword(passwordHash, password))) throw wrongCredentials();
    await attempts.forgive();
  });

  const admit = async (ctx) => {
    // Dispatch may have changed the account while the password was being checked.
    const driver = await findDriver(ctx, id);
    if (driver.passwordHash !== passwordHash) throw wrongCredentials();
    if (!driver.active) throw accountDisabled();
    if (deviceHash) await rememberDevice(ctx, id, deviceHash);
    const { sessionId, ...tokens } = await openSession(ctx, id, accessSeconds, deviceHash);
    if (appVersion || driver.appVersion)
      await noteAppVersion(ctx, { driverId: id, sessionId }, appVersion);
    return { ...tokens, driver: presentDriver(driver) };
  };
  return oneAtATime(companyId, () => inCompanyTx({ companyId }, admit));
};
