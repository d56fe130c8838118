import assert from "node:assert/strict";
import { test } from "node:test";
import {
  STATUSES,
  estimateReport,
  estimateRequest,
  expectedArrival,
  isEstimateDue,
  makeEstimate,
  nextStop,
  readableRange,
  straightLineSeconds,
} from "../index.js";
import { north } from "./places.js";

const jobIn = (status) => ({
  status,
  pickupLat: 19.5,
  pickupLng: -99,
  dropLat: 19.6,
  dropLng: -98,
});

const isDue = (status, { movedM = 0, afterMs = 0, lastStop = nextStop(jobIn(status)) }) =>
  isEstimateDue({
    job: jobIn(status),
    position: north(movedM),
    last: { stop: lastStop, from: north(0), computedAt: 0 },
    now: afterMs,
  });
const dueIn = (change) => STATUSES.filter((status) => isDue(status, change));
const WITH_STOP = ["offered", "accepted", "en_route", "loaded", "in_transit"];

test("the next stop is the pickup until on scene, the drop-off once loaded, and otherwise none", () => {
  const headingFor = (target) => STATUSES.filter((it) => nextStop(jobIn(it))?.target === target);
  assert.deepEqual(headingFor("pickup"), ["offered", "accepted", "en_route"]);
  assert.deepEqual(headingFor("dropoff"), ["loaded", "in_transit"]);
  assert.deepEqual(nextStop(jobIn("loaded")), { target: "dropoff", lat: 19.6, lng: -98 });
});

test("an estimate is due after 500 m, for a new stop, and every 2 minutes while under way", () => {
  assert.deepEqual(dueIn({ movedM: 499, afterMs: 119_999 }), []);
  assert.deepEqual(dueIn({ movedM: 501 }), WITH_STOP);
  assert.deepEqual(dueIn({ lastStop: { target: "pickup", lat: 19.51, lng: -99 } }), WITH_STOP);
  assert.deepEqual(dueIn({ afterMs: 120_000 }), ["en_route", "in_transit"]);
});

test("an estimate dated in the future does not hold up the next", () => {
  assert.ok(isDue("en_route", { afterMs: -600_000 }));
});

test("the first estimate is due at once, but not without a position", () => {
  const job = jobIn("accepted");
  assert.equal(isEstimateDue({ job, position: north(0), now: 0 }), true);
  assert.equal(isEstimateDue({ job, position: null, now: 0 }), false);
});

test("the fallback is the straight line at 40 km/h", () => {
  assert.equal(straightLineSeconds(north(0), north(10_000)), 900);
});

const estimateAt = (status, position, last, route) =>
  makeEstimate({ job: jobIn(status), position, last, now: 0, route });

test("an estimate made before setting off is made again at that step, once", () => {
  const ask = { job: jobIn("en_route"), position: north(0), now: 100_000 };
  assert.equal(isEstimateDue({ ...ask, last: estimateAt("accepted", north(0)) }), true);
  assert.equal(isEstimateDue({ ...ask, last: estimateAt("en_route", north(0)) }), false);
});

test("a truck is under way from when it moves off until its stop changes", () => {
  const underWay = (status, position, last) =>
    estimateRequest({ job: jobIn(status), position, last }).underWay;
  const [parked, moving] = [0, 9].map((speed) => ({ ...north(0), speed }));
  const [atYard, onRoad] = [parked, moving].map((position) => estimateAt("en_route", position));
  assert.equal(underWay("accepted", moving), false);
  assert.equal(underWay("en_route", parked, atYard), false);
  assert.equal(underWay("en_route", moving, atYard), true);
  assert.equal(underWay("en_route", north(600), atYard), true);
  assert.equal(underWay("en_route", parked, onRoad), true);
  assert.equal(underWay("in_transit", parked, onRoad), false);
});

test("a report names its stop, and has a range only from the server", () => {
  const route = { etaSeconds: 600, lowSeconds: 480, highSeconds: 800 };
  const shared = {
    computedAt: "1970-01-01T00:00:00.000Z",
    target: "pickup",
    stopLat: 19.5,
    stopLng: -99,
  };
  const reportOf = (answer) => estimateReport(estimateAt("en_route", north(0), null, answer));
  assert.deepEqual(reportOf(route), { ...shared, ...route, approximate: false });
  const byLine = { ...route, approximate: true };
  assert.deepEqual(reportOf(byLine), { ...shared, ...byLine });
  const etaSeconds = straightLineSeconds(north(0), nextStop(jobIn("en_route")));
  assert.deepEqual(reportOf(null), {
    ...shared,
    etaSeconds,
    lowSeconds: null,
    highSeconds: null,
    approximate: true,
  });
});

const MINUTE = 60_000;
const arrivalAfter = (minutes, status, reportedMinute) => {
  const estimate = { etaSeconds: 240, etaLowSeconds: 180, etaHighSeconds: 360 };
  const job = { status, ...estimate, etaUpdatedAt: new Date(0).toISOString() };
  const position = reportedMinute && {
    recordedAt: new Date(reportedMinute * MINUTE).toISOString(),
  };
  return expectedArrival({ job, position, now: minutes * MINUTE });
};

test("an arrival keeps its clock time under way, moves on while parked, and is never past", () => {
  const assertMinutes = (arrival, left, clock) => {
    const { seconds, lowSeconds, highSeconds, at, earliestAt, latestAt } = arrival;
    assert.deepEqual(
      [seconds, lowSeconds, highSeconds],
      left.map((minutes) => minutes * 60),
    );
    assert.deepEqual(
      [at, earliestAt, latestAt],
      clock.map((minute) => minute * MINUTE),
    );
  };
  assertMinutes(arrivalAfter(1, "en_route"), [3, 2, 5], [4, 3, 6]);
  assertMinutes(arrivalAfter(4, "en_route"), [0, 0, 2], [4, 4, 6]);
  assertMinutes(arrivalAfter(44, "accepted", 43), [4, 3, 6], [48, 47, 50]);
  assertMinutes(arrivalAfter(-60, "en_route"), [4, 3, 6], [-56, -57, -54]);
});

test("an estimate that has run out with nothing newer is no estimate", () => {
  assert.equal(arrivalAfter(44, "en_route", 43), null);
  assert.equal(arrivalAfter(44, "accepted", 1), null);
  assert.equal(arrivalAfter(44, "accepted"), null);
});

test("a range whose ends would read the same is no range", () => {
  const none = { lowSeconds: null, highSeconds: null };
  assert.deepEqual(readableRange({ lowSeconds: 215, highSeconds: 265 }), none);
  assert.deepEqual(readableRange(none), none);
  assert.equal(readableRange({ lowSeconds: 205, highSeconds: 265 }).lowSeconds, 205);
  assert.equal(arrivalAfter(5, "en_route", 5).latestAt, null);
});

test("the phone and dispatch read the same time, until the truck has been silent for 5 minutes", () => {
  const route = { etaSeconds: 2400, lowSeconds: 2000, highSeconds: 3000 };
  const estimate = estimateAt("en_route", north(0), null, route);
  const job = {
    status: "en_route",
    etaSeconds: 2400,
    etaLowSeconds: 2000,
    etaHighSeconds: 3000,
    etaUpdatedAt: estimateReport(estimate).computedAt,
  };
  const secondsAfter = (minutes) => {
    const seen = { job, position: { recordedAt: MINUTE }, now: minutes * MINUTE };
    assert.deepEqual(expectedArrival({ ...seen, estimate }), expectedArrival(seen));
    return expectedArrival(seen)?.seconds;
  };
  assert.deepEqual([0, 2, 5, 6].map(secondsAfter), [2400, 2280, 2100, undefined]);
});
