import { DETAILS, SHARED_WORDS, createTimeFormat } from "@tow/rules";
import en from "./en.js";
import es from "./es.js";

export const CATALOGUES = { en, es };

const holdsTime = ({ detail, value }) =>
  value && DETAILS.some(({ notice, type }) => notice === detail && type === "time");

const readable = (notice, format) =>
  holdsTime(notice)
    ? { ...notice, value: createTimeFormat(format).dayAndTime(notice.value) }
    : notice;

const withShared = ([language, { notices, ...words }]) => [
  language,
  {
    ...SHARED_WORDS[language],
    ...words,
    language,
    /** The first release stored a notice as its English `text`. */
    notice: (notice, hour12) =>
      notices[notice.code]?.(readable(notice, { language, hour12 })) ?? notice.text,
  },
];

const WORDS = Object.fromEntries(Object.entries(CATALOGUES).map(withShared));

/** Everything that a driver reads. It needs no React, so the location task can use it. */
export const wordsFor = (language) => WORDS[language];
