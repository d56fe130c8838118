import { middleOf } from "../../streets/boxAround.js";
import { cellOf, cellsAround, nearestTo } from "./points.js";

// Pieces of one name are one street across a gap of up to 300 to 600 m.
const CELL_DEGREES = 0.003;

/** Splits the pieces that share a name into the streets that they make. */
export const separateStreets = (pieces) => {
  const cellsOf = (piece) => piece.points.map((point) => cellOf(point, CELL_DEGREES));
  const waiting = new Map();
  for (const piece of pieces) {
    for (const cell of new Set(cellsOf(piece))) {
      if (!waiting.has(cell)) waiting.set(cell, []);
      waiting.get(cell).push(piece);
    }
  }
  const streets = [];
  for (const [first] of waiting.values()) {
    const street = new Set([first]);
    for (const piece of street) {
      for (const cell of [...new Set(cellsOf(piece))].flatMap(cellsAround)) {
        for (const neighbour of waiting.get(cell) ?? []) street.add(neighbour);
        waiting.delete(cell);
      }
    }
    streets.push([...street]);
  }
  return streets;
};

/** A street's name, other names, weight and middle. Its pieces may all be house numbers. */
export const describeStreet = (pieces) => {
  const roads = pieces.filter(({ number }) => !number);
  const own = roads.length > 0 ? roads : pieces;
  const { name, weight = 0 } = own.reduce((a, b) => (b.weight > a.weight ? b : a));
  const points = own.flatMap((piece) => piece.points);
  const aliases = [...new Set(own.map((piece) => piece.aliases))].join(" ").trim();
  return { name, aliases, weight, point: nearestTo(middleOf([points]), points).item };
};
