import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { distanceM, isRealPlace } from "../index.js";

const between = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const place = fc.record({ lat: between(90), lng: between(180) });

test("distances are right along a meridian, across the date line and to the far side", () => {
  const km = (a, b) => Math.round(distanceM(a, b) / 1000);
  assert.equal(km({ lat: 10, lng: 20 }, { lat: 11, lng: 20 }), 111);
  assert.equal(km({ lat: 60, lng: 179.5 }, { lat: 60, lng: -179.5 }), 56);
  assert.equal(km({ lat: 41.15, lng: -8.61 }, { lat: -41.15, lng: 171.39 }), 20_015);
});

test("distance is zero to the same place, the same both ways, and never shortened by a detour", () => {
  const property = fc.property(place, place, place, (a, b, c) => {
    assert.equal(distanceM(a, a), 0);
    assert.ok(Math.abs(distanceM(a, b) - distanceM(b, a)) < 1);
    assert.ok(distanceM(a, c) <= distanceM(a, b) + distanceM(b, c) + 1);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("a real place is on the globe and is not 0,0", () => {
  const isReal = ([lat, lng]) => isRealPlace({ lat, lng });
  assert.ok(
    [
      [0, 1],
      [1, 0],
      [-90, 180],
    ].every(isReal),
  );
  assert.ok(![[0, 0], [91, 1], [1, -181], [NaN, 1], [null, 1], ["19", "1"], []].some(isReal));
});
