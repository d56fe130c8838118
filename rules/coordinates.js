import { isRealPlace } from "./geo.js";

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;

// In order of trust: a link's pin comes before the centre of its view.
const LINK_FORMS = [
  `.*!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DECIMAL},[ +]*${DECIMAL}`,
  `[?&]to=ll\\.${DECIMAL},${DECIMAL}`,
  `(?:[?&]ll=|^geo:|/search/|/place/)${DECIMAL},[ +]*${DECIMAL}`,
  // A search, a place or directions are not at the centre of their view.
  `^(?!.*/(?:dir|search|place)/).*/@${DECIMAL},${DECIMAL}`,
  String.raw`^(?!.*/(?:directions|search)\?).*#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((form) => new RegExp(form));

const LINK = /\b(?:https?:|geo:|(?:[a-z]+\.)+[a-z]+[/?])\S+/gi;
// Where a link may hold degrees and minutes, or sides.
const LINKED_TEXT = /(?:[?&](?:q|query|destination|daddr)=|\/search\/|\/place\/)([^&/?]+)/g;

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = `([-+]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const DECIMAL_COMMA = /(\d+),(\d+)/g;
const SIDE = "([NSEW])";
const PAIR_FORMS = [
  `^()${ANGLE}()(?: ?[,;/] ?| )()${ANGLE}()$`,
  `^()${ANGLE} ?${SIDE} ?[,;/]? ?()${ANGLE} ?${SIDE}$`,
  `^${SIDE} ?${ANGLE}() ?[,;/]? ?${SIDE} ?${ANGLE}()$`,
].map((form) => new RegExp(form));

const fromLink = (link) => {
  const plain = new URLSearchParams(`link=${link.replaceAll("&", "%26")}`).get("link");
  const match = LINK_FORMS.map((form) => plain.match(form)).find(Boolean);
  if (match) return { lat: Number(match[1]), lng: Number(match[2]) };
  return [...plain.matchAll(LINKED_TEXT)].map(([, text]) => fromPair(tidy(text))).find(Boolean);
};

/** The pin of the links in a message. Two different pins are too doubtful to choose from. */
const fromLinks = (links) => {
  const [pin, ...others] = links.map(fromLink).filter(Boolean);
  return others.every(({ lat, lng }) => lat === pin.lat && lng === pin.lng) ? pin : null;
};

const tidy = (text) => {
  const plain = text
    .toUpperCase()
    .replace(/[−–—]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’´]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/^[([]|[)\]]$/g, "")
    .replace(/^LAT(?:ITUDE?)?\s*[:=]?(.*?)(?:LNG|LONGITUDE?|LONG?)\s*[:=]?/s, "$1 ")
    // Oeste, in Spanish and Portuguese.
    .replace(/(?<![A-Z])O(?![A-Z])/, "W")
    .replace(/\s+/g, " ")
    .trim();
  if (plain.includes(".")) return plain;
  // Two commas between digits are decimal commas. One alone could mean either, so it is refused.
  return plain.match(DECIMAL_COMMA)?.length === 1 ? "" : plain.replace(DECIMAL_COMMA, "$1.$2");
};

const angleOf = ([before, sign, degrees, minutes = 0, seconds = 0, after]) => {
  const side = before || after;
  const isSouthOrWest = side === "S" || side === "W";
  if (minutes >= 60 || seconds >= 60 || (sign === "-" && side && !isSouthOrWest)) return null;
  const size = Number(degrees) + minutes / 60 + seconds / 3600;
  return {
    isLatitude: side ? side === "N" || side === "S" : undefined,
    value: sign === "-" || isSouthOrWest ? -size : size,
  };
};

const fromPair = (text) => {
  const match = PAIR_FORMS.map((form) => text.match(form)).find(Boolean);
  if (!match) return null;
  const [first, second] = [angleOf(match.slice(1, 7)), angleOf(match.slice(7))];
  if (!first || !second) return null;
  const [lat, lng] = first.isLatitude === false ? [second, first] : [first, second];
  return lat.isLatitude === false || lng.isLatitude ? null : { lat: lat.value, lng: lng.value };
};

/** Reads a place from decimal degrees, degrees and minutes, or a message with a map link. Null when unsure. */
export const parseCoordinates = (pasted) => {
  // Chat apps wrap copied numbers in invisible direction marks.
  const text = pasted.replace(/\p{Cf}/gu, "").trim();
  const links = text.replace(/, +(?=-?\d)/g, ",").match(LINK);
  const place = links ? fromLinks(links) : fromPair(tidy(text));
  return place && isRealPlace(place) ? place : null;
};

export const formatCoordinates = ({ lat, lng }) =>
  `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
