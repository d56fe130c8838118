// OWASP's device cookie: a phone sends a secret of its own with each sign-in, and is known to a
// driver's account once the right password has come with it.
import { hashSecret } from "./secrets.js";

const MOST_DEVICES = 50;

export const rememberDevice = async ({ tx, now }, driverId, deviceKey) => {
  await tx
    .insertInto("knownDevices")
    .values({ driverId, keyHash: hashSecret(deviceKey), usedAt: now })
    .onConflict((clash) => clash.columns(["driverId", "keyHash"]).doUpdateSet({ usedAt: now }))
    .execute();
  const theirs = (query) => query.where("driverId", "=", driverId);
  const latest = theirs(tx.selectFrom("knownDevices").select("keyHash"))
    .orderBy("usedAt", "desc")
    .limit(MOST_DEVICES);
  await theirs(tx.deleteFrom("knownDevices")).where("keyHash", "not in", latest).execute();
};
