import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@tow/rules";
import { expectInvalid, expectOutcome, sharedServer } from "./checks.js";
import { TRIP, announceBody } from "../../testing/client.js";

const broken = async (app) =>
  app.get("/broken", async () => {
    throw new Error("select secret from somewhere");
  });
const server = await sharedServer({ plugins: [broken] });
const { url, dispatch, anyone } = server;
const { driver, job } = await dispatch.driverOnJob();

const AS_JSON = { "content-type": "application/json" };
const postBytes = (path, text, headers = AS_JSON) =>
  driver.send("POST", path, Buffer.from(text), headers);

test("every answer carries the server's time and the security headers, and is not cached", async () => {
  server.travel(60_000);
  const answers = [
    [anyone.send("GET", "/health"), "200"],
    [driver.send("POST", `/jobs/${job.id}/decline`), "204"],
    [postBytes("/auth/login", "{"), "400 invalid"],
    [anyone.send("GET", "/jobs/%zz"), "400 invalid"],
    [anyone.send("GET", "/me"), "401 unauthorized"],
    [anyone.send("GET", "/nowhere"), "404 not_found"],
    [anyone.send("GET", "/broken"), "500 internal"],
  ];
  for (const [call, outcome] of answers) {
    const { status, headers, body } = await expectOutcome(call, outcome);
    const time = headers.get("towing-time");
    assert.equal(time, new Date(time).toISOString());
    assert.equal(Math.round((Date.parse(time) - Date.now()) / 60_000), 1);
    assert.equal(headers.get("cache-control"), "no-store");
    assert.equal(headers.get("x-content-type-options"), "nosniff", outcome);
    assert.equal(headers.get("referrer-policy"), "no-referrer");
    assert.match(headers.get("strict-transport-security"), /^max-age=\d+/);
    assert.match(headers.get("content-security-policy"), /default-src 'self'.*frame-ancestors/);
    if (status >= 400) assert.deepEqual(Object.keys(body).slice(0, 2), ["code", "message"]);
  }
});

test("a fault's details stay out of the answer", async () => {
  assert.doesNotMatch((await anyone.send("GET", "/broken")).body.message, /secret/);
});

test("a POST that needs no body takes none or {}", async () => {
  const path = `/jobs/${job.id}/accept`;
  await expectOutcome(driver.send("POST", path), "200");
  await expectOutcome(driver.send("POST", path, {}), "200");
  await expectOutcome(postBytes(path, ""), "200");
  const form = { "content-type": "application/x-www-form-urlencoded" };
  await expectOutcome(postBytes(path, "", form), "200");
});

test("a malformed request is refused with the name of the field, and nothing is coerced", async () => {
  const sound = { ...TRIP, reference: "J-1", offerTo: [driver.id] };
  const faults = {
    pickupLat: [null, "19.4", 91, undefined],
    dropLng: [-181, true],
    reference: [17, " ", "a\0b", "\ud83d", "x".repeat(101)],
    offerTo: [driver.id, [7]],
    offerSeconds: [0, "90", 1e9],
  };
  for (const [field, values] of Object.entries(faults)) {
    for (const value of values) {
      const call = dispatch.send("POST", "/dispatch/jobs", { ...sound, [field]: value });
      await expectInvalid(call, field);
    }
  }
  for (const query of [
    "limit=0",
    "limit=many",
    "status=lost",
    "updatedSince=2026-02-30T00:00:00Z",
  ]) {
    await expectInvalid(dispatch.send("GET", `/dispatch/jobs?${query}`), query.split("=")[0]);
  }
  await expectInvalid(driver.send("PUT", "/me/duty", { onDuty: "false" }), "onDuty");
  await expectInvalid(dispatch.send("PATCH", `/dispatch/jobs/${job.id}`, { note: "x" }), "notes");
  await expectInvalid(postBytes("/auth/login", "[]"), "body");
  await expectInvalid(postBytes("/auth/login", "a=b", { "content-type": "text/plain" }), "JSON");
  assert.equal((await dispatch.get("/dispatch/jobs")).length, 1);
});

test("64 KB of JSON is taken, and one byte more is refused before it is sent", async () => {
  const path = `/jobs/${job.id}/accept`;
  await expectOutcome(postBytes(path, "{}".padEnd(LIMITS.jsonBytes)), "200");
  const { answer } = announceBody(url + path, driver.accessToken, LIMITS.jsonBytes + 1, AS_JSON);
  await expectOutcome(answer, "413 too_large");
});

test("an answer is compressed for a caller that takes gzip, and only then", async () => {
  const get = (encoding) => driver.send("GET", "/jobs", undefined, { "accept-encoding": encoding });
  const [packed, plain] = [await get("br, gzip"), await get("identity")];
  assert.equal(packed.headers.get("content-encoding"), "gzip");
  assert.equal(plain.headers.get("content-encoding"), null);
  assert.deepEqual(packed.body, plain.body);
  assert.ok(Number(packed.headers.get("content-length")) < plain.headers.get("content-length"));
});

test("the bare address leads to the desk", async () => {
  const { status, headers } = await fetch(url, { redirect: "manual" });
  assert.deepEqual([status, headers.get("location")], [302, "/desk/"]);
});
