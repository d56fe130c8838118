import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import { PASSWORD } from "../../testing/client.js";
import { MINUTE_MS } from "../http/times.js";
import { expectOutcome, sharedServer, tally, times } from "./checks.js";

const server = await sharedServer({ trustProxy: true });
const { dispatch, anyone } = server;

// Each test starts with no failures counted against its address.
beforeEach(() => server.travel(15 * MINUTE_MS));

const logIn = (username, password, { deviceKey, from = "192.0.2.1" } = {}) =>
  anyone.send(
    "POST",
    "/auth/login",
    { username, password, deviceKey },
    { "x-forwarded-for": from },
  );
const guess = (username, count, source) =>
  tally(times(count, () => logIn(username, "wrong", source)));

const driverWithPhone = async () => {
  const driver = await dispatch.addDriver();
  const phone = { deviceKey: randomUUID() };
  await expectOutcome(logIn(driver.username, PASSWORD, phone), "200");
  return { ...driver, phone };
};

test("ten failures close a username to that address until Retry-After, through a restart", async () => {
  const [{ username }, colleague] = [await dispatch.addDriver(), await dispatch.addDriver()];
  assert.deepEqual(await guess(username, 10), { "401 invalid_credentials": 10 });
  await server.stop();
  await server.resume();
  const refused = await logIn(` ${username.toUpperCase()}`, PASSWORD);
  await expectOutcome(refused, "429 too_many_attempts");
  await expectOutcome(logIn(colleague.username, PASSWORD), "200");

  const waitSeconds = Number(refused.headers.get("retry-after"));
  server.travel((waitSeconds - 60) * 1000);
  await expectOutcome(logIn(username, PASSWORD), "429 too_many_attempts");
  server.travel(60_000);
  await expectOutcome(logIn(username, PASSWORD), "200");
});

test("guesses sent together get ten tries, for an unknown user too", async () => {
  for (const username of [(await dispatch.addDriver()).username, "ghost"]) {
    const expected = { "401 invalid_credentials": 10, "429 too_many_attempts": 15 };
    assert.deepEqual(await guess(username, 25), expected);
  }
});

test("signing in forgets earlier failures, and never counts as one", async () => {
  const { username } = await dispatch.addDriver();
  await guess(username, 9);
  await expectOutcome(logIn(username, PASSWORD), "200");
  assert.deepEqual(await tally(times(12, () => logIn(username, PASSWORD))), { 200: 12 });
  assert.deepEqual(await guess(username, 9), { "401 invalid_credentials": 9 });
});

test("a new password from dispatch lets a locked-out driver in at once, on any phone", async () => {
  const { id, username, phone } = await driverWithPhone();
  for (const source of [phone, {}]) {
    await guess(username, 10, source);
    await expectOutcome(logIn(username, PASSWORD, source), "429 too_many_attempts");
  }
  await dispatch.patch(`/dispatch/drivers/${id}`, { password: "a new password" });
  for (const source of [phone, {}]) {
    await expectOutcome(logIn(username, "a new password", source), "200");
  }
});

test("a stranger at the same address cannot lock a driver out of a phone that they have used", async () => {
  const [ana, colleague] = [await driverWithPhone(), await driverWithPhone()];
  await guess(ana.username, 10);
  await expectOutcome(logIn(ana.username, PASSWORD, ana.phone), "200");
  // Neither a made-up key nor a colleague's earns more guesses, and her sign-in gave none back.
  for (const source of [{}, { deviceKey: randomUUID() }, colleague.phone]) {
    await expectOutcome(logIn(ana.username, PASSWORD, source), "429 too_many_attempts");
  }
});

test("an address gets 100 failures over all usernames, and known phones there still get in", async () => {
  const { username, phone } = await driverWithPhone();
  const inNetwork = (n) => ({ from: `2001:db8:0:1::${n}` });
  const spray = (count, name) => tally(times(count, (n) => logIn(name + n, "wrong", inNetwork(n))));
  assert.deepEqual(await spray(60, "first"), { "401 invalid_credentials": 60 });
  await expectOutcome(logIn(username, PASSWORD, inNetwork(1)), "200");
  const expected = { "401 invalid_credentials": 40, "429 too_many_attempts": 10 };
  assert.deepEqual(await spray(50, "second"), expected);

  await expectOutcome(logIn(username, PASSWORD, inNetwork(1)), "429 too_many_attempts");
  await expectOutcome(logIn(username, PASSWORD, { ...inNetwork(1), ...phone }), "200");
  await expectOutcome(logIn(username, PASSWORD, { from: "2001:db8:0:2::1" }), "200");
  server.travel(15 * MINUTE_MS);
  await expectOutcome(logIn(username, PASSWORD, inNetwork(1)), "200");
});
