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

/** Reads like "40 s", "12 min", "1 h 5 min" or "3 d". */
const span = (seconds) => {
  const [unit, size] = UNITS.find(([, length]) => seconds >= length) ?? UNITS.at(-1);
  const [whole, rest] = [`${Math.floor(seconds / size)} ${unit}`, seconds % size];
  return unit === "h" && rest >= 60 ? `${whole} ${span(rest)}` : whole;
};

const say = (entry, values) => (typeof entry === "function" ? entry(values) : entry);

/** The desk's catalogue for a language, with the words and formats that the product shares. */
export const wordsFor = (language) => {
  const words = { ...SHARED_WORDS[language], ...CATALOGUES[language] };
  const times = createTimeFormat({ language });
  const countries = new Intl.DisplayNames(words.locale, { type: "region" });
  return {
    ...words,
    language,
    span,
    time: times.recent,
    dayAndTime: times.dayAndTime,
    date: (time) => new Date(time).toLocaleDateString(words.locale, { dateStyle: "long" }),
    age: (time, now) => {
      const seconds = (now - Date.parse(time)) / 1000;
      return seconds < JUST_NOW_S ? words.justNow : words.ago(span(seconds));
    },
    /** The 80% range of an estimate, like "6 min to 11 min", or null when there is none. */
    range: ({ lowSeconds, highSeconds }) =>
      lowSeconds === null
        ? null
        : words.between(words.estimate(lowSeconds), words.estimate(highSeconds)),
    country: (code) => countries.of(code),
    truck: ({ unitNumber, type }) => `${unitNumber}, ${words.truckType[type]}`,
    /** Words a refusal from its code, and from its reason where the code has several. */
    refusal: (refused) => {
      const entry = words.refusals[refused.code];
      const exact = typeof entry === "object" ? entry[refused.reason] : entry;
      return say(exact, { ...refused, span }) ?? words.refusals.internal;
    },
  };
};
