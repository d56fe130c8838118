import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { deflateSync } from "node:zlib";
import { scratchFolder } from "../../../testing/server.js";
import { withExtract } from "../extract.js";
import { drawnAs } from "../kinds.js";
import { node, way } from "./osmXml.js";

const folder = await scratchFolder();
after(() => fs.rmSync(folder, { recursive: true }));

/** Resolves to the number of points in each road. */
const read = async (name, content) => {
  const file = path.join(folder, name);
  fs.writeFileSync(file, content);
  let roads;
  await withExtract({ file, folder, selectors: [drawnAs] }, ({ featuresOf }) => {
    roads = [...featuresOf(drawnAs)].map(({ lines }) => lines[0].length);
  });
  return roads;
};

const numbers = (first, count) => Array.from({ length: count }, (_, index) => first + index);
const nodes = (count) =>
  numbers(1, count)
    .map((id) => node(id, id, 1))
    .join("");
const road = (id, refs) => way(id, refs, { highway: "road" });
const osm = (...parts) => `<osm>${parts.join("")}</osm>`;
const WHOLE = nodes(20) + road(1, numbers(1, 20));

test("a road that the extract's border cuts is kept as far as it goes", async () => {
  assert.deepEqual(await read("border.osm", osm(nodes(19), road(1, numbers(1, 20)))), [19]);
});

test("a remark that is no error does no harm", async () => {
  const remark = "<remark>runtime remark: Timeout is 180</remark>";
  assert.deepEqual(await read("remark.osm", osm(remark, WHOLE)), [20]);
});

const INCOMPLETE = [
  ["no roads", osm(nodes(2)), /it has no roads/],
  ["ways and no nodes", osm(road(1, [1, 2])), /not the nodes that say where/],
  ["a road with none of its nodes", osm(WHOLE, road(2, [98, 99])), /1 of its roads have none/],
  ["half of its nodes", osm(nodes(10), road(1, numbers(1, 20))), /50% of its roads' nodes/],
  ["no end", osm(WHOLE).slice(0, -6), /cut short \(.*unclosed tag/],
  [
    "a query that timed out",
    osm(WHOLE, "<remark> runtime error: Query timed out </remark>"),
    /incomplete: its source says "runtime error: Query timed out"/,
  ],
  ["a server's error", osm(WHOLE, "<error>Out of memory</error>"), /Out of memory/],
];

for (const [what, content, cause] of INCOMPLETE) {
  test(`XML with ${what} is refused with the cause`, () =>
    assert.rejects(read("bad.osm", content), cause));
}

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

/** A block of one road through `count` nodes, numbered from `first`. */
const pbfRoad = (first, count) => {
  const strings = ["", "highway", "road"].flatMap((text) => field(1, Buffer.from(text)));
  const refs = field(8, [...varint(first * 2), ...Array(count - 1).fill(2)]);
  const message = [8, ...varint(first), ...field(2, [1]), ...field(3, [2]), ...refs];
  return pbfBlock("OSMData", [...field(1, strings), ...field(2, field(3, message))]);
};

test("a PBF file is read block by block, and refused wherever it is cut", async () => {
  const header = pbfBlock("OSMHeader", field(4, Buffer.from("DenseNodes")));
  const blocks = [header, pbfNodes(1, 2), pbfNodes(3, 6000), pbfRoad(1, 5000), pbfRoad(5001, 1002)];
  const firstOf = (count) => Buffer.from(blocks.slice(0, count).flat());
  assert.deepEqual(await read("whole.pbf", firstOf(5)), [5000, 1002]);

  await assert.rejects(read("cut.pbf", firstOf(5).subarray(0, -5)), /damaged or cut short/);
  await assert.rejects(read("cut.pbf", firstOf(4)), /about 17% of its nodes belong to no way/);
  await assert.rejects(read("cut.pbf", firstOf(3)), /no roads/);
  await assert.rejects(read("page.pbf", "<html>Not found</html>"), /not a whole PBF file/);
});
