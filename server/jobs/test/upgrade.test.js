// The sample holds four jobs worked on release 1.0.0: its rows, and what its API answered.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import { gunzipSync } from "node:zlib";
import { TRIP, clientFor } from "../../../testing/client.js";
import { storeAsReleased } from "../../../testing/released.js";
import { startTestServer } from "../../../testing/server.js";
import { scratchStore } from "../../../testing/stores.js";
import { expectFields, pluck } from "../../test/checks.js";

const sample = JSON.parse(
  gunzipSync(readFileSync(new URL("jobs-of-1.0.0.json.gz", import.meta.url))),
  (_key, value) => (value?.type === "Buffer" ? Buffer.from(value) : value),
);

const { dataDir, databaseUrl, remove } = await scratchStore();
await storeAsReleased({ dataDir, databaseUrl }, sample.tables);
const server = await startTestServer({ dataDir, databaseUrl, now: () => sample.madeAt });
after(() => server.close().then(remove));

const dispatch = clientFor(server.url, sample.dispatchKey);
const [offer, late, done, active] = await dispatch.get("/dispatch/jobs");
const partOf = (job, part) => dispatch.get(`/dispatch/jobs/${job.id}/${part}`);
const driverOf = (job) => clientFor(server.url, sample.accessTokens[job.assignedDriverId]);

test("the release's jobs read as they did, but for a cancel request that outlived its job", () => {
  for (const [index, job] of [offer, late, done, active].entries()) {
    const { events, unanswered, ...then } = sample.jobs[index];
    expectFields(job, then);
    for (const [step, event] of events.entries()) expectFields(job.events[step], event);
    if (job === done || !unanswered) assert.equal(job.unanswered, null);
    else expectFields(job.unanswered, unanswered);
  }
});

test("their system comments have codes, and what was unanswered is flagged", async () => {
  assert.deepEqual(
    [offer, late, done, active].map(({ attention }) => pluck(attention, "kind")),
    [[], ["late_steps"], [], ["cancel_request", "tracking_lost"]],
  );
  const lost = { code: "tracking_lost", cause: null };
  const reported = { code: "late_steps", toStatus: "on_scene", after: "cancellation" };
  assert.deepEqual(pluck(await partOf(late, "comments"), "system"), [lost, null, lost, reported]);

  const tap = { clientEventId: "e3", toStatus: "loaded" };
  await driverOf(late).send("POST", `/jobs/${late.id}/status`, tap);
  const [{ comment }, ...others] = (await dispatch.get(`/dispatch/jobs/${late.id}`)).attention;
  assert.deepEqual([comment.system.toStatus, others], ["loaded", []]);
  assert.deepEqual(await driverOf(late).get("/jobs?scope=undelivered"), []);
});

test("they are found by search, and have a log and a report", async () => {
  for (const q of ["nxr 4821", "pena", "active1"]) {
    assert.deepEqual(pluck(await dispatch.get(`/dispatch/jobs?q=${q}`), "id"), [active.id]);
  }
  const [, offered, declined] = await partOf(offer, "log");
  expectFields(offered, { kind: "offered", timeUncertain: true });
  expectFields(declined, { driverName: "Luis Peña", reason: "Too far" });
  expectFields((await partOf(late, "log")).at(-1), {
    recordedBy: "dispatch",
    reason: "Car started",
  });
  expectFields(await partOf(done, "report"), { metresToPickup: 1000, firstEtaSeconds: null });
});

test("a repeat of a call that the release answered gets that answer", async () => {
  const order = { ...TRIP, reference: "OFFER-4" };
  const repeat = await dispatch.post("/dispatch/jobs", order, { "idempotency-key": "order-4" });
  expectFields(repeat, { id: offer.id, revision: 1 });
});

test("a job that was under way can be handed over, with its waybill", async () => {
  const [{ driverId, plate }] = active.assignments;
  assert.deepEqual([driverId, plate], [active.assignedDriverId, "TOW-4821"]);
  const handOver = { reason: "Flat tyre", offerTo: [done.assignedDriverId] };
  await dispatch.post(`/dispatch/jobs/${active.id}/reassign`, handOver);
  const own = `/jobs/${active.id}`;
  expectFields(await driverOf(done).post(`${own}/accept`), { status: "accepted" });
  expectFields(await driverOf(active).get(own), { status: "cancelled", handedOver: true });
  const [{ id, sizeBytes }] = await driverOf(done).get(`${own}/waybills`);
  assert.equal((await driverOf(done).get(`/waybills/${id}/file`)).length, sizeBytes);
});
