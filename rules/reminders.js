import { distanceM } from "./geo.js";
import { extendTrail, isNearStop, isStay, readTrail, standsAt, standsAtStops } from "./stands.js";
import { hasReached, nextStep, stepsOf } from "./status.js";
import { stopsOf } from "./stops.js";

const STANDS_KEPT = 10;
const FRESH_FIX_MS = 60_000;

/** By status, what the truck does that calls for the next step. */
const SIGNS = {
  accepted: { kind: "set_off", stop: null },
  en_route: { kind: "arrived", stop: "pickup" },
  on_scene: { kind: "left", stop: "pickup" },
  loaded: { kind: "left", stop: "pickup" },
  in_transit: { kind: "arrived", stop: "dropoff" },
  delivered: { kind: "left", stop: "dropoff" },
};

const turnOf = (job) => `${job.id} ${job.assignmentSeq}`;
const signOf = ({ status }) => Object.values(SIGNS[status] ?? {}).join();

/** Whether a fix is recent enough to say where a step is confirmed. */
export const isFreshFix = (fix, now) => Math.abs(now - fix?.recordedAt) <= FRESH_FIX_MS;

// A reminder only asks, so a fix that gives no speed may be taken for a truck at rest.
const toFix = ({ lat, lng, speed, accuracyM, recordedAt }) => ({
  lat,
  lng,
  speed: speed ?? 0,
  accuracyM,
  recordedAt,
});

/**
 * Adds new points to the little that a phone keeps for `reminderOf`, as plain JSON. It holds no pin,
 * so it is as good after dispatch has moved one. `start` is the first fix since the last step.
 */
export const watchTruck = (watch, job, points) => {
  const [turn, sign, fixes] = [turnOf(job), signOf(job), points.map(toFix)];
  const known = watch?.turn === turn ? watch : {};
  const trail = extendTrail(known.trail, fixes);
  const stands = trail.stands.filter((stand) => isStay(stand) || stand === trail.stands.at(-1));
  return {
    turn,
    sign,
    start: (known.sign === sign ? known.start : null) ?? fixes[0] ?? null,
    trail: { ...trail, stands: stands.slice(-STANDS_KEPT) },
  };
};

/** Returns `isShown(status)`: whether the truck has done what calls for the step after that status. */
const evidenceOf = (watch, job, now) => {
  const { stands, spot } = readTrail(watch.trail, now);
  const start = watch.sign === signOf(job) ? watch.start : null;
  const stops = stopsOf(job);
  // A short stand that the truck has driven on from was a red light.
  const lasting = stands.filter((stand) => isStay(stand) || isNearStop(spot, stand));
  const takenBy = (step) =>
    hasReached(job.status, step) ? (start?.recordedAt ?? spot.to) : Infinity;
  const steps = { onSceneAt: takenBy("on_scene"), loadedAt: takenBy("in_transit") };
  const stood = standsAtStops(lasting, stops, steps);

  // With a wrong pin or a quick call, the stop is where the driver said that they were at it.
  const hasLeftStart = (pin) =>
    Boolean(start) &&
    !isNearStop(spot, start) &&
    (!pin || standsAt(stands, start).length > 0 || distanceM(spot, pin) > distanceM(start, pin));

  return (status) => {
    const { kind, stop } = SIGNS[status];
    if (kind === "arrived") return stood[stop].length > 0;
    const pin = stops.find((it) => it.kind === stop);
    if (pin && isNearStop(spot, pin)) return false;
    const last = stood[stop]?.at(-1);
    return last ? !isNearStop(spot, last) : status === job.status && hasLeftStart(pin);
  };
};

/**
 * The step that the driver seems to have forgotten, as `{toStatus, kind, stop, key}`, or null. It is
 * the next one, however far ahead the truck is. A reminder sounds once for each `key`.
 */
export const reminderOf = (watch, job, now) => {
  const sign = SIGNS[job?.status];
  if (!sign || watch?.turn !== turnOf(job) || !watch.trail.spot) return null;
  const ahead = stepsOf(job).filter(
    ({ status }) => SIGNS[status] && hasReached(status, job.status),
  );
  if (!ahead.map(({ status }) => status).some(evidenceOf(watch, job, now))) return null;

  const toStatus = nextStep(job);
  const pin = sign.kind === "arrived" && stopsOf(job).find(({ kind }) => kind === sign.stop);
  const key = [watch.turn, toStatus, ...(pin ? [pin.lat, pin.lng] : [])].join(" ");
  return { toStatus, ...sign, key };
};
