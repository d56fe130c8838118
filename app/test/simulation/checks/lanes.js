import { isTimeOf } from "./times.js";

/** `field` tells one entry from another, and `timeField` and `authorField` are the server's. */
function* checkLane(name, made, stored, { field, timeField, authorField }) {
  const entries = stored.map((row) => made.find((entry) => entry[field] === row[field]));
  if (entries.includes(undefined)) return yield `A ${name} came from nowhere`;
  if (new Set(entries).size < entries.length) yield `A ${name} was doubled`;
  for (const [index, entry] of entries.entries()) {
    const row = stored[index];
    if (row[authorField] !== entry.driver.id) yield `A ${name} is under another's name`;
    if (!isTimeOf(row[timeField], entry)) yield `A ${name} has the wrong time`;
  }
  if (made.some((entry) => entry.wasShown && !entry.mayBeLost && !entries.includes(entry))) {
    yield `A ${name} was lost`;
  }
  return entries;
}

export function* checkComments(job, { ledger }) {
  const made = ledger.comments.filter(({ jobId }) => jobId === job.id);
  const stored = job.comments.filter(
    ({ authorType, system }) => authorType === "driver" && !system,
  );
  const fields = { field: "body", timeField: "sentAt", authorField: "authorId" };
  const entries = (yield* checkLane("comment", made, stored, fields)) ?? [];
  const isOvertaken = (entry, index) =>
    entries.slice(0, index).some(({ handset, at }) => handset === entry.handset && at > entry.at);
  if (entries.some(isOvertaken)) yield "A comment is out of order";
}

export function* checkPoints(track, { ledger }) {
  for (const point of ledger.points) {
    // A point that cannot be written waits in memory, and goes with the process or the session.
    const { hadFailedWrite, starts } = point.handset;
    point.mayBeLost ||= hadFailedWrite && starts > 1;
  }
  const fields = { field: "lng", timeField: "recordedAt", authorField: "driverId" };
  yield* checkLane("point", ledger.points, track, fields);
}
