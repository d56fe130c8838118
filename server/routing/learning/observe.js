import { distanceM, hasSetOff, standsOf } from "@tow/rules";
import { MINUTE_MS } from "../../http/times.js";
import { sumOf } from "../statistics.js";
import { cellOf, createTally, directionOf, walk } from "./grid.js";
import { errandOf, lineOutlineOf } from "./outline.js";

// What a finished leg, `{from, to, truck, startedAt, endedAt, track}`, has to teach.

// Even a jam moves on within this, so a longer stand is the driver's own.
const BREAK_MS = 10 * MINUTE_MS;
const SAMPLES = 6;
const SHORTEST_LEG_M = 200;
// Within this of its ends, a leg's time is setting off and parking.
const ENDS_M = 100;
// Nobody drives three times as fast as the engine: such a leg is two steps tapped at once.
const FASTEST_SHARE = 1 / 3;
// Between points further apart than this, nobody knows which way the truck went.
const LONGEST_HOP = { metres: 600, ms: 3 * MINUTE_MS };
const TURNING_M = 15;
const MOST_CELLS = 1000;

export const NOTHING_OBSERVED = { examples: [], roadTimes: [] };

const breaksOf = ({ from: start, startedAt, track }) =>
  standsOf([{ ...start, recordedAt: startedAt }, ...track])
    .map(({ from, to, unseenFrom = to }) => ({ from, to: unseenFrom }))
    .filter((stand) => stand.to - stand.from >= BREAK_MS);

/** The time from `at` to the leg's end: as the customer waited it, and without the breaks. */
const timeLeft = ({ endedAt }, breaks, at) => {
  const stoodMs = sumOf(breaks, ({ from, to }) => Math.max(0, to - Math.max(from, at)));
  return { tookSeconds: (endedAt - at) / 1000, drivenSeconds: (endedAt - at - stoodMs) / 1000 };
};

const isDuring = (breaks, { recordedAt }) =>
  breaks.some(({ from, to }) => recordedAt > from && recordedAt <= to);

/** A few points, spread evenly over the leg's time, at which a phone might have asked. */
const samplesOf = ({ from, startedAt, endedAt, track }, breaks) => {
  const spans = Array.from({ length: SAMPLES }, () => []);
  for (const point of track) {
    const share = (point.recordedAt - startedAt) / (endedAt - startedAt);
    spans[Math.floor(SAMPLES * share)]?.push(point);
  }
  return spans
    .flatMap((span) => span[span.length >> 1] ?? [])
    .filter((point) => hasSetOff(from, point) && !isDuring(breaks, point));
};

/** The seconds and metres driven in each cell, away from the leg's ends, as `[slot, seconds, metres]`. */
const roadTimesOf = ({ from: start, to: stop, track }, breaks) => {
  const cells = createTally();
  let direction;
  track.slice(1).forEach((to, index) => {
    const from = track[index];
    const [metres, ms] = [distanceM(from, to), to.recordedAt - from.recordedAt];
    if (metres > TURNING_M) direction = directionOf(from, to);
    if (direction === undefined || isDuring(breaks, to)) return;
    if (metres > LONGEST_HOP.metres || ms > LONGEST_HOP.ms) return;
    if (distanceM(from, start) < ENDS_M || distanceM(to, stop) < ENDS_M) return;
    walk({ from, to, metres }, (place, share) =>
      cells.add(cellOf(place, direction), (share * ms) / 1000, share * metres),
    );
  });
  return cells.rows(MOST_CELLS);
};

const isDriven = ({ errand, outline = lineOutlineOf(errand), drivenSeconds }, shortestM) =>
  outline.metres >= shortestM && drivenSeconds >= outline.seconds * FASTEST_SHARE;

/**
 * A leg as it is stored and learned from. `routeOutline(trip)` resolves to undefined where there is
 * no route, and such an example teaches only the straight line.
 */
export const observeLeg = async (leg, routeOutline) => {
  const breaks = breaksOf(leg);
  const exampleFrom = async (from, at) => ({
    errand: errandOf({ ...leg, from }),
    outline: await routeOutline({ ...leg, from }),
    ...timeLeft(leg, breaks, at),
  });

  const examples = [await exampleFrom(leg.from, leg.startedAt)];
  if (!isDriven(examples[0], SHORTEST_LEG_M)) return NOTHING_OBSERVED;
  for (const point of samplesOf(leg, breaks)) {
    const example = await exampleFrom(point, point.recordedAt);
    if (isDriven(example, ENDS_M))
      examples.push({ ...example, underWay: true, speed: point.speed });
  }
  return { endedAt: leg.endedAt, examples, roadTimes: roadTimesOf(leg, breaks) };
};
