import assert from "node:assert/strict";
import { test } from "node:test";
import { NEEDS_ENGINE } from "../../testing/routing.js";
import { simulateShift } from "./simulation/shift.js";
import { openTown } from "./simulation/town.js";

const CASTS = ["sharedPhone", "twoPhones"];

test("two ten-hour shifts lose nothing but the points past the cap", NEEDS_ENGINE, async (t) => {
  const world = await openTown();
  t.after(world.server.close);
  for (const [index, cast] of CASTS.entries()) {
    const counts = {};
    const count = (name, number = 1) => void (counts[name] = (counts[name] ?? 0) + number);
    assert.deepEqual(await simulateShift(world, index + 1, { count, cast, isLong: true }), []);
    const { hours, jobsEnded, deadZones, pointsPastCap } = counts;
    const wasWhole = hours >= 10 && jobsEnded >= 10 && deadZones === 3 && pointsPastCap > 0;
    assert.ok(wasWhole, JSON.stringify(counts));
  }
});
