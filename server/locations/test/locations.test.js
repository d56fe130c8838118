import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, toIso } from "../../http/times.js";
import {
  advance,
  expectFields,
  expectInvalid,
  pluck,
  sharedServer,
  times,
} from "../../test/checks.js";
import { pointAt } from "../../../testing/client.js";
import { AS_PNG, PNG } from "../../../testing/files.js";
import { listen } from "../../../testing/socket.js";

const server = await sharedServer();
const { app, url, dispatch, newCompany } = server;

const ago = (seconds, fields) => pointAt(Date.now() - seconds * 1000, fields);
const upload = (driver, points) => driver.post("/locations/batch", { points });
const trackOf = (driver, query = "") =>
  dispatch.get(`/dispatch/drivers/${driver.id}/track?${query}`);
const positionOf = async ({ id }) =>
  (await dispatch.get("/dispatch/drivers")).find((driver) => driver.id === id).position;

test("a batch whose answer is lost is stored once, and comes back exactly, in order", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const fields = { driverId: driver.id, jobId: job.id, lat: 19.4326081, lng: -99.1332081 };
  const points = [
    ago(45, fields),
    ago(30, { ...fields, id: `"odd' \\ é🚚` }),
    ago(15, { ...fields, timeUncertain: true }),
  ];
  const receipt = await upload(driver, points.toReversed());
  expectFields(receipt, { accepted: 3, duplicates: 0, rejected: [] });
  expectFields(await upload(driver, points), { accepted: 0, duplicates: 3, rejected: [] });
  assert.deepEqual(await dispatch.get(`/dispatch/jobs/${job.id}/track`), points);
  assert.deepEqual(await trackOf(driver), points);
});

test("an id counts once within a batch, and separately for each driver", async () => {
  const point = ago(5, { id: "1" });
  for (const driver of [await dispatch.driverOnDuty(), await dispatch.driverOnDuty()]) {
    const receipt = await upload(driver, [point, { ...point, lat: 20 }]);
    expectFields(receipt, { accepted: 1, duplicates: 1 });
    expectFields(await positionOf(driver), { lat: point.lat });
  }
});

test("one bad point in fifty is rejected alone", async () => {
  const driver = await dispatch.driverOnDuty();
  const points = times(50, (n) => ago(100 - n, n === 6 && { lat: null }));
  const rejected = [{ id: points[6].id, code: "invalid" }];
  expectFields(await upload(driver, points), { accepted: 49, duplicates: 0, rejected });
  assert.equal((await trackOf(driver)).length, 49);
});

test("each rejected point says why", async () => {
  const [driver, other] = [await dispatch.driverOnDuty(), await dispatch.driverOnJob()];
  const faults = [
    ["invalid", { lat: 91 }],
    ["invalid", { lat: 0, lng: 0 }],
    ["invalid", { lng: "-99.1" }],
    ["invalid", { recordedAt: "yesterday" }],
    ["invalid", { recordedAt: "0001-01-01T00:00:00Z" }],
    ["invalid", { speed: 1e308 }],
    ["invalid", { heading: 361 }],
    ["inaccurate", { accuracyM: 100.5 }],
    ["in_future", { recordedAt: toIso(Date.now() + 180_000) }],
    ["wrong_driver", { driverId: other.driver.id }],
    ["wrong_job", { jobId: other.job.id }],
    ["wrong_job", { jobId: "unknown" }],
  ];
  const points = faults.map(([, fields]) => ago(1, fields));
  expectFields(await upload(driver, [null, ...points, ago(-60, { accuracyM: 100 })]), {
    accepted: 1,
    duplicates: 0,
    rejected: [
      { id: null, code: "invalid" },
      ...faults.map(([code], n) => ({ id: points[n].id, code })),
    ],
  });
});

test("an unknown speed or heading keeps the point, as null", async () => {
  const driver = await dispatch.driverOnDuty();
  const unknowns = [-1, null, undefined];
  await upload(
    driver,
    unknowns.map((value) => ago(1, { speed: value, heading: value })),
  );
  const stored = (await trackOf(driver)).map(({ speed, heading }) => [speed, heading]);
  assert.deepEqual(
    stored,
    times(3, () => [null, null]),
  );
});

test("the marker follows the latest point: not one dated next year, nor a late old one", async () => {
  const driver = await dispatch.driverOnDuty();
  const [desk, otherDesk] = [await listen(url, dispatch), await listen(url, await newCompany())];
  await upload(driver, [ago(-365 * 86_400)]);
  for (const point of [ago(30), ago(20), ago(10)]) {
    await upload(driver, [ago(40), point]);
    const position = { ...point, driverId: driver.id, jobId: null };
    assert.deepEqual(await desk.next("driver:moved"), { driverId: driver.id, position });
    await upload(driver, [ago(600)]);
    assert.deepEqual(await positionOf(driver), position);
  }
  assert.deepEqual([await desk.rest(), await otherDesk.rest()], [[], []]);
});

test("late points are taken after the job has ended and the driver is off duty", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  await advance(driver, job, "completed");
  await driver.put("/me/duty", { onDuty: false });
  expectFields(await upload(driver, [ago(5, { jobId: job.id })]), { accepted: 1 });
});

test("a driver's track is the last 24 hours, or the time asked for", async () => {
  const driver = await dispatch.driverOnDuty();
  const [old, recent] = [ago(25 * 3600), ago(23 * 3600)];
  await upload(driver, [old, recent]);
  const find = async (query) => pluck(await trackOf(driver, query), "id");
  assert.deepEqual(await find(), [recent.id]);
  assert.deepEqual(await find(`from=${old.recordedAt}`), [old.id, recent.id]);
  assert.deepEqual(await find(`to=${toIso(Date.now() - DAY_MS)}`), [old.id]);
  const backwards = `from=${recent.recordedAt}&to=${old.recordedAt}`;
  await assert.rejects(find(backwards), /400.*from/);
});

test("a batch holds up to 50 points, and a track up to 50,000", async () => {
  const driver = await dispatch.driverOnDuty();
  const points = times(51, ago);
  await expectInvalid(driver.send("POST", "/locations/batch", { points }), "points");
  expectFields(await upload(driver, []), { accepted: 0, duplicates: 0, rejected: [] });

  const row = {
    driverId: driver.id,
    lat: 1,
    lng: 1,
    accuracyM: 1,
    recordedAt: Date.now() - HOUR_MS,
  };
  for (let batch = 0; batch < 21; batch++) {
    const rows = times(2500, (n) => ({ ...row, id: `${batch} ${n}` }));
    await app.services.db.insertInto("points").values(rows).execute();
  }
  await assert.rejects(trackOf(driver), /400.*shorter time/);
});

test("an upload's answer says when there is something new to fetch, and only then", async () => {
  const [{ driver, job }, other] = [await dispatch.driverOnJob(), await dispatch.driverOnDuty()];
  const versions = () =>
    Promise.all([driver, other].map(async (each) => (await upload(each, [])).syncVersion));
  const before = await versions();
  await upload(driver, [ago(1, { jobId: job.id })]);
  assert.deepEqual(await versions(), before);
  await dispatch.post(`/dispatch/jobs/${job.id}/waybills`, PNG, AS_PNG);
  assert.deepEqual(await versions(), [before[0] + 1, before[1]]);
});

test("a job's track comes whole across pages and equal times, or from a time on", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const start = Date.now() - HOUR_MS;
  const points = times(1200, (n) =>
    pointAt(start + Math.floor(n / 7), { id: `${10_000 + n}`, jobId: job.id }),
  );
  await Promise.all(times(24, (n) => upload(driver, points.slice(n * 50, n * 50 + 50))));
  const find = async (query) =>
    pluck(await dispatch.get(`/dispatch/jobs/${job.id}/track?${query}`), "id");
  assert.deepEqual(await find(""), pluck(points, "id"));
  assert.deepEqual(await find(`from=${points[700].recordedAt}`), pluck(points.slice(700), "id"));
  assert.deepEqual(await find(`from=${toIso(Date.now())}`), []);
});

test("dispatch hears of points that fill a job's track behind the truck, or after its end", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const desk = await listen(url, dispatch);
  const send = async (...ages) => {
    const points = ages.map((seconds) => ago(seconds, { jobId: job.id }));
    await upload(driver, points);
    return { jobId: job.id, from: points[0].recordedAt };
  };
  await send(20, 10);
  assert.deepEqual(await desk.rest(), ["driver:moved"]);
  for (const ages of [[15], [600, 300, 8]]) {
    const extended = await send(...ages);
    assert.deepEqual(await desk.next("track:extended"), extended);
  }
  await advance(driver, job, "completed");
  const extended = await send(1);
  assert.deepEqual(await desk.next("track:extended"), extended);
});

test("after the server's clock steps back an hour, the truck still moves", async (t) => {
  const driver = await dispatch.driverOnDuty();
  await upload(driver, [ago(3590), ago(0)]);
  server.travel(-HOUR_MS);
  t.after(() => server.travel(HOUR_MS));
  const desk = await listen(url, dispatch);
  for (const point of [ago(3610), ago(3605)]) {
    await upload(driver, [point]);
    assert.equal((await desk.next("driver:moved")).position.id, point.id);
    assert.equal((await positionOf(driver)).id, point.id);
  }
});
