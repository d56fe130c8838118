import { sumOf } from "../statistics.js";
import { townShareOf } from "./traits.js";

// The usual pace counts as much as this many metres driven in a cell.
const USUAL_PACE_M = 100;
// Beyond this, older drives fade.
const REMEMBERED_M = 5000;

/** Adds the time that trucks took in each cell, from `[slot, seconds, metres]` rows. */
export const addRoadTimes = ({ cellSeconds, cellMetres }, rows) => {
  for (const [slot, seconds, metres] of rows) {
    const kept = Math.min(1, REMEMBERED_M / (cellMetres[slot] + metres));
    cellSeconds[slot] = (cellSeconds[slot] + seconds) * kept;
    cellMetres[slot] = (cellMetres[slot] + metres) * kept;
  }
};

/** How much slower than is usual for the company its trucks have been on a route's roads, as a log. */
export const measuredSlowness = ({ cellSeconds, cellMetres, usualSlowness }, outline) => {
  const factor = Math.exp(usualSlowness * townShareOf(outline));
  const extraSeconds = sumOf(outline.cells, ([slot, seconds, metres]) => {
    if (metres === 0) return 0;
    const usualPace = (factor * seconds) / metres;
    const pace = (cellSeconds[slot] + USUAL_PACE_M * usualPace) / (cellMetres[slot] + USUAL_PACE_M);
    return (pace - usualPace) * metres;
  });
  return Math.log(Math.max(0.1, 1 + extraSeconds / (factor * outline.seconds)));
};
