import ipaddr from "ipaddr.js";
import { Refusal } from "../http/refusal.js";
import { MINUTE_MS } from "../http/times.js";
import { hashSecret } from "./secrets.js";

const MOST_FAILURES = { account: 10, address: 100 };
const WINDOW_MS = 15 * MINUTE_MS;

const tooMany = (endsAt, now) =>
  new Refusal(429, "too_many_attempts", "Too many attempts, try again later", {
    headers: { "Retry-After": Math.ceil((endsAt - now) / 1000) },
  });

const counterFor = (db, most, names) => {
  // Hashed, because people type their password into the username field.
  const key = hashSecret(JSON.stringify(names));
  const mine = (query) => query.where("key", "=", key);
  return {
    refuseIfSpent: async (now) => {
      const found = await mine(db.selectFrom("loginAttempts"))
        .select(["count", "endsAt"])
        .where("endsAt", ">", now)
        .executeTakeFirst();
      if (found?.count >= most) throw tooMany(found.endsAt, now);
    },
    spend: async (now) => {
      await mine(db.deleteFrom("loginAttempts")).where("endsAt", "<=", now).execute();
      const { count, endsAt } = await db
        .insertInto("loginAttempts")
        .values({ key, count: 1, endsAt: now + WINDOW_MS })
        .onConflict((conflict) =>
          conflict
            .column("key")
            .doUpdateSet((eb) => ({ count: eb("loginAttempts.count", "+", 1) })),
        )
        .returning(["count", "endsAt"])
        .executeTakeFirst();
      if (count > most) throw tooMany(endsAt, now);
    },
    refund: () =>
      mine(db.updateTable("loginAttempts"))
        .set((eb) => ({ count: eb("count", "-", 1) }))
        .execute(),
    reset: () => mine(db.deleteFrom("loginAttempts")).execute(),
  };
};

/** One IPv6 subscriber has a whole /64 to guess from. */
const networkOf = (address) => {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === "ipv6" ? parsed.parts.slice(0, 4).join(":") : parsed.toString();
};

/**
 * The guesses left to one sign-in. A phone on which the driver has signed in before, `knownDevice`,
 * has a count of its own that no stranger can spend. A new password starts the account's afresh.
 */
export const attemptsFor = (db, { usernameKey, passwordHash, address, knownDevice }) => {
  const network = networkOf(address);
  const source = knownDevice ? { knownDevice } : { network };
  const account = counterFor(db, MOST_FAILURES.account, [usernameKey, passwordHash, source]);
  const shared = knownDevice ? null : counterFor(db, MOST_FAILURES.address, [source]);

  return {
    /** A cheap look, so that a throttled guesser never joins the hashing queue. */
    refuseIfSpent: async (now) => {
      await shared?.refuseIfSpent(now);
      await account.refuseIfSpent(now);
    },

    /** Counts a guess before it is checked, so that guesses sent together cannot exceed a limit. */
    spend: async (now) => {
      await account.spend(now);
      await shared?.spend(now);
    },

    /** The address keeps its earlier failures, or one good account would pay for endless guesses. */
    forgive: async () => {
      await account.reset();
      await shared?.refund();
    },
  };
};
