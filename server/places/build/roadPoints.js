import { joinLines } from "../../streets/joinLines.js";
import { cellOf, cellsAround, metresBetween, nearestTo } from "./points.js";

const CELL_DEGREES = 0.001;
const BESIDE_M = 100;
// Divided roads meet at up to four points, which are one crossing to whoever calls.
const ONE_CROSSING_M = 200;

/**
 * Holds every point of every street, to find where streets cross and which is beside a place.
 * Streets that meet at one of the `roundabouts` share no point, but count as crossing there.
 */
export const createRoadPoints = (scratch, roundabouts) => {
  scratch.exec(`
    create table roadPoint (cell integer, lng real, lat real, street integer,
      primary key (cell, lng, lat, street)) without rowid`);
  const insert = scratch.prepare("insert or ignore into roadPoint values (?, ?, ?, ?)");
  const pointsIn = scratch.prepare("select lng, lat, street from roadPoint where cell = ?").raw();
  const hubs = new Map(
    joinLines(roundabouts).flatMap((ring) => ring.map((point) => [String(point), ring[0]])),
  );

  return {
    add: (street, points) => {
      for (const point of points.map((own) => hubs.get(String(own)) ?? own)) {
        insert.run(cellOf(point, CELL_DEGREES), ...point, street);
      }
    },

    streetBeside: (point) => {
      const near = cellsAround(cellOf(point, CELL_DEGREES)).flatMap((cell) => pointsIn.all(cell));
      const { item, metres } = nearestTo(point, near);
      return metres <= BESIDE_M ? item[2] : undefined;
    },

    /** Yields `{street, other, point}`, each pair both ways round. */
    *crossings() {
      const meetings = scratch.prepare(`
        select a.street, b.street as other, json_group_array(json_array(lng, lat)) as points
        from roadPoint a join roadPoint b using (cell, lng, lat)
        where a.street != b.street group by a.street, b.street`);
      for (const { street, other, points } of meetings.iterate()) {
        const kept = [];
        for (const point of JSON.parse(points)) {
          if (kept.some((earlier) => metresBetween(earlier, point) < ONE_CROSSING_M)) continue;
          kept.push(point);
          yield { street, other, point };
        }
      }
    },
  };
};
