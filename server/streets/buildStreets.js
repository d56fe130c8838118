import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { boxAround, createTileCutter } from "./cutTiles.js";
import { gatherFeatures } from "./gatherFeatures.js";
import { GENERATED_MAP, STREETS_FILE, TILE_EXTENT, TILE_ZOOMS } from "./kinds.js";

/** Hands `fill` a new database that is never synced: a failed build is thrown away whole. */
const withNewDatabase = async (file, fill) => {
  fs.rmSync(file, { force: true });
  const db = new Database(file);
  try {
    db.exec("pragma journal_mode = memory; pragma synchronous = off; begin");
    await fill(db);
    db.exec("commit");
  } finally {
    db.close();
  }
};

const writeStreets = async ({ file, scratch, streets }) => {
  const { generator, features } = await gatherFeatures(file, scratch);
  const cutter = createTileCutter(scratch);
  const boxes = {};
  for (const feature of features()) {
    cutter.add(feature);
    boxes[feature.kind] = boxAround(feature.lines, boxes[feature.kind]);
  }
  // Highways and rivers run far out of an extract, so its small streets frame it best.
  const box = boxes.street ?? boxes.road ?? boxes.avenue ?? boxes.highway ?? boxes.lane;
  if (!box) throw new Error("it has no roads");

  streets.exec(`
    create table about (json text);
    create table tile (z integer, x integer, y integer, gzipped blob, primary key (z, x, y))`);
  const addTile = streets.prepare("insert into tile values (?, ?, ?, ?)");
  const hash = createHash("sha256");
  for (const tile of cutter.tiles()) {
    const gzipped = gzipSync(JSON.stringify(tile.features));
    addTile.run(tile.z, tile.x, tile.y, gzipped);
    hash.update(gzipped);
  }
  const [west, south, east, north] = box;
  const about = {
    bounds: { west, south, east, north },
    version: hash.digest("hex").slice(0, 12),
    zooms: TILE_ZOOMS,
    extent: TILE_EXTENT,
    fromOpenStreetMap: generator !== GENERATED_MAP,
  };
  streets.prepare("insert into about values (?)").run(JSON.stringify(about));
};

/**
 * Cuts the roads, water, parks and names of an `.osm.pbf` or OSM XML file into tiles, in one
 * SQLite file in `folder`. All the work is done here, so that serving a tile is one lookup.
 */
export const buildStreets = async ({ file, folder }) => {
  const scratchFile = path.join(folder, "streets-scratch.sqlite");
  try {
    await withNewDatabase(scratchFile, (scratch) =>
      withNewDatabase(path.join(folder, STREETS_FILE), (streets) =>
        writeStreets({ file, scratch, streets }),
      ),
    );
  } finally {
    fs.rmSync(scratchFile, { force: true });
  }
};
