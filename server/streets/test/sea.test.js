import assert from "node:assert/strict";
import { test } from "node:test";
import { isInRings } from "../rings.js";
import { seaRings } from "../sea.js";

const line = (text) => text.split(" ").map((pair) => pair.split(",").map(Number));

/** Which of the `points` are at sea, in a map one degree wide with streets at `land`. */
const wetOf = (coast, land, points) => {
  const rings = seaRings({ coast: coast.map(line), box: [0, 0, 1, 1], land: line(land) });
  return line(points).map((point) => isInRings(rings, point));
};

test("a coast in pieces that stops short of the frame has the sea on its empty side", () => {
  const coast = ["0.3,0 0.3,0.5", "0.3,0.5 0.4,1"];
  assert.deepEqual(wetOf(coast, "0.8,0.5", "0.1,0.1 0.1,1.03 0.9,0.9"), [true, true, false]);
  assert.deepEqual(wetOf(coast, "0.1,0.5", "0.1,0.1 0.1,1.03 0.9,0.9"), [false, false, true]);
});

test("an inlet is water between two shores, and an island in it is dry", () => {
  const coast = ["-3,0.4 3,0.4", "1,0.6 0,0.6", "0.4,0.45 0.6,0.45 0.5,0.55 0.4,0.45"];
  const wet = wetOf(coast, "0.5,0.1 0.5,0.9", "0.5,0.2 0.5,0.8 0.1,0.5 0.5,0.48");
  assert.deepEqual(wet, [false, false, true, false]);
});

test("a town on an island has the sea all around, and one with no coast has none", () => {
  assert.deepEqual(wetOf(["0,0 1,0 0.5,1 0,0"], "0.5,0.3", "0.5,0.5 0,1"), [false, true]);
  assert.deepEqual(wetOf([], "0.5,0.3", "0.5,0.5 0,1"), [false, false]);
});
