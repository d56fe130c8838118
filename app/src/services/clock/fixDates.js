const FRESH_MS = { least: -5000, most: 30_000 };
const SAME_CLOCK_MS = 2000;
const DRIFT_MS = 5000;
const HELD_FIXES = 200;

/** Of the clocks that the fixes may be on, the one by which the newest has just been taken. */
const skewIfFresh = (skews, aheadMs) => {
  const ageOn = (skewMs) => skewMs - aheadMs;
  const fresh = skews.filter((it) => ageOn(it) >= FRESH_MS.least && ageOn(it) <= FRESH_MS.most);
  const leastAgeMs = Math.min(...fresh.map((it) => Math.abs(ageOn(it))));
  return fresh.find((it) => Math.abs(ageOn(it)) < leastAgeMs + SAME_CLOCK_MS);
};

/** Dates that advance as time does are live, whatever clock they are on. */
const skewIfAdvancing = (held, aheadMs, now) => {
  if (!held) return undefined;
  const heldAheadMs = held.newest - held.heardAt;
  const isInStep = Math.abs(aheadMs - heldAheadMs) < Math.min(DRIFT_MS, (now - held.heardAt) / 2);
  return isInStep ? Math.max(aheadMs, heldAheadMs) : undefined;
};

/**
 * A fix's `timestamp` may be on the phone's clock, the satellites' or neither. Returns those that can
 * be `dated`, each with its `recordedAt` on the server's clock, what is `held` until the next
 * delivery, and `skewMs` if this one showed how far their clock runs ahead of the phone's.
 */
export const dateFixes = (given, { held, now, offsetMs, known }) => {
  const fixes = given.filter(({ timestamp }) => Number.isFinite(timestamp));
  // By its place in the batch: after the clock was set back, the latest date is not the newest.
  const newest = fixes.at(-1)?.timestamp;
  // A cached fix comes again with the same date.
  if (fixes.length === 0 || newest === held?.newest) return { dated: [], held };

  const all = [...(held?.fixes ?? []), ...fixes];
  const dateAll = (skewMs) =>
    all.map(({ timestamp, ...fix }) => ({ ...fix, recordedAt: timestamp - skewMs + offsetMs }));
  const aheadMs = newest - now;
  const skewMs =
    skewIfFresh([0, offsetMs, known.skewMs ?? 0], aheadMs) ?? skewIfAdvancing(held, aheadMs, now);
  if (skewMs !== undefined) return { dated: dateAll(skewMs), held: null, skewMs };

  const isOnlyLate = known.isCurrent && aheadMs < known.skewMs;
  return {
    dated: isOnlyLate ? dateAll(known.skewMs) : [],
    held: { newest, heardAt: now, fixes: isOnlyLate ? [] : all.slice(-HELD_FIXES) },
  };
};
