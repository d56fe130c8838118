import { LIMITS, filterFixes, watchTruck } from "@tow/rules";
import { clockChanged } from "../../store/persisted/clock.js";
import { fixesHeard, pointsTimed, updatesStarted } from "../../store/persisted/fixGaps.js";
import { fixesHeld, truckWatched } from "../../store/persisted/latest.js";
import { noticeRaised } from "../../store/persisted/notices.js";
import { queued } from "../../store/persisted/outbox.js";
import { trackingRedated } from "../../store/persisted/shift.js";
import { fixSeen } from "../../store/runtime/live.js";
import {
  selectActiveJob,
  selectIsTracking,
  selectLastFix,
  selectLastPoint,
  selectPoints,
} from "../../store/selectors/index.js";
import { dateFixes } from "../clock/fixDates.js";

const rounded = (value, digits) => (value === null ? null : Number(value.toFixed(digits)));

const toPoint = ({ clock, newId }, fix, job) => ({
  // Time first, so that the server's index of ids grows at its end.
  id: `${fix.recordedAt.toString(36)}-${newId().slice(-8)}`,
  jobId: job?.id ?? null,
  lat: rounded(fix.lat, 6),
  lng: rounded(fix.lng, 6),
  speed: rounded(fix.speed, 1),
  heading: rounded(fix.heading, 0),
  accuracyM: rounded(fix.accuracyM, 1),
  recordedAt: fix.recordedAt,
  doubt: clock.doubtAt(fix.recordedAt),
  ...(clock.wasSetSince(fix.recordedAt) && { timeUncertain: true }),
});

/** A point that was timed ahead, on a clock since found wrong, must not hold up the next. */
const putRight = (clock, point) => {
  if (!point?.doubt) return point;
  const { earliestAt } = clock.resolve({ at: point.recordedAt, doubt: point.doubt });
  return { ...point, recordedAt: Date.parse(earliestAt) };
};

const queuePoints = (points, now) => (state) => {
  const { shift, truckWatch, lastSentPoint } = state.persisted;
  const job = selectActiveJob(state);
  const lastAt = Math.max(shift.trackingSince, selectLastPoint(state)?.recordedAt ?? 0);
  const isFull = selectPoints(state).length + points.length > LIMITS.pointsWaiting;
  return [
    // Once for each time without a signal.
    isFull && noticeRaised({ id: `dropped ${lastSentPoint?.id}`, code: "pointsDropped", at: now }),
    queued({ lane: "points", items: points }),
    pointsTimed([lastAt, ...points.map(({ recordedAt }) => recordedAt)]),
    truckWatched(job ? watchTruck(truckWatch, job, points) : null),
  ];
};

/** Queues those of `fixes` that the rules keep. Each carries its own date, as `timestamp`. */
export const recordFixes = ({ store, clock, newId }, fixes) =>
  store.commitBestEffort((state) => {
    if (!selectIsTracking(state)) return null;
    const { heldFixes, shift } = state.persisted;
    const { dated, held, skewMs } = dateFixes(fixes, {
      held: heldFixes.undated,
      now: clock.phoneNow(),
      offsetMs: clock.offset(),
      known: clock.fixSkew(),
    });
    if (skewMs !== undefined) clock.noteFixSkew(skewMs);

    const [now, lastFix] = [clock.now(), selectLastFix(state)];
    const isRedated = shift.trackingSince > now + LIMITS.pointFutureMs;
    const since = isRedated ? now - LIMITS.pointFutureMs : shift.trackingSince;
    const { kept, newest, suspects } = filterFixes(dated, {
      lastKept: putRight(clock, selectLastPoint(state)),
      lastFix,
      suspects: heldFixes.suspects,
      since,
      now,
    });
    const isOutdated = lastFix?.recordedAt > newest?.recordedAt && lastFix.recordedAt <= now;
    if (newest && !isOutdated) store.dispatch(fixSeen(newest));

    const points = kept.map((fix) => toPoint({ clock, newId }, fix, selectActiveJob(state)));
    const holdsOthers =
      held !== heldFixes.undated || suspects.length + heldFixes.suspects.length > 0;
    return [
      clockChanged(clock.snapshot()),
      holdsOthers && fixesHeld({ undated: held, suspects }),
      isRedated && trackingRedated(since),
      fixes.length > 0 && fixesHeard(now),
      points.length > 0 && queuePoints(points, now),
    ];
  });

export const noteUpdatesStarted = ({ store, clock }) =>
  store.commitBestEffort(updatesStarted(clock.now()));
