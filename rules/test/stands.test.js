import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { distanceM, extendTrail, standingSince, standsOf, visitTo } from "../index.js";
import { north } from "./places.js";
import { truckAt } from "./truck.js";

/** The seconds at which a truck that starts 1,500 m south of a pin reached and left it. */
const visitAfter = (script, pinM = 0) => {
  const truck = truckAt(-1500);
  const visit = visitTo(standsOf(script(truck).flat(), truck.now()), north(pinM));
  return visit && [visit.reachedAt / 1000, visit.leftAt && Math.round(visit.leftAt / 1000)];
};

test("a visit runs from stopping to leaving, and has no end while the truck is there", () => {
  assert.deepEqual(
    visitAfter((it) => [it.driveTo(0), it.stand(600), it.driveTo(900)]),
    [150, 750],
  );
  assert.deepEqual(
    visitAfter((it) => [it.driveTo(0), it.stand(600)]),
    [150, null],
  );
});

test("a pass on the other carriageway, or a red light, is not the stop", () => {
  assert.equal(
    visitAfter((it) => [it.driveTo(0), it.stand(60), it.driveTo(900)]),
    null,
  );
  const comeRound = (it) => [
    it.driveTo(0),
    it.stand(90),
    it.driveTo(900),
    it.driveTo(0),
    it.stand(300),
  ];
  assert.deepEqual(visitAfter(comeRound), [420, null]);
});

test("moving up to the car is part of one visit", () => {
  const moveUp = (it) => [
    it.driveTo(0),
    it.stand(300),
    it.driveTo(90),
    it.stand(300),
    it.driveTo(900),
  ];
  assert.deepEqual(visitAfter(moveUp), [150, 765]);
});

test("a stay is found 280 m from a wrong pin, and a short stand is not", () => {
  const standFor = (seconds) => (it) => [it.driveTo(0), it.stand(seconds)];
  assert.deepEqual(visitAfter(standFor(180), 280), [150, null]);
  assert.equal(visitAfter(standFor(120), 280), null);
  assert.equal(visitAfter(standFor(1800), 400), null);
});

test("silence after stopping is a stand, and silence while moving is not", () => {
  const sleep = (it) => [it.driveTo(0), it.stand(15), it.keepSilent(600)];
  assert.deepEqual(visitAfter(sleep), [150, null]);
  assert.deepEqual(
    visitAfter((it) => [...sleep(it), it.driveTo(900)]),
    [150, 767],
  );
  assert.deepEqual(
    visitAfter((it) => [...sleep(it), it.driveTo(3000).slice(-2)]),
    [150, null],
  );

  const tunnel = (it) => [it.driveTo(0), it.keepSilent(600)];
  assert.equal(visitAfter(tunnel), null);
  assert.equal(
    visitAfter((it) => [...tunnel(it), it.driveTo(3000).slice(-2)]),
    null,
  );
});

test("one fix that leaps away ends neither a stand nor a visit", () => {
  const points = truckAt(0).stand(600);
  Object.assign(points[20], north(180));
  assert.equal(standingSince(points, 600_000), 15_000);
  Object.assign(points[12], north(900));
  assert.equal(visitTo(standsOf(points), north(0)).reachedAt, 15_000);
  assert.equal(standingSince(truckAt(0).driveTo(900), 600_000), null);
});

test("a stand on the 180th meridian is there", () => {
  const points = truckAt(0)
    .stand(300)
    .map((point, index) => ({ ...point, lng: index % 2 ? 179.9999 : -179.9999 }));
  const [stand, ...others] = standsOf(points);
  assert.ok(distanceM(stand, { ...north(0), lng: 180 }) < 1 && Math.abs(stand.lng) <= 180);
  assert.deepEqual(others, []);
});

test("a trail is the same however its points are cut up and stored", () => {
  const hop = fc.tuple(
    fc.constantFrom(0, 0, 0, 5, -20, 60, -60, 400),
    fc.constantFrom(15, 15, 200),
  );
  const check = (hops, cut) => {
    let [metres, recordedAt] = [0, 0];
    const points = hops.map(([hopM, seconds]) => ({
      ...north((metres += hopM)),
      recordedAt: (recordedAt += 1000 * seconds),
    }));
    const stored = JSON.parse(JSON.stringify(extendTrail(undefined, points.slice(0, cut))));
    assert.deepEqual(extendTrail(stored, points.slice(cut)), extendTrail(undefined, points));
  };
  fc.assert(fc.property(fc.array(hop, { minLength: 60 }), fc.nat(60), check), { seed: 1 });
});
