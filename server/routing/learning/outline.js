import { distanceM } from "@tow/rules";
import { sumOf } from "../statistics.js";
import { around, cellOf, createTally, directionOf, slotOf, squareOf, walk } from "./grid.js";

const HIGHWAY_METRES_PER_SECOND = 80 / 3.6;
const SQUARE_DEGREES = 0.004;
const MOST_PLACES = 200;

const isHighway = ({ speed }) => speed >= HIGHWAY_METRES_PER_SECOND;

// A road is known by where its ends are. The engine's own ids change with every import.
const roadOf = ({ from, to }) =>
  slotOf(...[from.lat, from.lng, to.lat, to.lng].map((degrees) => Math.round(degrees * 1e6)));

const squareSlot = (square, isOnHighway) => slotOf(...square, isOnHighway ? -2 : -1);

/**
 * What is kept of a route to learn from, of bounded size however long the route is. `speeds`,
 * `roads`, `squares` and `cells` each list the engine's seconds in one, as `[key, seconds, metres]`.
 */
export const outlineOf = ({ seconds, distanceM: metres, segments }, { from, to, truck = {} }) => {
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
    truck: `${truck.type} ${truck.isLoaded ? "loaded" : "empty"}`,
    ends: [from, to].map(({ lat, lng }) => ({ lat, lng })),
    speeds: speeds.rows(MOST_PLACES),
    roads: roads.rows(MOST_PLACES),
    squares: squares.rows(MOST_PLACES),
    cells: cells.rows(MOST_PLACES),
  };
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
