export const STREETS_FILE = "streets.sqlite";

/** The `generator` of an OSM XML file that holds no OpenStreetMap data, so needs no credit. */
export const GENERATED_MAP = "towing demo";

/** Tiles are cut at these zooms, and browsers scale them for the zooms between and beyond. */
export const TILE_ZOOMS = [4, 6, 8, 10, 12, 14];

/** A tile's width in its own coordinates. */
export const TILE_EXTENT = 8192;

// What is drawn: its kind, its shape, the first tile zoom that holds it, and its tags.
const DRAWN = [
  ["highway", "line", 4, { highway: "motorway" }],
  ["highway", "line", 6, { highway: "trunk" }],
  ["avenue", "line", 8, { highway: "primary" }],
  ["avenue", "line", 10, { highway: "secondary" }],
  ["road", "line", 10, { highway: "tertiary" }],
  ["road", "line", 12, { highway: "motorway_link trunk_link primary_link secondary_link" }],
  ["street", "line", 12, { highway: "residential unclassified living_street tertiary_link road" }],
  ["lane", "line", 14, { highway: "service track pedestrian" }],
  ["water", "area", 4, { natural: "water", waterway: "riverbank dock", landuse: "reservoir" }],
  ["coast", "line", 4, { natural: "coastline" }],
  ["river", "line", 10, { waterway: "river canal" }],
  ["park", "area", 8, { leisure: "park garden golf_course", natural: "wood" }],
  ["park", "area", 8, { landuse: "forest grass cemetery recreation_ground village_green" }],
  ["town", "area", 8, { landuse: "residential commercial retail industrial" }],
  ["city", "point", 4, { place: "city" }],
  ["city", "point", 8, { place: "town" }],
  ["district", "point", 12, { place: "village suburb quarter" }],
].flatMap(([kind, shape, fromZoom, tags]) =>
  Object.entries(tags).map(([key, values]) => ({
    kind,
    shape,
    fromZoom,
    key,
    values: values.split(" "),
  })),
);

const SHAPES = { node: ["point"], way: ["line", "area"], relation: ["area"] };

/** How an OpenStreetMap element is drawn, `{kind, shape, fromZoom, name}`, or null if it is not. */
export const drawnAs = ({ type, tags }) => {
  const match = DRAWN.find(
    ({ shape, key, values }) =>
      key in tags && values.includes(tags[key]) && SHAPES[type].includes(shape),
  );
  if (!match) return null;
  const { kind, shape, fromZoom } = match;
  return { kind, shape, fromZoom, name: tags.name ?? tags.ref };
};
