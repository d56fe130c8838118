import { distanceM, isRealPlace } from "./geo.js";
import { LIMITS } from "./limits.js";

const POINT_EVERY_MS = 15_000;
const POINT_EVERY_M = 50;

/** Phones report an unknown speed or heading as a negative number or null. */
export const measuredOrNull = (value) => (Number.isFinite(value) && value >= 0 ? value : null);

const isTrustworthy = (fix, since, now) =>
  isRealPlace(fix) &&
  measuredOrNull(fix.accuracyM) !== null &&
  fix.accuracyM <= LIMITS.worstAccuracyM &&
  fix.recordedAt >= since &&
  fix.recordedAt <= now + LIMITS.pointFutureMs;

const tidy = (fix, now) => {
  const speed = measuredOrNull(fix.speed);
  return {
    ...fix,
    recordedAt: Math.round(Math.min(fix.recordedAt, now)),
    speed,
    // Android reports heading 0 when stopped, which is not north.
    heading: speed === 0 ? null : measuredOrNull(fix.heading),
  };
};

/**
 * The one location filter. Times are epoch milliseconds on the server's clock.
 * Returns the fixes to record, oldest first, and the newest one that can be trusted.
 */
export const filterFixes = (fixes, { lastKept, since, now }) => {
  // A time from the future, left by a clock that has since been set right, must not block new fixes.
  const earliest = since <= now ? since : now - POINT_EVERY_MS;
  const previous = lastKept?.recordedAt <= now ? lastKept : null;
  const trusted = fixes
    .filter((fix) => isTrustworthy(fix, earliest, now))
    .map((fix) => tidy(fix, now))
    .sort((a, b) => a.recordedAt - b.recordedAt);
  const kept = [];
  for (const fix of trusted) {
    const last = kept.at(-1) ?? previous;
    const waitedMs = last ? fix.recordedAt - last.recordedAt : Infinity;
    if (waitedMs >= POINT_EVERY_MS || (waitedMs > 0 && distanceM(last, fix) >= POINT_EVERY_M)) {
      kept.push(fix);
    }
  }
  return { kept, newest: trusted.at(-1) ?? null };
};
