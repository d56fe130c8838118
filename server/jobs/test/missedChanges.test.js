import assert from "node:assert/strict";
import { test } from "node:test";
import { AS_PDF, PDF, TRIP } from "../../../testing/client.js";
import { MINUTE_MS, toIso } from "../../http/times.js";
import {
  advance,
  expectFields,
  expectInvalid,
  expectOutcome,
  pluck,
  sharedServer,
} from "../../test/checks.js";

const server = await sharedServer({ accessSeconds: 86_400 });
const { dispatch } = server;
const { dropLat, dropLng, dropAddress } = TRIP;
const GARAGE = { dropLat, dropLng, dropAddress };
const YARD = { dropLat: 19.5, dropLng: -99.2, dropAddress: "Yard B" };
const NOWHERE = { dropLat: null, dropLng: null, dropAddress: null };
const ROADSIDE = { service: "roadside", ...NOWHERE };

/** A driver whose phone last had the job at `status`. */
const offlineAt = async (status, fields) => {
  const { driver, job: accepted } = await dispatch.driverOnJob(fields);
  const job = await advance(driver, accepted, status);
  const path = `/dispatch/jobs/${job.id}`;
  return {
    ...{ driver, job, path },
    edit: (changes) => dispatch.send("PATCH", path, changes),
    tap: (toStatus, more) => driver.step(job.id, toStatus, { revision: job.revision, ...more }),
    flaggedSteps: async () => {
      const { attention, events } = await dispatch.get(path);
      const flags = attention.filter(({ kind }) => kind === "missed_change");
      return flags.map(({ eventId }) => events.find(({ id }) => id === eventId).toStatus);
    },
  };
};

const aMinuteAgo = () => {
  server.travel(MINUTE_MS);
  return toIso(server.now() - MINUTE_MS);
};

test("steps on a drop-off that had changed stand, are flagged once, and keep what was worked to", async () => {
  const { driver, job, path, edit, tap, flaggedSteps } = await offlineAt("in_transit");
  await edit({ ...YARD, dueAt: "2030-01-01T00:00:00Z", externalId: "unseen by drivers" });
  await tap("delivered");
  const { events } = await tap("completed");
  assert.deepEqual(await flaggedSteps(), ["delivered"]);
  assert.deepEqual(events.at(-1).missed, [...Object.keys(YARD), "dueAt"]);
  const expected = { ...YARD, status: "completed", workedTo: { ...GARAGE, dueAt: null } };
  expectFields(await dispatch.get(path), expected);
  expectFields((await driver.get("/jobs?scope=history"))[0], expected);
  const found = await dispatch.get(`/dispatch/jobs?q=northgate+${job.reference}`);
  assert.deepEqual(pluck(found, "id"), [job.id]);
});

test("a change made after a tap counts only if that tap had dealt with it", async () => {
  const { edit, tap, flaggedSteps } = await offlineAt("loaded");
  const at = aMinuteAgo();
  await edit({ ...YARD, notes: "Gate 2" });
  for (const status of ["in_transit", "delivered"]) await tap(status, { at });
  const { events } = await tap("completed", { at });
  assert.deepEqual(
    pluck(events.slice(-3), "missed").map(({ length }) => length),
    [0, 3, 4],
  );
  assert.deepEqual(await flaggedSteps(), ["delivered", "completed"]);
});

test("a change that was seen, or undone, was not missed", async () => {
  const { edit, tap, flaggedSteps } = await offlineAt("loaded");
  await edit(YARD).then(() => edit(GARAGE));
  await tap("in_transit");
  const { revision } = (await edit(YARD)).body;
  expectFields(await tap("delivered", { revision }), { workedTo: null });
  assert.deepEqual(await flaggedSteps(), []);
});

test("a driver who heard in time, or by voice, worked to the new stop", async () => {
  const [inTime, byVoice] = [await offlineAt("loaded"), await offlineAt("in_transit")];
  for (const { edit } of [inTime, byVoice]) await edit(YARD);
  const { revision } = await inTime.tap("in_transit");
  expectFields(await inTime.tap("delivered", { revision }), { workedTo: null });
  await byVoice.tap("delivered", { lat: YARD.dropLat, lng: YARD.dropLng });
  expectFields(await byVoice.tap("completed"), { workedTo: null });
});

test("with no revision, or one from another epoch, receipts say what the driver had", async () => {
  for (const claim of [{ revision: undefined }, { revision: 99, epoch: "before a restore" }]) {
    const { driver, job, edit, tap, flaggedSteps } = await offlineAt("loaded");
    const { revision } = (await edit({ notes: "Gate 2" })).body;
    await driver.post(`/jobs/${job.id}/receipts`, { revision });
    await tap("in_transit", claim);
    await edit(YARD);
    await tap("delivered", claim);
    assert.deepEqual(await flaggedSteps(), ["delivered"]);
  }
});

test("in another epoch, the time of the job that the driver saw says what they had", async () => {
  const { edit, tap, flaggedSteps } = await offlineAt("loaded");
  const { revision, updatedAt } = (await edit({ notes: "Gate 2" })).body;
  const claim = { revision: revision + 50, epoch: "before a restore", seenAt: updatedAt };
  await tap("in_transit", claim);
  server.travel(MINUTE_MS);
  await edit(YARD);
  await tap("delivered", claim);
  assert.deepEqual(await flaggedSteps(), ["delivered"]);
});

test("a roadside job has four steps, and neither a drop-off nor a waybill", async () => {
  const create = (fields) =>
    dispatch.send("POST", "/dispatch/jobs", { ...TRIP, reference: "J", ...fields });
  await expectInvalid(create({ service: "roadside" }), "dropLat");
  await expectInvalid(create(NOWHERE), "dropLat");
  const { job, path, tap } = await offlineAt("on_scene", ROADSIDE);
  expectFields(job, ROADSIDE);
  await expectOutcome(dispatch.send("POST", `${path}/waybills`, PDF, AS_PDF), "409 roadside_job");
  await assert.rejects(tap("loaded"), /wrong_step/);
  const { events } = await tap("completed");
  assert.deepEqual(pluck(events, "toStatus"), ["accepted", "en_route", "on_scene", "completed"]);
});

test("a whole drop-off makes a roadside job a tow, and nothing turns it back", async () => {
  const { driver, edit, tap } = await offlineAt("on_scene", ROADSIDE);
  expectFields((await edit({ ...NOWHERE, notes: "Flat battery" })).body, ROADSIDE);
  await expectInvalid(edit({ dropLat, dropLng }), "dropAddress");
  const { body: tow } = await edit(GARAGE);
  expectFields(tow, { service: "tow", ...GARAGE });
  await expectInvalid(edit(NOWHERE), "dropLat");
  for (const revision of [tow.revision, undefined]) {
    await assert.rejects(tap("completed", { revision }), /wrong_step/);
  }
  const { events, workedTo } = await advance(driver, tow, "completed");
  assert.deepEqual([events.length, workedTo], [7, { notes: "" }]);
});

test("a roadside job that was completed with no signal ends as one, though it had become a tow", async () => {
  for (const claim of [{}, { revision: undefined }]) {
    const { edit, tap, flaggedSteps } = await offlineAt("en_route", ROADSIDE);
    const at = aMinuteAgo();
    await edit(GARAGE);
    await tap("on_scene", { at, ...claim });
    const done = await tap("completed", { at, ...claim });
    expectFields(done, { ...ROADSIDE, status: "completed", endedAt: at, workedTo: null });
    assert.deepEqual(done.events.at(-1).missed, Object.keys(GARAGE));
    assert.deepEqual(await flaggedSteps(), ["completed"]);
  }
});

test("the pickup where the car was first loaded outlives a hand-over, also if the step is late", async () => {
  const moved = { pickupLat: 19.44, pickupLng: -99.12, pickupAddress: "Km 4" };
  const firstPickup = { address: TRIP.pickupAddress, lat: TRIP.pickupLat, lng: TRIP.pickupLng };
  for (const status of ["loaded", "on_scene"]) {
    const { job, path, tap } = await offlineAt(status);
    const offered = await dispatch.post(`${path}/reassign`, { reason: "Broke down", ...moved });
    if (status === "on_scene") {
      expectFields(offered, { firstPickup: null });
      await assert.rejects(tap("loaded"), /job_cancelled/);
    }
    const [found] = await dispatch.get(`/dispatch/jobs?q=harbour+${job.reference}`);
    expectFields(found, { ...moved, firstPickup });
  }
});
