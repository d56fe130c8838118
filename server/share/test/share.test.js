import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "../../http/times.js";
import { advance, expectFields, expectOutcome, sharedServer } from "../../test/checks.js";
import { pointAt } from "../../../testing/client.js";

const server = await sharedServer();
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
    company: { name: "Harbour Towing", phone: null },
    pickup: { lat: job.pickupLat, lng: job.pickupLng },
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
  await expectOutcome(dispatch.send("DELETE", `/dispatch/jobs/${job.id}/share`), "204");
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
