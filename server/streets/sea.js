import { joinLines } from "./joinLines.js";
import { isInRings } from "./rings.js";

// About 5 km of sea is drawn beyond the last street.
const MARGIN_DEGREES = 0.05;

/**
 * The sea around the streets in `box`, as rings to fill by the even-odd rule. OpenStreetMap has
 * no sea, only its coast, and an extract has only pieces of that. Each piece is closed along a
 * frame around the streets, and of the two sides that result, the one with `land` on it is dry.
 */
export const seaRings = ({ coast, box, land }) => {
  if (coast.length === 0) return [];
  const frame = box.map((side, at) => side + (at < 2 ? -MARGIN_DEGREES : MARGIN_DEGREES));
  const [west, south, east, north] = frame;
  // Side `n` of the frame ends at corner `n`.
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  const inFrame = (point) =>
    point.map((value, axis) => Math.max(frame[axis], Math.min(value, frame[axis + 2])));

  const exitFrom = (point) => {
    const gaps = frame.map((edge, side) => Math.abs(point[side % 2] - edge));
    const side = gaps.indexOf(Math.min(...gaps));
    return { side, point: point.with(side % 2, frame[side]) };
  };

  const closed = (line) => {
    if (String(line[0]) === String(line.at(-1))) return line;
    const [start, end] = [line[0], line.at(-1)].map(exitFrom);
    const around = [];
    for (let side = end.side; side !== start.side; side = (side + 1) % 4)
      around.push(corners[side]);
    return [...line, end.point, ...around, start.point, line[0]];
  };

  const rings = joinLines(coast).map((line) => closed(line.map(inFrame)));
  const holdsTheLand = land.filter((point) => isInRings(rings, point)).length > land.length / 2;
  return holdsTheLand ? [[...corners, corners[0]], ...rings] : rings;
};
