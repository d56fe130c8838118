import { distanceM } from "@tow/rules";
import { createNameIndex } from "./nameIndex.js";
import { asName, queriesOf } from "./readings.js";

const MOST_RESULTS = 8;
const SAME_PLACE_M = 150;
const RECENT_BONUS = 0.2;
// Far worse than the best, a result is only noise under it.
const SCORE_SPREAD = 0.45;

const medianOf = (values) => values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];

/** Where the company works, going by its drop-offs. */
const middleOf = (recents) =>
  Object.fromEntries(["lat", "lng"].map((axis) => [axis, medianOf(recents.map((at) => at[axis]))]));

const bestOf = (results) => {
  const best = [];
  for (const result of results.toSorted((a, b) => b.score - a.score)) {
    if (best.length === MOST_RESULTS || result.score < best[0]?.score - SCORE_SPREAD) break;
    const isTwin = (other) =>
      other.label === result.label && distanceM(other, result) < SAME_PLACE_M;
    if (!best.some(isTwin)) best.push(result);
  }
  return best.map(({ label, apart, lat, lng, kind }) => {
    const isShared = apart && best.filter((other) => other.label === label).length > 1;
    return { label: isShared ? `${label} (${apart})` : label, lat, lng, kind };
  });
};

/**
 * The best places for what a dispatcher has typed. `recents` are the company's drop-offs,
 * `{name, lat, lng}`, and `centre` is the middle of the map that `searchNear` searches.
 */
export const searchPlaces = ({ text, recents, centre }, searchNear) => {
  const findRecent = createNameIndex(recents).createFinder();
  const searchMap = searchNear?.(recents.length > 0 ? middleOf(recents) : centre);

  // A pasted address ends in a state and a postcode that no map has, so its end is let go.
  for (const parts = text.split(","); parts.length > 0; parts.pop()) {
    const results = queriesOf(parts.join(", ")).flatMap((words) => [
      ...findRecent(asName(words)).map(({ entry, score }) => ({
        ...entry,
        kind: "recent",
        label: entry.name,
        score: score + RECENT_BONUS,
      })),
      ...(searchMap?.(words) ?? []),
    ]);
    if (results.length > 0) return bestOf(results);
  }
  return [];
};
