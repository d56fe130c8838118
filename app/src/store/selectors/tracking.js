import { createSelector } from "@reduxjs/toolkit";
import { distanceM, isFreshFix, stopOfStep } from "@tow/rules";
import { selectIsOffline, selectOnDuty } from "./shift.js";

const POSITION_LASTS_MS = 5 * 60_000;
const NO_FIX_AFTER_MS = 60_000;
const SEEN_WITHIN_MS = 2 * 60_000;

export const selectLastPoint = ({ persisted }) =>
  persisted.outbox.points.at(-1)?.items.at(-1) ?? persisted.lastSentPoint;

export const selectLastFix = (state) => state.live.fix ?? selectLastPoint(state);

/** The last known position, or null once it is too old to act on. */
export const selectPosition = (state, now) => {
  const fix = selectLastFix(state);
  return fix && Math.abs(now - fix.recordedAt) < POSITION_LASTS_MS ? fix : null;
};

/** As `selectPosition`, for judging where a step is taken, which needs a far newer one. */
export const selectFreshPosition = (state, now) =>
  isFreshFix(selectLastFix(state), now) ? selectLastFix(state) : null;

/** Metres to where that step is taken. Null with no position, or for a step that has no place. */
export const selectDistanceToStop = (state, job, toStatus, now) => {
  const [position, stop] = [selectFreshPosition(state, now), stopOfStep(job, toStatus)];
  return position && stop ? Math.round(distanceM(position, stop)) : null;
};

export const selectIsTracking = ({ session, persisted }) =>
  session.phase === "signedIn" && persisted.shift.trackingSince !== null;

export const selectIsDutyElsewhere = (state) => selectOnDuty(state) && !selectIsTracking(state);

/**
 * Whether the system has all but stopped the fixes, as Android does at a restart until the app is
 * opened. One silence proves nothing: a parked phone switches its receiver off.
 */
export const selectIsTrackingStopped = (state) =>
  selectIsTracking(state) && state.persisted.fixGaps.silences >= 2;

/** Why this phone is not producing points, or null when it is. */
export const selectTrackingFault = (state, now) => {
  const { locationAccess, updatesStartedAt, hasStartFailed } = state.device;
  if (locationAccess !== "granted") return locationAccess;
  if (!selectIsTracking(state)) return selectOnDuty(state) ? "otherPhone" : "offDuty";
  const lastSign = Math.max(state.live.fix?.recordedAt ?? 0, updatesStartedAt ?? now);
  return hasStartFailed || now - lastSign > NO_FIX_AFTER_MS ? "noFix" : null;
};

/** What is true of dispatch seeing the truck. It is "seen" only once a recent point has arrived. */
export const selectSharing = (state, now) => {
  const { shift, lastSentPoint } = state.persisted;
  if (!selectOnDuty(state)) return shift.onDuty ? "leaving" : "offDuty";
  if (!selectIsTracking(state)) return "otherPhone";
  if (selectTrackingFault(state, now)) return "untracked";
  if (selectIsOffline(state)) return "offline";
  const hasArrived = shift.onDuty && Math.abs(now - lastSentPoint?.recordedAt) < SEEN_WITHIN_MS;
  return hasArrived ? "seen" : "starting";
};

export const selectPhoneCheck = createSelector(
  [
    (state) => selectLastFix(state)?.recordedAt ?? null,
    (state) => state.persisted.lastSentPoint?.sentAt ?? null,
    (state) => state.persisted.fixGaps.longest,
    (state) => state.live.isSocketOpen,
  ],
  (lastFixAt, lastUploadAt, longestGap, isSocketOpen) => ({
    lastFixAt,
    lastUploadAt,
    longestGap,
    isSocketOpen,
  }),
);
