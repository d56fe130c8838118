import { HOUR_MS } from "../../http/times.js";
import { sumOf } from "../statistics.js";
import { LATELY } from "./traits.js";

// A Kalman filter over the effect of each trait on the log of a time. The few shared traits keep
// their whole covariance. Each of the many places keeps only its own variance.

/** Room for every name that `sharedTraits` can give. */
export const COLUMNS = 200;

// How much two drives of one long trip differ. A short one, where one red light tells, differs more.
const SCATTER = 0.19;
const SHORT_SECONDS = 300;
// The examples along one leg share most of its luck, so together they count about as one more.
const UNDER_WAY_WEIGHT = 1 / 4;
// An example this many deviations from what was expected counts a quarter as much. A whole leg is
// often slow for a reason that is not the road; under way, the points have shown such stops.
const DOUBTFUL = { departure: { slow: 1.4, fast: 1.7 }, underWay: { slow: 5, fast: 3 } };
// The share of a place's recent miss that each new leg replaces.
const RECALL = 0.3;
// Roads and habits change, so nothing ever becomes quite certain.
const DRIFT_A_LEG = 3e-6;
const MOST_CERTAIN = 0.95;
// How much less is known of the last hour, for each deviation of a run of misses.
const LOOSENING = 15;

const columnOf = (lesson, name) => {
  if (lesson.columns[name] === undefined) {
    const column = Object.keys(lesson.columns).length;
    lesson.columns[name] = column;
    lesson.covariance[column * COLUMNS + column] = 1;
  }
  return lesson.columns[name];
};

/** The log of a trip's time over the engine's. Traits that no leg has shown change nothing. */
export const predict = ({ columns, sharedEffects, placeEffects }, { shared, places }) =>
  sumOf(shared, ([name, amount]) => amount * (sharedEffects[columns[name]] ?? 0)) +
  sumOf(places, ([slot, amount]) => amount * placeEffects[slot]);

/** Lets time pass up to `at`: what held lately fades, and every other effect may drift a little. */
export const advance = (lesson, at, run) => {
  const { sharedEffects, covariance } = lesson;
  const hours = Math.max(0, at - lesson.latestAt) / HOUR_MS;
  for (const { name, hours: span } of LATELY) {
    const [column, kept] = [columnOf(lesson, name), Math.exp(-hours / span)];
    sharedEffects[column] *= kept;
    for (let other = 0; other < COLUMNS; other++) {
      covariance[column * COLUMNS + other] *= kept;
      covariance[other * COLUMNS + column] *= kept;
    }
    covariance[column * COLUMNS + column] += 1 - kept ** 2 + (LOOSENING * run) / Math.sqrt(span);
  }
  for (const column of Object.values(lesson.columns)) {
    covariance[column * COLUMNS + column] += DRIFT_A_LEG;
  }
  lesson.latestAt = Math.max(at, lesson.latestAt);
};

/** A miss that these places have shown again and again is news. Only a lone one is doubted. */
const surpriseOf = ({ recentMisses }, places, miss) => {
  const weight = sumOf(places, ([, amount]) => amount ** 2);
  const usual = sumOf(places, ([slot, amount]) => amount ** 2 * recentMisses[slot]) / weight || 0;
  return Math.min(Math.abs(miss), Math.abs(miss - usual));
};

/** Moves the effects toward one example: `{slowness, engineSeconds, underWay}` and its traits. */
export const update = (lesson, { shared, places }, { slowness, engineSeconds, underWay }) => {
  const { sharedEffects, covariance, placeEffects, certainties, recentMisses } = lesson;
  const miss = slowness - predict(lesson, { shared, places });

  const row = shared.map(([name, amount]) => [columnOf(lesson, name), amount]);
  const used = Object.keys(lesson.columns).length;
  const gains = new Float64Array(used);
  for (const [column, amount] of row) {
    for (let other = 0; other < used; other++) {
      gains[other] += covariance[column * COLUMNS + other] * amount;
    }
  }
  const unknown =
    sumOf(row, ([column, amount]) => gains[column] * amount) +
    sumOf(places, ([slot, amount]) => (1 - certainties[slot]) * amount ** 2);

  const scatter = SCATTER ** 2 * (1 + SHORT_SECONDS / (engineSeconds + 10));
  const deviations = surpriseOf(lesson, places, miss) / Math.sqrt(unknown + scatter);
  const doubtful = DOUBTFUL[underWay ? "underWay" : "departure"][miss > 0 ? "slow" : "fast"];
  const weight = (underWay ? UNDER_WAY_WEIGHT : 1) / (1 + (deviations / doubtful) ** 2) ** 2;
  const variance = unknown + scatter / weight;

  for (let column = 0; column < used; column++) {
    const gain = gains[column] / variance;
    sharedEffects[column] += gain * miss;
    for (let other = 0; other < used; other++) {
      covariance[column * COLUMNS + other] -= gain * gains[other];
    }
  }
  for (const [slot, amount] of places) {
    const gain = (1 - certainties[slot]) * amount;
    placeEffects[slot] += (gain * miss) / variance;
    certainties[slot] = Math.min(MOST_CERTAIN, certainties[slot] + gain ** 2 / variance);
    if (!underWay) recentMisses[slot] += RECALL * (miss - recentMisses[slot]);
  }
};
