import { FLAT, LEADING_FLAT, MILESTONE, NUMBER_WORDS } from "../vocabulary.js";
import { isOptional, wordsOf } from "../words.js";

const MOST_WORDS = 40;

const REWRITES = [
  [MILESTONE, ","],
  [FLAT, " "],
  [/(\d) 1\/2\b/g, "$1"],
  [/(\d)[-/]\d+\b/g, "$1"],
  [/(\d)-(\p{L})(?!\p{L})/gu, "$1$2"],
  [/(\d) ([a-d])(?=\s*(,|$))/gi, "$1$2"],
  [/(?<=\d)x(?=\d)|[/@]/gi, " & "],
];

export const isNumber = (word) => /^\d{1,6}[a-z]?$/.test(word);

const wordsOfClause = (clause) =>
  wordsOf(clause).reduceRight(
    (rest, word) => (NUMBER_WORDS.has(word) && isNumber(rest[0]) ? rest : [word, ...rest]),
    [],
  );

const tokensOf = (text) => {
  const tokens = REWRITES.reduce((result, [from, to]) => result.replace(from, to), text)
    .split(/[,;()\n]|\s[-–—]\s/)
    .map(wordsOfClause)
    .filter((words) => words.length > 0)
    .flatMap((words, clause) => words.map((word) => ({ word, clause })))
    .slice(0, MOST_WORDS);
  const areAllOptional = tokens.every(({ word }) => isOptional(word));
  return tokens.map((token) => ({ ...token, isNeeded: areAllOptional || !isOptional(token.word) }));
};

/**
 * Each way to read a text, as tokens `{word, clause, isNeeded}`, with a house's number as one word
 * and nothing of the flat inside it: "302-1234 Main St" is a flat, and "35-37" one house.
 */
export const queriesOf = (text) =>
  [...new Set([text.replace(LEADING_FLAT, ""), text])].map(tokensOf);

/** The distance along a road that a text gives, as `{written, distance}`: "km 12+500" is 12.5. */
export const milestoneIn = (text) => {
  const [written, whole, metres = 0] = text.match(MILESTONE) ?? [];
  return written && { written, distance: Number(whole.replace(",", ".")) + metres / 1000 };
};
