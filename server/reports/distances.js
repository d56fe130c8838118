import { distanceM, isNearStop, isRealPlace, isStay, LIMITS, nextStep } from "@tow/rules";
import { gapsOf, isGap, measureWay, placeAt } from "./odometer.js";

// A leg runs between two bounds, each `{at, place}`. The place is one on the truck's way if it was
// seen there, and otherwise the best guess: a tap's position or the stop's pin.

const FASTEST_METRES_PER_SECOND = 45;
// As the crow flies, over a whole drive.
const QUICKEST_METRES_PER_SECOND = 25;

const guessAt = ({ lat, lng }) => ({ lat, lng, isGuess: true });

const isBy = (place, stop) =>
  isRealPlace(place ?? {}) && distanceM(place, stop) <= LIMITS.wrongPlaceM;

/**
 * A phone may die before a stop and wake beyond it, where the steps are then caught up on. This is
 * the end of the nearest gap, between `since` and the step, that left the truck time to call there.
 */
const unseenCallAt = ({ job, steps, points }, step, stop, since) => {
  const next = steps[nextStep({ ...job, status: step.toStatus })];
  // A driver who tapped and then got to work was at the car, wherever the pin is.
  if (step.recordedBy === "driver" && isStay({ from: step.at, to: next?.at })) return null;
  const driveMs = (place) => (1000 * distanceM(place, stop)) / QUICKEST_METRES_PER_SECOND;
  const nearnessOf = (gap) => Math.min(...gap.map(driveMs));
  const [gap] = gapsOf(points)
    .filter(([died, woke]) => woke.from > since && died.to < step.at)
    .filter(([died, woke]) =>
      isStay({ from: died.to + driveMs(died), to: woke.from - driveMs(woke) }),
    )
    .sort((a, b) => nearnessOf(a) - nearnessOf(b));
  return gap && gap[1].from - 1;
};

/** A step that is taken at a stop. Tapped early or late, it still counts from when the truck was there. */
const boundAtStop = (work, step, stop, since = 0) => {
  const [{ way }, { visit }] = [work, stop];
  if (visit) {
    const at = Math.min(Math.max(step.at, visit.reachedAt), visit.lastAt);
    return { at, place: way.findLast(({ from }) => from <= at) };
  }
  const { at } = step;
  const seen = placeAt(way, at);
  const bound = { at, isUncertain: step.timeUncertain === 1 };
  if (isBy(step, stop) && (!seen || isGap(seen, step))) return { ...bound, place: guessAt(step) };
  const calledAt = !isBy(step, stop) && !isBy(seen, stop) && unseenCallAt(work, step, stop, since);
  if (calledAt) return { at: calledAt, place: guessAt(stop) };
  // Dispatch often records a step because the phone has just died.
  const isTracked = seen && (step.recordedBy === "driver" || way.at(-1).from > at);
  return { ...bound, place: isTracked ? seen : guessAt(stop) };
};

/** A leg that never reached its stop ends with the driver's work, wherever the truck then was. */
const endOfLeg = (work, step, stop, { since, lastPlace } = {}) => {
  if (step || (work.end && stop.visit)) return boundAtStop(work, step ?? work.end, stop, since);
  return work.end && { at: work.end.at, place: placeAt(work.way, work.end.at) ?? lastPlace };
};

/** Where the truck set out from, if its points for the job begin late. */
const originOf = async ({ tx }, { assignment: { driverId, acceptedAt }, steps, way, job }) => {
  if (way[0]?.from <= acceptedAt + LIMITS.pointFutureMs) return null;
  const last =
    !job.clockSetBack &&
    (await tx
      .selectFrom("points")
      .select(["lat", "lng"])
      .where("driverId", "=", driverId)
      .where((eb) => eb.between("recordedAt", acceptedAt - LIMITS.silentAfterMs, acceptedAt))
      .orderBy("recordedAt", "desc")
      .limit(1)
      .executeTakeFirst());
  const tap = steps.en_route;
  const origin = last || (tap && isRealPlace(tap) && !(way[0]?.from <= tap.at) && tap);
  return origin ? guessAt(origin) : null;
};

/** The road, unless the truck had no time for it: an end may have been put on the wrong carriageway. */
const metresAcross = async (roads, [from, to], truckType) => {
  const lineM = distanceM(from, to);
  const roadM = (await roads.routeInBackground({ stops: [from, to], truckType }))?.distanceM ?? 0;
  const furthestM = (FASTEST_METRES_PER_SECOND * (to.from - from.from)) / 1000;
  return lineM <= furthestM && furthestM < roadM ? lineM : Math.max(lineM, roadM);
};

/** Null if fewer than two places are known. */
const measureLeg = async (roads, { work: { way, assignment }, start, end }) => {
  const within = way.filter(
    ({ from, to, unseenFrom = to }) => unseenFrom >= start.at && from <= end.at,
  );
  const places = [...new Set([start.place, ...within, end.place])].filter(Boolean);
  if (places.length < 2 && !places[0]?.isStand) return null;
  const { metres, gaps } = measureWay(places);
  let estimatedM = 0;
  for (const gap of gaps) estimatedM += await metresAcross(roads, gap, assignment.truckType);
  return { metres: metres + estimatedM, estimatedM };
};

/** `[metres, estimatedMetres]` of several drivers' legs. Unknown while one is under way. */
const totalOf = async (roads, legs) => {
  if (legs.some(({ end }) => !end)) return [null, null];
  const known = (await Promise.all(legs.map((leg) => measureLeg(roads, leg)))).filter(Boolean);
  if (known.length === 0) return [null, null];
  return ["metres", "estimatedM"].map((part) =>
    Math.round(known.reduce((sum, leg) => sum + leg[part], 0)),
  );
};

const loadedLegs = ({ work, end: arrival }, next) => {
  const { steps, stops } = work;
  const loading = steps.loaded ?? (work.hasLoaded && stops.pickup.visit && work.end);
  if (!loading || !stops.dropoff) return [];
  // A hand-over moves the pickup to where this truck left the car.
  const lastPlace =
    next && !isNearStop(next.stops.pickup, stops.pickup) && guessAt(next.stops.pickup);
  const start = boundAtStop(work, loading, stops.pickup, arrival.at);
  const end = endOfLeg(work, steps.delivered, stops.dropoff, { since: start.at, lastPlace });
  return [{ work, start, end }];
};

/** A job's distances, from the work of all its drivers. */
export const measureDistances = async (ctx, roads, allWork) => {
  const toPickup = [];
  for (const work of allWork) {
    const end = endOfLeg(work, work.steps.on_scene, work.stops.pickup);
    toPickup.push({ work, start: { at: 0, place: await originOf(ctx, work) }, end });
  }
  const loaded = toPickup.flatMap((leg, index) => loadedLegs(leg, allWork[index + 1]));
  const [metresToPickup, estimatedMetresToPickup] = await totalOf(roads, toPickup);
  const [metresLoaded, estimatedMetresLoaded] = await totalOf(roads, loaded);
  const distanceUncertain = [...toPickup, ...loaded].some(
    ({ work, start, end }) => work.job.clockSetBack || start.isUncertain || end?.isUncertain,
  );
  return {
    metresToPickup,
    estimatedMetresToPickup,
    metresLoaded,
    estimatedMetresLoaded,
    distanceUncertain,
  };
};
