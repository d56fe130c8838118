import assert from "node:assert/strict";
import { test } from "node:test";
import { expectOutcome, sharedServer } from "./checks.js";
import { AS_PDF, PDF, TRIP } from "../../testing/client.js";
import { pdfOfSize } from "../../testing/files.js";
import { listen } from "../../testing/socket.js";

const server = await sharedServer();
const { url, dispatch } = server;

const KEY = { "idempotency-key": "order-17" };
const TRUCK = { unitNumber: "T-1", plate: "TOW-1", type: "heavy" };

test("every creating call gives a repeat the first answer, after a restart too", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const calls = [
    ["/dispatch/drivers", { username: "luis", password: "long enough", displayName: "Luis" }, KEY],
    ["/dispatch/trucks", TRUCK, KEY],
    ["/dispatch/jobs", { ...TRIP, reference: "J-1", offerTo: [driver.id] }, KEY],
    [`/dispatch/jobs/${job.id}/comments`, { body: "Hello" }, KEY],
    [`/dispatch/jobs/${job.id}/waybills`, PDF, { ...KEY, ...AS_PDF }],
    [`/dispatch/jobs/${job.id}/share`, undefined, KEY],
  ];
  const sendAll = async () => {
    const answers = [];
    for (const call of calls) {
      answers.push((await expectOutcome(dispatch.send("POST", ...call), "201")).body);
    }
    return answers;
  };
  const first = await sendAll();
  await server.stop();
  await server.resume();
  const [desk, phone] = [await listen(url, dispatch), await listen(url, driver)];
  assert.deepEqual(await sendAll(), first);
  assert.deepEqual([await desk.rest(), await phone.rest()], [[], []]);
  assert.equal((await dispatch.get("/dispatch/jobs")).length, 2);
});

test("a key that comes again with another body is refused, and names what it made", async () => {
  const company = await server.newCompany();
  const path = `/dispatch/jobs/${(await company.driverOnJob()).job.id}`;
  const account = { username: "rosa", password: "long enough", displayName: "Rosa" };
  const calls = [
    ["/dispatch/drivers", account, { ...account, password: "another password" }],
    ["/dispatch/trucks", TRUCK, { ...TRUCK, unitNumber: "T-2" }],
    ["/dispatch/jobs", { ...TRIP, reference: "J-1" }, { ...TRIP, reference: "J-2" }],
    [`${path}/comments`, { body: "Yard A" }, { body: "Yard B" }],
    [`${path}/waybills`, pdfOfSize(2000), pdfOfSize(2000), AS_PDF],
    [`${path}/reassign`, { reason: "Flat tyre" }, { reason: "No fuel" }],
  ];
  for (const [address, body, otherBody, type] of calls) {
    const { id } = await company.post(address, body, { ...KEY, ...type });
    const before = await company.events();
    const again = company.send("POST", address, otherBody, { ...KEY, ...type });
    assert.equal((await expectOutcome(again, "422 idempotency_mismatch")).body.id, id, address);
    assert.deepEqual(await company.events(), before);
  }
});

test("a repeat may have its fields in another order", async () => {
  const company = await server.newCompany();
  const first = await company.post("/dispatch/trucks", TRUCK, KEY);
  const reversed = Object.fromEntries(Object.entries(TRUCK).reverse());
  assert.deepEqual(await company.post("/dispatch/trucks", reversed, KEY), first);
});

test("a key belongs to one company", async () => {
  for (const company of [await server.newCompany(), await server.newCompany()]) {
    assert.equal((await company.post("/dispatch/trucks", TRUCK, KEY)).companyId, company.id);
  }
});

test("a refused call does not use up its key", async () => {
  const company = await server.newCompany();
  await company.addTruck(TRUCK);
  const add = (truck) => company.send("POST", "/dispatch/trucks", truck, KEY);
  await expectOutcome(add(TRUCK), "409 unit_taken");
  await expectOutcome(add({ ...TRUCK, unitNumber: "T-2" }), "201");
});

test("repeating a link's key does not bring a revoked link back", async () => {
  const { job } = await dispatch.driverOnJob();
  const path = `/dispatch/jobs/${job.id}/share`;
  await dispatch.post(path, {}, KEY);
  await dispatch.delete(path);
  const link = await dispatch.post(path, {}, KEY);
  await expectOutcome(server.anyone.send("GET", `${link.path}/state`), "404 not_found");
});
