import { gap } from "./shapes.js";

const NUMBERS_A_DOOR = 3;

/** Each is put at the door nearest to its `spot`. */
export const LANDMARKS = [
  ["yard", "Towing yard", 12, [-1750, 200]],
  ["breakdown", "Market Hall", 35, [400, 300]],
  ["breakdown", "Central Station", 58, [300, -620]],
  ["breakdown", "County Hospital", 81, [-450, 1250]],
  ["breakdown", "Eastgate Mall", 104, [1500, 950]],
  ["breakdown", "High School", 27, [-1550, -1200]],
  ["garage", "Ortega's Garage", 150, [1900, -820]],
  ["garage", "Southbank Motors", 73, [-480, -850]],
  ["garage", "City Auto Body", 96, [1420, 250]],
].map(([role, name, number, spot]) => ({ role, name, number, spot }));

/** The houses along the town's small streets: `{street, number, point, landmark?}`. */
export const layDoors = (roads) => {
  const doors = roads
    .filter((road) => road.highway === "residential")
    .flatMap(({ name, line }) => line.slice(1, -1).map((point) => ({ street: name, point })));
  for (const landmark of LANDMARKS) {
    const away = ({ point }) => gap(point, landmark.spot);
    doors.reduce((a, b) => (away(a) <= away(b) ? a : b)).landmark = landmark;
  }
  return [...new Set(doors.map(({ street }) => street))].flatMap((street) => {
    const row = doors.filter((door) => door.street === street);
    // A street is numbered outward from its landmark, so that the landmark keeps its number.
    const from = Math.max(
      0,
      row.findIndex(({ landmark }) => landmark),
    );
    const numberAt = (at) => (row[from].landmark?.number ?? 1) + (at - from) * NUMBERS_A_DOOR;
    return row
      .map((door, at) => ({ ...door, number: door.landmark?.number ?? numberAt(at) }))
      .filter(({ number }) => number > 0);
  });
};
