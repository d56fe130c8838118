import { filterFixes } from "@tow/rules";
import { clockChanged } from "../../store/persisted/clock.js";
import { fixesHeld } from "../../store/persisted/latest.js";
import { queued } from "../../store/persisted/outbox.js";
import { trackingChecked } from "../../store/persisted/shift.js";
import { fixSeen } from "../../store/runtime/live.js";
import {
  selectActiveJob,
  selectIsTracking,
  selectLastFix,
  selectLastPoint,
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
});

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
    const { kept, newest, suspects } = filterFixes(dated, {
      lastKept: selectLastPoint(state),
      lastFix,
      suspects: heldFixes.suspects,
      since: shift.trackingSince,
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
      points.length > 0 && queued({ lane: "points", items: points }),
    ];
  });

/** Notes whether the system is running the location updates that the app asked for. */
export const noteTracking = ({ store }, isRunning) =>
  store.commitBestEffort(trackingChecked(isRunning));
