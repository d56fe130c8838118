import fs from "node:fs";
import { GENERATED_MAP } from "../server/streets/kinds.js";
import { DISTRICTS, PARKS, RING, RIVER, RIVERSIDE, WATERS } from "./town/plan.js";
import { layRoads } from "./town/roads.js";
import { gap } from "./town/shapes.js";

const CENTRE = { lat: 39.5, lng: -98.5 };
const METRES_PER_DEGREE = 111_195;
const SPEED_LIMITS = { trunk: 70, primary: 50, secondary: 50, tertiary: 40, residential: 30 };

const onGlobe = ([east, north]) => {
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

const tagsXml = (tags = {}) =>
  Object.entries(tags)
    .filter(([, value]) => value)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join("");

/** Writes the town of Alderford as OpenStreetMap XML, the same every time. */
export const writeTown = (file) => {
  const ways = [...layRoads().map(roadWay), ...scenery()];
  const named = new Map(DISTRICTS.map(({ name, centre }) => [centre, { place: "suburb", name }]));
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

/** Places on the town's streets, each `{name, address, lat, lng}`. */
export const samplePlaces = () => {
  const doors = layRoads()
    .filter((road) => road.highway === "residential")
    .flatMap(({ name, line }) => line.slice(1, -1).map((point) => ({ street: name, point })));
  const place = (name, number, spot) => {
    const door = doors.reduce((a, b) => (gap(a.point, spot) <= gap(b.point, spot) ? a : b));
    return { name, address: `${number} ${door.street}`, ...onGlobe(door.point) };
  };
  return {
    yard: place("Towing yard", 12, [-1750, 200]),
    breakdowns: [
      place("Market Hall", 35, [400, 300]),
      place("Central Station", 58, [300, -620]),
      place("County Hospital", 81, [-450, 1250]),
      place("Eastgate Mall", 104, [1500, 950]),
      place("High School", 27, [-1550, -1200]),
    ],
    garages: [
      place("Ortega's Garage", 150, [1900, -820]),
      place("Southbank Motors", 73, [-480, -850]),
      place("City Auto Body", 96, [1420, 250]),
    ],
  };
};
