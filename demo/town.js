import fs from "node:fs";
import { GENERATED_MAP } from "../server/streets/kinds.js";
import { LANDMARKS, layDoors } from "./town/doors.js";
import { DISTRICTS, PARKS, RING, RIVER, RIVERSIDE, WATERS } from "./town/plan.js";
import { layRoads } from "./town/roads.js";

const CENTRE = { lat: 39.5, lng: -98.5 };
const METRES_PER_DEGREE = 111_195;
const SPEED_LIMITS = { trunk: 70, primary: 50, secondary: 50, tertiary: 40, residential: 30 };

export const onGlobe = ([east, north]) => {
  const degrees = (metres) => metres / METRES_PER_DEGREE;
  return {
    lat: Number((CENTRE.lat + degrees(north)).toFixed(7)),
    lng: Number((CENTRE.lng + degrees(east) / Math.cos((CENTRE.lat * Math.PI) / 180)).toFixed(7)),
  };
};

const roadWay = ({ line, name, highway, oneway, bridge }) => ({
  line,
  tags: {
    highway,
    name,
    maxspeed: SPEED_LIMITS[highway],
    oneway: oneway && "yes",
    bridge: bridge && "yes",
  },
});

const scenery = () => [
  { line: RING, tags: { landuse: "residential" } },
  { line: RIVERSIDE, tags: { landuse: "grass" } },
  ...PARKS.map(({ name, outline }) => ({ line: outline, tags: { leisure: "park", name } })),
  ...WATERS.map((line) => ({ line, tags: { natural: "water" } })),
  { line: RIVER, tags: { waterway: "river", name: "River Alder" } },
];

const doorTags = ({ street, number, landmark }) => ({
  "addr:street": street,
  "addr:housenumber": number,
  name: landmark?.name,
  building: landmark && "yes",
});

const tagsXml = (tags = {}) =>
  Object.entries(tags)
    .filter(([, value]) => value)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join("");

/** Writes the town of Alderford as OpenStreetMap XML, the same every time. */
export const writeTown = (file) => {
  const roads = layRoads();
  const ways = [...roads.map(roadWay), ...scenery()];
  const named = new Map([
    ...DISTRICTS.map(({ name, centre }) => [centre, { place: "suburb", name }]),
    ...layDoors(roads).map((door) => [door.point, doorTags(door)]),
  ]);
  const points = [...new Set([...ways.flatMap((way) => way.line), ...named.keys()])];
  const ids = new Map(points.map((point, index) => [point, index + 1]));

  const nodeXml = (point) => {
    const { lat, lng } = onGlobe(point);
    const tags = tagsXml(named.get(point));
    return `<node id="${ids.get(point)}" version="1" lat="${lat}" lon="${lng}">${tags}</node>`;
  };
  const wayXml = ({ line, tags }, index) => {
    const nodes = line.map((point) => `<nd ref="${ids.get(point)}"/>`).join("");
    return `<way id="${index + 1}" version="1">${nodes}${tagsXml(tags)}</way>`;
  };
  // The road graph's builder needs nodes, then ways, each by ascending id.
  const lines = [
    `<?xml version="1.0" encoding="UTF-8"?>`,
    `<osm version="0.6" generator="${GENERATED_MAP}">`,
    ...points.map(nodeXml),
    ...ways.map(wayXml),
    `</osm>\n`,
  ];
  fs.writeFileSync(file, lines.join("\n"));
};

/** The places that sample jobs use, each `{name, address, lat, lng}`. */
export const samplePlaces = () => {
  const places = layDoors(layRoads())
    .filter(({ landmark }) => landmark)
    .sort((a, b) => LANDMARKS.indexOf(a.landmark) - LANDMARKS.indexOf(b.landmark));
  const withRole = (role) =>
    places
      .filter(({ landmark }) => landmark.role === role)
      .map(({ landmark, number, street, point }) => ({
        name: landmark.name,
        address: `${number} ${street}`,
        ...onGlobe(point),
      }));
  return {
    yard: withRole("yard")[0],
    breakdowns: withRole("breakdown"),
    garages: withRole("garage"),
  };
};
