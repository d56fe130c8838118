import { spawnSync } from "node:child_process";
import { openSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

export const GRAPH_FILE = "roads.tar";

const PACKAGE = "@valhallajs/valhallajs";

// valhalla.json is the output of valhalla_build_config for the pinned version, less its paths.
const DEFAULTS = JSON.parse(readFileSync(new URL("valhalla.json", import.meta.url), "utf8"));

// Once an Actor is garbage-collected, the next one can answer from its graph.
const everyActor = [];

export const engineConfig = (paths) => ({
  ...DEFAULTS,
  mjolnir: { ...DEFAULTS.mjolnir, ...paths },
});

/** The graph builder's path, or null where the engine has no build that runs on this platform. */
export const findBuilder = () => {
  const folder = path.dirname(createRequire(import.meta.url).resolve(PACKAGE));
  const builder = path.join(folder, process.platform, process.arch, "valhalla_build_tiles");
  return spawnSync(builder, ["--version"]).status === 0 ? builder : null;
};

/** Some point on a road that trucks may use, looked for from the corners of the graph's tiles. */
const findRoad = async (actor) => {
  const { bbox } = await actor.status({ verbose: true });
  const corners = (bbox?.features ?? []).flatMap(({ geometry }) => geometry.coordinates.flat());
  for (const [lon, lat] of corners) {
    const locations = [{ lat, lon, minimum_reachability: 0 }];
    const [{ edges }] = await actor.locate({ locations, costing: "truck" });
    if (edges?.length) return { lat: edges[0].correlated_lat, lon: edges[0].correlated_lon };
  }
  return null;
};

/** Opens the graph in `folder` and routes once, since a broken graph only ever says "off the map". */
export const openEngine = async (folder) => {
  // Each worker thread opens the graph by itself, at any time. Going through a descriptor that
  // stays open gives them all this graph, also after an import has replaced the file.
  const graph = `/dev/fd/${openSync(path.join(folder, GRAPH_FILE), "r")}`;
  const { Actor } = await import(PACKAGE);
  const actor = new Actor(engineConfig({ tile_extract: graph }));
  everyActor.push(actor);

  const road = await findRoad(actor);
  if (!road) throw new Error("it has no roads that a truck can use");
  await actor.route({ locations: [road, road], costing: "truck" });
  return actor;
};
