import { createTimeFormat, SHARED_WORDS } from "@tow/rules";
import en from "./en.js";
import es from "./es.js";

export const CATALOGUES = { en, es };

const JUST_NOW_S = 10;
const UNITS = [
  ["d", 86_400],
  ["h", 3600],
  ["min", 60],
  ["s", 1],
];

/** Reads like "40 s", "12 min" or "3 h". */
const span = (seconds) => {
  const [unit, size] = UNITS.find(([, length]) => seconds >= length) ?? UNITS.at(-1);
  return `${Math.floor(seconds / size)} ${unit}`;
};

const say = (entry, values) => (typeof entry === "function" ? entry(values) : entry);

/** The desk's catalogue for a language, with the words and formats that the product shares. */
export const wordsFor = (language) => {
  const words = { ...SHARED_WORDS[language], ...CATALOGUES[language] };
  return {
    ...words,
    language,
    span,
    time: createTimeFormat({ language }).recent,
    age: (time, now) => {
      const seconds = (now - Date.parse(time)) / 1000;
      return seconds < JUST_NOW_S ? words.justNow : words.ago(span(seconds));
    },
    /** The 80% range of an estimate, like "6 min to 11 min", or null when there is none. */
    range: (lowSeconds, highSeconds) =>
      lowSeconds === null
        ? null
        : words.between(words.estimate(lowSeconds), words.estimate(highSeconds)),
    truck: ({ unitNumber, type }) => `${unitNumber}, ${words.truckType[type]}`,
    /** Words a refusal from its code, and from its reason where the code has several. */
    refusal: (refused) => {
      const entry = words.refusals[refused.code];
      const exact = typeof entry === "object" ? entry[refused.reason] : entry;
      return say(exact, refused) ?? words.refusals.internal;
    },
  };
};
