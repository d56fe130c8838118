import { distanceM, hasSetOff } from "@tow/rules";
import { MINUTE_MS } from "../../http/times.js";
import { sumOf } from "../statistics.js";
import { cellOf, createTally, directionOf, walk } from "./grid.js";

// What a finished leg's points say. A leg is `{from, to, startedAt, endedAt, track}`, and a point
// that an earlier look at the leg has learned from is marked `isKnown`.

const STANDING_M = 100;
// Longer than any traffic light on the way; at the stop, longer than parking takes.
const BREAK_MS = 5 * MINUTE_MS;
const LATE_TAP_MS = 2 * MINUTE_MS;
const SAMPLES = 6;
// Within this of its ends, a leg's time is setting off and parking.
const ENDS_M = 100;
// Between points further apart than this, nobody knows which way the truck went.
const LONGEST_HOP = { metres: 600, ms: 3 * MINUTE_MS };
const TURNING_M = 15;
const MOST_CELLS = 1000;

/** When the truck stood, as `[from, to]` times: breaks on the way, and waiting at the end. */
export const standsOf = ({ from, startedAt, arrival, track }) => {
  const points = [{ ...from, recordedAt: startedAt }, ...track, ...(arrival ? [arrival] : [])];
  const stands = [];
  for (let first = 0, last = 0; first < points.length; first = ++last) {
    while (last + 1 < points.length && distanceM(points[first], points[last + 1]) <= STANDING_M)
      last++;
    const stand = [points[first].recordedAt, points[last].recordedAt];
    if (stand[1] - stand[0] >= (last === points.length - 1 ? LATE_TAP_MS : BREAK_MS))
      stands.push(stand);
  }
  return stands;
};

/** The time from `at` to the leg's end: as the customer waited it, and without the stands. */
export const timeLeft = ({ endedAt }, stands, at) => {
  const stoodMs = sumOf(stands, ([from, to]) => Math.max(0, to - Math.max(from, at)));
  return { tookSeconds: (endedAt - at) / 1000, drivenSeconds: (endedAt - at - stoodMs) / 1000 };
};

const isDuring = (stands, { recordedAt }) =>
  stands.some(([from, to]) => recordedAt > from && recordedAt <= to);

/** The track cut into equal spans of time, of which some are empty while points are still to come. */
export const spansOf = ({ startedAt, endedAt, track }) => {
  const spans = Array.from({ length: SAMPLES }, () => []);
  for (const point of track) {
    spans[Math.floor((SAMPLES * (point.recordedAt - startedAt)) / (endedAt - startedAt))]?.push(
      point,
    );
  }
  return spans;
};

/** A few points, spread over the leg, at which a phone might have asked how long was left. */
export const samplesOf = (leg, stands) =>
  spansOf(leg)
    .filter((span) => span.length > 0 && !span.some(({ isKnown }) => isKnown))
    .map((span) => span[span.length >> 1])
    .filter((point) => hasSetOff(leg.from, point) && !isDuring(stands, point));

/** The seconds and metres driven in each cell, away from the leg's ends, as `[slot, seconds, metres]`. */
export const roadTimesOf = ({ from: start, to: stop, track }, stands) => {
  const cells = createTally();
  let direction;
  track.slice(1).forEach((to, index) => {
    const from = track[index];
    const [metres, ms] = [distanceM(from, to), to.recordedAt - from.recordedAt];
    if (metres > TURNING_M) direction = directionOf(from, to);
    if (direction === undefined || (from.isKnown && to.isKnown) || isDuring(stands, to)) return;
    if (metres > LONGEST_HOP.metres || ms > LONGEST_HOP.ms) return;
    if (distanceM(from, start) < ENDS_M || distanceM(to, stop) < ENDS_M) return;
    walk({ from, to, metres }, (place, share) =>
      cells.add(cellOf(place, direction), (share * ms) / 1000, share * metres),
    );
  });
  return cells.rows(MOST_CELLS);
};
