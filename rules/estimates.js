import { distanceM } from "./geo.js";
import { isSilent } from "./positions.js";
import { stepsOf } from "./status.js";

const FALLBACK_METRES_PER_SECOND = 40_000 / 3600;
const ESTIMATE_AFTER_M = 500;
const ESTIMATE_AFTER_MS = 2 * 60_000;
const MOVING_METRES_PER_SECOND = 2;
const SET_OFF_M = 100;
const OUTDATED_AFTER_MS = 5 * 60_000;

export const pickupOf = (job) => ({ lat: job.pickupLat, lng: job.pickupLng });
export const dropoffOf = (job) => ({ lat: job.dropLat, lng: job.dropLng });

/** Where the truck is heading: `{target, lat, lng}`, or null on scene and from delivered on. */
export const nextStop = (job) => {
  const status = job.status === "offered" ? "accepted" : job.status;
  const target = stepsOf(job).find((step) => step.status === status)?.headsFor;
  if (!target) return null;
  return { target, ...(target === "pickup" ? pickupOf(job) : dropoffOf(job)) };
};

export const isSameStop = (a, b) =>
  a?.target === b?.target && a?.lat === b?.lat && a?.lng === b?.lng;

export const isUnderWay = (status) => status === "en_route" || status === "in_transit";

/** The fallback: the straight line at 40 km/h. */
export const straightLineSeconds = (from, to) =>
  Math.round(distanceM(from, to) / FALLBACK_METRES_PER_SECOND);

/** `last` is the job's previous estimate, from `makeEstimate`, if there is one. */
export const isEstimateDue = ({ job, position, last, now }) => {
  const stop = nextStop(job);
  if (!stop || !position) return false;
  if (!last || !isSameStop(last.stop, stop)) return true;
  if (distanceM(last.from, position) > ESTIMATE_AFTER_M) return true;
  if (!isUnderWay(job.status)) return false;
  return Boolean(last.isBeforeStep) || Math.abs(now - last.computedAt) >= ESTIMATE_AFTER_MS;
};

/** Slower than this, a fix's heading is noise. */
export const isMoving = ({ speed }) => speed >= MOVING_METRES_PER_SECOND;

export const hasSetOff = (from, position) =>
  isMoving(position) || distanceM(from, position) > SET_OFF_M;

/** A truck that has set off stays under way at a red light, and is not charged for starting again. */
const isDriving = ({ job, position, last }) => {
  if (!isUnderWay(job.status)) return false;
  if (!isSameStop(last?.stop, nextStop(job))) return isMoving(position);
  return Boolean(last.underWay) || hasSetOff(last.from, position);
};

/** The body of `POST /route/eta`. `position` is a fix, with its speed and heading if it has them. */
export const estimateRequest = ({ job, position, last }) => {
  const stop = nextStop(job);
  return {
    fromLat: position.lat,
    fromLng: position.lng,
    toLat: stop.lat,
    toLng: stop.lng,
    speed: position.speed ?? null,
    heading: position.heading ?? null,
    underWay: isDriving({ job, position, last }),
  };
};

/** The estimate to keep. `route` is the answer to `estimateRequest`; without one it is the fallback. */
export const makeEstimate = ({ job, position, last, now, route }) => {
  const [from, stop] = [{ lat: position.lat, lng: position.lng }, nextStop(job)];
  return {
    stop,
    from,
    computedAt: now,
    isBeforeStep: !isUnderWay(job.status),
    underWay: isDriving({ job, position, last }),
    etaSeconds: route ? route.etaSeconds : straightLineSeconds(from, stop),
    lowSeconds: route?.lowSeconds ?? null,
    highSeconds: route?.highSeconds ?? null,
    approximate: !route || Boolean(route.approximate),
  };
};

/** The body of `POST /jobs/{id}/eta`. It names its stop, which dispatch may have moved since. */
export const estimateReport = (estimate) => ({
  etaSeconds: estimate.etaSeconds,
  lowSeconds: estimate.lowSeconds,
  highSeconds: estimate.highSeconds,
  approximate: estimate.approximate,
  computedAt: new Date(estimate.computedAt).toISOString(),
  target: estimate.stop.target,
  stopLat: estimate.stop.lat,
  stopLng: estimate.stop.lng,
});

const minutesOf = (seconds) => Math.max(1, Math.round(seconds / 60));

/** An estimate's range, or nulls if it has none or both of its ends would read the same. */
export const readableRange = ({ lowSeconds = null, highSeconds = null }) =>
  minutesOf(lowSeconds) < minutesOf(highSeconds)
    ? { lowSeconds, highSeconds }
    : { lowSeconds: null, highSeconds: null };

/** A phone that has gone quiet may be anywhere, so its last estimate is no longer a promise. */
export const hasGoneQuiet = (position, estimatedAt, now) =>
  isSilent(position, now) && isSilent({ recordedAt: estimatedAt }, now);

const reportedEstimate = (job) =>
  job.etaSeconds === null
    ? null
    : {
        etaSeconds: job.etaSeconds,
        lowSeconds: job.etaLowSeconds,
        highSeconds: job.etaHighSeconds,
        approximate: job.etaApproximate,
        computedAt: Date.parse(job.etaUpdatedAt),
      };

/**
 * Counts an estimate down, for the phone, the desk and the customer alike. The phone passes its own
 * `estimate`, and the others have the Job's. `position` is the truck's last, if it has one. Gives
 * `{seconds, at, approximate}`, and any range as `lowSeconds`, `highSeconds`, `earliestAt` and
 * `latestAt`. Null with no estimate, once it has run out, and once the truck has gone silent.
 */
export const expectedArrival = ({ job, position, now, estimate = reportedEstimate(job) }) => {
  if (!estimate) return null;
  const { computedAt, etaSeconds, lowSeconds, highSeconds } = estimate;
  if (hasGoneQuiet(position, computedAt, now)) return null;
  // A truck that has yet to leave is as far away as it was.
  const hasLeft = isUnderWay(job.status) && !estimate.isBeforeStep;
  const leftAt = hasLeft ? Math.min(computedAt, now) : now;
  if (now - leftAt > Math.max(OUTDATED_AFTER_MS, 1000 * (highSeconds ?? etaSeconds))) return null;

  const timeAfter = (seconds) => Math.max(now, leftAt + 1000 * (seconds ?? etaSeconds));
  const secondsTo = (time) => Math.round((time - now) / 1000);
  const [at, earliestAt, latestAt] = [etaSeconds, lowSeconds, highSeconds].map(timeAfter);
  const range = readableRange({
    lowSeconds: secondsTo(earliestAt),
    highSeconds: secondsTo(latestAt),
  });
  return {
    seconds: secondsTo(at),
    at,
    approximate: Boolean(estimate.approximate),
    ...range,
    earliestAt: range.highSeconds && earliestAt,
    latestAt: range.highSeconds && latestAt,
  };
};
