import { distanceM, placeBetween, straightLineSeconds } from "@tow/rules";
import { sumOf } from "../statistics.js";
import { around, cellOf, createTally, directionOf, slotOf, squareOf, walk } from "./grid.js";

const HIGHWAY_METRES_PER_SECOND = 80 / 3.6;
const SQUARE_DEGREES = 0.004;
const MOST_PLACES = 200;
// With no road to go by, a trip is taken to leave town after this far, and then to close on its stop
// as a truck does on the open road.
const TOWN_M = 10_000;
const OPEN_ROAD_METRES_PER_SECOND = 65 / 3.6;

const isHighway = ({ speed }) => speed >= HIGHWAY_METRES_PER_SECOND;

// A road is known by where its ends are. The engine's own ids change with every import.
const roadOf = ({ from, to }) =>
  slotOf(...[from.lat, from.lng, to.lat, to.lng].map((degrees) => Math.round(degrees * 1e6)));

const squareSlot = (square, isOnHighway) => slotOf(...square, isOnHighway ? -2 : -1);

/** What is known of a trip with no map. */
export const errandOf = ({ from, to, truck = {} }) => ({
  ends: [from, to].map(({ lat, lng }) => ({ lat, lng })),
  truck: `${truck.type} ${truck.isLoaded ? "loaded" : "empty"}`,
});

/**
 * What is kept of a route to learn from, of bounded size however long the route is. `speeds`,
 * `roads`, `squares` and `cells` each list the engine's seconds in one, as `[key, seconds, metres]`.
 */
export const outlineOf = ({ seconds, distanceM: metres, segments }, { ends, truck }) => {
  const [from, to] = ends;
  const [speeds, roads, squares, cells] = Array.from({ length: 4 }, createTally);
  for (const segment of segments.filter((piece) => piece.metres > 0)) {
    for (const [band, near] of around(2 * Math.log2(Math.max(2, segment.speed)))) {
      speeds.add(band, near * segment.seconds);
    }
    roads.add(roadOf(segment), segment.seconds);
    const direction = directionOf(segment.from, segment.to);
    walk(segment, (place, share) => {
      const square = squareSlot(squareOf(place, SQUARE_DEGREES), isHighway(segment));
      squares.add(square, share * segment.seconds);
      cells.add(cellOf(place, direction), share * segment.seconds, share * segment.metres);
    });
  }
  return {
    seconds,
    metres,
    lineMetres: distanceM(from, to),
    highwayShare: sumOf(segments.filter(isHighway), (piece) => piece.seconds) / seconds || 0,
    sunHours: to.lng / 15,
    truck,
    ends,
    speeds: speeds.rows(MOST_PLACES),
    roads: roads.rows(MOST_PLACES),
    squares: squares.rows(MOST_PLACES),
    cells: cells.rows(MOST_PLACES),
  };
};

/** The outline of the straight line, which stands in for a route where there is none. */
export const lineOutlineOf = (errand) => {
  const [start, stop] = errand.ends;
  const lineM = distanceM(start, stop);
  const townM = Math.min(lineM, TOWN_M);
  const edge = placeBetween(start, stop, townM / lineM || 0);
  const segments = [
    [start, edge, townM, straightLineSeconds(start, edge)],
    [edge, stop, lineM - townM, (lineM - townM) / OPEN_ROAD_METRES_PER_SECOND],
  ].map(([from, to, metres, seconds]) => ({
    from,
    to,
    metres,
    seconds,
    speed: metres / (seconds || 1),
  }));
  const seconds = sumOf(segments, (segment) => segment.seconds);
  return outlineOf({ seconds, distanceM: Math.round(lineM), segments }, errand);
};

/** An outline as release 1.0.0 stored it, with 24 samples of the squares crossed and no roads. */
export const fromFirstRelease = ({ squares, district, ...outline }) => {
  const secondsEach = (outline.seconds * (1 - outline.highwayShare)) / 24;
  const rows = Object.entries(squares).map(([square, samples]) => [
    squareSlot(square.split(",").map(Number), false),
    samples * secondsEach,
  ]);
  return { ...outline, ends: null, speeds: [], roads: [], squares: rows, cells: [] };
};
