import { nextSeq } from "../../db/companyTx.js";
import { median } from "../statistics.js";

const LEGS_SCORED = 100;

/** A leg is `{startedAt, endedAt, estimatedSeconds}`. */
export const addLeg = async ({ tx, companyId }, leg) => {
  const seq = await nextSeq(tx, "legs", { companyId });
  await tx
    .insertInto("legs")
    .values({ ...leg, companyId, seq })
    .execute();
  await tx
    .deleteFrom("legs")
    .where("companyId", "=", companyId)
    .where("seq", "<=", seq - LEGS_SCORED)
    .execute();
};

/** How far recent estimates were from the time between the two taps, stops on the way included. */
export const recentAccuracy = async (db, companyId) => {
  const legs = await db
    .selectFrom("legs")
    .where("companyId", "=", companyId)
    .orderBy("seq", "desc")
    .select(["startedAt", "endedAt", "estimatedSeconds"])
    .limit(LEGS_SCORED)
    .execute();
  if (legs.length === 0) return { legs: 0, medianErrorPercent: null, medianErrorSeconds: null };
  const errors = legs.map(({ startedAt, endedAt, estimatedSeconds }) => {
    const tookSeconds = (endedAt - startedAt) / 1000;
    const seconds = Math.abs(estimatedSeconds - tookSeconds);
    return { seconds, percent: (100 * seconds) / tookSeconds };
  });
  return {
    legs: legs.length,
    medianErrorPercent: Math.round(median(errors.map(({ percent }) => percent))),
    medianErrorSeconds: Math.round(median(errors.map(({ seconds }) => seconds))),
  };
};
