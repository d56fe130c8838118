import { distanceM } from "@tow/rules";

// A point is [lng, lat].

export const metresBetween = (...points) =>
  distanceM(...points.map(([lng, lat]) => ({ lat, lng })));

export const nearestTo = (target, items, pointOf = (item) => item) => {
  let best = { metres: Infinity };
  for (const item of items) {
    const metres = metresBetween(target, pointOf(item));
    if (metres < best.metres) best = { item, metres };
  }
  return best;
};

const COLUMNS = 1_000_000;

/** The number of the square, `degrees` wide, that holds the point. */
export const cellOf = ([lng, lat], degrees) =>
  Math.floor(lat / degrees) * COLUMNS + Math.floor(lng / degrees);

/** A square and the eight around it. */
export const cellsAround = (cell) =>
  [-COLUMNS, 0, COLUMNS].flatMap((row) => [-1, 0, 1].map((column) => cell + row + column));
