import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { distanceM, filterFixes } from "../index.js";
import { north } from "./places.js";

const NOW = 1_000_000;
const fix = (recordedAt, metres = 0, fields) => ({
  ...north(metres),
  recordedAt,
  accuracyM: 10,
  speed: 5,
  heading: 90,
  ...fields,
});
const filter = (fixes, given) => filterFixes(fixes, { since: 0, now: NOW, ...given });
const keptTimes = (fixes, given) => filter(fixes, given).kept.map(({ recordedAt }) => recordedAt);

test("a fix is kept after 15 s or 50 m, whichever comes first", () => {
  const fixes = [fix(0), fix(14_999, 49), fix(15_000), fix(16_000, 51), fix(17_000, 99)];
  assert.deepEqual(keptTimes(fixes), [0, 15_000, 16_000]);
  assert.equal(filter(fixes).newest.recordedAt, 17_000);
});

test("accuracy of 100 m is kept; worse, unknown or negative is not, nor is 0,0", () => {
  assert.deepEqual(keptTimes([fix(0, 0, { accuracyM: 100 })]), [0]);
  const bad = [100.1, -1, null, undefined, NaN].map((accuracyM) => fix(0, 0, { accuracyM }));
  assert.deepEqual(filter([...bad, fix(0, 0, { lat: 0, lng: 0 })]), {
    kept: [],
    newest: null,
    suspects: [],
  });
});

test("a fix from before duty, from the future or not after the last point is dropped; a late one is not", () => {
  assert.deepEqual(keptTimes([fix(4999), fix(NOW + 121_000), fix(NaN)], { since: 5000 }), []);
  assert.deepEqual(keptTimes([fix(4000, 900), fix(5000, 900)], { lastKept: fix(5000) }), []);
  assert.deepEqual(keptTimes([fix(20_000.6), fix(NOW + 900)]), [20_001, NOW]);
});

test("a last point or a start of duty dated in the future blocks nothing new", () => {
  const future = { lastKept: fix(NOW * 2), since: NOW * 2 };
  assert.deepEqual(keptTimes([fix(NOW - 600_000), fix(NOW - 1000)], future), [NOW - 1000]);
});

test("unknown speed and heading become null, and a stopped truck has no heading", () => {
  const tidied = (speed, heading) => {
    const [point] = filter([fix(0, 0, { speed, heading })]).kept;
    return [point.speed, point.heading];
  };
  assert.deepEqual(tidied(-1, -1), [null, null]);
  assert.deepEqual(tidied(0, 0), [0, null]);
  assert.deepEqual(tidied(5, 0), [5, 0]);
});

const drive = fc
  .uniqueArray(fc.tuple(fc.nat(200), fc.nat(150), fc.nat(130)), {
    selector: ([second]) => second,
    maxLength: 60,
    size: "max",
  })
  .map((fixes) =>
    fixes.map(([second, metres, accuracyM]) => fix(second * 1000, metres, { accuracyM })),
  );

test("a good fix is kept exactly when it is 15 s or 50 m from the point before it", () => {
  const property = fc.property(drive, (fixes) => {
    const { kept } = filter(fixes);
    for (const it of fixes) {
      const before = kept.findLast(({ recordedAt }) => recordedAt < it.recordedAt);
      const isApart =
        !before || it.recordedAt - before.recordedAt >= 15_000 || distanceM(before, it) >= 50;
      const isKept = kept.some(({ recordedAt }) => recordedAt === it.recordedAt);
      assert.equal(isKept, it.accuracyM <= 100 && isApart);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("the same points come of fixes in any order, one at a time, or delivered twice", () => {
  const property = fc.property(drive, (fixes) => {
    const singly = [];
    for (const it of fixes.toSorted((a, b) => a.recordedAt - b.recordedAt)) {
      singly.push(...filter([it], { lastKept: singly.at(-1) }).kept);
    }
    assert.deepEqual(filter([...fixes, ...fixes]).kept, singly);
    assert.deepEqual(filter(fixes, { lastKept: singly.at(-1) }).kept, []);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("a fix that no truck could have reached is dropped, whether it comes in a batch or alone", () => {
  const fixes = [fix(0), fix(2000, 60), fix(4000, 30_000), fix(6000, 180), fix(8000, 900)];
  assert.deepEqual(keptTimes(fixes), [0, 2000, 6000]);
  const { newest, suspects } = filter([fixes[2]], { lastKept: fixes[1] });
  assert.equal(newest, null);
  assert.deepEqual(filter([fixes[3]], { lastKept: fixes[1], suspects }).suspects, []);
});

test("a move is followed, from its first fix, once two more stay with it", () => {
  const fixes = [fix(0), fix(1000, 5000), fix(2000, 5420), fix(3000, 5840)];
  assert.deepEqual(keptTimes(fixes.slice(0, 3)), [0]);
  assert.deepEqual(keptTimes(fixes), [0, 1000, 2000, 3000]);
  assert.deepEqual(keptTimes([fix(0), fix(1000, 5000), fix(2000, -5000), fix(3000, 5000)]), [0]);
});
