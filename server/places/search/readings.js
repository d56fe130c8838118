import { CORNER_WORDS, CROSSING_WORDS, FLAT, LEADING_FLAT, NUMBER_WORDS } from "../vocabulary.js";
import { wordsOf } from "../words.js";

const MOST_WORDS = 16;
const HOUSE_NUMBER = /^\d{1,6}[a-z]?$/;

const REWRITES = [
  [FLAT, " "],
  [/(\d) 1\/2\b/g, "$1"],
  [/(\d)[-/]\d+\b/g, "$1"],
  [/(\d)-(\p{L})(?!\p{L})/gu, "$1$2"],
  [/[/@]/g, " & "],
];

const isJoint = (word) => CROSSING_WORDS.has(word);
const indexesOf = (words, test) => [...words.keys()].filter((at) => test(words[at]));

/** The words of a query, with a house's number as one word and nothing of the flat inside it. */
const queryWords = (text) =>
  wordsOf(REWRITES.reduce((result, [from, to]) => result.replace(from, to), text))
    .filter((word, at, words) => !(NUMBER_WORDS.has(word) && HOUSE_NUMBER.test(words[at + 1])))
    .slice(0, MOST_WORDS);

/** The words of each way to read a query: "302-1234 Main St" is a flat, and "35-37" one house. */
export const queriesOf = (text) =>
  [...new Set([text.replace(LEADING_FLAT, ""), text])].map(queryWords);

/** As a name. "Hidalgo y" is a crossing not yet finished, while "Hastings E" means east. */
export const asName = (words) =>
  words.slice(0, words.findLastIndex((word) => !isJoint(word) || word === "e") + 1);

/** Any number may be the house's, since a street's name may hold one too: "5 de Mayo 12". */
export const asAddresses = (words) =>
  indexesOf(words, (word) => HOUSE_NUMBER.test(word)).map((at) => ({
    number: words[at],
    isNumberFirst: at === 0,
    street: words.toSpliced(at, 1),
  }));

/** Each way to cut the words into two streets. Of "A entre B y C", A and B are one of them. */
export const asCrossings = (words) =>
  indexesOf(words, isJoint).flatMap((at) => {
    const [first, rest] = [words.slice(0, at), words.slice(at + 1)];
    if (isJoint(first.at(-1))) return [];
    while (isJoint(rest[0]) && rest.length > 1 && rest[0] !== "e") rest.shift();
    const corners = indexesOf(first, (word) => CORNER_WORDS.has(word));
    const firsts = [
      first,
      ...asAddresses(first).map(({ street }) => street),
      ...corners.map((corner) => first.slice(corner + 1)),
    ];
    const seconds = [rest, ...indexesOf(rest, isJoint).map((end) => rest.slice(0, end))];
    return firsts.flatMap((one) => seconds.map((other) => [one, other]));
  });
