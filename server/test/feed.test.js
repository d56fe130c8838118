import assert from "node:assert/strict";
import { test } from "node:test";
import { AS_PDF, PDF, pointAt } from "../../testing/client.js";
import { listen } from "../../testing/socket.js";
import { expireEvents } from "../feed/feed.js";
import { DAY_MS } from "../http/times.js";
import { tellDispatch } from "../live/tellDispatch.js";
import { expectInvalid, expectOutcome, pluck, sharedServer } from "./checks.js";

const server = await sharedServer();
const { url, newCompany } = server;

const readAfter = (dispatch, after) => dispatch.send("GET", `/dispatch/events?after=${after}`);
const latest = async (dispatch) => (await readAfter(dispatch, "latest")).body.next;

test("the feed has what the socket was told, but positions, with the ids that apply", async () => {
  const dispatch = await newCompany();
  const desk = await listen(url, dispatch);
  const { driver, job } = await dispatch.driverOnJob();
  const path = `/dispatch/jobs/${job.id}`;
  const late = pointAt(server.now() - 60_000, { jobId: job.id });
  await driver.post("/locations/batch", { points: [late, pointAt(server.now())] });
  const comment = await dispatch.post(`${path}/comments`, { body: "Gate 2" });
  const waybill = await dispatch.post(`${path}/waybills`, PDF, AS_PDF);
  const receipt = { readCommentIds: [comment.id], savedWaybillIds: [waybill.id] };
  await driver.post(`/jobs/${job.id}/receipts`, receipt);
  await dispatch.delete(`${path}/share`);
  await dispatch.post(`${path}/cancel`, { reason: "Car started" });
  await dispatch.patch("/dispatch/company", { name: "Grúas Norte" });

  const events = await dispatch.events();
  const heard = (await desk.rest()).filter((type) => !/moved|extended/.test(type));
  assert.deepEqual(pluck(events, "type"), heard);
  const lastIds = events.map((event) => [event.type, [event.jobId, event.driverId, event.truckId]]);
  assert.deepEqual(Object.fromEntries(lastIds), {
    "job:updated": [job.id, driver.id, driver.truck.id],
    "job:cancelled": [job.id, driver.id, driver.truck.id],
    comment: [job.id, driver.id, null],
    "comment:updated": [job.id, driver.id, null],
    "waybill:issued": [job.id, null, null],
    "waybill:updated": [job.id, null, null],
    "links:revoked": [job.id, null, null],
    "driver:updated": [null, driver.id, driver.truck.id],
    "truck:updated": [null, driver.id, driver.truck.id],
    "company:updated": [null, null, null],
  });
});

test("pages follow on from each other, and a refused or repeated call adds nothing", async () => {
  const dispatch = await newCompany();
  const empty = await dispatch.get("/dispatch/events");
  const trucks = await Promise.all(
    ["1", "2"].map((unitNumber) => dispatch.addTruck({ unitNumber })),
  );
  const third = [{ unitNumber: "3", plate: "P", type: "heavy" }, { "idempotency-key": "3" }];
  trucks.push(await dispatch.post("/dispatch/trucks", ...third));
  await dispatch.post("/dispatch/trucks", ...third);
  await assert.rejects(dispatch.addTruck({ unitNumber: "1" }), /unit_taken/);

  const first = (await readAfter(dispatch, `${empty.next}&limit=2`)).body;
  const second = (await readAfter(dispatch, `${first.next}&limit=2`)).body;
  const truckIds = pluck([...first.events, ...second.events], "truckId");
  assert.deepEqual(truckIds.sort(), pluck(trucks, "id").sort());
  assert.equal(first.next, first.events[1].id);
  assert.deepEqual((await readAfter(dispatch, second.next)).body, {
    events: [],
    next: second.next,
  });
  assert.equal(await latest(dispatch), second.next);

  await expectInvalid(readAfter(dispatch, "yesterday"), "after");
  const other = await newCompany();
  await other.driverOnDuty();
  await expectOutcome(readAfter(other, first.next), "410 cursor_expired");
});

test("after a restore, a cursor that the backup has goes on, and a later one is refused", async () => {
  const dispatch = await newCompany();
  await dispatch.addTruck();
  const saved = await latest(dispatch);
  const restore = await server.backUp();
  await dispatch.addTruck();
  const undone = await latest(dispatch);
  await restore();

  await expectOutcome(readAfter(dispatch, undone), "410 cursor_expired");
  const trucks = [await dispatch.addTruck(), await dispatch.addTruck()];
  await expectOutcome(readAfter(dispatch, undone), "410 cursor_expired");
  assert.deepEqual(pluck(await dispatch.events(saved), "truckId"), pluck(trucks, "id"));
});

test("events are kept for 30 days, and only a reader who would miss one is refused", async () => {
  const dispatch = await newCompany();
  const { services } = server.app;
  const pass = (days) => {
    server.travel(days * DAY_MS);
    return expireEvents(services);
  };
  const start = await latest(dispatch);
  await services.inCompanyTx({ companyId: dispatch.id }, async (ctx) => {
    for (let n = 0; n < 1100; n++) await tellDispatch(ctx, "company:updated", {});
  });
  await pass(29.9);
  const old = await dispatch.events();
  assert.equal(old.length, 1100);

  await pass(0.2);
  const upToDate = { events: [], next: old.at(-1).id };
  assert.deepEqual(await dispatch.get("/dispatch/events"), upToDate);
  assert.deepEqual((await readAfter(dispatch, upToDate.next)).body, upToDate);
  for (const cursor of [start, old[0].id, old.at(-2).id]) {
    await expectOutcome(readAfter(dispatch, cursor), "410 cursor_expired");
  }
  const { id } = await dispatch.addTruck();
  await pass(1);
  for (const cursor of ["", upToDate.next]) {
    assert.deepEqual(pluck(await dispatch.events(cursor), "truckId"), [id]);
  }
});
