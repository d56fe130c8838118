import assert from "node:assert/strict";
import { mkdir, readdir, readFile, rm, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import { scratchFolder } from "../../../testing/server.js";
import { STREETS_FILE } from "../../streets/kinds.js";
import { mapFolder } from "../../streets/mapFolder.js";
import { GRAPH_FILE } from "../engine.js";
import { importMap } from "../importMap.js";
import { openRoads } from "../roads.js";
import { corner, importWays, toOsmXml, townWays } from "../../../testing/smallMap.js";
import { NEEDS_ENGINE } from "../../../testing/routing.js";

const OLD_TRIP = { stops: [corner(1, 1), corner(6, 6)] };
const NEW_TRIP = { stops: [corner(1000, 1), corner(1003, 1)] };
const town = toOsmXml(townWays());
const lines = town.split("\n");

const BAD_FILES = [
  ["missing.osm.pbf", null, /no such file/],
  ["empty.osm.pbf", "", /it is empty/],
  ["error-page.osm.pbf", "<html>Not found</html>", /damaged or cut short/],
  ["cut.osm", town.slice(0, -300), /damaged or cut short/],
  ["unsorted.osm", [lines[0], ...lines.slice(1, -1).reverse(), "</osm>"].join(""), /not sorted/],
  ["desert.osm", toOsmXml([{ line: OLD_TRIP.stops, tags: { natural: "sand" } }]), /no roads/],
  ["paths.osm", toOsmXml([{ line: OLD_TRIP.stops, tags: { highway: "footway" } }]), /no roads/],
  ["no-nodes.osm", lines.filter((line) => !line.startsWith("<node")).join(""), /not the nodes/],
  [
    "timed-out.osm",
    town.replace("</osm>", "<remark>runtime error: Query timed out</remark></osm>"),
    /incomplete.*Query timed out/,
  ],
  ["town.zip", town, /must end in \.osm\.pbf or \.osm/],
];

describe("importing a map", NEEDS_ENGINE, () => {
  let dataDir;
  const warnings = [];
  const open = () => openRoads({ dataDir, log: { warn: (line) => warnings.push(line) } });
  const mapFiles = async () => {
    const names = await readdir(mapFolder(dataDir));
    return Promise.all(names.map((name) => readFile(path.join(mapFolder(dataDir), name))));
  };
  before(async () => (dataDir = await scratchFolder()));
  after(() => rm(dataDir, { recursive: true }));

  it("is asked for when there is none", async () => {
    await assert.rejects((await open()).route(OLD_TRIP), { status: 503 });
    assert.match(warnings.pop(), /towing map import/);
  });

  it("reports progress and gives roads to route on", async () => {
    const progress = [];
    const result = await importWays(dataDir, townWays(), (line) => progress.push(line));
    assert.deepEqual(result, { routable: true });
    assert.deepEqual(
      [progress[0], progress.at(-1)],
      ["Checking the extract", "Checking the road graph"],
    );
    assert.ok((await (await open()).route(OLD_TRIP)).distanceM > 3000);
  });

  for (const [name, content, reason] of BAD_FILES) {
    it(`refuses ${name} and keeps the old map`, async () => {
      const file = path.join(dataDir, name);
      if (content !== null) await writeFile(file, content);
      const before = [await readdir(dataDir), await mapFiles()];
      await assert.rejects(importMap({ file, dataDir }), ({ message }) => {
        assert.match(message, reason);
        return message.includes(name);
      });
      assert.deepEqual([await readdir(dataDir), await mapFiles()], before);
    });
  }

  it("leaves a running server on its old roads, and the next start on the new", async () => {
    const running = await open();
    await importWays(dataDir, [{ line: NEW_TRIP.stops, tags: { highway: "primary" } }]);
    const restarted = await open();

    // Enough routes to reach worker threads that had not opened the graph yet.
    const routes = await Promise.all(Array.from({ length: 24 }, () => running.route(OLD_TRIP)));
    assert.equal(new Set(routes.map(({ distanceM }) => distanceM)).size, 1);
    await assert.rejects(running.route(NEW_TRIP), { code: "no_route" });
    await assert.rejects(restarted.route(OLD_TRIP), { code: "no_route" });
    assert.ok((await restarted.route(NEW_TRIP)).distanceM > 900);
  });

  it("clears away an import interrupted long ago, and not one that may be running", async () => {
    const [old, recent] = ["map-import-old", "map-import-recent"];
    for (const name of [old, recent]) await mkdir(path.join(dataDir, name));
    await utimes(path.join(dataDir, old), 0, 0);
    await assert.rejects(importMap({ file: "missing.osm", dataDir }));
    const left = (await readdir(dataDir)).filter((name) => name.startsWith("map-import-"));
    assert.deepEqual(left, [recent]);
  });

  it("is asked for again when the graph is damaged", async () => {
    const graph = path.join(mapFolder(dataDir), GRAPH_FILE);
    await rm(graph);
    await writeFile(graph, "not a graph");
    await assert.rejects((await open()).route(NEW_TRIP), { code: "routing_unavailable" });
    assert.match(warnings.pop(), /import it again/);
  });

  it("draws the streets, and routes nothing, where the engine has no build", async (t) => {
    const { arch } = process;
    t.after(() => Object.defineProperty(process, "arch", { value: arch }));
    Object.defineProperty(process, "arch", { value: "riscv64" });
    assert.deepEqual(await importWays(dataDir), { routable: false });
    assert.deepEqual(await readdir(mapFolder(dataDir)), ["places.sqlite", STREETS_FILE]);
    await assert.rejects((await open()).route(OLD_TRIP), { code: "routing_unavailable" });
    assert.match(warnings.pop(), /no build for this platform/);
  });
});
