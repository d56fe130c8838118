import plusCodes from "pluscodes";
import { formatCoordinates, isRealPlace, parseCoordinates } from "@tow/rules";

const DIGIT = "[2-9CFGHJMPQRVWX]";
const PLUS_CODE = new RegExp(`\\b((?:${DIGIT}{2}){2,4})(?:\\+|%2B)(${DIGIT}{2,3})\\b`, "i");
const WHOLE_CODE = 8;

// Precise enough that no house, kilometre or price is taken for it.
const PAIR_IN_TEXT = /[-−]?\d+\.\d{4,}°? ?[NS]?[,; ]+[-−]?\d+\.\d{4,}(°? ?[EWO]\b)?/g;

const fromCoordinates = (text) => {
  // "7/11" is a shop, and "58, 53" a corner.
  if (!/\d[.,]\d|[°º]|%C2%B0/i.test(text)) return null;
  // A pair in a link that has no pin is only the middle of a view.
  const pairs = text.replace(/\S*\/\S*/g, "").match(PAIR_IN_TEXT);
  return parseCoordinates(text) ?? (pairs?.length === 1 ? parseCoordinates(pairs[0]) : null);
};

/** A short code repeats about every 100 km, so it is a guess unless its town is on the map. */
const fromPlusCode = (text, { near, findArea }) => {
  const [written, square, spot] = text.match(PLUS_CODE) ?? [];
  // "km 2345+67" is not one.
  if (!written || !/[a-z]/i.test(square + spot)) return null;
  let [code, guess] = [`${square}+${spot}`.toUpperCase(), false];
  if (square.length < WHOLE_CODE) {
    const town = findArea(text.replace(written, ""));
    const { lat: latitude, lng: longitude } = town ?? near ?? {};
    if (latitude === undefined) return null;
    [code, guess] = [plusCodes.expand(code, { latitude, longitude }), !town];
  }
  const { latitude: lat, longitude: lng } = plusCodes.decode(code) ?? {};
  return { lat, lng, guess };
};

/** The place that a text gives as coordinates, a map link or a Plus Code, or null. */
export const pinIn = (text, surroundings) => {
  const pin = fromCoordinates(text) ?? fromPlusCode(text, surroundings);
  return pin && isRealPlace(pin)
    ? { kind: "pin", label: formatCoordinates(pin), guess: false, ...pin }
    : null;
};
