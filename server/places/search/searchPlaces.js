import SearchableMap from "minisearch/SearchableMap";
import { distanceM } from "@tow/rules";
import { CROSSING_WORDS, NEARBY_WORDS, NUMBER_WORDS } from "../vocabulary.js";
import { formsOf, isOptional, wordsOf } from "../words.js";
import { createNameIndex } from "./nameIndex.js";
import { pinIn } from "./pins.js";
import { milestoneIn, queriesOf } from "./query.js";
import { standsAlone, weigh } from "./readings.js";
import { termsFor } from "./wordMatch.js";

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
  return best.map(({ label, apart, lat, lng, kind, guess }) => {
    const other = best.filter((each) => each.label === label).length > 1 && apart?.();
    return { label: other ? `${label} (${other})` : label, lat, lng, kind, guess };
  });
};

/** Whether a label says all that was typed, so that it can take the text's place. */
const holdsAll = (label, text) => {
  const terms = SearchableMap.from(
    wordsOf(label)
      .flatMap(formsOf)
      .map((term) => [term, true]),
  );
  const isFiller = (word) =>
    isOptional(word) ||
    NUMBER_WORDS.has(word) ||
    (CROSSING_WORDS.has(word) && !NEARBY_WORDS.has(word));
  return wordsOf(text).every((word) => isFiller(word) || termsFor(terms, word).size > 0);
};

const searchRecents = (tokens, mentions) =>
  mentions.flatMap((mention) => {
    const { score, lead, mayBeOther, isAllRead } = weigh(tokens, [mention]);
    const { name: label, lat, lng } = mention.entry;
    // "Hidalgo 35" is not the drop-off at Hidalgo 120.
    if (mayBeOther || !standsAlone(tokens, { ...mention, hasType: false }, { lead })) return [];
    return { kind: "recent", label, lat, lng, guess: !isAllRead, score: score + RECENT_BONUS };
  });

/**
 * The best places for what a dispatcher has typed. `recents` are the company's drop-offs,
 * `{name, lat, lng}`, and `centre` is the middle of the map that `searchMap` searches.
 */
export const searchPlaces = ({ text, recents, centre }, searchMap = () => []) => {
  const near = recents.length > 0 ? middleOf(recents) : centre;
  const findArea = (rest) =>
    searchMap({ tokens: queriesOf(rest)[0] }, near)
      .sort((a, b) => b.score - a.score)
      .find(({ isArea, guess }) => isArea && !guess);
  const pin = pinIn(text, { near, findArea });
  if (pin) return [{ ...pin, address: text }];

  const recentsIn = createNameIndex(recents);
  const results = queriesOf(text).flatMap((tokens) => [
    ...searchRecents(tokens, recentsIn(tokens)),
    ...searchMap({ tokens, milestone: milestoneIn(text) }, near),
  ]);
  return bestOf(results).map((place) => ({
    ...place,
    address: holdsAll(place.label, text) ? place.label : text,
  }));
};
