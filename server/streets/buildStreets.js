import { createHash } from "node:crypto";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { boxAround } from "./boxAround.js";
import { createTileCutter } from "./cutTiles.js";
import { drawnAs, GENERATED_MAP, STREETS_FILE, TILE_EXTENT, TILE_ZOOMS } from "./kinds.js";
import { withNewDatabase } from "./newDatabase.js";
import { seaRings } from "./sea.js";

// Highways and rivers run far out of an extract, so its small streets frame it best.
const FRAMING_KINDS = ["street", "road", "avenue", "highway", "lane"];
const LAND_SAMPLES = 100;

/** Hands the cutter everything that is drawn, and gives the box around the streets. */
const addFeatures = (cutter, features) => {
  const boxes = {};
  const coast = [];
  const roadStarts = [];
  for (const feature of features) {
    const { kind, lines } = feature;
    if (kind === "coast") coast.push(...lines);
    else cutter.add(feature);
    if (!FRAMING_KINDS.includes(kind)) continue;
    boxes[kind] = boxAround(lines, boxes[kind]);
    roadStarts.push(lines[0][0]);
  }
  const box = FRAMING_KINDS.map((kind) => boxes[kind]).find(Boolean);
  if (!box) throw new Error("it has no roads");

  const land = roadStarts.filter((_, at) => at % Math.ceil(roadStarts.length / LAND_SAMPLES) === 0);
  const lines = seaRings({ coast, box, land });
  if (lines.length > 0) cutter.add({ kind: "water", shape: "area", fromZoom: 0, lines });
  return box;
};

/**
 * Cuts an extract's roads, water, parks and names into tiles, in one SQLite file in `folder`. All
 * the work is done here, so that serving a tile is one lookup. The extract must select `drawnAs`.
 */
export const buildStreets = ({ generator, scratch, featuresOf }, folder) =>
  withNewDatabase(path.join(folder, STREETS_FILE), (streets) => {
    const cutter = createTileCutter(scratch);
    const [west, south, east, north] = addFeatures(cutter, featuresOf(drawnAs));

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
    const about = {
      bounds: { west, south, east, north },
      version: hash.digest("hex").slice(0, 12),
      zooms: TILE_ZOOMS,
      extent: TILE_EXTENT,
      fromOpenStreetMap: generator !== GENERATED_MAP,
    };
    streets.prepare("insert into about values (?)").run(JSON.stringify(about));
  });
