import { distanceM } from "@tow/rules";

// Fixes within this reach of a place's centre are at that place.
const LEAST_REACH_M = 70;
const REACH_PER_ACCURACY = 2;
// After this long at one place the truck is parked, and fixes that wander off and return are drift.
const PARKED_MS = 60_000;
const FURTHEST_DRIFT_M = 250;
const LONGEST_DRIFT_MS = 5 * 60_000;
// More than this is a drive around the block.
const MOST_DRIFT_PLACES = 2;

const placeAt = (point) => ({
  centre: { lat: point.lat, lng: point.lng },
  fixes: 1,
  first: point,
  last: point,
  metres: 0,
});

const isParked = ({ first, last }) => last.recordedAt - first.recordedAt >= PARKED_MS;

const isAt = ({ centre }, point) =>
  distanceM(centre, point) <= Math.max(LEAST_REACH_M, REACH_PER_ACCURACY * point.accuracyM);

const mayBeDrift = ([place, ...since], point) =>
  isParked(place) &&
  since.length <= MOST_DRIFT_PLACES &&
  point.recordedAt - place.last.recordedAt <= LONGEST_DRIFT_MS &&
  distanceM(place.centre, point) <= FURTHEST_DRIFT_M;

const absorb = (place, point) => {
  place.fixes += 1;
  place.centre.lat += (point.lat - place.centre.lat) / place.fixes;
  place.centre.lng += (point.lng - place.centre.lng) / place.fixes;
  place.metres += distanceM(place.last, point);
  place.last = point;
};

/** The way through a place and on to the next. Where the truck was parked, it was at the centre. */
const metresThrough = (place, next) => {
  const [within, exit] = isParked(place) ? [0, place.centre] : [place.metres, place.last];
  return within + (next ? distanceM(exit, isParked(next) ? next.centre : next.first) : 0);
};

/** Measures a track, given its points oldest first, leaving out the drift of a truck that stands. */
export const createOdometer = () => {
  let metres = 0;
  let passed;
  // The place that the truck is known to have reached, then those that may be drift around it.
  let places = [];

  const add = (point) => {
    const index = [0, places.length - 1].find((at) => places[at] && isAt(places[at], point));
    if (index === undefined) places.push(placeAt(point));
    else {
      absorb(places[index], point);
      places = places.slice(0, index + 1);
    }
    while (places.length > 1 && !mayBeDrift(places, point)) {
      if (passed) metres += metresThrough(passed, places[0]);
      passed = places.shift();
    }
  };

  /** Null until there are two points. */
  const read = () => {
    const last = passed ? [passed, ...places] : places;
    if (last.length < 2 && !(last[0]?.fixes > 1)) return null;
    return last.reduce((sum, place, index) => sum + metresThrough(place, last[index + 1]), metres);
  };

  return { add, read };
};
