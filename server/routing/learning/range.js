import { pushRecent, quantiles } from "../statistics.js";

const CHANCES = [0.1, 0.9];
const MISSES_KEPT = 120;
const ENOUGH_MISSES = 100;
const FEWEST_MISSES = 20;
// Estimates up to about four times longer or shorter count as of like length, nearest first.
const LIKE_LENGTHS = [[0], [-1, 1], [-2, 2]];

const octaveOf = (seconds) => Math.round(Math.log2(Math.max(1, seconds)));
const keyOf = (underWay, octave) => `${underWay ? "under way" : "departure"} ${octave}`;

/** `misses` holds, by kind and length of estimate, the log of each real time over its estimate. */
export const addMiss = (misses, { etaSeconds, underWay }, tookSeconds) => {
  const list = (misses[keyOf(underWay, octaveOf(etaSeconds))] ??= []);
  pushRecent(list, Math.log(tookSeconds / Math.max(1, etaSeconds)), MISSES_KEPT);
};

const missesLike = (misses, etaSeconds, underWay) => {
  const found = [];
  for (const offsets of LIKE_LENGTHS) {
    if (found.length >= ENOUGH_MISSES) break;
    for (const offset of offsets) {
      found.push(...(misses[keyOf(underWay, octaveOf(etaSeconds) + offset)] ?? []));
    }
  }
  return found.length >= FEWEST_MISSES ? found : null;
};

/** The times that left a tenth of like trips on each side, or nulls until enough are known. */
export const rangeOf = (misses, { etaSeconds, underWay }) => {
  const like =
    (underWay && missesLike(misses, etaSeconds, true)) || missesLike(misses, etaSeconds, false);
  if (!like) return { lowSeconds: null, highSeconds: null };
  const [low, high] = quantiles(like, CHANCES);
  return {
    lowSeconds: Math.floor(etaSeconds * Math.exp(Math.min(0, low))),
    highSeconds: Math.ceil(etaSeconds * Math.exp(Math.max(0, high))),
  };
};
