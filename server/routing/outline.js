import { distanceM } from "@tow/rules";

const SAMPLES = 24;
const SQUARE_DEGREES = 0.004;
const DISTRICT_DEGREES = 0.02;

const cellOf = ({ lat, lng }, degrees) =>
  `${Math.floor(lat / degrees)},${Math.floor(lng / degrees)}`;

const piecesOf = (points) =>
  points
    .slice(1)
    .map((to, index) => ({ from: points[index], to, metres: distanceM(points[index], to) }))
    .filter(({ metres }) => metres > 0);

/** The map squares under evenly spaced points of the road: `{square: how many}`. */
const squaresAlong = (pieces, length) => {
  const squares = {};
  const spacing = length / SAMPLES;
  let next = spacing / 2;
  for (const { from, to, metres } of pieces) {
    for (; next < metres; next += spacing) {
      const between = (axis) => from[axis] + ((to[axis] - from[axis]) * next) / metres;
      const square = cellOf({ lat: between("lat"), lng: between("lng") }, SQUARE_DEGREES);
      squares[square] = (squares[square] ?? 0) + 1;
    }
    next -= metres;
  }
  return squares;
};

/** What is kept of a route to learn from, small and of one size however long the route is. */
export const outlineOf = (
  {
    seconds,
    segments = [],
    points,
    highwaySeconds = segments.reduce(
      (sum, piece) => sum + (piece.speed >= 80 / 3.6 ? piece.seconds : 0),
      0,
    ),
  },
  { type, isLoaded },
) => {
  const pieces = piecesOf(points);
  const length = pieces.reduce((sum, { metres }) => sum + metres, 0);
  const end = points.at(-1);
  return {
    seconds,
    highwayShare: seconds > 0 ? Math.min(1, highwaySeconds / seconds) : 0,
    metres: length,
    lineMetres: distanceM(points[0], end),
    squares: squaresAlong(pieces, length),
    district: cellOf(end, DISTRICT_DEGREES),
    sunHours: end.lng / 15,
    truck: `${type} ${isLoaded ? "loaded" : "empty"}`,
  };
};
