// The spec's numbers are written out here, so that a change to the app's cannot move the check.
import { distanceM } from "@tow/rules";
import { nameOf } from "../ledger.js";
import { allowedErrorMs, isTrueOrMarked, timeOfDay } from "./times.js";

const EVERY_MS = 15_000;
const EVERY_M = 50;
const CAP = 5000;

const wasClockSet = ({ deliveredAt, handset }, since) =>
  handset.clockChanges.some(
    ({ from, serverErrorMs }) => !serverErrorMs && since <= from && from <= deliveredAt,
  );

/** A fix that was dated on one clock, and handed over on another, cannot be placed in time. */
const spansClockChange = (fix) => wasClockSet(fix, fix.at);

/** The uploads that the server took from a phone, each with its `fixes`. */
const uploadsOf = ({ phone }, ledger) =>
  phone.link
    .sent(/locations/)
    .filter(({ status, tripMs }) => status === 200 && tripMs >= 0)
    .map(({ at, body }) => ({
      at,
      fixes: JSON.parse(body).points.map((point) => ledger.fixes.get(nameOf(point))),
    }));

/** Oldest first, but for the newest point, which may go alone ahead of a backlog. */
const areInOrder = (uploads) => {
  const sent = new Set();
  const newest = { inBatch: 0, ofAll: 0 };
  for (const { fixes } of uploads) {
    const isAlone = fixes.length === 1;
    for (const fix of fixes.filter((it) => !spansClockChange(it))) {
      if (!sent.has(fix) && fix.at < (isAlone ? newest.ofAll : newest.inBatch)) return false;
      sent.add(fix);
      newest.ofAll = Math.max(newest.ofAll, fix.at);
      if (!isAlone) newest.inBatch = Math.max(newest.inBatch, fix.at);
    }
  }
  return true;
};

const isInLapse = ({ at, handset }, byMs = 0) =>
  handset.lapses.some(({ from, to }) => from + byMs < at && at < to - byMs);

/** The fixes that became points, and those that should have: 15 s or 50 m on from the last. */
const dueOf = (fixes, stored) => {
  const due = [];
  let last;
  for (const fix of fixes) {
    // A clock that is set back in a sleep hides how long that was, so the wait starts again.
    if (wasClockSet(fix, fix.ranAt))
      last = { ...fix, ...last, at: fix.at, deliveredAt: fix.deliveredAt };
    const isFarOn = !last || fix.at - last.at >= EVERY_MS || distanceM(last, fix) >= EVERY_M;
    // The phone measures the wait on its own idea of the time.
    const isPlainlyDue = () => {
      const waitedMs = fix.at - last.at - allowedErrorMs(fix) - allowedErrorMs(last);
      return waitedMs >= EVERY_MS || (waitedMs > 0 && distanceM(last, fix) >= EVERY_M);
    };
    const isOwed = () => fix.wasTaken && !fix.mayBeLost && isFarOn && (!last || isPlainlyDue());
    // A phone that was not the truck went on recording, and counts from there.
    if (stored.has(fix) || isInLapse(fix) || isOwed()) due.push((last = fix));
  }
  return due;
};

function* checkPhone(handset, stored, { ledger }) {
  const uploads = uploadsOf(handset, ledger);
  if (!areInOrder(uploads)) yield "A backlog was sent out of order";

  const fixes = [...ledger.fixes.values()].filter((fix) => fix.handset === handset);
  const due = dueOf(fixes, stored);
  /** Whether a full queue of newer points was waiting before any of them left it. */
  const wasCrowdedOut = (fix, index) => {
    const next = uploads.find((it) => it.fixes.length > 1 && it.fixes[0].at > fix.at);
    return due[index + CAP]?.deliveredAt <= next?.at;
  };
  for (const [index, fix] of due.entries()) {
    fix.wasCrowdedOut = !stored.has(fix) && wasCrowdedOut(fix, index);
  }
  const lost = due.filter(
    (fix) => fix.wasTaken && !stored.has(fix) && !fix.wasCrowdedOut && !spansClockChange(fix),
  );
  if (lost.length > 0) yield `A point was lost at ${timeOfDay(lost[0])}, of ${lost.length} in all`;
}

/** The tracks on the server are what the receivers gave, thinned as the spec says. */
export function* checkPoints(track, shift) {
  const fixes = track.map((point) => shift.ledger.fixes.get(nameOf(point)));
  if (fixes.includes(undefined)) return yield "A point came from nowhere";
  const stored = new Set(fixes);
  if (stored.size < fixes.length) yield "A point was doubled";
  for (const [index, fix] of fixes.entries()) {
    if (
      isInLapse({ ...fix, at: Date.parse(track[index].recordedAt) }) &&
      isInLapse(fix, allowedErrorMs(fix))
    )
      yield "A point is from a phone that was not the truck";
    if (fix.isVague) yield "A point is too vague to keep";
    if (track[index].driverId !== fix.driver.id) yield "A point is under another's name";
  }
  const first = fixes.findIndex((fix, index) => !isTrueOrMarked(track[index], "recordedAt", fix));
  if (first >= 0) {
    yield `A point of ${timeOfDay(fixes[first])} has the wrong time, ${track[first].recordedAt}`;
  }
  // A restore may since have taken some, which the phone does not keep.
  for (const fix of shift.ledger.fixes.values()) if (fix.wasStored) stored.add(fix);
  for (const handset of shift.handsets) yield* checkPhone(handset, stored, shift);
}
