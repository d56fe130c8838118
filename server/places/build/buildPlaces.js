import { middleOf } from "../../streets/boxAround.js";
import { withNewDatabase } from "../../streets/newDatabase.js";
import { PLACES_SCHEMA, POST_PREFIX, placesFileIn } from "../placesFile.js";
import { streetKey } from "../words.js";
import { createAreaFinder } from "./areas.js";
import { createRoadPoints } from "./roadPoints.js";
import { searchedAs } from "./searchedAs.js";
import { describeStreet, separateStreets } from "./streets.js";

/** Sorts the extract's features. Roads and house numbers go by their street's name, on disk. */
const sortFeatures = ({ scratch, featuresOf }) => {
  scratch.exec("create table streetPiece (key, json); create index byKey on streetPiece (key)");
  const insert = scratch.prepare("insert into streetPiece values (?, ?)");
  const addPiece = (piece) => insert.run(streetKey(piece.name), JSON.stringify(piece));
  const [places, posts, roundabouts] = [[], [], []];
  for (const { road, address, place, post, lines } of featuresOf(searchedAs)) {
    const point = middleOf(lines);
    if (road?.isRoundabout) roundabouts.push(...lines);
    if (road?.name) addPiece({ ...road, points: lines.flat() });
    if (address?.number)
      addPiece({ name: address.street, number: address.number, points: [point] });
    if (post) posts.push({ ...post, point });
    if (place) places.push({ ...place, address, point });
  }
  const keys = scratch.prepare("select distinct key from streetPiece").pluck().all();
  const piecesOf = scratch.prepare("select json from streetPiece where key = ?").pluck();
  const streets = function* () {
    for (const key of keys)
      yield* separateStreets(piecesOf.all(key).map((json) => JSON.parse(json)));
  };
  return { streets, places, posts, roundabouts };
};

const createWriter = (db, areasAt) => {
  db.exec(PLACES_SCHEMA);
  const inserter = (table, columns) => {
    const insert = db.prepare(`insert into ${table} values (${columns}, :area, :lng, :lat)`);
    return ({ point: [lng, lat], ...row }) => {
      const [area = null] = areasAt([lng, lat]);
      return insert.run({ area, ...row, lng, lat }).lastInsertRowid;
    };
  };
  return {
    place: inserter("place", "null, :kind, :name, :aliases, :detail, :context, :weight"),
    address: inserter("address", ":street, :number"),
    crossing: inserter("crossing", ":street, :other"),
  };
};

/**
 * Lists an extract's streets, house numbers, crossings and named places in one SQLite file in
 * `folder`. The extract must select `searchedAs`.
 */
export const buildPlaces = (extract, folder) =>
  withNewDatabase(placesFileIn(folder), (db) => {
    const { streets, places, posts, roundabouts } = sortFeatures(extract);
    const areasAt = createAreaFinder(places.filter(({ level }) => level));
    const roadPoints = createRoadPoints(extract.scratch, roundabouts);
    const write = createWriter(db, areasAt);
    const contextOf = (points) => [...new Set(points.flatMap(areasAt))].join(" ");

    const streetNames = new Map();
    for (const pieces of streets()) {
      const about = describeStreet(pieces);
      const context = contextOf([about.point, ...pieces.map(({ points }) => points[0])]);
      const street = write.place({ ...about, kind: "street", detail: null, context });
      streetNames.set(street, about.name);
      for (const { number, points } of pieces) {
        if (!number) roadPoints.add(street, points);
        for (const each of number?.split(/[;,]/) ?? []) {
          write.address({ street, number: each.trim(), point: points[0] });
        }
      }
    }
    for (const crossing of roadPoints.crossings()) write.crossing(crossing);
    for (const { distance, point } of posts) {
      const street = roadPoints.streetBeside(point);
      if (street) write.address({ street, number: POST_PREFIX + distance, point });
    }

    for (const { address, level, ...place } of places) {
      const street = address?.street ?? streetNames.get(roadPoints.streetBeside(place.point));
      const detail = level ? null : (street ?? null);
      const context = [address?.number, detail, contextOf([place.point])].join(" ");
      // A district is in its town, and a town is in nothing.
      const own = level && { area: level === "town" ? null : (areasAt(place.point)[1] ?? null) };
      write.place({ ...place, kind: "place", detail, context, ...own });
    }
  });
