import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS, toIso } from "../../http/times.js";
import { advance, expectFields, expectOutcome, sharedServer } from "../../test/checks.js";
import { TRIP, pointAt } from "../../../testing/client.js";
import { eventually, listen } from "../../../testing/socket.js";

const server = await sharedServer({ accessSeconds: 86_400 });
const { url, dispatch } = server;
const NONE = { etaSeconds: null, etaLowSeconds: null, etaApproximate: null, etaUpdatedAt: null };

const onJob = async () => {
  const { driver, job } = await dispatch.driverOnJob();
  return { driver, job, report: (estimate) => driver.post(`/jobs/${job.id}/eta`, estimate) };
};

test("an estimate is rounded, stored on the job and sent to dispatch", async () => {
  const { report } = await onJob();
  const desk = await listen(url, dispatch);
  const stored = { etaSeconds: 721, etaApproximate: true };
  expectFields(await report({ etaSeconds: 720.6, approximate: true }), stored);
  expectFields(await desk.next("job:updated"), stored);
  expectFields(await report({ etaSeconds: 0 }), { etaSeconds: 0, etaApproximate: false });
});

test("the first estimate to the pickup is kept for the report", async () => {
  const { job, report } = await onJob();
  for (const etaSeconds of [400, 200]) await report({ etaSeconds });
  expectFields(await dispatch.get(`/dispatch/jobs/${job.id}/report`), { firstEtaSeconds: 400 });
});

test("an older estimate, or one for another stop, changes nothing", async () => {
  const { report } = await onJob();
  const computedAt = toIso(Date.now() - 1000);
  const job = await report({ etaSeconds: 600, computedAt, target: "pickup" });
  assert.equal(job.etaUpdatedAt, computedAt);
  assert.deepEqual(await report({ etaSeconds: 1, computedAt: toIso(Date.now() - 60_000) }), job);
  assert.deepEqual(await report({ etaSeconds: 1, target: "dropoff" }), job);
});

test("an estimate dated next year does not shut out later ones", async () => {
  const { report } = await onJob();
  const job = await report({ etaSeconds: 600, computedAt: "2999-01-01T00:00:00Z" });
  assert.equal(job.etaUpdatedAt, job.updatedAt);
  assert.equal((await report({ etaSeconds: 500 })).etaSeconds, 500);
});

test("an estimate is hidden when the next stop changes or moves, and only then", async () => {
  const { driver, job, report } = await onJob();
  const edit = (changes) => dispatch.patch(`/dispatch/jobs/${job.id}`, changes);
  await report({ etaSeconds: 600 });
  const enRoute = await advance(driver, job, "en_route");
  expectFields(await edit({ dropLat: 19.5, notes: "Gate 2" }), { etaSeconds: 600 });
  expectFields(await edit({ pickupLat: 19.5 }), NONE);
  await report({ etaSeconds: 600 });
  const onScene = await advance(driver, enRoute, "on_scene");
  expectFields(onScene, NONE);
  expectFields(await report({ etaSeconds: 600 }), NONE);
  await advance(driver, onScene, "loaded");
  expectFields(await report({ etaSeconds: 900, target: "dropoff" }), { etaSeconds: 900 });
});

test("with no map, routing is unavailable and a job's road is empty", async () => {
  const { driver, job } = await onJob();
  const trip = { fromLat: 19.43, fromLng: -99.13, toLat: 19.45, toLng: -99.11 };
  await expectOutcome(driver.send("POST", "/route/eta", trip), "503 routing_unavailable");
  assert.deepEqual(await driver.get(`/jobs/${job.id}/route`), { points: [], track: [] });
});

test("a range is kept only around its estimate", async () => {
  const { report } = await onJob();
  const estimate = { etaSeconds: 600, lowSeconds: 450.4, highSeconds: 850, approximate: true };
  expectFields(await report(estimate), { etaLowSeconds: 450, etaHighSeconds: 850 });
  for (const fault of [{ lowSeconds: null }, { highSeconds: 599 }]) {
    const job = await report({ ...estimate, ...fault });
    expectFields(job, { etaSeconds: 600, etaLowSeconds: null, etaHighSeconds: null });
  }
});

test("an estimate made for a pickup that has since moved is not stored", async () => {
  const { job, report } = await onJob();
  await dispatch.patch(`/dispatch/jobs/${job.id}`, { pickupLat: 19.5 });
  const stop = { stopLat: job.pickupLat, stopLng: job.pickupLng };
  expectFields(await report({ etaSeconds: 60, ...stop }), NONE);
  expectFields(await report({ etaSeconds: 900, ...stop, stopLat: 19.5 }), { etaSeconds: 900 });
});

test("a stop that is changed and changed back has its estimate again", async () => {
  const { driver, job, report } = await onJob();
  await advance(driver, job, "in_transit");
  const { etaUpdatedAt } = await report({ etaSeconds: 600 });
  const moveTo = (dropLat) => dispatch.patch(`/dispatch/jobs/${job.id}`, { dropLat });
  expectFields(await moveTo(19.5), NONE);
  expectFields(await moveTo(job.dropLat), { etaSeconds: 600, etaUpdatedAt });
});

test("an estimate made while standing counts from when the truck sets off", async () => {
  const { driver, job, report } = await onJob();
  await report({ etaSeconds: 120 });
  server.travel(5 * MINUTE_MS);
  const computedAt = toIso(server.now() - MINUTE_MS);
  const { events, ...enRoute } = await advance(driver, job, "en_route");
  expectFields(enRoute, { etaSeconds: 120, etaUpdatedAt: events[1].at });
  const queued = await report({ etaSeconds: 90, computedAt });
  expectFields(queued, { etaSeconds: 90, etaUpdatedAt: events[1].at });
});

test("after the server's clock steps back, new estimates are taken", async () => {
  const { driver, job, report } = await onJob();
  server.travel(HOUR_MS);
  await dispatch.patch(`/dispatch/jobs/${job.id}`, { pickupLat: 19.5 });
  await advance(driver, job, "en_route");
  await report({ etaSeconds: 600 });
  server.travel(-HOUR_MS);
  const { etaSeconds, etaUpdatedAt, updatedAt } = await report({ etaSeconds: 500 });
  assert.deepEqual([etaSeconds, etaUpdatedAt], [500, updatedAt]);
});

test("accuracy is of the estimate that the phone gave as a leg began, up to when the truck stopped", async () => {
  const company = await server.newCompany();
  const accuracy = () => company.get("/dispatch/estimates/accuracy");
  const drive = async (estimates, { isTapLate } = {}) => {
    const { driver, job } = await company.driverOnJob();
    const report = (etaSeconds) => etaSeconds && driver.post(`/jobs/${job.id}/eta`, { etaSeconds });
    await report(estimates.parked);
    server.travel(20 * MINUTE_MS);
    await driver.step(job.id, "en_route");
    await report(estimates.leaving);
    server.travel(10 * MINUTE_MS);
    await report(estimates.arriving);
    const points = [pointAt(server.now(), { jobId: job.id, speed: 0 })];
    if (isTapLate) await driver.post("/locations/batch", { points });
    server.travel(isTapLate ? 10 * MINUTE_MS : 0);
    await driver.step(job.id, "on_scene", { lat: TRIP.pickupLat, lng: TRIP.pickupLng });
  };
  const errorOf = async (legs) => {
    await eventually(async () => (await accuracy()).legs === legs);
    return (await accuracy()).medianErrorPercent;
  };
  assert.deepEqual(await accuracy(), {
    legs: 0,
    medianErrorPercent: null,
    medianErrorSeconds: null,
  });
  await drive({});
  await drive({ parked: 300, leaving: 480, arriving: 5 }, { isTapLate: true });
  assert.equal(await errorOf(1), 20);
  await drive({ parked: 840 });
  assert.equal(await errorOf(2), (20 + 40) / 2);
});
