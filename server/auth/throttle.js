import { prepared } from "../db/prepared.js";
import { Refusal } from "../http/refusal.js";
import { MINUTE_MS } from "../http/times.js";
import { hashSecret } from "./secrets.js";

const MOST_FAILURES = 10;
const WINDOW_MS = 15 * MINUTE_MS;

const tooMany = (endsAt, now) =>
  new Refusal(429, "too_many_attempts", "Too many attempts, try again later", {
    "Retry-After": Math.ceil((endsAt - now) / 1000),
  });

const findSpent = prepared((db, [{ key, now }]) =>
  db
    .selectFrom("loginAttempts")
    .select("endsAt")
    .where("key", "=", key)
    .where("count", ">=", MOST_FAILURES)
    .where("endsAt", ">", now),
);

/** The guesses for one username from one address. */
export const attemptsFor = (db, usernameKey, address) => {
  // Hashed, because people type their password into the username field.
  const key = hashSecret(JSON.stringify([usernameKey, address]));
  const mine = (query) => query.where("key", "=", key);

  return {
    /** A cheap look, so that a throttled guesser never joins the hashing queue. */
    refuseIfSpent: async (now) => {
      const [spent] = await findSpent(db, [{ key, now }]);
      if (spent) throw tooMany(spent.endsAt, now);
    },

    /** Counts a guess before it is checked, so that guesses sent together cannot exceed the limit. */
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
      if (count > MOST_FAILURES) throw tooMany(endsAt, now);
    },

    forgive: () => mine(db.deleteFrom("loginAttempts")).execute(),
  };
};
