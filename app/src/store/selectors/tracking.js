import { selectOnDuty } from "./shift.js";

const POSITION_LASTS_MS = 5 * 60_000;
const NO_FIX_AFTER_MS = 60_000;

export const selectLastPoint = ({ persisted }) =>
  persisted.outbox.points.at(-1)?.items.at(-1) ?? persisted.lastSentPoint;

/** The last known position, or null once it is too old to act on. */
export const selectPosition = (state, now) => {
  const fix = state.live.fix ?? selectLastPoint(state);
  return fix && now - fix.recordedAt < POSITION_LASTS_MS ? fix : null;
};

export const selectIsTracking = ({ session, persisted }) =>
  session.phase === "signedIn" && persisted.shift.trackingSince !== null;

/** Why this phone is not producing points, or null when it is. */
export const selectTrackingFault = (state, now) => {
  const { locationAccess, updatesStartedAt, hasStartFailed } = state.device;
  if (locationAccess !== "granted") return locationAccess;
  if (!selectIsTracking(state)) return selectOnDuty(state) ? "otherPhone" : "offDuty";
  const lastSign = Math.max(state.live.fix?.recordedAt ?? 0, updatesStartedAt ?? now);
  return hasStartFailed || now - lastSign > NO_FIX_AFTER_MS ? "noFix" : null;
};
