import { distanceM } from "./geo.js";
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
    approximate: !route,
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

/**
 * When a Job's truck arrives, for the desk and the customer: `{seconds, at, earliestAt, latestAt}`,
 * the last two null without a range. Null with no estimate, or once it has run out and nothing
 * newer has come. `position` is the truck's last, if it has one.
 */
export const expectedArrival = ({ job, position, now }) => {
  const { status, etaSeconds, etaLowSeconds, etaHighSeconds } = job;
  if (etaSeconds === null) return null;
  const madeAt = Date.parse(job.etaUpdatedAt);
  // A truck that has yet to leave is as far away as it was, for as long as it reports.
  const leftAt = isUnderWay(status) ? madeAt : now;
  const reportedAt = position && !isUnderWay(status) ? Date.parse(position.recordedAt) : madeAt;
  const lastsMs = Math.max(OUTDATED_AFTER_MS, 1000 * (etaHighSeconds ?? etaSeconds));
  if (now - Math.max(madeAt, reportedAt) > lastsMs) return null;

  const after = (seconds) => (seconds === null ? null : Math.max(now, leftAt + seconds * 1000));
  const at = after(etaSeconds);
  return {
    seconds: Math.round((at - now) / 1000),
    at,
    earliestAt: after(etaLowSeconds ?? null),
    latestAt: after(etaHighSeconds ?? null),
  };
};
