import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { standsOf } from "@tow/rules";
import { times } from "../../test/checks.js";
import { measureWay, wayOf } from "../odometer.js";

const METRES_A_DEGREE = 111_195;

/** Measures `[east, north]` offsets in metres, 15 s apart, from where the 180th meridian meets the equator. */
const measure = (offsets, accuracyM = 12) => {
  const points = offsets.map(([east, north], index) => ({
    lat: north / METRES_A_DEGREE,
    lng: east / METRES_A_DEGREE + (east > 0 ? -180 : 180),
    accuracyM,
    recordedAt: index * 15_000,
  }));
  const { metres, gaps } = measureWay(wayOf(points, standsOf(points)));
  assert.deepEqual(gaps, []);
  return metres;
};

const assertNear = (metres, expected, within) =>
  assert.ok(Math.abs(metres - expected) <= within, `${metres} m should be about ${expected}`);

const drive = (from, count, stride) => times(count, (n) => [from + (n + 1) * stride, 0]);
const stand = (east, count) => times(count, () => [east, 0]);

test("an hour's drift adds next to nothing to a drive", () => {
  const offset = fc.integer({ min: -24, max: 24 });
  const hour = fc.array(fc.tuple(offset, offset), { minLength: 240, maxLength: 240 });
  const check = (drift) => {
    assert.equal(measure(drift), 0);
    const parked = drift.map(([east, north]) => [1500 + east, north]);
    assertNear(
      measure([[0, 0], ...drive(0, 9, 150), ...parked, ...drive(1500, 10, 150)]),
      3000,
      30,
    );
  };
  fc.assert(fc.property(hour, check), { seed: 1, numRuns: 50 });
});

test("fixes that leap away from a parked truck and come back are drift", () => {
  const leaps = times(240, (n) => ([10, 30, 31].includes(n % 40) ? [180, 0] : [0, 0]));
  assert.equal(measure(leaps), 0);
  assert.equal(
    measure(
      times(240, (n) => [n % 2 ? 80 : -80, 0]),
      90,
    ),
    0,
  );
});

test("a crawl in traffic and a drive around the block both count", () => {
  assertNear(measure([[0, 0], ...drive(0, 300, 10)]), 3000, 140);
  const block = [[150, 0], [150, 150], [0, 150]]; // prettier-ignore
  assertNear(measure([...stand(0, 10), ...block, ...stand(0, 10)]), 600, 1);
});

test("a stop on the 180th meridian is like any other", () => {
  const parked = times(20, (n) => [n % 2 ? 5 : -5, 0]);
  assertNear(measure([...drive(-900, 8, 100), ...parked, ...drive(0, 8, 100)]), 1600, 1);
});
