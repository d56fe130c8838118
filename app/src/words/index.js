import { SHARED_WORDS } from "@tow/rules";
import en from "./en.js";
import es from "./es.js";

export const CATALOGUES = { en, es };

const withShared = ([language, { notices, ...words }]) => [
  language,
  {
    ...SHARED_WORDS[language],
    ...words,
    language,
    /** The first release stored a notice as its English `text`. */
    notice: (notice) => notices[notice.code]?.(notice) ?? notice.text,
  },
];

const WORDS = Object.fromEntries(Object.entries(CATALOGUES).map(withShared));

/** Everything that a driver reads. It needs no React, so the location task can use it. */
export const wordsFor = (language) => WORDS[language];
