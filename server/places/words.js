import { foldText } from "@tow/rules";
import { ABBREVIATIONS, OPTIONAL_WORDS, ORDINAL, STREET_TYPES } from "./vocabulary.js";

// Chinese is written with no spaces, so each character counts as a word.
const WORD = /\p{Script=Han}|[^\P{L}\p{Script=Han}]+|\d+[a-z]{0,2}(?!\p{L})|\d+|&/gu;

/** The words of a name or a query, with no case, accents or punctuation. */
export const wordsOf = (text) =>
  foldText(text)
    .replace(/['’´`]/g, "")
    .match(WORD) ?? [];

/** A word, and then the words that it may be short for. */
export const formsOf = (word) => [
  word,
  ...(ABBREVIATIONS.get(word) ?? word.match(ORDINAL)?.slice(1, 2) ?? []),
];

export const isOptional = (word) => formsOf(word).some((form) => OPTIONAL_WORDS.has(form));

export const isStreetType = (word) => formsOf(word).some((form) => STREET_TYPES.has(form));

/** The same for "N Charles St" and "North Charles Street". */
export const streetKey = (name) =>
  wordsOf(name)
    .map((word) => formsOf(word)[1] ?? word)
    .join(" ");
