// Phones date their points by the server's clock. When that is set back, true points arrive dated
// in the future, and a job under way has times from two clocks.
import { LIMITS } from "@tow/rules";
import { forgetLapsesEndingAfter } from "../fleet/truckPhone.js";
import { DAY_MS } from "../http/times.js";

// Less than this is drift, or the difference between two servers.
export const CLOCK_STEP_MS = 10_000;

const noteSetBack = (db, from, now) =>
  db.transaction().execute(async (tx) => {
    await tx.updateTable("clock").set({ seenAt: now, setBackFrom: from }).execute();
    await tx
      .updateTable("jobs")
      .set({ clockSetBack: 1 })
      .where("endedAt", "is", null)
      // A job that is booked ahead, and that nobody has begun, will be worked on one clock.
      .where((eb) =>
        eb("holdUntil", "is", null)
          .or("holdUntil", "<=", from)
          .or("status", "!=", "offered")
          .or("assignmentSeq", ">", 1),
      )
      .execute();
    await forgetLapsesEndingAfter(tx, now);
  });

/** Notices that the server's clock has been set back, also while the server was stopped. */
export const watchClock = async ({ db, now, log }) => {
  let { seenAt, setBackFrom } = await db.selectFrom("clock").selectAll().executeTakeFirst();
  let noting = null;

  const check = async () => {
    const time = now();
    if (time < seenAt - CLOCK_STEP_MS) {
      setBackFrom = Math.max(setBackFrom, seenAt);
      if (!noting) log.warn(`The clock went back ${Math.round((seenAt - time) / 1000)} seconds`);
      await (noting ??= noteSetBack(db, setBackFrom, time).finally(() => (noting = null)));
    }
    seenAt = time;
  };

  return {
    check,
    /** Stores the time, for the next start to compare with. */
    save: async () => {
      await check();
      await db.updateTable("clock").set({ seenAt }).execute();
    },
    /** The latest that a true point can be dated: a phone with no signal keeps the old clock. */
    latestDate: () => Math.max(now() + LIMITS.pointFutureMs, setBackFrom + DAY_MS),
  };
};
