// A company's stored legs, in the order that they are learned. One whose points arrive late is
// amended where it stands, so that the lessons come out the same as if they had been on time.
import { nextSeq } from "../../db/companyTx.js";
import { inPages } from "../../db/pages.js";
import { NOTHING_OBSERVED } from "./observe.js";
import { fromFirstRelease } from "./outline.js";

// Few enough to learn in a few milliseconds, before other requests get their turn.
const PAGE_ROWS = 2;
const NOTHING = JSON.stringify(NOTHING_OBSERVED);

const observationsOf = (db, companyId) =>
  db.selectFrom("observations").where("companyId", "=", companyId);

/** The numbers of a company's last observation and its last amendment. */
export const newestOf = async (db, companyId) => {
  const last = (column) =>
    observationsOf(db, companyId)
      .select((eb) => eb.fn.coalesce(eb.fn.max(column), eb.lit(0)).as("last"))
      .as(column);
  return db.selectNoFrom([last("seq"), last("amendment")]).executeTakeFirst();
};

/** How many points were known when this leg was observed, or undefined if it never was. */
export const pointsObserved = async (db, { key }) =>
  (await db.selectFrom("observations").select("points").where("leg", "=", key).executeTakeFirst())
    ?.points;

export const addObservation = async ({ tx, companyId, now }, { key, points }, observation) => {
  const seq = await nextSeq(tx, "observations", { companyId });
  const body = JSON.stringify(observation);
  await tx
    .insertInto("observations")
    .values({ companyId, seq, receivedAt: now, leg: key, points, body })
    .onConflict((clash) => clash.doNothing())
    .execute();
};

export const amendObservation = async ({ tx, companyId }, { key, points }, observation) => {
  const body = JSON.stringify(observation);
  const amendment = await nextSeq(tx, "observations", { companyId }, "amendment");
  const lessKnown = tx
    .updateTable("observations")
    .where("leg", "=", key)
    .where("points", "<", points);
  await lessKnown.set({ points, body, amendment }).where("body", "!=", body).execute();
  await lessKnown.set({ points }).execute();
};

// Earlier releases stored only routed legs, and the first of them without their ends.
const readExample = ({ errand, outline, ...example }) => ({
  ...example,
  errand: errand ?? (outline.ends && outline),
  outline: outline && (outline.roads ? outline : fromFirstRelease(outline)),
});

/** The observations after one number and up to another, each with its `seq`. */
export async function* readObservations(db, companyId, { after, through }) {
  const page = (last) =>
    observationsOf(db, companyId)
      .select(["seq", "body"])
      .where("seq", ">", last?.seq ?? after)
      .where("seq", "<=", through)
      .orderBy("seq");
  for await (const rows of inPages(page, PAGE_ROWS)) {
    for (const { seq, body } of rows) {
      const observation = JSON.parse(body);
      yield { ...observation, seq, examples: observation.examples.map(readExample) };
    }
  }
}

/** The number of the last observation from before `time` that still says anything, or null. */
export const lastObservedBefore = async (db, companyId, time) => {
  const { last } = await observationsOf(db, companyId)
    .select((eb) => eb.fn.max("seq").as("last"))
    .where("receivedAt", "<", time)
    .where("body", "!=", NOTHING)
    .executeTakeFirst();
  return last;
};

/** The rows stay, so that their numbers are not used again. */
export const emptyObservations = ({ tx, companyId }, through) =>
  tx
    .updateTable("observations")
    .set({ body: NOTHING, leg: null })
    .where("companyId", "=", companyId)
    .where("seq", "<=", through)
    .where("body", "!=", NOTHING)
    .execute();

export const deleteObservations = ({ tx, companyId }, through) =>
  tx
    .deleteFrom("observations")
    .where("companyId", "=", companyId)
    .where("seq", "<=", through)
    .execute();
