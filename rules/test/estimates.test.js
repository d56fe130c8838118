import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  STATUSES,
  formatEstimate,
  isEstimateDue,
  nextStop,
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

test("an estimate reads in whole minutes, never as 0 or as 60 min", () => {
  const read = [0, 720, 3570, 3900].map((seconds) => formatEstimate(seconds));
  assert.deepEqual(read, ["1 min", "12 min", "1 h 0 min", "1 h 5 min"]);
  assert.equal(formatEstimate(720, true), "12 min approx.");
  const property = fc.property(fc.integer({ min: 30, max: 200_000 }), (seconds) => {
    const [, hours = 0, minutes] = formatEstimate(seconds).match(/^(?:(\d+) h )?([1-5]?\d) min$/);
    assert.ok(Math.abs(hours * 3600 + minutes * 60 - seconds) <= 30);
  });
  fc.assert(property, { seed: 1 });
});
