import { around, directionOf, slotOf, squareOf } from "./grid.js";
import { townShareOf } from "./traits.js";

/** As for the shared traits: how far each kind is expected to move a time. */
const SPREAD = { road: 0.35, square: 0.3, exit: 0.1, district: 0.07, stop: 0.05, pair: 0.13 };

// Keeps the slots of each kind apart.
const [EXIT, DISTRICT, STOP, PAIR] = [-3, -4, -5, -6];

/** The four grid points around a place, each as `[[row, column], nearness]`. */
const pointsAround = ({ lat, lng }, degrees) =>
  around(lat / degrees).flatMap(([row, nearRow]) =>
    around(lng / degrees).map(([column, nearColumn]) => [[row, column], nearRow * nearColumn]),
  );

/** Where a trip begins and ends says how drivers really leave, arrive and go between the two. */
const traitsOfEnds = (outline) => {
  const [from, to] = outline.ends;
  const direction = directionOf(from, to);
  const town = townShareOf(outline);
  // Time lost at one end is a smaller share of a longer trip.
  const end = (town * 300) / (outline.seconds + 60);
  const traits = [
    [
      slotOf(DISTRICT, ...squareOf(from, 0.004), Math.round(direction * 8) % 8),
      end * SPREAD.district,
    ],
    [slotOf(STOP, ...squareOf(to, 0.001)), end * SPREAD.stop],
  ];
  for (const [point, near] of pointsAround(from, 0.0015)) {
    for (const [way, along] of around(direction * 4)) {
      traits.push([slotOf(EXIT, ...point, way % 4), end * near * along * SPREAD.exit]);
    }
  }
  for (const [start, nearStart] of pointsAround(from, 0.01)) {
    for (const [stop, nearStop] of pointsAround(to, 0.01)) {
      traits.push([slotOf(PAIR, ...start, ...stop), town * nearStart * nearStop * SPREAD.pair]);
    }
  }
  return traits;
};

/** What a trip has in common with others in the same places, as `[slot, amount]` pairs. */
export const placeTraits = (outline) => [
  // By the root, so that a road weighs the same however many pieces the map draws it in.
  ...outline.roads.map(([slot, seconds]) => [
    slot,
    (SPREAD.road * Math.sqrt(10 * seconds)) / outline.seconds,
  ]),
  ...outline.squares.map(([slot, seconds]) => [slot, (SPREAD.square * seconds) / outline.seconds]),
  ...(outline.ends ? traitsOfEnds(outline) : []),
];
