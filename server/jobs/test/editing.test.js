import assert from "node:assert/strict";
import { test } from "node:test";
import { TRIP } from "../../../testing/client.js";
import { toIso } from "../../http/times.js";
import {
  advance,
  expectFields,
  expectInvalid,
  expectOutcome,
  pluck,
  sharedServer,
  tally,
} from "../../test/checks.js";

const { dispatch, newCompany } = await sharedServer();

const create = (fields, headers) =>
  dispatch.send("POST", "/dispatch/jobs", { ...TRIP, reference: "J", ...fields }, headers);
const edit = (job, body) => dispatch.send("PATCH", `/dispatch/jobs/${job.id}`, body);

test("of two desks that edit one stop, the second is shown what changed and changes nothing", async () => {
  const job = await dispatch.offer([]);
  const { dropLat, dropLng, dropAddress } = job;
  const expected = { dropLat, dropLng, dropAddress };
  const { body: first } = await edit(job, { ...expected, dropLat: 19.5, expected });
  const second = edit(job, { ...expected, dropAddress: "35 Mason St", expected });
  const { body } = await expectOutcome(second, "409 job_changed");
  expectFields(body, { job: first, fields: ["dropLat", "dropLng", "dropAddress"] });

  const other = await edit(job, { notes: "Gate 2", expected: { notes: "", contactName: "" } });
  expectFields(other.body, { notes: "Gate 2", dropLat: 19.5, dropAddress });
});

test("edits that race have one winner, who may repeat theirs", async () => {
  const job = await dispatch.offer([]);
  const write = (notes) => edit(job, { notes, expected: { notes: "" } });
  assert.deepEqual(await tally(["A", "B"].map(write)), { 200: 1, "409 job_changed": 1 });
  const won = await dispatch.get(`/dispatch/jobs/${job.id}`);
  assert.deepEqual((await write(won.notes)).body, won);
  await expectOutcome(edit(job, { expected: { notes: "" } }), "400 invalid");
});

test("the reference and the contact can be corrected, and the contact cleared", async () => {
  const job = await dispatch.offer([], { contactName: "Ana", contactPhone: "55-1234-5678" });
  const { body } = await edit(job, { reference: "J-9", contactName: " ", contactPhone: null });
  expectFields(body, { reference: "J-9", contactName: null, contactPhone: null });
  expectFields((await edit(job, { contactPhone: "ask" })).body, { field: "contactPhone" });
});

test("a stop at 0,0 is refused, also when an edit would leave it there", async () => {
  expectFields((await create({ dropLat: 0, dropLng: 0 })).body, { field: "dropLat" });
  const { body: onEquator } = await expectOutcome(create({ pickupLat: 0 }), "201");
  const { body } = await expectOutcome(edit(onEquator, { pickupLng: 0 }), "400 invalid");
  expectFields(body, { field: "pickupLat", reason: "out_of_range" });
});

test("on request, a reference that an open job has is refused, however it is typed", async () => {
  const ifFree = (reference, key) =>
    create({ reference, ifReferenceFree: true }, key && { "idempotency-key": key });
  const { body: job } = await expectOutcome(ifFree("AXA-100", "first"), "201");
  assert.deepEqual((await ifFree("AXA-100", "first")).body, job);
  const { body } = await expectOutcome(ifFree("axa 100", "second"), "409 reference_open");
  expectFields(body, { field: "reference", jobId: job.id });
  for (const other of ["AXA-10", "AXA-1000", "AXA-1_0"]) await expectOutcome(ifFree(other), "201");
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Car started" });
  await expectOutcome(ifFree("AXA-100", "second"), "201");
  await expectOutcome(create({ reference: "AXA-100" }), "201");
});

test("on request, an edit to a reference that another open job has is refused", async () => {
  const [first, second] = [await dispatch.offer([]), await dispatch.offer([])];
  const ifFree = (fields) => edit(second, { ...fields, ifReferenceFree: true });
  const { reference } = first;
  expectFields((await ifFree({ reference })).body, { code: "reference_open", jobId: first.id });
  await expectOutcome(ifFree({ reference: second.reference.toLowerCase() }), "200");
  await expectOutcome(edit(second, { reference }), "200");
  await expectOutcome(ifFree({ reference, notes: "The reference is as it was" }), "200");
});

test("an address comes with its pin, changed or not", async () => {
  const job = await dispatch.offer([]);
  const { dropLat, dropLng } = job;
  const dropAddress = "35 Mason St";
  expectFields((await edit(job, { dropAddress })).body, { field: "dropLat", reason: "required" });
  expectFields((await edit(job, { dropAddress, dropLat })).body, { field: "dropLng" });
  expectFields((await edit(job, { dropAddress, dropLat, dropLng })).body, { dropAddress, dropLat });
});

test("a call came when its job was created, or at a time that has passed", async () => {
  const job = await dispatch.offer([]);
  assert.equal(job.requestedAt, job.createdAt);
  const expected = { requestedAt: job.requestedAt, dueAt: null };
  const earlier = await edit(job, { requestedAt: "2025-03-01T08:00:00-06:00", expected });
  expectFields(earlier.body, { requestedAt: "2025-03-01T14:00:00.000Z" });
  await expectOutcome(edit(job, { client: "AXA", expected }), "409 job_changed");
  expectFields((await edit(job, { requestedAt: null })).body, { requestedAt: job.createdAt });
  const { body } = await create({ requestedAt: "2999-01-01T00:00:00Z" });
  expectFields(body, { field: "requestedAt", reason: "out_of_range" });
});

test("a desk that cancels is shown what another desk, or the driver, has done since", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const cancel = (reason, code, { status, offeredAt }) =>
    dispatch.send("POST", `/dispatch/jobs/${job.id}/cancel`, {
      reason,
      code,
      expected: { status, offeredAt },
    });
  const moved = await driver.step(job.id, "en_route");
  const { body } = await expectOutcome(cancel("Gone", "gone_on_arrival", job), "409 job_changed");
  assert.deepEqual([body.job.status, body.fields], ["en_route", ["status"]]);

  for (let sent = 0; sent < 2; sent++) {
    expectFields((await cancel("Gone", "gone_on_arrival", moved)).body, {
      cancelCode: "gone_on_arrival",
    });
  }
  const second = await expectOutcome(cancel("Twice", "duplicate", moved), "409 job_changed");
  expectFields(second.body.job, { cancelReason: "Gone" });
});

test("only an ended job is corrected, never against its steps, and its driver is not disturbed", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const correct = (fields) =>
    dispatch.send("POST", `/dispatch/jobs/${job.id}/corrections`, {
      reason: "Mistyped",
      ...fields,
    });
  await expectOutcome(correct({ client: "Mapfre" }), "409 job_open");
  const { endedAt } = await advance(driver, job, "completed");
  const { syncVersion } = await driver.get("/me");
  await expectInvalid(correct({ client: "Mapfre", reason: " " }), "reason");
  await expectInvalid(correct({ cancelCode: "other" }), "cancelCode");
  await expectInvalid(correct({ requestedAt: toIso(Date.parse(endedAt) + 1) }), "requestedAt");

  const { body } = await correct({ client: "Mapfre" });
  expectFields(body, { client: "Mapfre", endedAt, undeliveredSince: null });
  assert.deepEqual((await correct({ client: "Mapfre" })).body, body);
  assert.deepEqual(await dispatch.get("/dispatch/jobs?q=mapfre"), [body]);
  expectFields(await driver.get("/me"), { syncVersion });
});

test("an externalId finds its one job, and is free again once cleared", async () => {
  const externalId = "erp-17";
  const [{ body: first }, second] = [await create({ externalId }), await dispatch.offer([])];
  const listed = () => dispatch.get(`/dispatch/jobs?externalId=${externalId}`);
  await expectOutcome(create({ externalId }), "409 external_id_taken");
  await expectOutcome(edit(second, { externalId }), "409 external_id_taken");
  await (await newCompany()).offer([], { externalId });
  assert.deepEqual(pluck(await listed(), "id"), [first.id]);
  await edit(first, { externalId: "" });
  await edit(second, { externalId });
  assert.deepEqual(pluck(await listed(), "id"), [second.id]);
});
