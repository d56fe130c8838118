import Flatbush from "flatbush";
import { nearestTo } from "./points.js";

const REACH_M = { district: 2000, town: 20_000 };

const nearestFinder = (areas, reachM) => {
  if (areas.length === 0) return () => undefined;
  const index = new Flatbush(areas.length);
  for (const { point } of areas) index.add(...point);
  index.finish();
  return (point) => {
    // The index takes degrees for distances, so metres choose among its best few.
    const near = index.neighbors(...point, 4).map((at) => areas[at]);
    const { item, metres } = nearestTo(point, near, (area) => area.point);
    return metres <= reachM ? item.name : undefined;
  };
};

/** From `{name, level, point}` each, a function that names a point's nearest district and town. */
export const createAreaFinder = (areas) => {
  const finders = Object.entries(REACH_M).map(([level, reachM]) =>
    nearestFinder(
      areas.filter((area) => area.level === level),
      reachM,
    ),
  );
  return (point) => finders.map((find) => find(point)).filter(Boolean);
};
