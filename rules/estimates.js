import { distanceM } from "./geo.js";

const FALLBACK_METRES_PER_SECOND = 40_000 / 3600;
const ESTIMATE_AFTER_M = 500;
const ESTIMATE_AFTER_MS = 2 * 60_000;

const TARGETS = {
  offered: "pickup",
  accepted: "pickup",
  en_route: "pickup",
  loaded: "dropoff",
  in_transit: "dropoff",
};

export const pickupOf = (job) => ({ lat: job.pickupLat, lng: job.pickupLng });
export const dropoffOf = (job) => ({ lat: job.dropLat, lng: job.dropLng });

/** Where the truck is heading: `{target, lat, lng}`, or null on scene and from delivered on. */
export const nextStop = (job) => {
  const target = TARGETS[job.status];
  if (!target) return null;
  return { target, ...(target === "pickup" ? pickupOf(job) : dropoffOf(job)) };
};

export const isSameStop = (a, b) =>
  a?.target === b?.target && a?.lat === b?.lat && a?.lng === b?.lng;

export const isUnderWay = (status) => status === "en_route" || status === "in_transit";

/** The fallback: the straight line at 40 km/h. */
export const straightLineSeconds = (from, to) =>
  Math.round(distanceM(from, to) / FALLBACK_METRES_PER_SECOND);

/** `last` is the previous estimate, `{stop, from, computedAt}`, if there is one. */
export const isEstimateDue = ({ job, position, last, now }) => {
  const stop = nextStop(job);
  if (!stop || !position) return false;
  if (!last || !isSameStop(last.stop, stop)) return true;
  if (distanceM(last.from, position) > ESTIMATE_AFTER_M) return true;
  return isUnderWay(job.status) && Math.abs(now - last.computedAt) >= ESTIMATE_AFTER_MS;
};

/** Reads like "12 min", "1 h 5 min" or "12 min approx.". */
export const formatEstimate = (etaSeconds, approximate) => {
  const total = Math.max(1, Math.round(etaSeconds / 60));
  const time = total < 60 ? `${total} min` : `${Math.floor(total / 60)} h ${total % 60} min`;
  return approximate ? `${time} approx.` : time;
};
