import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { beforeEach, test } from "node:test";
import { LIMITS } from "@tow/rules";
import { pointAt, signIn } from "../../testing/client.js";
import { AS_PNG, PNG } from "../../testing/files.js";
import { openSocket } from "../../testing/socket.js";
import { SESSION_CALLS } from "../auth/rateLimits.js";
import { MINUTE_MS } from "../http/times.js";
import { expectFields, expectOutcome, pluck, sharedServer, tally, times } from "./checks.js";

// The clock stands still, so that no period ends by itself in the middle of a test.
let time = Date.parse("2030-03-04T09:00:03Z");
beforeEach(() => (time += 10 * MINUTE_MS));

const log = [];
const logger = { stream: { write: (line) => log.push(JSON.parse(line)) } };
const usual = await sharedServer({ now: () => time });
const strict = await sharedServer({ now: () => time, rateLimitFactor: 0.02, logger });

test("past its limit a key is told how long to wait, is logged once, and holds up no other", async () => {
  const owner = await strict.newCompany();
  const script = await owner.addKey("Script");
  const read = () => script.send("GET", "/dispatch/trucks");
  log.length = 0;
  assert.deepEqual(await tally(times(50, read)), { 200: 40, "429 too_many_requests": 10 });
  assert.deepEqual(pluck(log, "keyId"), [script.key.id]);
  await owner.get("/dispatch/trucks");

  assert.equal((await read()).headers.get("retry-after"), "7");
  time += 6000;
  await expectOutcome(read(), "429 too_many_requests");
  time += 1000;
  await expectOutcome(read(), "200");
});

test("a session's calls, refreshes, connects and comments share one limit, which its driver's other phone does not", async () => {
  const { driver, job } = await (await strict.newCompany()).driverOnJob();
  const phone = await signIn(strict.url, driver);
  const socket = await openSocket(strict.url, phone.dataToken);
  const say = (id) => socket.emitWithAck("comment", { id, jobId: job.id, body: "Here" });
  const refresh = () => phone.send("POST", "/auth/refresh", { refreshToken: phone.refreshToken });
  await Promise.all([say("taken"), refresh(), ...times(7, () => phone.get("/me"))]);

  const refusal = { status: 429, code: "too_many_requests" };
  expectFields((await say("refused")).error, refusal);
  expectFields(await openSocket(strict.url, phone.dataToken).catch(({ data }) => data), refusal);
  await expectOutcome(refresh(), "429 too_many_requests");
  await expectOutcome(phone.send("GET", "/me"), "429 too_many_requests");
  assert.deepEqual(pluck(await driver.get(`/jobs/${job.id}/comments`), "id"), ["taken"]);
});

test("a key's uploads are limited by their size", async () => {
  const dispatch = await strict.newCompany();
  const path = `/dispatch/jobs/${(await dispatch.offer([])).id}/waybills`;
  const upload = () => dispatch.send("POST", path, Buffer.concat([PNG], 7_000_000), AS_PNG);
  await expectOutcome(upload(), "201");
  await expectOutcome(upload(), "429 too_many_requests");
  assert.equal((await dispatch.get(path)).length, 1);
});

test("the fullest backlog of points, sent in an instant, uses a fifth of a session's limit", async () => {
  const driver = await usual.dispatch.driverOnDuty();
  const batches = LIMITS.pointsWaiting / LIMITS.pointsPerBatch;
  assert.equal(batches, SESSION_CALLS.most / 5);
  for (let sent = 0; sent < batches; sent++) {
    const points = times(LIMITS.pointsPerBatch, () => pointAt(time));
    assert.equal((await driver.post("/locations/batch", { points })).accepted, points.length);
  }
});

test("a burst on one socket is stored in order, and another company's offer does not wait for it", async () => {
  const { driver, job } = await usual.dispatch.driverOnJob();
  const other = await usual.newCompany();
  const socket = await openSocket(usual.url, driver.dataToken);
  const ids = times(100, (n) => `c${n}`);
  let acknowledged = 0;
  const burst = ids.map(async (id) => {
    await socket.emitWithAck("comment", { id, jobId: job.id, body: "Again" });
    acknowledged += 1;
  });
  await burst[1];
  await other.offer([]);
  assert.ok(acknowledged < 50, `The offer waited for ${acknowledged} comments`);
  await Promise.all(burst);
  assert.deepEqual(pluck(await driver.get(`/jobs/${job.id}/comments`), "id"), ids);
});

test("a download that stalls, or is given up, does not keep its caller from the next", async () => {
  const { dispatch, url } = usual;
  const file = Buffer.concat([PNG], LIMITS.waybillBytes);
  const job = await dispatch.offer([]);
  const { id } = await dispatch.post(`/dispatch/jobs/${job.id}/waybills`, file, AS_PNG);
  const path = `/dispatch/waybills/${id}/file`;
  const headers = { authorization: `Bearer ${dispatch.dispatchKey}` };
  const ask = () => http.get(url + path, { headers }).on("error", () => {});
  const [stalled] = await once(ask(), "response");
  const givenUp = ask();
  await once(givenUp, "finish");
  givenUp.destroy();
  assert.ok(file.equals(await dispatch.get(path)));
  stalled.destroy();
});

test("a socket that sends on through thousands of refusals is closed", async () => {
  const { dataToken } = await (await strict.newCompany()).driverOnDuty();
  const socket = await openSocket(strict.url, dataToken);
  times(2100, () => socket.emit("comment", {}));
  assert.equal((await once(socket, "disconnect"))[0], "transport close");
});
