import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { deflateSync } from "node:zlib";
import { mapFolder } from "../mapFolder.js";
import { scratchFolder, startTestServer } from "../../../testing/server.js";
import { buildStreets } from "../buildStreets.js";
import { STREETS_FILE } from "../kinds.js";
import { readOsm } from "../readOsm.js";

// Everything here lies in this one tile.
const TILE = "/map/tiles/14/8192/8191";

const node = (id, lat, lon) => `<node id="${id}" lat="${lat / 1000}" lon="${lon / 1000}"/>`;
const tags = (pairs) =>
  Object.entries(pairs)
    .map(([k, v]) => `<tag k="${k}" v="${v}"/>`)
    .join("");
const way = (id, refs, pairs = {}) =>
  `<way id="${id}">${refs.map((ref) => `<nd ref="${ref}"/>`).join("")}${tags(pairs)}</way>`;

const STREET = { highway: "residential", name: "Rua &lt;São&gt; João" };
const VILLAGE = `<osm>
  ${node(1, 2, 2)}${node(2, 5, 3)}${node(3, 6, 9)}${node(4, 10, 10)}${node(5, 10, 15)}${node(6, 15, 15)}
  ${way(1, [1, 2], STREET)}${way(2, [999, 3, 2], STREET)}${way(3, [1, 3], { highway: "footway" })}
  ${way(4, [4, 5, 6])}${way(5, [4, 6])}${way(6, [3, 4, 5], { leisure: "park" })}
  <relation id="1"><member type="way" ref="4"/><member type="way" ref="5"/>${tags({ natural: "water" })}</relation>
</osm>`;

const build = (xml) => async (dataDir) => {
  const file = path.join(dataDir, "map.osm");
  fs.writeFileSync(file, xml);
  fs.mkdirSync(mapFolder(dataDir));
  await buildStreets({ file, folder: mapFolder(dataDir) });
};

const serve = async (t, prepare) => {
  const server = await startTestServer({ prepare });
  t.after(server.close);
  return server;
};

const scratch = async (t) => {
  const folder = await scratchFolder();
  t.after(() => fs.rmSync(folder, { recursive: true }));
  return folder;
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

test("refuses XML that has no roads or is cut short", async (t) => {
  await assert.rejects(build(`<osm>${node(1, 2, 2)}</osm>`)(await scratch(t)), /no roads/);
  await assert.rejects(build(VILLAGE.slice(0, -20))(await scratch(t)), /unclosed tag/);
});

const varint = (value) => (value < 128 ? [value] : [(value % 128) + 128, ...varint(value >> 7)]);
const field = (number, bytes) => [number * 8 + 2, ...varint(bytes.length), ...bytes];

const pbfBlock = (type, content) => {
  const packed = deflateSync(Buffer.from(content), { level: 0 });
  const blob = [16, ...varint(content.length), ...field(3, packed)];
  const header = [...field(1, Buffer.from(type)), 24, ...varint(blob.length)];
  return [0, 0, 0, header.length, ...header, ...blob];
};

/** A block of `count` dense nodes, numbered from `first`. */
const pbfNodes = (first, count) => {
  const steps = Array(count - 1).fill(2);
  const dense = [1, 8, 9].flatMap((number) => field(number, [...varint(first * 2), ...steps]));
  return pbfBlock("OSMData", [...field(1, field(1, [])), ...field(2, field(2, dense))]);
};

test("reads a PBF file block by block, and refuses one that is cut short", async (t) => {
  const file = path.join(await scratch(t), "map.osm.pbf");
  const header = pbfBlock("OSMHeader", field(4, Buffer.from("DenseNodes")));
  const bytes = Buffer.from([
    ...header,
    ...pbfNodes(1, 2),
    ...pbfNodes(3, 6000),
    ...pbfNodes(6003, 100),
  ]);
  fs.writeFileSync(file, bytes);
  const ids = [];
  await readOsm(file, ({ id }) => ids.push(id));
  assert.deepEqual(
    ids,
    Array.from({ length: 6102 }, (_, index) => index + 1),
  );

  for (const bad of [bytes.subarray(0, -5), "<html>Not found</html>"]) {
    fs.writeFileSync(file, bad);
    await assert.rejects(
      readOsm(file, () => {}),
      /cut short or is not a PBF/,
    );
  }
});
