import { findDriver, presentDriver } from "../fleet/roster.js";
import { nameKey } from "../fleet/names.js";
import { Refusal } from "../http/refusal.js";
import { accountDisabled } from "./callers.js";
import { inHashingTurn, passwordMatches } from "./passwords.js";
import { openSession } from "./sessions.js";
import { attemptsFor } from "./throttle.js";

const wrongCredentials = () =>
  new Refusal(401, "invalid_credentials", "Invalid username or password");

export const logIn = async ({ db, inCompanyTx, now, accessSeconds }, credentials, address) => {
  const usernameKey = nameKey(credentials.username);
  const attempts = attemptsFor(db, usernameKey, address);
  await attempts.refuseIfSpent(now());

  const verified = await inHashingTurn(async () => {
    await attempts.spend(now());
    const driver = await db
      .selectFrom("drivers")
      .select(["id", "companyId", "passwordHash"])
      .where("usernameKey", "=", usernameKey)
      .executeTakeFirst();
    if (!(await passwordMatches(driver?.passwordHash, credentials.password))) {
      throw wrongCredentials();
    }
    await attempts.forgive();
    return driver;
  });

  return inCompanyTx(verified.companyId, async (ctx) => {
    // Dispatch may have changed the account while the password was being checked.
    const driver = await findDriver(ctx, verified.id);
    if (driver.passwordHash !== verified.passwordHash) throw wrongCredentials();
    if (!driver.active) throw accountDisabled();
    const session = await openSession(ctx, driver.id, accessSeconds);
    return { ...session, driver: presentDriver(driver) };
  });
};
