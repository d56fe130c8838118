import assert from "node:assert/strict";
import { test } from "node:test";
import { clusterTrucks } from "../markers/clusterTrucks.js";

const WORLD = [-180, -85, 180, 85];
const truckAt = (id, lng, fields) => ({ id, lat: 10, lng, state: "busy", ...fields });
const idsOf = (items) => items.map(({ id }) => id);

const FLEET = [
  truckAt("a", 20, { state: "free" }),
  truckAt("b", 20.002),
  truckAt("c", 20.004, { state: "free" }),
  truckAt("far", 21),
];

test("trucks that would pile up are counted together, and part when the map is closer", () => {
  const { alone, clusters } = clusterTrucks(FLEET, WORLD, 12.5);
  assert.deepEqual(alone, [FLEET[3]]);
  assert.deepEqual(
    clusters.map(({ id, count, free }) => ({ id, count, free })),
    [{ id: "a", count: 3, free: 2 }],
  );
  assert.deepEqual(idsOf(clusterTrucks(FLEET, WORLD, 17).alone).sort(), ["a", "b", "c", "far"]);
});

test("a pinned truck is never counted in, and one out of view is not drawn", () => {
  const fleet = [...FLEET, truckAt("pinned", 20.001, { isPinned: true })];
  const { alone, clusters } = clusterTrucks(fleet, [19.9, 9.9, 20.1, 10.1], 12);
  assert.deepEqual([idsOf(alone), clusters[0].count], [["pinned"], 3]);
});

test("groups are drawn a label apart, though most of their trucks stand close together", () => {
  const degreesAPixel = 360 / (256 * 2 ** 12);
  const fleet = [0, 140, 140, 140, 300, 160, 160, 160].map((px, id) =>
    truckAt(id, 20 + px * degreesAPixel),
  );
  const [west, east] = clusterTrucks(fleet, WORLD, 12).clusters;
  assert.ok((east.lng - west.lng) / degreesAPixel >= 150);
});
