import Flatbush from "flatbush";
import { encloses } from "../../server/streets/rings.js";
import { DISTRICTS, districtAt, MAIN_ROADS, STREET_NAMES, WATERS } from "./plan.js";
import { beside, between, crossing, gap, segmentsOf } from "./shapes.js";

const SHORTEST_STREET_M = 150;
const SHORTEST_DEAD_END_M = 110;
const CLOSEST_M = 48;

const plannedStreets = () =>
  DISTRICTS.flatMap((district) =>
    district.streets.flatMap((lines, family) =>
      lines.map((line, index) => ({
        district,
        suffix: district.suffixes[family],
        highway: "residential",
        // One-way streets come in opposite pairs, with a two-way street between pairs.
        oneway: Boolean(district.hasOneWays) && family === 0 && index % 3 > 0,
        line: index % 3 === 1 ? line.toReversed() : line,
        allows: (point) => districtAt(point) === district.name,
      })),
    ),
  );

const mayMeet = (a, b) => a !== b && (!a.district || !b.district || a.district === b.district);

/** Every road's stretches from junction to junction. Roads that meet share the point itself. */
const cutAtJunctions = (roads) => {
  const segments = roads.flatMap((road) =>
    segmentsOf(road.line).map((ends) => ({ road, ends, junctions: [] })),
  );
  const boxOf = ({ ends: [a, b] }) =>
    [Math.min, Math.max].flatMap((pick) => [pick(a[0], b[0]), pick(a[1], b[1])]);
  const index = new Flatbush(segments.length);
  for (const segment of segments) index.add(...boxOf(segment));
  index.finish();

  segments.forEach((segment, position) => {
    for (const found of index.search(...boxOf(segment), (other) => other > position)) {
      const other = segments[found];
      const shares = mayMeet(segment.road, other.road) && crossing(segment.ends, other.ends);
      if (!shares) continue;
      const point = between(...segment.ends, shares[0]);
      segment.junctions.push({ share: shares[0], point });
      other.junctions.push({ share: shares[1], point });
    }
  });

  const stretches = [];
  for (const { road, ends, junctions } of segments) {
    if (stretches.at(-1)?.road !== road) stretches.push({ road, line: [ends[0]] });
    for (const { point } of junctions.sort((a, b) => a.share - b.share)) {
      stretches.at(-1).line.push(point);
      stretches.push({ road, line: [point] });
    }
    stretches.at(-1).line.push(ends[1]);
  }
  return stretches;
};

const midpointsOf = (line) => segmentsOf(line).map(([a, b]) => between(a, b, 0.5));
const lengthOf = (line) => segmentsOf(line).reduce((sum, [a, b]) => sum + gap(a, b), 0);

/** Between 0 and 1, scattered, and always the same for a point. */
const luckAt = ([x, y]) => (Math.abs(Math.round(x) * 7919 + Math.round(y) * 104729) % 101) / 101;

const MAIN_SEGMENTS = MAIN_ROADS.flatMap(({ line, allows = () => true }) =>
  segmentsOf(line).filter(([start]) => allows(start)),
);

/** Whether a stretch runs close beside a main road, where it would leave a sliver of a block. */
const shadowsMainRoad = (line) => {
  const chord = [line[0], line.at(-1)];
  const across = [1, -1].map((side) => between(...beside(chord, () => side * CLOSEST_M), 0.5));
  const slope = ([a, b]) => Math.atan2(b[1] - a[1], b[0] - a[0]);
  return MAIN_SEGMENTS.some(
    (main) => crossing(across, main) && Math.abs(Math.sin(slope(main) - slope(chord))) < 0.45,
  );
};

/** Drops short dead ends, which are only where a street overshot its last junction. */
const withoutStubs = (stretches) => {
  const meeting = new Map();
  const endsOf = ({ line }) => [line[0], line.at(-1)];
  for (const end of stretches.flatMap(endsOf)) meeting.set(end, (meeting.get(end) ?? 0) + 1);
  const kept = stretches.filter(
    (stretch) =>
      lengthOf(stretch.line) > SHORTEST_DEAD_END_M ||
      endsOf(stretch).every((end) => meeting.get(end) > 1),
  );
  return kept.length < stretches.length ? withoutStubs(kept) : kept;
};

const isBuilt = ({ road, line }) => {
  const isLeftOut = road.district && !road.oneway && luckAt(line[0]) < road.district.gaps;
  if (isLeftOut || (road.allows && !midpointsOf(line).every(road.allows))) return false;
  return !road.district || !shadowsMainRoad(line);
};

/** Drops what a truck could not both reach and leave, so that any two addresses have a route. */
const drivable = (stretches) => {
  const reach = (from, to) => {
    const reached = new Set([stretches[1].line[0]]);
    for (let size = 0; size < reached.size;) {
      size = reached.size;
      for (const { road, line } of stretches) {
        if (reached.has(line.at(from))) reached.add(line.at(to));
        if (!road.oneway && reached.has(line.at(to))) reached.add(line.at(from));
      }
    }
    return reached;
  };
  const both = [reach(0, -1), reach(-1, 0)];
  return stretches.filter(({ line }) =>
    both.every((reached) => reached.has(line[0]) && reached.has(line.at(-1))),
  );
};

/** Joins a road's consecutive stretches, keeping a bridge apart. */
const joined = (stretches) => {
  const ways = [];
  for (const { road, line } of stretches) {
    const bridge = !road.district && midpointsOf(line).some((at) => encloses(WATERS[0], at));
    const last = ways.at(-1);
    if (last?.road === road && last.bridge === bridge && last.line.at(-1) === line[0]) {
      last.line.push(...line.slice(1));
    } else ways.push({ road, bridge, line: [...line] });
  }
  return ways;
};

/** The town's roads: `{name, highway, oneway, bridge, line}`. */
export const layRoads = () => {
  const built = cutAtJunctions([...MAIN_ROADS, ...plannedStreets()]).filter(isBuilt);
  const lengths = new Map();
  for (const { road, line } of built) lengths.set(road, (lengths.get(road) ?? 0) + lengthOf(line));
  const ways = joined(
    withoutStubs(drivable(built.filter(({ road }) => lengths.get(road) > SHORTEST_STREET_M))),
  );

  const streets = [...new Set(ways.map((way) => way.road))].filter((road) => road.district);
  const nameOf = (road) =>
    road.name ?? `${STREET_NAMES[streets.indexOf(road) % STREET_NAMES.length]} ${road.suffix}`;
  return ways.map(({ road, bridge, line }) => ({
    name: nameOf(road),
    highway: road.highway,
    oneway: Boolean(road.oneway),
    bridge,
    line,
  }));
};
