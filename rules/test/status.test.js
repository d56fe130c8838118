import assert from "node:assert/strict";
import { test } from "node:test";
import { STATUSES, hasEnded, hasReached, isActive, nextStatus } from "../index.js";

test("a driver moves one step at a time from accepted to completed, and from nowhere else", () => {
  const walked = [];
  for (let status = "accepted"; status; status = nextStatus(status)) walked.push(status);
  assert.equal(
    walked.join(" "),
    "accepted en_route on_scene loaded in_transit delivered completed",
  );
  assert.deepEqual(["offered", "cancelled", "unknown"].map(nextStatus), [null, null, null]);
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
