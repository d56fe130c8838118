import { median } from "./median.js";
import { traitsOf } from "./traits.js";

const FEWEST_LEGS = 5;
const ROUNDS = 5;
const SOLVER_STEPS = 15;
// How much two drives of one leg differ, until the legs themselves tell.
const USUAL_SCATTER = 0.2;
const LEAST_SCATTER = 0.1;
const DEVIATIONS_PER_MEDIAN_MISS = 1.4826;
// A leg this many deviations away from its like counts a quarter as much.
const DOUBTFUL_DEVIATIONS = 3;
const LARGEST_FACTOR = 6;

const dot = (a, b) => {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
  return sum;
};

// Timed back from its end, since of the legs that began lately only the quick ones have ended.
const timeOf = ({ endedAt, outline }) => endedAt - outline.seconds * 1000;

/** Numbers the traits, and gives each leg as a sparse row over them. */
const tabulate = (legs, latestAt) => {
  const columns = new Map();
  const columnOf = (name) => columns.get(name) ?? columns.set(name, columns.size).size - 1;
  const rows = legs.map((leg) => {
    const traits = traitsOf(leg.outline, timeOf(leg), latestAt);
    return {
      at: traits.map(([name]) => columnOf(name)),
      amounts: traits.map(([, amount]) => amount),
      slowness: Math.log(leg.drivenSeconds / leg.outline.seconds),
    };
  });
  return { columns, rows };
};

const predict = ({ at, amounts }, effects) => {
  let sum = 0;
  for (let index = 0; index < at.length; index++) sum += amounts[index] * effects[at[index]];
  return sum;
};

/** `start` plus every row, each scaled by `scaleOf(row, index)`. */
const addRows = (start, rows, scaleOf) => {
  const sum = start.slice();
  rows.forEach((row, rowIndex) => {
    const scale = scaleOf(row, rowIndex);
    const { at, amounts } = row;
    for (let index = 0; index < at.length; index++) sum[at[index]] += scale * amounts[index];
  });
  return sum;
};

/** Moves `effects` toward the weighted ridge regression's solution, by conjugate gradients. */
const improve = (effects, rows, weights) => {
  const pull = (row, index) => weights[index] * (row.slowness - predict(row, effects));
  const slope = addRows(
    effects.map((effect) => -effect),
    rows,
    pull,
  );
  const direction = slope.slice();
  let left = dot(slope, slope);
  for (let step = 0; step < SOLVER_STEPS && left > 1e-9; step++) {
    const bend = addRows(direction, rows, (row, index) => weights[index] * predict(row, direction));
    const stride = left / dot(direction, bend);
    for (let index = 0; index < effects.length; index++) {
      effects[index] += stride * direction[index];
      slope[index] -= stride * bend[index];
    }
    const before = left;
    left = dot(slope, slope);
    for (let index = 0; index < effects.length; index++) {
      direction[index] = slope[index] + (left / before) * direction[index];
    }
  }
};

/** Legs that disagree with the rest (a late tap, a stop on the way) count for next to nothing. */
const weigh = (misses) => {
  const measured = DEVIATIONS_PER_MEDIAN_MISS * median(misses.map(Math.abs));
  const scatter = Math.max(LEAST_SCATTER, measured);
  const trust = (miss) => 1 / (1 + (miss / (DOUBTFUL_DEVIATIONS * scatter)) ** 2) ** 2;
  return misses.map((miss) => trust(miss) / Math.max(USUAL_SCATTER, scatter) ** 2);
};

/**
 * Learns how much slower or faster than the engine these legs were driven. Each is
 * `{outline, endedAt, drivenSeconds}`. The lesson holds each trait's effect on the log of a time.
 */
export const learn = (legs) => {
  if (legs.length < FEWEST_LEGS) return { effects: new Map(), latestAt: 0 };
  const latestAt = Math.max(...legs.map(timeOf));
  const { columns, rows } = tabulate(legs, latestAt);
  const effects = new Float64Array(columns.size);
  const usual = median(rows.map(({ slowness }) => slowness));
  for (let round = 0; round < ROUNDS; round++) {
    const misses = rows.map((row) => row.slowness - (round === 0 ? usual : predict(row, effects)));
    improve(effects, rows, weigh(misses));
  }
  const named = [...columns].map(([name, column]) => [name, effects[column]]);
  return { effects: new Map(named), latestAt };
};

/** The seconds to expect for a route started at `startedAt`. Unseen traits change nothing. */
export const expectedSeconds = ({ effects, latestAt }, outline, startedAt) => {
  const slowness = traitsOf(outline, startedAt, latestAt).reduce(
    (sum, [name, amount]) => sum + amount * (effects.get(name) ?? 0),
    0,
  );
  const factor = Math.min(LARGEST_FACTOR, Math.max(1 / LARGEST_FACTOR, Math.exp(slowness)));
  return Math.round(outline.seconds * factor);
};
