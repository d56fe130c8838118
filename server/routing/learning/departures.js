import { pushRecent, quantiles } from "../statistics.js";

// What the misses of recent estimates at departure say. A miss is the log of the time driven over
// the time that the regression expected.

export const RECENT_LEGS = 1000;
// Times bunch below their median, and an estimate is nearest to most of them there.
const AIM_CHANCE = 0.43;
// The aim counts for half once this many misses are known.
const AIM_LEGS = 30;
const LEAST_DEVIATION = 0.1;
const RUN = { recall: 0.15, largestMiss: 2, byChance: 0.8 };

export const noteDeparture = (lesson, miss) => {
  const { departureMisses: misses } = lesson;
  pushRecent(misses, miss, RECENT_LEGS);
  const [low, aim, high] = quantiles(misses, [0.16, AIM_CHANCE, 0.84]);
  lesson.aim = (aim * misses.length) / (misses.length + AIM_LEGS);

  const deviations = miss / Math.max(LEAST_DEVIATION, (high - low) / 2);
  const counted = Math.max(-RUN.largestMiss, Math.min(RUN.largestMiss, deviations));
  lesson.run += RUN.recall * (counted - lesson.run);
};

/** By how many deviations more than chance allows legs keep missing to one side, as in a storm. */
export const runOf = ({ run }) => Math.max(0, Math.abs(run) - RUN.byChance);
