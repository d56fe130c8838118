import en from "./en.js";
import es from "./es.js";

const CATALOGUES = { en, es };

/** The first is the one for a device that speaks none of them. */
export const LANGUAGES = Object.keys(CATALOGUES);

/** The first of a device's tags, such as "es-MX", that the product speaks. */
export const pickLanguage = (tags) =>
  tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).find((code) => LANGUAGES.includes(code)) ??
  LANGUAGES[0];

const duration = (seconds) => {
  const minutes = Math.max(1, Math.round(seconds / 60));
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
};

const withFormats = ({ approximately, systemComments, ...words }) => ({
  ...words,
  /** Reads like "12 min", "1 h 5 min" or "12 min approx.". */
  estimate: (seconds, approximate) =>
    approximate ? approximately(duration(seconds)) : duration(seconds),
  /** Reads like "650 m" or "2.1 km". */
  distance: (metres) =>
    metres < 995
      ? `${Math.round(metres / 10) * 10} m`
      : `${(metres / 1000).toLocaleString(words.locale, { maximumFractionDigits: 1 })} km`,
  /** Undefined for a code from a later release, whose comment is then shown by its body. */
  systemComment: (system) => systemComments[system.code]?.(system),
});

/** By language, the words that the app, the desk and the customer's page have in common. */
export const SHARED_WORDS = Object.fromEntries(
  LANGUAGES.map((language) => [language, withFormats(CATALOGUES[language])]),
);
