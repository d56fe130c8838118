import { LIMITS, SYSTEM_PREFIX, filterFixes } from "@tow/rules";
import { pointSent } from "../../store/latest.js";
import { fixSeen } from "../../store/live.js";
import { noticeRaised } from "../../store/notices.js";
import { queued, settled } from "../../store/outbox.js";
import {
  selectActiveJob,
  selectIsTracking,
  selectLastPoint,
  selectPoints,
} from "../../store/selectors.js";
import { grantChanged } from "../../store/shift.js";
import { WORDS } from "../../words.js";
import { isDone, isFinal } from "../verdicts.js";

const LOST_ACCESS = ["undetermined", "denied", "foregroundOnly", "approximate"];

const rounded = (value, digits) => (value === null ? null : Number(value.toFixed(digits)));

/** The lane of location points, and the report to dispatch when permission to make them is lost. */
export const createPoints = (link, comments) => {
  const { phone, errands, clock, state, dispatch, call, show } = link;

  const toPoint = (fix, job) => ({
    // Time first, so that the server's index of ids grows at its end.
    id: `${fix.recordedAt.toString(36)}-${phone.newId().slice(-8)}`,
    jobId: job?.id ?? null,
    lat: rounded(fix.lat, 6),
    lng: rounded(fix.lng, 6),
    speed: rounded(fix.speed, 1),
    heading: rounded(fix.heading, 0),
    accuracyM: rounded(fix.accuracyM, 1),
    recordedAt: fix.recordedAt,
    doubt: clock.doubt(),
  });

  /** `fixes` carry the phone's own time, as `timestamp`. */
  const record = (fixes) =>
    show((current) => {
      if (!selectIsTracking(current)) return null;
      const now = clock.now();
      const { kept, newest } = filterFixes(
        fixes.map(({ timestamp, ...fix }) => ({ ...fix, recordedAt: timestamp + clock.offset() })),
        { lastKept: selectLastPoint(current), since: current.kept.shift.trackingSince, now },
      );
      const seenAt = (current.live.fix ?? selectLastPoint(current))?.recordedAt;
      if (newest && !(seenAt > newest.recordedAt && seenAt <= now)) dispatch(fixSeen(newest));
      const job = selectActiveJob(current);
      return (
        kept.length > 0 && queued({ lane: "points", items: kept.map((fix) => toPoint(fix, job)) })
      );
    });

  const sendOldest = async (signal) => {
    const batch = selectPoints(state()).slice(0, LIMITS.pointsPerBatch);
    const last = batch.at(-1);
    if (!(await link.checkTimeOf(last, signal))) return false;
    const points = batch.map(({ doubt, ...point }) => ({
      ...point,
      recordedAt: clock.toTrueIso(point.recordedAt, doubt),
    }));
    const outcome = await call("POST /locations/batch", { data: { points }, signal });
    if (!isFinal(outcome)) return false;
    const isWhole = isDone(outcome) && outcome.data.rejected.length === 0;
    return show(({ kept }) => [
      // One notice a spell of duty, however many batches are affected.
      !isWhole &&
        noticeRaised({
          id: `points ${kept.shift.trackingSince}`,
          text: WORDS.notices.pointsRejected,
        }),
      pointSent(last),
      settled({ lane: "points", id: last.id }),
    ]);
  };

  const errand = errands.add({
    isDue: () => state().kept.outbox.points.length > 0,
    run: sendOldest,
  });

  errands.add({
    isDue: () => state().device.locationAccess === "granted" && !state().kept.shift.grantId,
    run: () => show(grantChanged(phone.newId())),
  });

  errands.add({
    isDue: () =>
      LOST_ACCESS.includes(state().device.locationAccess) &&
      Boolean(state().kept.shift.grantId && selectActiveJob(state()) && !link.leaving()),
    run: async () => {
      const text = `${SYSTEM_PREFIX} ${WORDS.locationLost}`;
      await comments.send(selectActiveJob(state()).id, text, state().kept.shift.grantId);
      comments.retry();
      return show(grantChanged(null));
    },
  });

  return { errand, record };
};
