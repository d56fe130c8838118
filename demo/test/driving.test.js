import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceM, dropoffOf, pickupOf } from "@tow/rules";
import { createTruck } from "../page/driving.js";

const START = { lat: 39.5, lng: -98.5 };
const JOB = { id: "one", pickupLat: 39.52, pickupLng: -98.48, dropLat: 39.49, dropLng: -98.47 };

/** A truck whose roads go north or south first, then east or west. */
const setUp = () => {
  const values = { position: START };
  const truck = createTruck({
    memory: { values, change: (changes) => Object.assign(values, changes) },
    findRoute: async ({ from, to }) => [from, { lat: to.lat, lng: from.lng }, to],
  });
  return async (seconds, status, changes) => {
    const way = [];
    while (way.length < seconds) {
      values.position = await truck.drive({ ...JOB, status, ...changes }, 1);
      way.push(values.position);
    }
    return way;
  };
};

test("waits, follows the road to the pickup, waits again, then goes to the drop-off", async () => {
  const drive = setUp();
  assert.deepEqual((await drive(3, "accepted")).at(-1), { ...START, speed: 0 });
  const way = await drive(70, "en_route");
  assert.deepEqual([...new Set(way.map(({ heading }) => heading))], [0, 90]);
  assert.equal(distanceM(way.at(-1), pickupOf(JOB)), 0);
  assert.equal(distanceM((await drive(5, "loaded")).at(-1), pickupOf(JOB)), 0);
  assert.equal(distanceM((await drive(70, "in_transit")).at(-1), dropoffOf(JOB)), 0);
});

test("catches up, by way of the pickup, with someone who taps ahead", async () => {
  const way = await setUp()(25, "completed");
  assert.ok(way.some((position) => distanceM(position, pickupOf(JOB)) === 0));
  assert.equal(distanceM(way.at(-1), dropoffOf(JOB)), 0);
});

test("turns toward a stop that dispatch has moved, and stops for a cancelled job", async () => {
  const drive = setUp();
  await drive(5, "en_route");
  const [here] = await drive(1, "en_route", { pickupLat: 39.48 });
  assert.equal(here.heading, 180);
  assert.deepEqual((await drive(3, "cancelled")).at(-1), { ...here, speed: 0 });
});
