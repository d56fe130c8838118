import { CROSSING_WORDS } from "../vocabulary.js";
import { formsOf } from "../words.js";

export const BEGUN_CREDIT = 0.8;
const CREDIT_BY_SLIPS = [1, 0.7, 0.55];

const hasDigit = (word) => /\d/.test(word);
const slipsAllowed = (word) => (hasDigit(word) || word.length < 4 ? 0 : word.length < 6 ? 1 : 2);

/** Two letters changing places is one slip of the hand, though it counts as two edits. */
const swapsOf = (word) =>
  [...word.slice(1)].map((next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2));

/**
 * The terms of a `SearchableMap` that a typed word may mean, each with how surely, from 0 to 1.
 * A single letter, or "con", begins a word only while it is the last one typed.
 */
export const termsFor = (terms, word, isLast) => {
  const isJoint = CROSSING_WORDS.has(word);
  const slips = isJoint ? 0 : slipsAllowed(word);
  const mayBeBegun = !hasDigit(word) && (isLast || (word.length > 1 && !isJoint));
  const known = (words, credit) =>
    words.filter((term) => terms.has(term)).map((term) => [term, credit]);
  // From the least sure to the surest, since a later entry replaces an earlier one.
  return new Map([
    ...[...terms.fuzzyGet(word, slips)].map(([term, [, edits]]) => [term, CREDIT_BY_SLIPS[edits]]),
    ...known(slips > 0 ? swapsOf(word) : [], CREDIT_BY_SLIPS[1]),
    ...known(mayBeBegun ? [...terms.atPrefix(word).keys()] : [], BEGUN_CREDIT),
    ...known(formsOf(word), CREDIT_BY_SLIPS[0]),
  ]);
};
