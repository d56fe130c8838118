import { pushRecent, quantiles } from "../statistics.js";

// What the misses of recent estimates say. A miss is the log of the time driven over the time that
// the regression expected. That doubts slow legs, so the aim moves its answer to the median.

export const RECENT_LEGS = 1000;
// The aim counts for half once this many misses are known.
const AIM_LEGS = 30;
const LEAST_DEVIATION = 0.1;
const RUN = { recall: 0.15, largestMiss: 2, byChance: 0.8 };

export const aimOf = ({ aims }, underWay) => aims[underWay ? "underWay" : "departure"];

export const noteAim = (lesson, underWay, miss) => {
  const recent = aimOf(lesson, underWay);
  pushRecent(recent.misses, miss, RECENT_LEGS);
  const [low, middle, high] = quantiles(recent.misses, [0.16, 0.5, 0.84]);
  recent.aim = (middle * recent.misses.length) / (recent.misses.length + AIM_LEGS);
  if (underWay) return;

  const deviations = miss / Math.max(LEAST_DEVIATION, (high - low) / 2);
  const counted = Math.max(-RUN.largestMiss, Math.min(RUN.largestMiss, deviations));
  lesson.run += RUN.recall * (counted - lesson.run);
};

/** By how many deviations more than chance allows legs keep missing to one side, as in a storm. */
export const runOf = ({ run }) => Math.max(0, Math.abs(run) - RUN.byChance);
