import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { readdir, rm } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import { engineConfig, GRAPH_FILE, openEngine } from "./engine.js";

/** Lines of the builder's log, and what each means to the operator. */
const STAGES = [
  ["Parsing ways", "Reading roads"],
  ["Parsing relations", "Reading turn restrictions"],
  ["Parsing nodes", "Reading junctions"],
  ["Creating graph edges", "Building the road graph"],
  ["Enhancing local graph", "Working out speeds and turns"],
  ["HierarchyBuilder", "Linking main roads"],
  ["Validating, finishing", "Checking the road graph"],
];

const runBuilder = async ({ builder, file, tiles, onProgress }) => {
  const config = { ...engineConfig({ tile_dir: tiles }), logging: { type: "std_out" } };
  // Not through the package's own command, which exits with 0 when the builder aborts.
  const child = spawn(builder, ["--inline-config", JSON.stringify(config), file]);

  const stages = [...STAGES];
  let foundNoRoads = false;
  createInterface({ input: child.stdout }).on("line", (line) => {
    foundNoRoads ||= line.includes("Finished with 0 routable ways");
    if (stages.length > 0 && line.includes(stages[0][0])) onProgress(stages.shift()[1]);
  });
  const [complaint, [code, signal]] = await Promise.all([text(child.stderr), once(child, "close")]);

  if (foundNoRoads) throw new Error("it has no roads");
  if (code === 0) return;
  const reason = complaint.trim().split("\n").at(-1).replace("what():", "").trim();
  if (/unsorted/i.test(reason)) throw new Error("it is not sorted; `osmium sort` puts that right");
  if (/PBF|XML/.test(reason)) throw new Error(`it is damaged or cut short (${reason})`);
  throw new Error(`the graph builder stopped (${reason || signal || `exit code ${code}`})`);
};

/** Writes the road graph into `folder` as one file, which the engine maps into memory. */
export const buildGraph = async ({ builder, file, folder, onProgress }) => {
  const tiles = path.join(folder, "tiles");
  await runBuilder({ builder, file, tiles, onProgress });
  const archive = ["--format=ustar", "-cf", path.join(folder, GRAPH_FILE)];
  await promisify(execFile)("tar", [...archive, ...(await readdir(tiles))], { cwd: tiles });
  await rm(tiles, { recursive: true });
  await openEngine(folder);
};
