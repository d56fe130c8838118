import { isFromSlowClock, isTrueOrMarked, timeOfDay } from "./times.js";

/** Each of the driver's comments is on the server once, in order, with its name and its time. */
export function* checkComments(job, shift) {
  const made = shift.ledger.comments.filter(({ jobId }) => jobId === job.id);
  const stored = job.comments.filter(
    ({ authorType, system }) => authorType === "driver" && !system,
  );
  const entries = stored.map((row) => made.find(({ body }) => body === row.body));
  if (entries.includes(undefined)) return yield "A comment came from nowhere";
  if (new Set(entries).size < entries.length) yield "A comment was doubled";
  for (const [index, entry] of entries.entries()) {
    const { authorId, sentAt, timeUncertain } = stored[index];
    const isLater = ({ handset, at }) => handset === entry.handset && at > entry.at;
    if (authorId !== entry.driver.id) yield "A comment is under another's name";
    const wasDoubted = timeUncertain && isFromSlowClock(sentAt, shift);
    if (!wasDoubted && !isTrueOrMarked(stored[index], "sentAt", entry))
      yield `A comment of ${timeOfDay(entry)} has the wrong time, ${sentAt}`;
    if (!entry.mayComeAgain && entries.slice(0, index).some(isLater))
      yield "A comment is out of order";
  }
  if (made.some((entry) => entry.wasShown && !entry.mayBeLost && !entries.includes(entry))) {
    yield "A comment was lost";
  }
}
