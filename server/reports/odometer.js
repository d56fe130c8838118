import { distanceM } from "@tow/rules";

// A way is a track without the drift of a truck that stands. It is a list of places, each with the
// times `from` and `to` that the truck was there.

const DRIFT_M = 70;
const FURTHEST_DRIFT_M = 250;
// A phone records every 15 s or 50 m, so it has missed several points in a gap.
const GAP = { ms: 90_000, leastM: 200, alwaysM: 1000 };

const isBeside = (a, b) => distanceM(a, b) <= DRIFT_M;

/** The stands, and between them the points that are in none. */
const placesOf = (points, stands) => {
  const places = [];
  let next = 0;
  for (const { lat, lng, speed, heading, recordedAt } of points) {
    if (recordedAt >= stands[next]?.from) places.push({ ...stands[next++], isStand: true });
    else if (!(recordedAt <= stands[next - 1]?.to)) {
      places.push({ lat, lng, speed, heading, from: recordedAt, to: recordedAt });
    }
  }
  return places;
};

/** Fixes that went to one place near a stand, and came back. More is a drive around the block. */
const isDrift = (stand, since) =>
  since.every((place) => isBeside(since[0], place) && distanceM(stand, place) <= FURTHEST_DRIFT_M);

export const wayOf = (points, stands) => {
  const way = [];
  for (const place of placesOf(points, stands)) {
    if (place.isStand) {
      while (way.length > 0 && !way.at(-1).isStand && isBeside(way.at(-1), place)) {
        place.from = way.pop().from;
      }
      const before = way.findLastIndex(({ isStand }) => isStand);
      const isBack = before >= 0 && isBeside(way[before], place);
      if (isBack && isDrift(way[before], way.slice(before + 1))) way.length = before + 1;
    }
    const last = way.at(-1);
    if (!last?.isStand || !isBeside(last, place)) way.push(place);
    else Object.assign(last, { to: place.to, unseenFrom: place.unseenFrom });
  }
  return way;
};

/** Where the truck was at a time, or null if its phone was silent then. */
export const placeAt = (way, time) => {
  const place = way.findLast(({ from }) => from <= time);
  return place && time - (place.unseenFrom ?? place.to) <= GAP.ms ? place : null;
};

/** Whether nobody knows which way the truck went from one place to the next. */
export const isGap = (from, to) => {
  const isFollowed = to.from - from.to <= GAP.ms && !from.unseenFrom;
  return distanceM(from, to) > (isFollowed ? GAP.alwaysM : GAP.leastM);
};

/** The gaps in a track, as pairs of places. They include silences that a way takes for a stand. */
export const gapsOf = (points) => measureWay(placesOf(points, [])).gaps;

/** The `metres` along a way that its points cover, and the `gaps` that they leave, as pairs of places. */
export const measureWay = (way) => {
  const hops = way.slice(1).map((place, index) => [way[index], place]);
  const covered = hops.filter((hop) => !isGap(...hop) && !hop.some(({ isGuess }) => isGuess));
  return {
    metres: covered.reduce((sum, hop) => sum + distanceM(...hop), 0),
    gaps: hops.filter((hop) => isGap(...hop)),
  };
};
