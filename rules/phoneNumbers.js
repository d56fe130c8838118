import { parsePhoneNumberFromString } from "libphonenumber-js";

const FEWEST_DIGITS = { local: 7, shortCode: 3 };

// Digits with no word among them, and the extension that follows them.
const RUN =
  /(\(?\+?[ (]*\d[\d\s()./\p{Pd}−]*)(?:,?\s*(?:e?xt?[a-zó]*[.:]?|#|,(?=\s*\d{1,5}$))\s*(\d+))?/giu;
const PAUSE = /^\s*[/(]|^\s+\p{Pd}/u;

// Mexico withdrew these in 2019, and the library no longer knows them, but people still write them.
const WITHDRAWN = /^(?:(?:\+|00)?521|04[45]|01)(\d{10})$/;

const digitsOf = (text) => text.replace(/[^\d+]/g, "");

const asKnownNumber = (written, country) => {
  const digits = digitsOf(written);
  const isMexican = country === "MX" || digits.startsWith("+52");
  const number = parsePhoneNumberFromString(
    isMexican ? digits.replace(WITHDRAWN, "+52$1") : digits,
    country ?? undefined,
  );
  if (!number?.isValid()) return null;
  const label = number.format(number.country === country ? "NATIONAL" : "INTERNATIONAL");
  return { written, label, digits: number.number };
};

/** The number that a run begins with. One that the library does not know is dialled as written. */
const firstNumberOf = (run, country) => {
  const starts = [...run.matchAll(/\d(?!\d)/g)].map(({ index }) => run.slice(0, index + 1));
  const ends = starts.filter(
    (start) =>
      start === starts.at(-1) ||
      (digitsOf(start).length >= FEWEST_DIGITS.local && PAUSE.test(run.slice(start.length))),
  );
  const [written] = ends;
  // A short number must not borrow digits from the next.
  const known = [...starts.filter((start) => start.length < written.length), ...ends]
    .map((start) => asKnownNumber(start, country))
    .findLast(Boolean);
  return known ?? { written, label: written.replace(/^[^\d+(]+/, ""), digits: digitsOf(written) };
};

const numbersOf = (run, extension, country) => {
  const number = firstNumberOf(run, country);
  const rest = run.slice(number.written.length);
  if (!/\d/.test(rest)) return [{ ...number, extension }];
  return [number, ...numbersOf(rest, extension, country)];
};

/** What can be dialled in a text, as `{label, url}` in the order written. `country` may be null. */
export const phoneNumbersIn = (text, country) => {
  const plain = text.normalize("NFKC").replace(/\p{Cf}/gu, "");
  const all = [...plain.matchAll(RUN)].flatMap(([, run, ext]) => numbersOf(run, ext, country));
  const having = (fewest) => all.filter(({ digits }) => digits.length >= fewest);
  const whole = having(FEWEST_DIGITS.local);
  return (whole.length > 0 ? whole : having(FEWEST_DIGITS.shortCode)).map(
    ({ label, digits, extension }) => ({
      label: extension ? `${label} ext. ${extension}` : label,
      // A comma is the dialler's pause.
      url: extension ? `tel:${digits},${extension}` : `tel:${digits}`,
    }),
  );
};
