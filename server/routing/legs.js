import { nextSeq } from "../db/companyTx.js";
import { median } from "./median.js";

const LEGS_KEPT = 1000;
const LEGS_SCORED = 100;

const newestFirst = (db, companyId) =>
  db.selectFrom("legs").where("companyId", "=", companyId).orderBy("seq", "desc");

export const addLeg = async ({ tx, companyId, now }, leg) => {
  const seq = await nextSeq(tx, "legs", { companyId });
  const row = { ...leg, outline: JSON.stringify(leg.outline), companyId, seq, receivedAt: now };
  await tx.insertInto("legs").values(row).execute();
  await tx
    .deleteFrom("legs")
    .where("companyId", "=", companyId)
    .where("seq", "<=", seq - LEGS_KEPT)
    .execute();
};

/** The number of the company's last leg, or with `knownAt` of the last one received by then. */
export const lastLegSeq = async (db, companyId, knownAt = Number.MAX_SAFE_INTEGER) => {
  const last = await newestFirst(db, companyId)
    .select("seq")
    .where("receivedAt", "<=", knownAt)
    .limit(1)
    .executeTakeFirst();
  return last?.seq ?? 0;
};

export const legsUpTo = async (db, companyId, seq) => {
  const legs = await newestFirst(db, companyId)
    .select(["endedAt", "drivenSeconds", "outline"])
    .where("seq", "<=", seq)
    .execute();
  return legs.map((leg) => ({ ...leg, outline: JSON.parse(leg.outline) }));
};

/** How far recent estimates were from the time between the two taps, stops on the way included. */
export const recentAccuracy = async (db, companyId) => {
  const legs = await newestFirst(db, companyId)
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
