import { filterFixes } from "@tow/rules";
import { queued } from "../../store/persisted/outbox.js";
import { fixSeen } from "../../store/runtime/live.js";
import { selectActiveJob, selectIsTracking, selectLastPoint } from "../../store/selectors/index.js";

const rounded = (value, digits) => (value === null ? null : Number(value.toFixed(digits)));

/** Queues those of `fixes` that the rules keep. They carry the phone's own time, as `timestamp`. */
export const recordFixes = ({ store, clock, newId }, fixes) => {
  const toPoint = (fix, job) => ({
    // Time first, so that the server's index of ids grows at its end.
    id: `${fix.recordedAt.toString(36)}-${newId().slice(-8)}`,
    jobId: job?.id ?? null,
    lat: rounded(fix.lat, 6),
    lng: rounded(fix.lng, 6),
    speed: rounded(fix.speed, 1),
    heading: rounded(fix.heading, 0),
    accuracyM: rounded(fix.accuracyM, 1),
    recordedAt: fix.recordedAt,
    doubt: clock.doubt(),
  });

  return store.commitBestEffort((state) => {
    if (!selectIsTracking(state)) return null;
    const now = clock.now();
    const { kept, newest } = filterFixes(
      fixes.map(({ timestamp, ...fix }) => ({ ...fix, recordedAt: timestamp + clock.offset() })),
      { lastKept: selectLastPoint(state), since: state.persisted.shift.trackingSince, now },
    );
    const seenAt = (state.live.fix ?? selectLastPoint(state))?.recordedAt;
    if (newest && !(seenAt > newest.recordedAt && seenAt <= now)) store.dispatch(fixSeen(newest));
    const job = selectActiveJob(state);
    return (
      kept.length > 0 && queued({ lane: "points", items: kept.map((fix) => toPoint(fix, job)) })
    );
  });
};
