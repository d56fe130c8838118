import assert from "node:assert/strict";
import { test } from "node:test";
import {
  STATUSES,
  hasEnded,
  hasReached,
  isActive,
  nextStep,
  stopOfStep,
  stopsOf,
} from "../index.js";

const TOW = { pickupAddress: "12 Harbour Street", dropAddress: "400 Mill Road" };
const ROADSIDE = { ...TOW, dropAddress: null };

const walk = (job, status = "accepted") =>
  status ? [status, ...walk(job, nextStep({ ...job, status }))] : [];

test("a driver moves one step at a time from accepted to completed, and from nowhere else", () => {
  assert.equal(
    walk(TOW).join(" "),
    "accepted en_route on_scene loaded in_transit delivered completed",
  );
  assert.equal(walk(ROADSIDE).join(" "), "accepted en_route on_scene completed");
  for (const status of ["offered", "cancelled", "unknown"]) {
    assert.equal(nextStep({ ...TOW, status }), null);
  }
});

test("a tow has two stops and a roadside job one, each with the step that arrives there", () => {
  const addresses = (job) => stopsOf(job).map(({ address }) => address);
  const arrivals = (job) => walk(job).filter((status) => stopOfStep(job, status));
  assert.deepEqual(addresses(TOW), [TOW.pickupAddress, TOW.dropAddress]);
  assert.deepEqual(arrivals(TOW), ["on_scene", "delivered"]);
  assert.deepEqual([addresses(ROADSIDE), arrivals(ROADSIDE)], [[TOW.pickupAddress], ["on_scene"]]);
});

test("every status is exactly one of offered, active and ended", () => {
  for (const status of STATUSES) {
    assert.equal(
      [status === "offered", isActive(status), hasEnded(status)].filter(Boolean).length,
      1,
    );
  }
});

test("a job has reached its own step and those before; an offered or cancelled one, none", () => {
  const reachedLoaded = STATUSES.filter((status) => hasReached(status, "loaded"));
  assert.deepEqual(reachedLoaded, ["loaded", "in_transit", "delivered", "completed"]);
  assert.ok(!hasReached("offered", "accepted") && !hasReached("cancelled", "accepted"));
});
