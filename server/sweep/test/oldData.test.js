import assert from "node:assert/strict";
import { test } from "node:test";
import { pointAt } from "../../../testing/client.js";
import { DAY_MS, MINUTE_MS } from "../../http/times.js";
import { advance, expectFields, sharedServer, times } from "../../test/checks.js";
import { BY_HAND, kmFromPickup, newScene } from "./scene.js";

const server = await sharedServer(BY_HAND);

/** A company whose driver has driven 2 km to a pickup, with 5 points, and got as far as `status`. */
const afterDriving = async (status) => {
  const scene = await newScene(server);
  const { dispatch, report, pathOf, inMinutes } = scene;
  const { driver, job } = await dispatch.driverOnJob({ contactName: "Marta" });
  const from = inMinutes(-60);
  for (const km of [2, 1.5, 1, 0.5, 0]) {
    server.travel(MINUTE_MS / 2);
    await report(driver, km, { jobId: job.id });
  }
  await advance(driver, await driver.step(job.id, "en_route", kmFromPickup(0)), status);
  return {
    ...scene,
    driver,
    job,
    read: (part) => dispatch.get(`${pathOf(job)}/${part}`),
    keep: (periods) => dispatch.patch("/dispatch/company", periods),
    pointsLeft: async () => {
      await scene.swept(job);
      return (await dispatch.get(`/dispatch/drivers/${driver.id}/track?from=${from}`)).length;
    },
  };
};

test("points and contacts go only once their period is set and over, and the report stays", async () => {
  const keeper = await afterDriving("completed");
  const { dispatch, driver, job, read, keep, pointsLeft, swept } = await afterDriving("completed");
  const straggler = pointAt(server.now() - MINUTE_MS, { jobId: job.id });
  for (let batch = 0; batch < 11; batch++) {
    await driver.post("/locations/batch", { points: times(50, () => pointAt(server.now())) });
  }
  await keep({ keepPositionsDays: 2, keepContactsDays: 2 });
  server.travel(DAY_MS);
  assert.equal(await pointsLeft(), 555);
  const report = await read("report");
  assert.ok(report.metresToPickup > 1900);

  server.travel(DAY_MS + 11 * MINUTE_MS);
  assert.deepEqual([await pointsLeft(), await keeper.pointsLeft()], [0, 5]);
  expectFields(await dispatch.get(`/dispatch/drivers/${driver.id}`), { position: null });
  expectFields(await swept(job), { contactName: null });
  expectFields((await swept(job)).events[1], { toStatus: "en_route", lat: null, lng: null });
  expectFields(await keeper.swept(keeper.job), { contactName: "Marta" });
  await driver.post("/locations/batch", { points: [straggler] });
  server.travel(10 * MINUTE_MS);
  assert.deepEqual([await pointsLeft(), await read("report")], [0, report]);
});

test("a job that is still open keeps its points", async () => {
  const { driver, job, read, keep, pointsLeft } = await afterDriving("delivered");
  await keep({ keepPositionsDays: 1 });
  server.travel(2 * DAY_MS);
  assert.equal(await pointsLeft(), 5);
  await driver.step(job.id, "completed");
  server.travel(DAY_MS);
  assert.equal(await pointsLeft(), 0);
  assert.ok((await read("report")).metresToPickup > 1900);
});

test("the places of a job's taps go too when it has no points, and its stops stay as worked", async () => {
  const { dispatch, pathOf, swept } = await newScene(server);
  const { driver, job } = await dispatch.driverOnJob();
  await advance(driver, job, "in_transit");
  const toldByVoice = kmFromPickup(1);
  await dispatch.patch(pathOf(job), { dropLat: toldByVoice.lat, dropLng: toldByVoice.lng });
  await advance(driver, await driver.step(job.id, "delivered", toldByVoice), "completed");
  await dispatch.patch("/dispatch/company", { keepPositionsDays: 1 });
  expectFields((await swept(job)).events[5], toldByVoice);
  server.travel(2 * DAY_MS);
  const { events, workedTo } = await swept(job);
  assert.deepEqual([events[5].lat, events[5].lng, workedTo], [null, null, null]);
});
