import { degreesEast, placeBetween } from "@tow/rules";

/** Places share this many slots, so what a company has learned has one size on any map. */
export const SLOTS = 2 ** 18;

const CELL_DEGREES = 0.001;
const PIECE_M = 40;
const MOST_PIECES = 500;

/** The slot for a list of whole numbers. Stored lessons depend on it. */
export const slotOf = (...numbers) => {
  let hash = 0;
  for (const number of numbers) {
    hash = Math.imul(hash ^ number, 0x9e3779b1) + 1;
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) % SLOTS;
};

/** Shares a value between the two whole numbers around it, so that nothing jumps at a boundary. */
export const around = (value) => {
  const below = Math.floor(value);
  return [
    [below, 1 - (value - below)],
    [below + 1, value - below],
  ];
};

export const squareOf = ({ lat, lng }, degrees) => [
  Math.floor(lat / degrees),
  Math.floor(lng / degrees),
];

/** The compass direction from one place to another, from 0 to 1 for a whole turn. */
export const directionOf = (from, to) => {
  const east = degreesEast(from, to) * Math.cos((from.lat * Math.PI) / 180);
  return (Math.atan2(east, to.lat - from.lat) / (2 * Math.PI) + 1) % 1;
};

/** The slot for about 100 m of road, driven in one of four directions. */
export const cellOf = (place, direction) =>
  slotOf(...squareOf(place, CELL_DEGREES), Math.round(direction * 4) % 4);

/** Calls `visit(place, share)` at even steps along a straight line. */
export const walk = ({ from, to, metres }, visit) => {
  const steps = Math.min(MOST_PIECES, Math.max(1, Math.ceil(metres / PIECE_M)));
  for (let step = 0.5; step < steps; step++) {
    visit(placeBetween(from, to, step / steps), 1 / steps);
  }
};

/** Adds up seconds and metres by key. `rows(most)` gives the slowest, as `[key, seconds, metres]`. */
export const createTally = () => {
  const rows = new Map();
  const tenths = (value) => Math.round(value * 10) / 10;
  return {
    add: (key, seconds, metres = 0) => {
      const row = rows.get(key) ?? rows.set(key, [key, 0, 0]).get(key);
      row[1] += seconds;
      row[2] += metres;
    },
    rows: (most) =>
      [...rows.values()]
        .sort((a, b) => b[1] - a[1])
        .slice(0, most)
        .map(([key, seconds, metres]) => [key, tenths(seconds), tenths(metres)]),
  };
};
