import assert from "node:assert/strict";
import { test } from "node:test";
import { inHashingTurn } from "../auth/passwords.js";
import { MINUTE_MS } from "../http/times.js";
import { expectFields, expectOutcome, sharedServer, tally, times } from "./checks.js";
import { PASSWORD, signIn } from "../../testing/client.js";
import { eventually } from "../../testing/socket.js";

const server = await sharedServer();
const { dispatch, anyone, url } = server;

const logIn = (username, password) => anyone.send("POST", "/auth/login", { username, password });
const guess = (username, count) => tally(times(count, () => logIn(username, "wrong")));

test("issued credentials give a session of 15 minutes and the driver", async () => {
  const { id, username } = await dispatch.addDriver();
  const { body, headers } = await expectOutcome(logIn(username, PASSWORD), "200");
  const { driver, expiresAt, ...tokens } = body;
  const displayName = "Ana López";
  assert.deepEqual(driver, { id, username, displayName, companyId: dispatch.id, active: true });
  assert.deepEqual(Object.keys(tokens), ["accessToken", "refreshToken", "dataToken"]);
  assert.equal(new Set(Object.values(tokens)).size, 3);
  const lastsMs = Date.parse(expiresAt) - Date.parse(headers.get("towing-time"));
  assert.equal(Math.round(lastsMs / MINUTE_MS), 15);
});

test("a username ignores case and outer spaces, and accents match however they are composed", async () => {
  const { id } = await dispatch.addDriver({ username: "ana.lópez", password: "grúa nueva" });
  const typed = {
    username: " Ana.López ".normalize("NFD"),
    password: "grúa nueva".normalize("NFD"),
  };
  expectFields(await signIn(url, typed), { id, username: "ana.lópez" });
});

test("a password keeps its case and its spaces", async () => {
  const { username } = await dispatch.addDriver({ password: " Tow " });
  await expectOutcome(logIn(username, "Tow"), "401 invalid_credentials");
  await expectOutcome(logIn(username, " tow "), "401 invalid_credentials");
  await expectOutcome(logIn(username, " Tow "), "200");
});

test("an unknown user and a wrong password get the same answer", async () => {
  const { username } = await dispatch.addDriver();
  const wrong = await expectOutcome(logIn(username, "wrong"), "401 invalid_credentials");
  const unknown = await expectOutcome(logIn("nobody", "wrong"), "401 invalid_credentials");
  assert.deepEqual(unknown.body, wrong.body);
  assert.deepEqual([...unknown.headers.keys()], [...wrong.headers.keys()]);
});

test("only the right password learns that an account is disabled", async () => {
  const { id, username } = await dispatch.addDriver();
  await dispatch.patch(`/dispatch/drivers/${id}`, { active: false });
  await expectOutcome(logIn(username, "wrong"), "401 invalid_credentials");
  await expectOutcome(logIn(username, PASSWORD), "403 account_disabled");
});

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

test("past 500 waiting sign-ins, one more is refused at once and costs no attempt", async () => {
  const { username } = await dispatch.addDriver();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  for (let n = 0; n < 502; n++) inHashingTurn(() => held);
  assert.deepEqual(await guess(username, 11).finally(release), { "503 busy": 11 });
  await eventually(async () => (await logIn(username, PASSWORD)).status === 200);
});
