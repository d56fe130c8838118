import assert from "node:assert/strict";
import { test } from "node:test";
import { STEPS } from "@tow/rules";
import { MINUTE_MS, toIso } from "../../http/times.js";
import { advance, expectFields, expectOutcome, pluck, sharedServer } from "../../test/checks.js";
import { pointAt } from "../../../testing/client.js";
import { listen } from "../../../testing/socket.js";

const server = await sharedServer({ accessSeconds: 86_400 });
const { url, dispatch } = server;

const onJob = async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const report = (toStatus, fields) =>
    driver.send("POST", `/jobs/${job.id}/status`, { clientEventId: toStatus, toStatus, ...fields });
  const path = `/dispatch/jobs/${job.id}`;
  return { driver, job, report, path };
};

test("a job goes through every step, and the driver and dispatch hear each", async () => {
  const { driver, job, path } = await onJob();
  const [phone, desk] = [await listen(url, driver), await listen(url, dispatch)];
  let { revision } = job;
  for (const status of STEPS.slice(1)) {
    const moved = await driver.step(job.id, status, { lat: 19.4326081, lng: -99.1332081 });
    assert.ok(moved.revision > revision);
    revision = moved.revision;
    assert.deepEqual(await phone.next("job:updated"), moved);
    expectFields(await desk.next("job:updated"), { status, revision });
  }
  const { events } = await dispatch.get(path);
  assert.deepEqual(pluck(events, "toStatus"), STEPS);
  assert.deepEqual(pluck(events, "fromStatus"), ["offered", ...STEPS.slice(0, -1)]);
  expectFields(events[1], { jobId: job.id, lat: 19.4326081, lng: -99.1332081 });
  expectFields(await desk.next("driver:updated"), { activeJobId: null, onDuty: true });
  assert.deepEqual(await driver.get("/jobs"), []);
});

test("a driver cannot skip, go back, cancel or go on after completed", async () => {
  const { driver, job, report } = await onJob();
  const onScene = await advance(driver, job, "on_scene");
  for (const status of ["in_transit", "on_scene", "en_route", "offered", "cancelled"]) {
    await expectOutcome(report(status), "409 wrong_step");
  }
  assert.deepEqual(await driver.get(`/jobs/${job.id}`), onScene);
  await advance(driver, onScene, "completed");
  await expectOutcome(report("completed"), "409 wrong_step");
});

test("a step whose answer was lost is stored once, whatever has happened since", async () => {
  const { driver, job, report, path } = await onJob();
  await advance(driver, job, "on_scene");
  const { body: loaded } = await report("loaded");
  assert.deepEqual((await report("loaded")).body, loaded);
  await expectOutcome(report("in_transit"), "200");
  const cancelled = await dispatch.post(`${path}/cancel`, { reason: "Paid elsewhere" });
  const { body } = await expectOutcome(report("loaded"), "200");
  expectFields(body, { status: "cancelled", revision: cancelled.revision });
  assert.deepEqual(pluck(body.events, "toStatus"), [...STEPS.slice(0, 5), "cancelled"]);
  assert.deepEqual(await dispatch.get(`${path}/comments`), []);
});

test("a new step's answer names the one syncVersion that it made, and a repeat's names none", async () => {
  const { driver, report } = await onJob();
  const versionOf = async (step) => (await report(step)).headers.get("towing-sync-version");
  const { syncVersion } = await driver.get("/me");
  assert.equal(await versionOf("en_route"), String(syncVersion + 1));
  assert.equal(await versionOf("en_route"), null);
  expectFields(await driver.get("/me"), { syncVersion: syncVersion + 1 });
});

test("two drivers may use the same clientEventId", async () => {
  for (const { report } of [await onJob(), await onJob()]) {
    assert.equal((await report("en_route")).body.status, "en_route");
  }
});

test("a step confirmed offline keeps its time, with its arrival beside it", async () => {
  const { report, path } = await onJob();
  const tappedAt = server.now();
  server.travel(40 * MINUTE_MS);
  await report("en_route", { at: toIso(tappedAt), lat: null, lng: null });
  const [, event] = (await dispatch.get(path)).events;
  expectFields(event, { at: toIso(tappedAt), lat: null, lng: null });
  assert.equal(Math.round((Date.parse(event.receivedAt) - tappedAt) / MINUTE_MS), 40);
});

test("a step's time is kept between the previous event's and now", async () => {
  const { report } = await onJob();
  await report("en_route", { at: "2001-01-01T00:00:00+02:00" });
  const { body } = await report("on_scene", { at: "2999-01-01T00:00:00Z" });
  const [accepted, early, late] = body.events;
  assert.equal(early.at, accepted.at);
  assert.equal(late.at, late.receivedAt);
  assert.deepEqual(pluck(body.events, "timeUncertain"), [false, true, true]);
});

test("a step at 0,0, or with half a position, is stored with none", async () => {
  const { report } = await onJob();
  await report("en_route", { lat: 0, lng: 0 });
  const { body } = await report("on_scene", { lat: 19.4, lng: null });
  for (const event of body.events) expectFields(event, { lat: null, lng: null });
});

test("steps queued behind a cancellation are refused, and one comment says how far they got", async () => {
  const { driver, report, path } = await onJob();
  await dispatch.post(`${path}/cancel`, { reason: "Car started" });
  for (const status of ["en_route", "on_scene", "loaded", "loaded", "en_route"]) {
    await expectOutcome(report(status), "409 job_cancelled");
  }
  const [comment, ...others] = await dispatch.get(`${path}/comments`);
  assert.deepEqual(others, []);
  expectFields(comment, { authorType: "driver", authorId: driver.id });
  assert.match(comment.body, /^\[SYSTEM\] .*Loaded$/);
  assert.deepEqual(comment.system, {
    code: "late_steps",
    toStatus: "loaded",
    after: "cancellation",
  });
  const job = await dispatch.get(path);
  expectFields(job, { status: "cancelled", unanswered: comment });
  assert.deepEqual(pluck(job.attention, "comment"), [comment]);
  assert.deepEqual(pluck(job.events, "toStatus"), ["accepted", "cancelled"]);
});

test("a step whose time the phone could not know is marked as uncertain", async () => {
  const { report, path } = await onJob();
  await report("en_route", { timeUncertain: true });
  await report("on_scene");
  assert.deepEqual(pluck((await dispatch.get(path)).events, "timeUncertain"), [false, true, false]);
});

test("On scene and Delivered are measured from their stops, and flagged beyond 500 m", async () => {
  const { job, report, path } = await onJob();
  const northOfPickup = (metres) => ({ lat: job.pickupLat + metres / 111_195, lng: job.pickupLng });
  await report("en_route", northOfPickup(9000));
  await report("on_scene", northOfPickup(500));
  for (const status of ["loaded", "in_transit"]) await report(status, northOfPickup(9000));
  assert.deepEqual((await dispatch.get(path)).attention, []);

  // The driver, with no signal, delivers to the drop-off that they know.
  await dispatch.patch(path, { dropLat: job.dropLat + 2000 / 111_195 });
  await expectOutcome(report("delivered", { lat: job.dropLat, lng: job.dropLng }), "200");
  await report("completed");
  const { events, attention } = await dispatch.get(path);
  assert.deepEqual(pluck(events, "distanceToStopM"), [null, null, 500, null, null, 2000, null]);
  assert.deepEqual(pluck(attention, "kind"), ["missed_change", "wrong_place"]);
  expectFields(attention[1], { kind: "wrong_place", eventId: events[5].id, comment: null });
});

test("a late tap is not in the wrong place if the truck had stopped there, and a pass is no stop", async () => {
  for (const [fixesAtPickup, expected] of [
    [12, []],
    [1, ["wrong_place"]],
  ]) {
    const { driver, job, report, path } = await onJob();
    const lats = [-2, -1, ...Array(fixesAtPickup).fill(0), 1, 2, 3, 4].map(
      (n) => job.pickupLat + n / 500,
    );
    const points = lats.map((lat, n) =>
      pointAt(server.now() + n * 15_000, {
        jobId: job.id,
        lat,
        speed: fixesAtPickup > 1 && lat === job.pickupLat ? 0 : 14,
      }),
    );
    server.travel(points.length * 15_000);
    await driver.post("/locations/batch", { points });
    await report("en_route");
    await report("on_scene", { lat: lats.at(-1), lng: job.pickupLng });
    assert.deepEqual(pluck((await dispatch.get(path)).attention, "kind"), expected);
  }
});

test("steps and comments sent again after a restore are taken with their times", async () => {
  const { driver, job, report, path } = await onJob();
  const restore = await server.backUp();
  const minute = (n) => toIso(Date.parse(job.updatedAt) + n * MINUTE_MS);
  const sendAll = async () => {
    server.travel(10 * MINUTE_MS);
    for (const [n, status] of STEPS.entries())
      if (n > 0) await report(status, { at: minute(n), receivedBy: "Sr. Peña" });
    await driver.post(`/jobs/${job.id}/comments`, { id: "c1", body: "Here", sentAt: minute(2) });
  };
  await sendAll();
  const { epoch } = await driver.get("/me");
  await restore();
  assert.notEqual((await driver.get("/me")).epoch, epoch);
  expectFields(await dispatch.get(path), { status: "accepted" });

  await sendAll();
  const done = await dispatch.get(path);
  expectFields(done, { status: "completed", endedAt: minute(6), receivedBy: "Sr. Peña" });
  assert.deepEqual(pluck(done.events, "at"), [...STEPS.keys()].map(minute));
  assert.deepEqual(pluck(await dispatch.get(`${path}/comments`), "sentAt"), [minute(2)]);
});

test("who received the car comes with Delivered alone, also after dispatch has recorded it", async () => {
  const [tapped, phoned] = [await onJob(), await onJob()];
  for (const { driver, job, report } of [tapped, phoned]) {
    await advance(driver, job, "loaded");
    expectFields((await report("in_transit", { receivedBy: "Too soon" })).body, {
      receivedBy: null,
    });
  }
  await dispatch.post(`${phoned.path}/steps`, { toStatus: "delivered", reason: "Phoned in" });
  for (const { report, path } of [tapped, phoned]) {
    const receivedBy = "Sr. Peña";
    expectFields((await report("delivered", { receivedBy: " Sr. Peña " })).body, { receivedBy });
    await report("completed");
    expectFields(await dispatch.get(path), { receivedBy });
  }
});

test("when the server's clock goes back, all stays in order, and each moved time says so", async () => {
  const { driver, job, report, path } = await onJob();
  const write = (body) => dispatch.post(`${path}/comments`, { body });
  await report("en_route", { at: toIso(server.now()) });
  await write("Go to yard A");
  server.travel(-60 * MINUTE_MS);
  await write("No, yard B");
  const { revision } = await dispatch.patch(path, { notes: "Yard B" });
  await report("on_scene", { at: toIso(server.now()), revision });
  await dispatch.post(`${path}/cancel`, { reason: "Car started" });

  const log = await dispatch.get(`${path}/log`);
  assert.deepEqual(
    log.map((entry) => `${entry.toStatus ?? entry.kind}${entry.timeUncertain ? "?" : ""}`),
    ["created", "offered", "accepted", "en_route", "edited?", "on_scene?", "cancelled?"],
  );
  const [first, second] = await driver.get(`/jobs/${job.id}/comments`);
  expectFields(second, { body: "No, yard B", seq: first.seq + 1, receivedAt: first.receivedAt });
  assert.deepEqual([first.timeUncertain, second.timeUncertain], [false, true]);
});

test("a tap that the old clock dated is marked, also when it is close to the step before", async () => {
  const { report, path } = await onJob();
  const at = toIso(server.now() + 3000);
  server.travel(-60 * MINUTE_MS);
  await report("en_route", { at });
  expectFields((await dispatch.get(path)).events[1], { timeUncertain: true });
});
