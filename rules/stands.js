import { isMoving, straightLineSeconds } from "./estimates.js";
import { measuredOrNull } from "./fixes.js";
import { distanceM, placeBetween } from "./geo.js";

// The one rule for where a truck stood. A spot is a run of fixes in one place, `{lat, lng, from, to}`
// with its centre, and a stand is a spot that lasted longer than most red lights. One that the truck
// was not seen to leave has `unseenFrom`, the time of its last fix. Stands have the same `round`
// unless the truck drove well away between them.

const STAND_MS = 80_000;
const STAY_MS = 150_000;
// From a spot's centre. A parked phone's fixes wander further than those of one that is stopping.
const REACH_M = { stopping: 30, parked: 40 };
const REACH_PER_ACCURACY = 2;
// One fix may leap this far from a truck at rest, and the next be back.
const STRAY_M = 250;
// Three points' time.
const SILENCE_MS = 45_000;
// A sleeping phone wakes within this of where it was parked.
const WAKING_M = 500;
const NEAR_M = 200;
const WRONG_PIN_M = 300;
const AWAY_M = 2 * NEAR_M;

const isStand = ({ from, to }) => to - from >= STAND_MS;

/** Too long to be traffic: some work was done there. */
export const isStay = ({ from, to }) => to - from >= STAY_MS;

export const isNearStop = (place, stop) => distanceM(place, stop) <= NEAR_M;

const spotAt = ({ lat, lng, speed, recordedAt }, round = 0) => ({
  lat,
  lng,
  round,
  from: recordedAt,
  to: recordedAt,
  fixes: 1,
  isAtRest: measuredOrNull(speed) !== null && !isMoving({ speed }),
});

const isAt = (spot, point) =>
  point.recordedAt >= spot.to &&
  distanceM(spot, point) <=
    Math.max(
      isStand(spot) ? REACH_M.parked : REACH_M.stopping,
      REACH_PER_ACCURACY * (point.accuracyM ?? 0),
    );

const absorb = (spot, point) => ({
  ...spot,
  to: point.recordedAt,
  fixes: spot.fixes + 1,
  isAtRest: true,
  ...placeBetween(spot, point, 1 / (spot.fixes + 1)),
});

/** A parked phone may give no fixes, so a spot lasts until the truck had to leave for the next. */
const endBefore = (spot, next) => {
  const to = next.recordedAt - 1000 * straightLineSeconds(spot, next);
  if (to - spot.to < SILENCE_MS) return spot;
  if (distanceM(spot, next) <= WAKING_M) return { ...spot, to };
  return spot.isAtRest ? { ...spot, to, unseenFrom: spot.to } : spot;
};

/**
 * Adds points, oldest first, to a trail: the `stands` that are over, the `spot` where the truck is,
 * and a `stray` fix that the next has yet to confirm. A trail is plain JSON, and starts undefined.
 */
export const extendTrail = ({ stands: earlier = [], spot = null, stray = null } = {}, points) => {
  const stands = [...earlier];
  const moveTo = (point) => {
    const ended = spot && endBefore(spot, point);
    if (ended && isStand(ended)) stands.push(ended);
    const last = stands.at(-1);
    const isAway = last && [spot, point].every((place) => distanceM(last, place) > AWAY_M);
    [spot, stray] = [spotAt(point, isAway ? last.to : spot?.round), null];
  };
  for (const point of points) {
    if (stray && !isAt(spot, point)) moveTo(stray);
    if (spot && isAt(spot, point)) [spot, stray] = [absorb(spot, point), null];
    else if (spot?.fixes > 1 && distanceM(spot, point) <= STRAY_M) stray = point;
    else moveTo(point);
  }
  return { stands, spot, stray };
};

/** A trail's `spot` and all its `stands` as of `now`: a truck at rest and silent is still there. */
export const readTrail = (trail, now) => {
  const last = trail.stray ? spotAt(trail.stray) : trail.spot;
  const isParked = last?.isAtRest && now - last.to >= SILENCE_MS;
  const { stands, spot } = extendTrail(trail, isParked ? [{ ...last, recordedAt: now }] : []);
  if (spot && isStand(spot)) stands.push({ ...spot, unseenFrom: last.to });
  return { stands, spot };
};

/** Where and when a truck stood, oldest first. `until` is when its silence, if any, stops counting. */
export const standsOf = (points, until) => readTrail(extendTrail(undefined, points), until).stands;

/** When the truck came to rest where it is now, or null if it does not stand. */
export const standingSince = (points, now) => {
  const { spot } = readTrail(extendTrail(undefined, points), now);
  return spot && isStand(spot) ? spot.from : null;
};

/** The stands at a stop. With no stay by its pin, the pin may be wrong, and one further off counts. */
export const standsAt = (stands, stop) => {
  const isPinRight = stands.some((stand) => isStay(stand) && isNearStop(stand, stop));
  const mayBeIt = (stand) => !isPinRight && isStay(stand) && distanceM(stand, stop) <= WRONG_PIN_M;
  return stands.filter((stand) => isNearStop(stand, stop) || mayBeIt(stand));
};

const longestOf = (stands) => [...stands].sort((a, b) => b.to - b.from - (a.to - a.from))[0];

/**
 * A truck may also queue by a stop, on its way round to it or away. The stands that count are those
 * of the longest one's round, or of a stay between the steps that were tapped there, `{from, to}`.
 */
const callAmong = (stands, { from = Infinity, to = Infinity } = {}) => {
  const begun = stands.filter((stand) => isStay(stand) && stand.from <= to);
  const worked = begun.filter((stand) => stand.to >= from);
  const rounds = [longestOf(begun) ?? longestOf(stands), worked[0], longestOf(worked)].map(
    (stand) => stand?.round,
  );
  return stands.filter(({ round }) => rounds.includes(round));
};

/**
 * A job's stands by stop, `{pickup, dropoff}`, given when its steps were taken. The two may be next to
 * each other, and the truck may have set out from the drop-off, so that one counts only after the
 * pickup, or else On scene.
 */
export const standsAtStops = (stands, [pickup, dropoff], steps) => {
  const { onSceneAt = Infinity, loadedAt, deliveredAt = Infinity } = steps;
  const near = callAmong(
    standsAt(stands, pickup).filter(({ from }) => from < deliveredAt),
    { from: onSceneAt, to: loadedAt },
  );
  if (!dropoff) return { pickup: near, dropoff: [] };
  const nearer = near.filter((stand) => distanceM(stand, pickup) <= distanceM(stand, dropoff));
  const atPickup = nearer.length > 0 ? nearer : near.slice(0, 1);
  const atDropoff = callAmong(
    standsAt(stands, dropoff).filter(
      (stand) => stand.to >= (atPickup[0]?.to ?? onSceneAt) && !atPickup.includes(stand),
    ),
    { from: deliveredAt },
  );
  return {
    pickup: atPickup.filter(({ from }) => from < (atDropoff[0]?.from ?? Infinity)),
    dropoff: atDropoff,
  };
};

/**
 * `{reachedAt, lastAt, leftAt}` for the stands at one stop: from the first stay to the last, or else
 * the longest stand. Null with none. `leftAt` is `lastAt` if the truck was seen to go, and else null.
 */
export const visitOf = (stands) => {
  if (stands.length === 0) return null;
  const visit = stands.some(isStay) ? stands.filter(isStay) : [longestOf(stands)];
  const last = visit.at(-1);
  return { reachedAt: visit[0].from, lastAt: last.to, leftAt: last.unseenFrom ? null : last.to };
};

export const visitTo = (stands, stop) => visitOf(callAmong(standsAt(stands, stop)));
