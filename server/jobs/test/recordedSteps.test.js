import assert from "node:assert/strict";
import { test } from "node:test";
import { STEPS } from "@tow/rules";
import { listen } from "../../../testing/socket.js";
import { MINUTE_MS, toIso } from "../../http/times.js";
import { expectFields, expectOutcome, pluck, sharedServer } from "../../test/checks.js";

const server = await sharedServer({ accessSeconds: 86_400 });
const { url, dispatch } = server;
const reason = "Phoned in";

const onJob = async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const path = `/dispatch/jobs/${job.id}`;
  return {
    ...{ driver, job, path },
    record: (toStatus, fields) =>
      dispatch.send("POST", `${path}/steps`, { toStatus, reason, ...fields }),
    tap: (toStatus, fields) =>
      driver.send("POST", `/jobs/${job.id}/status`, {
        clientEventId: toStatus,
        toStatus,
        ...fields,
      }),
  };
};

test("dispatch records the next step only, up to Completed, and the driver is free", async () => {
  const { driver, record } = await onJob();
  const [phone, desk] = [await listen(url, driver), await listen(url, dispatch)];
  for (const status of ["on_scene", "accepted", "cancelled"]) {
    await expectOutcome(record(status), "409 wrong_step");
  }
  server.travel(10 * MINUTE_MS);
  const at = toIso(server.now() - 5 * MINUTE_MS);
  const { body } = await expectOutcome(record("en_route", { at }), "200");
  expectFields(body.events[1], { recordedBy: "dispatch", reason, at, tappedAt: null });
  expectFields(await phone.next("job:updated"), { status: "en_route" });
  for (const status of STEPS.slice(2)) await expectOutcome(record(status), "200");
  expectFields(await desk.next("driver:updated"), { id: driver.id, activeJobId: null });
});

test("no step is recorded for a job that has no driver, or is cancelled", async () => {
  const { path, record } = await onJob();
  await dispatch.post(`${path}/reassign`, { reason });
  await expectOutcome(record("accepted"), "409 wrong_step");
  await dispatch.post(`${path}/cancel`, { reason });
  await expectOutcome(record("en_route"), "409 job_cancelled");
});

test("taps that arrive after dispatch's steps double nothing, and keep their own times", async () => {
  const { job, path, record, tap } = await onJob();
  const minute = (n) => toIso(Date.parse(job.updatedAt) + n * MINUTE_MS);
  server.travel(60 * MINUTE_MS);
  for (const status of ["en_route", "on_scene"]) await record(status);
  for (const [index, status] of ["en_route", "on_scene", "loaded"].entries()) {
    for (let sent = 0; sent < 2; sent++)
      await expectOutcome(tap(status, { at: minute(index + 1) }), "200");
  }
  await expectOutcome(tap("on_scene", { clientEventId: "from another phone" }), "200");

  const [, ...events] = (await dispatch.get(path)).events;
  assert.deepEqual(pluck(events, "recordedBy"), ["dispatch", "dispatch", "driver"]);
  assert.deepEqual(pluck(events, "tappedAt"), [minute(1), minute(2), null]);
  assert.equal(events[2].at, minute(3));
  const logged = (await dispatch.get(`${path}/log`)).slice(-3);
  assert.deepEqual(pluck(logged, "id"), pluck(events, "id"));
  assert.deepEqual(pluck(logged, "at"), [1, 2, 3].map(minute));
  assert.deepEqual(pluck(logged, "recordedAt"), [events[0].at, events[1].at, null]);
});

test("a tap for a recorded step is no error after the job has ended or been taken away", async () => {
  for (const ending of ["cancel", "reassign"]) {
    const { path, record, tap } = await onJob();
    await record("en_route");
    await dispatch.post(`${path}/${ending}`, { reason });
    const { body } = await expectOutcome(tap("en_route"), "200");
    assert.ok(body.status === "cancelled" && body.events[1].tappedAt);
    assert.deepEqual(await dispatch.get(`${path}/comments`), []);
  }
});

test("a tap and a record that race make one step", async () => {
  const { path, record, tap } = await onJob();
  for (const status of STEPS.slice(1)) {
    const [, tapped] = await Promise.all([record(status), tap(status)]);
    assert.equal(tapped.status, 200);
  }
  assert.deepEqual(pluck((await dispatch.get(path)).events, "toStatus"), STEPS);
});

test("a late tap in the wrong place is flagged like any other", async () => {
  const { path, record, tap } = await onJob();
  for (const status of ["en_route", "on_scene"]) await record(status);
  await tap("on_scene", { lat: 19.5, lng: -99.1332 });
  const { attention, events } = await dispatch.get(path);
  expectFields(attention[0], { kind: "wrong_place", eventId: events[2].id });
});
