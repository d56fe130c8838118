import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { mapFolder } from "../mapFolder.js";
import { startTestServer } from "../../../testing/server.js";
import { buildStreets } from "../buildStreets.js";
import { withExtract } from "../extract.js";
import { drawnAs, STREETS_FILE } from "../kinds.js";
import { node, tags, way } from "./osmXml.js";

// Everything here lies in this one tile.
const TILE = "/map/tiles/14/8192/8191";

const STREET = { highway: "residential", name: "Rua &lt;São&gt; João" };
const VILLAGE = `<osm>
  ${node(1, 2, 2)}${node(2, 5, 3)}${node(3, 6, 9)}${node(4, 10, 10)}${node(5, 10, 15)}${node(6, 15, 15)}
  ${way(1, [1, 2], STREET)}${way(2, [3, 2], STREET)}${way(3, [1, 3], { highway: "footway" })}
  ${way(4, [4, 5, 6])}${way(5, [4, 6])}${way(6, [3, 4, 5], { leisure: "park" })}
  <relation id="1"><member type="way" ref="4"/><member type="way" ref="5"/>${tags({ natural: "water" })}</relation>
</osm>`;

const build = (xml) => async (dataDir) => {
  const file = path.join(dataDir, "map.osm");
  fs.writeFileSync(file, xml);
  fs.mkdirSync(mapFolder(dataDir));
  const folder = mapFolder(dataDir);
  await withExtract({ file, folder, selectors: [drawnAs] }, (read) => buildStreets(read, folder));
};

const serve = async (t, prepare) => {
  const server = await startTestServer({ prepare });
  t.after(server.close);
  return server;
};

test("serves whole streets and lakes to anyone, without paths or broken outlines", async (t) => {
  const { anyone, dataDir } = await serve(t, build(VILLAGE));
  const about = await anyone.get("/map/about");
  assert.deepEqual(about.bounds, { west: 0.002, south: 0.002, east: 0.009, north: 0.006 });
  assert.equal(about.fromOpenStreetMap, true);
  assert.deepEqual(fs.readdirSync(mapFolder(dataDir)), [STREETS_FILE]);

  const features = await anyone.get(TILE);
  assert.deepEqual(
    features.map(({ kind, name, lines }) => [kind, name, lines.map((line) => line.length / 2)]),
    [
      ["water", undefined, [4]],
      ["street", "Rua <São> João", [3]],
    ],
  );
  assert.deepEqual(await anyone.get(TILE, undefined, { "accept-encoding": "identity" }), features);
});

test("a tile may be cached only under the map's own version", async (t) => {
  const { anyone } = await serve(t, build(VILLAGE));
  const cachingOf = async (version) =>
    (await anyone.send("GET", `${TILE}?version=${version}`)).headers.get("cache-control");
  assert.match(await cachingOf((await anyone.get("/map/about")).version), /immutable/);
  assert.equal(await cachingOf("older"), "no-cache");
  assert.deepEqual(await anyone.get("/map/tiles/14/1/1"), []);
  assert.equal((await anyone.send("GET", "/map/tiles/14/one/1")).status, 400);
});

const damage = (dataDir) => {
  fs.mkdirSync(mapFolder(dataDir));
  fs.writeFileSync(path.join(mapFolder(dataDir), STREETS_FILE), "not a database");
};

for (const [what, prepare] of [["no map"], ["a damaged map", damage]]) {
  test(`with ${what}, the server runs and has no streets`, async (t) => {
    const { anyone } = await serve(t, prepare);
    assert.deepEqual(await anyone.get("/map/about"), { bounds: null });
    assert.deepEqual(await anyone.get(TILE), []);
  });
}

test("the sea is drawn as water, on the side of the coast that has no streets", async (t) => {
  const coast = `${node(7, 0, 18)}${node(8, 21, 18)}${way(7, [7, 8], { natural: "coastline" })}`;
  const { anyone } = await serve(t, build(VILLAGE.replace("</osm>", `${coast}</osm>`)));
  const kindsIn = async (x) =>
    (await anyone.get(`/map/tiles/14/${x}/8191`)).map(({ kind }) => kind);
  assert.deepEqual([await kindsIn(8191), await kindsIn(8193)], [[], ["water"]]);
});
