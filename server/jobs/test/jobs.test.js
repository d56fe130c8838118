import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS, toIso } from "../../http/times.js";
import { advance, expectFields, expectOutcome, pluck, sharedServer } from "../../test/checks.js";
import { signIn } from "../../../testing/client.js";
import { AS_PNG, PNG } from "../../../testing/files.js";
import { listen } from "../../../testing/socket.js";

const server = await sharedServer();
const { url, dispatch } = server;

const cancel = (job, reason = "Car started", company = dispatch) =>
  company.send("POST", `/dispatch/jobs/${job.id}/cancel`, { reason });
const edit = (job, changes) => dispatch.send("PATCH", `/dispatch/jobs/${job.id}`, changes);

test("an edit reaches the driver, and touches only the fields that dispatch may edit", async () => {
  const { driver, job } = await dispatch.driverOnJob({ notes: "Gate 2" });
  const phone = await listen(url, driver);
  const changes = { dropAddress: "<b>Yard</b> '4'", dropLat: 19.5, dropLng: -99.1, notes: "" };
  await expectOutcome(edit(job, { ...changes, status: "completed", companyId: "x" }), "200");
  const expected = { ...changes, status: "accepted", revision: job.revision + 1 };
  expectFields(await phone.next("job:updated"), { ...expected, companyId: dispatch.id });
});

test("a cancellation reaches the driver with its reason, and frees them", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const [phone, desk] = [await listen(url, driver), await listen(url, dispatch)];
  const { body: cancelled } = await expectOutcome(cancel(job), "200");
  expectFields(cancelled, { status: "cancelled", cancelReason: "Car started" });
  assert.deepEqual(await desk.next("job:cancelled"), cancelled);
  assert.deepEqual(await phone.next("job:cancelled"), await driver.get(`/jobs/${job.id}`));
  assert.deepEqual((await cancel(job, "Again")).body, cancelled);
  await expectOutcome(edit(job, { notes: "Late" }), "409 job_ended");
  const next = await dispatch.offer(driver);
  await expectOutcome(driver.send("POST", `/jobs/${next.id}/accept`), "200");
});

test("a completed job can be neither edited nor cancelled", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  await advance(driver, job, "completed");
  await expectOutcome(cancel(job), "409 job_ended");
  await expectOutcome(edit(job, { notes: "Late" }), "409 job_ended");
});

test("dispatch lists jobs newest first, by status, by update and by page", async () => {
  const company = await server.newCompany();
  const driver = await company.addDriver();
  const jobs = [];
  for (let n = 0; n < 103; n++) jobs.push(await company.offer(driver, { reference: `${n}` }));
  const find = async (query) =>
    pluck(await company.get(`/dispatch/jobs?${query}`), "reference").map(Number);

  const firstPage = await find("");
  assert.deepEqual([firstPage.length, firstPage[0], firstPage.at(-1)], [100, 102, 3]);
  assert.deepEqual(await find(`before=${jobs[3].id}`), [2, 1, 0]);
  assert.deepEqual(await find(`before=${jobs[50].id}&limit=2`), [49, 48]);

  server.travel(MINUTE_MS);
  const since = `updatedSince=${toIso(server.now())}`;
  assert.deepEqual(await find(since), []);
  for (const n of [101, 7, 60]) await cancel(jobs[n], "Drill", company);
  await company.post(`/dispatch/jobs/${jobs[9].id}/comments`, { body: "Anyone?" });
  assert.deepEqual(await find("status=cancelled"), [101, 60, 7]);
  assert.deepEqual(await find("status=cancelled,offered,offered&limit=3"), [102, 101, 100]);
  assert.deepEqual(await find(since), [101, 60, 9, 7]);
  assert.deepEqual(await find(`${since}&limit=2`), [101, 60]);
  assert.deepEqual(await find(`${since}&status=cancelled&before=${jobs[60].id}`), [7]);
  assert.deepEqual(await find("updatedSince=2000-01-01T00:00:00Z&limit=2"), [102, 101]);
});

test("history holds a driver's own ended jobs of the last 30 days, newest first", async () => {
  let { driver, job: old } = await dispatch.driverOnJob();
  await advance(driver, old, "completed");
  server.travel(29 * DAY_MS);
  driver = { ...driver, ...(await signIn(url, driver)) };
  const take = async () => driver.post(`/jobs/${(await dispatch.offer(driver)).id}/accept`);
  const cancelled = await take();
  await cancel(cancelled);
  await take();
  await cancel((await dispatch.driverOnJob()).job);
  const history = async () => pluck(await driver.get("/jobs?scope=history"), "id");
  assert.deepEqual(await history(), [cancelled.id, old.id]);

  server.travel(2 * DAY_MS);
  driver = await signIn(url, driver);
  assert.deepEqual(await history(), [cancelled.id]);
});

test("the log and the thread name the key behind each deed, also once it is revoked", async () => {
  const company = await server.newCompany();
  const driver = await company.driverOnDuty();
  const desk = await company.addKey("Marta", "dispatch");
  const { id } = await desk.offer(driver, { contactName: "Sra. Núñez" });
  const path = `/dispatch/jobs/${id}`;
  await driver.post(`/jobs/${id}/accept`);
  await desk.patch(path, { notes: "Gate 2" });
  await desk.post(`${path}/comments`, { body: "Hurry" });
  await desk.post(`${path}/waybills`, PNG, AS_PNG);
  await desk.post(`${path}/steps`, { toStatus: "en_route", reason: "Phoned in" });
  for (const deed of ["reassign", "cancel"]) await desk.post(`${path}/${deed}`, { reason: "Fire" });
  await desk.post(`${path}/corrections`, { reason: "Forgot", cancelCode: "no_truck" });
  await desk.delete(`${path}/contact`);
  await company.delete(`/dispatch/keys/${desk.key.id}`);

  const log = await company.get(`${path}/log`);
  const [accepted] = log.splice(2, 1);
  expectFields(accepted, { toStatus: "accepted", by: undefined });
  assert.equal(
    pluck(log, "kind").join(" "),
    "created offered edited waybill step reassigned step corrected contact_erased",
  );
  for (const { by } of log) assert.deepEqual(by, { id: desk.key.id, name: "Marta" });
  assert.deepEqual(pluck(await driver.get(`/jobs/${id}/comments`), "authorName"), ["Marta"]);
});
