import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, toIso } from "../../http/times.js";
import { advance, expectFields, expectOutcome, sharedServer } from "../../test/checks.js";
import { pointAt } from "../../../testing/client.js";
import { listen } from "../../../testing/socket.js";

const server = await sharedServer({ accessSeconds: 86_400 });
const { dispatch, anyone } = server;

const share = (job) => dispatch.post(`/dispatch/jobs/${job.id}/share`);
const look = (link) => anyone.send("GET", `${link.path}/state`);
const stateOf = (link) => anyone.get(`${link.path}/state`);
const report = async (driver, jobId) => {
  const point = pointAt(server.now(), { jobId });
  await driver.post("/locations/batch", { points: [point] });
  return { lat: point.lat, lng: point.lng, recordedAt: point.recordedAt };
};

test("a link shows the truck, its estimate and its position, and nothing else", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const link = await share(job);
  assert.equal(link.path, `/share/${link.token}`);
  const position = await report(driver, job.id);
  const { etaUpdatedAt } = await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 300 });
  assert.deepEqual(await stateOf(link), {
    status: "accepted",
    service: "tow",
    company: { name: "Harbour Towing", phone: null, country: null },
    calls: [],
    pickup: { lat: job.pickupLat, lng: job.pickupLng },
    isBooked: false,
    isReplacingTruck: false,
    etaSeconds: 300,
    etaLowSeconds: null,
    etaHighSeconds: null,
    etaUpdatedAt,
    etaApproximate: false,
    position,
    truck: { unitNumber: driver.truck.unitNumber, plate: driver.truck.plate },
  });
});

test("a job is booked until its time comes", async () => {
  const holdUntil = toIso(server.now() + MINUTE_MS);
  const link = await share(await dispatch.offer([], { holdUntil }));
  expectFields(await stateOf(link), { status: "offered", isBooked: true });
  server.travel(MINUTE_MS);
  expectFields(await stateOf(link), { status: "offered", isBooked: false });
});

test("a position is shown only from this job, while it is active and the driver is on duty", async () => {
  const driver = await dispatch.driverOnDuty();
  const offer = await dispatch.offer(driver);
  const link = await share(offer);
  expectFields(await stateOf(link), { status: "offered", position: null, truck: null });
  const job = await driver.post(`/jobs/${offer.id}/accept`);
  await report(driver, null);
  expectFields(await stateOf(link), { position: null });

  const position = await report(driver, job.id);
  await driver.put("/me/duty", { onDuty: false });
  expectFields(await stateOf(link), { position: null });
  await driver.put("/me/duty", { onDuty: true });
  expectFields(await stateOf(link), { position });
  await advance(driver, job, "completed");
  expectFields(await stateOf(link), { status: "completed", position: null });
});

test("revoking ends all of a job's links, and a new one works", async () => {
  const [{ job }, other] = [await dispatch.driverOnJob(), await dispatch.driverOnJob()];
  const [links, kept] = [[await share(job), await share(job)], await share(other.job)];
  const desk = await listen(server.url, dispatch);
  await expectOutcome(dispatch.send("DELETE", `/dispatch/jobs/${job.id}/share`), "204");
  assert.deepEqual(await desk.next("links:revoked"), { jobId: job.id });
  for (const link of [...links, { path: "/share/unknown" }]) {
    await expectOutcome(look(link), "404 not_found");
    assert.equal((await anyone.send("GET", link.path)).status, 404);
  }
  for (const link of [kept, await share(job)]) await expectOutcome(look(link), "200");
});

test("a link ends an hour after its job", async () => {
  const { job } = await dispatch.driverOnJob();
  const link = await share(job);
  server.travel(600 * MINUTE_MS);
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Car started" });
  server.travel(59 * MINUTE_MS);
  expectFields(await stateOf(link), { status: "cancelled" });
  server.travel(MINUTE_MS);
  await expectOutcome(look(link), "404 not_found");
});

test("a link carries on through a hand-over, and shows nothing more of the first truck", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const next = await dispatch.driverOnDuty();
  const link = await share(job);
  await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 300 });
  await advance(driver, job, "on_scene");
  expectFields(await stateOf(link), { pickup: null, isReplacingTruck: false });
  await dispatch.post(`/dispatch/jobs/${job.id}/reassign`, { reason: "Fire", offerTo: [next.id] });
  const pickup = { lat: job.pickupLat, lng: job.pickupLng };
  const waiting = { pickup, isReplacingTruck: true, position: null, etaSeconds: null };
  expectFields(await stateOf(link), { ...waiting, status: "offered", truck: null });

  const taken = await next.post(`/jobs/${job.id}/accept`);
  await report(driver, job.id);
  const { unitNumber, plate } = next.truck;
  expectFields(await stateOf(link), { ...waiting, truck: { unitNumber, plate } });
  const position = await report(next, job.id);
  await advance(next, taken, "on_scene");
  expectFields(await stateOf(link), { position, pickup: null, isReplacingTruck: false });
});

test("an estimate is withheld once the phone has gone quiet, or its driver is disabled", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const link = await share(job);
  await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 240, lowSeconds: 200, highSeconds: 330 });
  const shown = { etaSeconds: 240, etaLowSeconds: 200, etaHighSeconds: 330 };
  const withheld = { etaSeconds: null, etaLowSeconds: null, etaUpdatedAt: null };
  expectFields(await stateOf(link), shown);
  server.travel(5 * MINUTE_MS);
  expectFields(await stateOf(link), withheld);
  await report(driver, job.id);
  expectFields(await stateOf(link), shown);
  await dispatch.patch(`/dispatch/drivers/${driver.id}`, { active: false });
  expectFields(await stateOf(link), withheld);
});

test("a link with a final slash leads to its page", async () => {
  const link = await share(await dispatch.offer([]));
  const { headers } = await fetch(`${server.url}${link.path}/`, { redirect: "manual" });
  assert.equal(headers.get("location"), link.path);
});

test("a job has at most 50 links that work", async () => {
  const job = await dispatch.offer([]);
  for (let made = 0; made < 50; made++) await share(job);
  await assert.rejects(share(job), /409.*too_many_links/);
  await dispatch.delete(`/dispatch/jobs/${job.id}/share`);
  await expectOutcome(look(await share(job)), "200");
});
