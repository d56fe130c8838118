// A weight, from 0 to 1, says how likely a thing is to be the one meant among others of its name.
const ROAD_WEIGHTS = {
  motorway: 1,
  trunk: 1,
  primary: 0.9,
  secondary: 0.8,
  tertiary: 0.7,
  residential: 0.5,
  unclassified: 0.5,
  living_street: 0.5,
  road: 0.5,
  pedestrian: 0.4,
  service: 0.2,
  track: 0.2,
};

const DISTRICTS = ["suburb", "quarter", "neighbourhood", "village", "hamlet"];
const TOWNS = ["city", "town"];

const PLACE_KEYS = `amenity shop tourism leisure office craft healthcare aeroway historic building
  landuse man_made junction place`.split(/\s+/);
const PLACE_VALUES = {
  railway: ["station", "halt"],
  public_transport: ["station"],
  highway: ["services", "rest_area", "motorway_junction"],
  barrier: ["toll_booth"],
};

const ALIAS_KEYS = "alt_name short_name official_name loc_name name:en name:es brand".split(" ");

const aliasesIn = (tags, keys) =>
  keys
    .map((key) => tags[key])
    .filter(Boolean)
    .join(" ");

const roadOf = (tags) => {
  const weight = ROAD_WEIGHTS[tags.highway];
  const isRoundabout = ["roundabout", "circular"].includes(tags.junction);
  const name = tags.name ?? tags.ref;
  if (weight === undefined || !(name || isRoundabout)) return null;
  return { road: { name, weight, isRoundabout, aliases: aliasesIn(tags, [...ALIAS_KEYS, "ref"]) } };
};

const addressOf = (tags) => {
  const [street, number] = [tags["addr:street"] ?? tags["addr:place"], tags["addr:housenumber"]];
  return street ? { street, number } : undefined;
};

const placeOf = (tags) => {
  const name = tags.name ?? tags.brand;
  const isPlace =
    name &&
    (PLACE_KEYS.some((key) => key in tags) ||
      Object.entries(PLACE_VALUES).some(([key, values]) => values.includes(tags[key])));
  if (!isPlace) return undefined;
  const isTown = TOWNS.includes(tags.place);
  const level = isTown ? "town" : DISTRICTS.includes(tags.place) ? "district" : undefined;
  return { name, level, weight: isTown ? 0.9 : 0.3, aliases: aliasesIn(tags, ALIAS_KEYS) };
};

/** What search keeps of an OpenStreetMap element: `{road}`, `{post}`, `{address?, place?}` or null. */
export const searchedAs = ({ type, tags }) => {
  if (type === "way" && tags.highway in ROAD_WEIGHTS) return roadOf(tags);
  if (tags.highway === "milestone") {
    const distance = (tags.distance ?? tags.pk)?.replace(",", ".").match(/\d+(\.\d+)?/)?.[0];
    return distance ? { post: { distance } } : null;
  }
  const [address, place] = [addressOf(tags), placeOf(tags)];
  return address?.number || place ? { address, place } : null;
};
