import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import { DAY_MS } from "../http/times.js";
import { buildPlaces } from "../places/build/buildPlaces.js";
import { searchedAs } from "../places/build/searchedAs.js";
import { buildStreets } from "../streets/buildStreets.js";
import { withExtract } from "../streets/extract.js";
import { drawnAs } from "../streets/kinds.js";
import { mapFolder } from "../streets/mapFolder.js";
import { buildGraph } from "./buildGraph.js";
import { findBuilder, GRAPH_FILE } from "./engine.js";

const WORK_PREFIX = "map-import-";

/** An interrupted import leaves its work behind. A recent folder may belong to one still running. */
const removeAbandoned = async (dataDir) => {
  for (const name of await readdir(dataDir)) {
    const folder = path.join(dataDir, name);
    if (name.startsWith(WORK_PREFIX) && (await stat(folder)).mtimeMs < Date.now() - DAY_MS) {
      await rm(folder, { recursive: true, force: true });
    }
  }
};

const checkSource = async (file) => {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new Error("there is no such file");
  if (!/\.(pbf|osm)$/.test(file)) throw new Error("its name must end in .osm.pbf or .osm");
  if (found.size === 0) throw new Error("it is empty");
};

/** Each file is on disk before it replaces the old one, so a crash never leaves half a map. */
const moveInto = async (target, folder) => {
  await mkdir(target, { recursive: true });
  for (const name of await readdir(folder)) {
    const handle = await open(path.join(folder, name), "r+");
    await handle.sync().finally(() => handle.close());
    await rename(path.join(folder, name), path.join(target, name));
  }
};

const buildMap = async ({ builder, file, folder, onProgress }) => {
  await checkSource(file);
  // First, because the graph's builder crashes on some incomplete extracts and accepts others.
  onProgress("Checking the extract");
  await withExtract({ file, folder, selectors: [drawnAs, searchedAs] }, async (extract) => {
    onProgress("Drawing streets");
    await buildStreets(extract, folder);
    onProgress("Listing addresses");
    await buildPlaces(extract, folder);
  });
  if (builder) await buildGraph({ builder, file, folder, onProgress });
};

/**
 * Builds the streets, the addresses and the road graph from an OpenStreetMap extract, and replaces
 * the ones in `dataDir` only when all are sound. `routable` is false where the engine has no build.
 */
export const importMap = async ({ file, dataDir, onProgress = () => {} }) => {
  const builder = findBuilder();
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await removeAbandoned(dataDir);
  const folder = await mkdtemp(path.resolve(dataDir, WORK_PREFIX));
  try {
    await buildMap({ builder, file: path.resolve(file), folder, onProgress }).catch((cause) => {
      const reason = cause.message.replace(/\.$/, "");
      throw new Error(`Cannot import ${file}: ${reason}. The map is unchanged.`, { cause });
    });
    await moveInto(mapFolder(dataDir), folder);
    if (!builder) await rm(path.join(mapFolder(dataDir), GRAPH_FILE), { force: true });
    return { routable: builder !== null };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};
