import assert from "node:assert/strict";
import { test } from "node:test";
import { AS_PDF, PDF, pointAt } from "../../../testing/client.js";
import { listen } from "../../../testing/socket.js";
import {
  advance,
  expectFields,
  expectInvalid,
  expectOutcome,
  pluck,
  sharedServer,
  tally,
} from "../../test/checks.js";

const server = await sharedServer({ accessSeconds: 86_400 });
const { url, dispatch } = server;
const REASON = "Truck broke down";
const ROADSIDE = { pickupLat: 19.44, pickupLng: -99.12, pickupAddress: "Km 4, Mill Road" };

const scene = async (status = "loaded") => {
  const { driver: first, job } = await dispatch.driverOnJob({ contactPhone: "55 1234 5678" });
  const second = await dispatch.driverOnDuty({ displayName: "Luis Peña" });
  const [own, path] = [`/jobs/${job.id}`, `/dispatch/jobs/${job.id}`];
  const reassign = (to, fields, headers) =>
    dispatch.send(
      "POST",
      `${path}/reassign`,
      { reason: REASON, offerTo: pluck(to, "id"), ...fields },
      headers,
    );
  const handTo = async (driver) => {
    await expectOutcome(reassign([driver]), "200");
    return driver.post(`${own}/accept`);
  };
  const tap = (toStatus, fields) =>
    first.send("POST", `${own}/status`, { clientEventId: `${toStatus}`, toStatus, ...fields });
  const held = await advance(first, job, status);
  return { first, second, job: held, own, path, reassign, handTo, tap };
};

test("a reassigned job is offered again, whole, and another driver finishes it", async () => {
  const { first, second, job, own, path, reassign } = await scene();
  const [desk, phone] = [await listen(url, dispatch), await listen(url, second)];
  const { body: offered } = await expectOutcome(reassign([second], ROADSIDE), "200");
  expectFields(offered, { ...ROADSIDE, status: "offered", assignedDriverId: null, endedAt: null });
  expectFields(offered.events.at(-1), {
    fromStatus: "loaded",
    toStatus: "offered",
    reason: REASON,
  });
  assert.deepEqual(await desk.next("job:updated"), offered);
  expectFields(await desk.next("driver:updated"), { id: first.id, activeJobId: null });
  expectFields(await phone.next("job:offered"), { id: job.id, events: [], contactPhone: null });

  await dispatch.patch(`/dispatch/trucks/${first.truck.id}`, { plate: "RENAMED" });
  const done = await advance(second, await second.post(`${own}/accept`), "completed");
  assert.equal(done.events.length, 7);
  const { events, assignments } = await dispatch.get(path);
  assert.deepEqual(pluck(events, "driverId"), [
    ...Array(4).fill(first.id),
    null,
    ...Array(7).fill(second.id),
  ]);
  expectFields(assignments[0], { driverId: first.id, plate: first.truck.plate });
  expectFields(assignments[1], { driverName: "Luis Peña", handedOverAt: null });
});

test("to the driver who lost it, a job reads as cancelled, and nothing that follows shows", async () => {
  const { first, second, job, own, path, reassign } = await scene();
  await dispatch.post(`${path}/comments`, { body: "Before" });
  const waybill = await dispatch.post(`${path}/waybills`, PDF, AS_PDF);
  const phone = await listen(url, first);
  await reassign([second], ROADSIDE);
  const frozen = await phone.next("job:cancelled");
  expectFields(frozen, {
    status: "cancelled",
    handedOver: true,
    cancelReason: REASON,
    assignedDriverId: first.id,
    pickupAddress: job.pickupAddress,
    contactPhone: null,
  });
  assert.equal(frozen.events.at(-1).toStatus, "cancelled");
  const look = () =>
    Promise.all(
      [own, `${own}/comments`, `${own}/waybills`, `${own}/route`, "/jobs?scope=history"].map((at) =>
        first.get(at),
      ),
    );
  const [then, { syncVersion }] = [await look(), await first.get("/me")];
  assert.deepEqual([then[0], then[4]], [frozen, [frozen]]);
  assert.deepEqual([pluck(then[1], "body"), pluck(then[2], "id")], [["Before"], [waybill.id]]);

  const taken = await second.post(`${own}/accept`);
  await dispatch.patch(path, { notes: "Gate 2" });
  await dispatch.post(`${path}/comments`, { body: "After" });
  await second.post(`${own}/comments`, { id: "c1", body: "On my way" });
  await second.post("/locations/batch", { points: [pointAt(server.now(), { jobId: job.id })] });
  const later = await dispatch.post(`${path}/waybills`, PDF, AS_PDF);
  await expectOutcome(first.send("POST", `${own}/accept`), "409 job_cancelled");
  await advance(second, taken, "completed");

  assert.deepEqual(await look(), then);
  assert.deepEqual(await first.post(`${own}/eta`, { etaSeconds: 60 }), frozen);
  await expectOutcome(first.send("GET", `/waybills/${later.id}/file`), "404 not_found");
  assert.deepEqual(await phone.rest(), []);
  expectFields(await first.get("/me"), { syncVersion });
  await first.post(`/jobs/${(await dispatch.offer(first)).id}/accept`);
});

test("their queued steps are reported as late, and their points and comments stay theirs", async () => {
  const { first, second, job, own, path, handTo, tap } = await scene("en_route");
  const points = [pointAt(server.now(), { jobId: job.id })];
  await handTo(second);
  for (const status of ["on_scene", "loaded", "on_scene"]) {
    await expectOutcome(tap(status), "409 job_cancelled");
  }
  await first.post(`${own}/comments`, { id: "c1", body: "The keys are under the mat" });
  expectFields(await first.post("/locations/batch", { points }), { accepted: 1 });

  const { status, attention } = await dispatch.get(path);
  assert.deepEqual([status, pluck(attention, "kind")], ["accepted", ["late_steps", "comment"]]);
  assert.deepEqual(pluck(attention, "assignmentSeq"), [1, 1]);
  const [late, note] = await dispatch.get(`${path}/comments`);
  assert.deepEqual(late.system, { code: "late_steps", toStatus: "loaded", after: "handover" });
  expectFields(note, { authorId: first.id, authorName: first.displayName });
  assert.deepEqual(await first.get(`${own}/comments`), [late, note]);
  assert.deepEqual(await second.get(`${own}/comments`), [note]);
  assert.deepEqual(pluck(await dispatch.get(`${path}/track`), "driverId"), [first.id]);
});

test("one driver's cancel request and lost tracking are never shown as the next one's", async () => {
  const { first, second, own, path, handTo } = await scene();
  await first.post(`${own}/comments`, { id: "c1", body: "[CANCEL REQUEST] Engine fire" });
  await first.post(`${own}/comments`, {
    id: "c2",
    body: "[SYSTEM] Location is off",
    system: { code: "tracking_lost" },
  });
  expectFields(await handTo(second), { cancelRequestId: null });
  await first.post(`${own}/comments`, { id: "c3", body: "[CANCEL REQUEST] Anyone?" });
  expectFields(await dispatch.get(path), { attention: [], unanswered: null });
  assert.deepEqual(await second.get(`${own}/comments`), []);
  assert.equal((await dispatch.get(`${path}/comments`)).length, 3);
});

test("a job can come back to its driver, and work from the first time does not count", async () => {
  const { first, job, own, path, reassign, tap } = await scene("accepted");
  const phone = await listen(url, first);
  await reassign([first]);
  const [frozen, offer] = [await phone.next("job:cancelled"), await phone.next("job:offered")];
  assert.ok(job.revision < frozen.revision && frozen.revision < offer.revision);
  assert.deepEqual(await first.get(own), offer);
  expectFields(await first.post(`${own}/accept`), { assignmentSeq: 2, handedOver: false });
  assert.deepEqual(await first.get("/jobs?scope=history"), []);

  await expectOutcome(tap("en_route", { assignmentSeq: 1 }), "409 job_cancelled");
  await first.post(`${own}/comments`, { id: "c1", body: "[CANCEL REQUEST] Old", assignmentSeq: 1 });
  expectFields(await first.get(own), { status: "accepted", cancelRequestId: null });

  const done = await advance(first, await first.get(own), "completed");
  assert.deepEqual(await first.get("/jobs?scope=history"), [done]);
  assert.equal((await dispatch.get(path)).events.length, 9);
});

test("an offer back that lapses leaves the job as it was frozen", async () => {
  const { first, own, reassign } = await scene();
  await reassign([first], { offerSeconds: 10 });
  const [frozen] = await first.get("/jobs?scope=history");
  server.travel(10_000);
  assert.deepEqual(await first.get(own), frozen);
});

test("only a job that a driver holds, and has not delivered, can be reassigned", async () => {
  const { first, second, job, own, path, reassign } = await scene();
  await expectInvalid(reassign([], { pickupLat: 19.4, pickupLng: -99.1 }), "pickupAddress");
  await expectInvalid(reassign([], { ...ROADSIDE, pickupLat: 0, pickupLng: 0 }), "pickupLat");
  await expectOutcome(reassign([{ id: "nobody" }]), "404 not_found");
  assert.deepEqual(await first.get(own), job);

  const key = { "idempotency-key": "once" };
  const { body: unoffered } = await expectOutcome(reassign([], {}, key), "200");
  expectFields(unoffered, { status: "offered", offeredAt: null });
  await expectOutcome(reassign([second]), "409 not_assigned");
  await dispatch.post(`${path}/offer`, { offerTo: [second.id] });
  const taken = await second.post(`${own}/accept`);
  assert.deepEqual((await reassign([], {}, key)).body, unoffered);

  await advance(second, taken, "delivered");
  await expectOutcome(reassign([first]), "409 job_ended");
  await dispatch.post(`${path}/cancel`, { reason: "Unpaid" });
  await expectOutcome(reassign([first]), "409 job_ended");
});

test("a desk that has not seen a hand-over neither takes nor advances the next driver's job", async () => {
  const { second, job, path, reassign, handTo } = await scene("accepted");
  const record = (fields) =>
    dispatch.send("POST", `${path}/steps`, { toStatus: "en_route", reason: "Phoned", ...fields });
  const { assignmentSeq } = await handTo(second);
  const before = await dispatch.get(path);
  const stale = { assignmentSeq: job.assignmentSeq };
  for (const call of [reassign([], stale), record(stale)]) {
    const { body } = await expectOutcome(call, "409 job_changed");
    assert.deepEqual([body.job, body.fields], [before, ["assignmentSeq"]]);
  }
  await expectOutcome(record({ assignmentSeq }), "200");
  await expectOutcome(reassign([], { assignmentSeq }), "200");
});

test("two desks that reassign during a step leave one hand-over and no driver", async () => {
  const { second, path, reassign, tap } = await scene();
  const step = tap("in_transit");
  const outcomes = await tally([reassign([second]), reassign([second])]);
  assert.deepEqual(outcomes, { 200: 1, "409 not_assigned": 1 });
  const isCounted = (await step).status === 200;
  const { events, attention, assignedDriverId } = await dispatch.get(path);
  assert.deepEqual(pluck(events.slice(4), "toStatus"), [
    ...(isCounted ? ["in_transit"] : []),
    "offered",
  ]);
  assert.deepEqual([attention.length, assignedDriverId], [isCounted ? 0 : 1, null]);
});

test("a job changes hands at most 20 times", async () => {
  const { first, reassign, handTo } = await scene("accepted");
  for (let count = 0; count < 20; count++) await handTo(first);
  expectFields((await reassign([first])).body, { code: "too_many_handovers", limit: 20 });
});

test("a message to one driver does not answer what the other wrote", async () => {
  const { first, second, own, path, handTo } = await scene();
  await handTo(second);
  for (const driver of [first, second])
    await driver.post(`${own}/comments`, { id: "c", body: "Hello?" });
  await dispatch.post(`${path}/comments`, { body: "Go home", assignmentSeq: 1 });
  assert.deepEqual(pluck((await dispatch.get(path)).attention, "assignmentSeq"), [2]);
});
