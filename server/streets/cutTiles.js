import GeoJSONVT from "geojson-vt";
import { boxAround, middleOf } from "./boxAround.js";
import { joinLines } from "./joinLines.js";
import { TILE_EXTENT, TILE_ZOOMS } from "./kinds.js";

const FEATURES_AT_ONCE = 10_000;
const LARGE_PARK_DEGREES = 0.004;
const SMALLEST_AREA_OF_A_TILE = 1 / 100;

const showsAt = (zoom, { shape, fromZoom, lines }) => {
  if (zoom < fromZoom) return false;
  if (shape !== "area") return true;
  const [west, south, east, north] = boxAround(lines);
  return Math.max(east - west, north - south) > (360 / 2 ** zoom) * SMALLEST_AREA_OF_A_TILE;
};

/** A park's name, at its middle. It cannot be placed later, when tiles have cut the park up. */
const parkNameOf = ({ name, lines }) => {
  const [west, south, east, north] = boxAround(lines);
  const fromZoom = Math.max(east - west, north - south) > LARGE_PARK_DEGREES ? 12 : 14;
  return { kind: "parkName", shape: "point", fromZoom, name, lines: [[middleOf(lines)]] };
};

const GEOMETRIES = {
  point: ([points]) => ({ type: "MultiPoint", coordinates: points }),
  line: (lines) => ({ type: "MultiLineString", coordinates: lines }),
  // As one polygon, rings that lie outside the first would be lost. The browser works out holes.
  area: (rings) => ({ type: "MultiPolygon", coordinates: rings.map((ring) => [ring]) }),
};

const asGeoJson = ({ kind, name, shape, lines }) => ({
  type: "Feature",
  properties: { kind, name, shape },
  geometry: GEOMETRIES[shape](lines),
});

const piecesAt = function* (zoom, features) {
  const index = new GeoJSONVT(
    { type: "FeatureCollection", features: features.map(asGeoJson) },
    { maxZoom: zoom + 1, indexMaxZoom: zoom, indexMaxPoints: 0, extent: TILE_EXTENT, tolerance: 2 },
  );
  for (const { z, x, y } of index.tileCoords.filter((tile) => tile.z === zoom)) {
    const pieces = index.getTile(z, x, y).features.map(({ tags, geometry }) => ({
      ...tags,
      lines: tags.shape === "point" ? [geometry] : geometry,
    }));
    if (pieces.length > 0) yield [z, x, y, JSON.stringify(pieces)];
  }
};

/** One feature for each street, however many ways it came in. Each line is flat: [x, y, x, y...]. */
const tileOf = (pieces) => {
  const streets = new Map();
  for (const { kind, name, lines } of pieces.filter(({ shape }) => shape === "line")) {
    const key = JSON.stringify([kind, name]);
    if (!streets.has(key)) streets.set(key, { kind, name, lines: [] });
    streets.get(key).lines.push(...lines);
  }
  return [
    ...pieces.filter(({ shape }) => shape !== "line"),
    ...[...streets.values()].map((street) => ({ ...street, lines: joinLines(street.lines) })),
  ].map(({ kind, name, lines }) => ({ kind, name, lines: lines.map((line) => line.flat()) }));
};

/** Takes features one by one, a batch in memory at a time, and then yields every tile they touch. */
export const createTileCutter = (scratch) => {
  scratch.exec("create table piece (z, x, y, json); create index piece_tile on piece (z, x, y)");
  const addPieces = scratch.prepare("insert into piece values (?, ?, ?, ?)");
  const piecesIn = scratch.prepare("select json from piece where (z, x, y) = (?, ?, ?)").pluck();
  const batch = [];

  const cutBatch = () => {
    const features = batch.splice(0);
    for (const zoom of TILE_ZOOMS) {
      const shown = features.filter((feature) => showsAt(zoom, feature));
      for (const row of piecesAt(zoom, shown)) addPieces.run(row);
    }
  };

  return {
    add: (feature) => {
      if (feature.kind === "park" && feature.name) batch.push(parkNameOf(feature));
      if (batch.push(feature) >= FEATURES_AT_ONCE) cutBatch();
    },
    *tiles() {
      cutBatch();
      for (const [z, x, y] of scratch.prepare("select distinct z, x, y from piece").raw().all()) {
        yield {
          z,
          x,
          y,
          features: tileOf(piecesIn.all(z, x, y).flatMap((json) => JSON.parse(json))),
        };
      }
    },
  };
};
