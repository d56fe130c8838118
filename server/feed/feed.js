import { inPages } from "../db/pages.js";
import { Refusal } from "../http/refusal.js";
import { DAY_MS, toIso } from "../http/times.js";

export const KEPT_DAYS = 30;
const BEFORE_FIRST = "0";

const idOf = ({ seq, tag }) => `${String(seq).padStart(12, "0")}-${tag}`;
const cursorAt = (row) => (row ? idOf(row) : BEFORE_FIRST);

// The last event to expire stays as a blank row, since a reader who got that far has missed nothing.
const BLANK = { type: null, jobId: null, driverId: null, truckId: null };
const isKept = ({ type }) => type !== null;

export const presentEvent = (row) => ({
  id: idOf(row),
  type: row.type,
  at: toIso(row.at),
  jobId: row.jobId,
  driverId: row.driverId,
  truckId: row.truckId,
});

const rowsOf = (db, companyId) =>
  db.selectFrom("feed").selectAll().where("companyId", "=", companyId);

const rowsAfter = (db, companyId, seq = 0) =>
  rowsOf(db, companyId).where("seq", ">", seq).orderBy("seq");

export const eventAfter = (db, companyId, seq) =>
  rowsAfter(db, companyId, seq).where("type", "is not", null).limit(1).executeTakeFirst();

const cursorExpired = () =>
  new Refusal(
    410,
    "cursor_expired",
    "Events since this cursor have expired, or a restore undid it. Start again from after=latest",
  );

export const readFeed = async ({ tx, companyId }, { after, limit }) => {
  if (after === "latest") {
    const last = await rowsOf(tx, companyId).orderBy("seq", "desc").limit(1).executeTakeFirst();
    return { events: [], next: cursorAt(last) };
  }
  // One query reads the cursor's own row and what follows, so that nothing can expire in between.
  const seq = Number.parseInt(after || BEFORE_FIRST, 10);
  const rows = await rowsAfter(tx, companyId, seq - 1)
    .limit(limit + 1)
    .execute();
  const isUnbroken = after === BEFORE_FIRST ? rows.every(isKept) : cursorAt(rows[0]) === after;
  if (after && !isUnbroken) throw cursorExpired();
  const events = rows.filter((row) => row.seq > seq && isKept(row)).slice(0, limit);
  return { events: events.map(presentEvent), next: cursorAt(events.at(-1) ?? rows[0]) };
};

const expireThrough = async ({ tx, companyId }, { seq }) => {
  const theirs = (query) => query.where("companyId", "=", companyId);
  await theirs(tx.deleteFrom("feed")).where("seq", "<", seq).execute();
  await theirs(tx.updateTable("feed")).where("seq", "=", seq).set(BLANK).execute();
};

/** Events leave from the start of a feed only, also if the clock has dated them out of order. */
export const expireEvents = async ({ db, inCompanyTx, now }) => {
  const keptFrom = now() - KEPT_DAYS * DAY_MS;
  for (const { id: companyId } of await db.selectFrom("companies").select("id").execute()) {
    for await (const rows of inPages((last) => rowsAfter(db, companyId, last?.seq))) {
      const firstToStay = rows.find(({ at }) => at >= keptFrom);
      const last = rows.findLast(({ seq }) => seq < (firstToStay?.seq ?? Infinity));
      if (last && isKept(last)) await inCompanyTx({ companyId }, (ctx) => expireThrough(ctx, last));
      if (firstToStay) break;
    }
  }
};
