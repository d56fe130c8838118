import { distanceM, isRealPlace } from "./geo.js";
import { LIMITS } from "./limits.js";

const POINT_EVERY_MS = 15_000;
const POINT_EVERY_M = 50;
const FASTEST_METRES_PER_SECOND = 60;
// Twice the worst accuracy that is kept.
const SCATTER_M = 200;
const FIXES_TO_CONFIRM = 2;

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

const isReachable = (from, to) =>
  distanceM(from, to) <=
  SCATTER_M + (FASTEST_METRES_PER_SECOND * Math.abs(to.recordedAt - from.recordedAt)) / 1000;

/** A fix that no truck could have reached is a suspect, until the next ones stay with it or not. */
const dropJumps = (fixes, lastFix, heldSuspects) => {
  const followed = [];
  let suspects = heldSuspects;
  for (const fix of fixes) {
    const [last, suspect] = [followed.at(-1) ?? lastFix, suspects.at(-1)];
    if (fix.recordedAt === suspect?.recordedAt) continue;
    const confirms = last && suspect && distanceM(suspect, fix) < distanceM(last, fix);
    if (!last || isReachable(last, fix)) {
      followed.push(fix);
      suspects = [];
    } else if (confirms && suspects.length === FIXES_TO_CONFIRM) {
      followed.push(...suspects, fix);
      suspects = [];
    } else suspects = confirms ? [...suspects, fix] : [fix];
  }
  return { followed, suspects };
};

/**
 * The one location filter. Times are epoch milliseconds on the server's clock. Returns the fixes to
 * record, oldest first, the newest one that can be trusted, and the `suspects` to pass in next time.
 */
export const filterFixes = (fixes, { lastKept, lastFix = lastKept, suspects = [], since, now }) => {
  // A time from the future, left by a clock that has since been set right, must not block new fixes.
  const earliest = since <= now ? since : now - POINT_EVERY_MS;
  const ifPast = (fix) => (fix?.recordedAt <= now ? fix : null);
  const trusted = fixes
    .filter((fix) => isTrustworthy(fix, earliest, now))
    .map((fix) => tidy(fix, now))
    .sort((a, b) => a.recordedAt - b.recordedAt);
  const screened = dropJumps(trusted, ifPast(lastFix), suspects);
  const kept = [];
  for (const fix of screened.followed) {
    const last = kept.at(-1) ?? ifPast(lastKept);
    const waitedMs = last ? fix.recordedAt - last.recordedAt : Infinity;
    if (waitedMs >= POINT_EVERY_MS || (waitedMs > 0 && distanceM(last, fix) >= POINT_EVERY_M)) {
      kept.push(fix);
    }
  }
  return { kept, newest: screened.followed.at(-1) ?? null, suspects: screened.suspects };
};
