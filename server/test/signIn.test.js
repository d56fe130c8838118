import assert from "node:assert/strict";
import { test } from "node:test";
import { hashPassword, inHashingTurn } from "../auth/passwords.js";
import { MINUTE_MS } from "../http/times.js";
import { expectFields, expectOutcome, sharedServer, tally, times } from "./checks.js";
import { PASSWORD, clientFor, signIn } from "../../testing/client.js";
import { eventually, listen } from "../../testing/socket.js";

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

test("a password keeps its case and its inner spaces, and may be pasted with padding", async () => {
  const { username } = await dispatch.addDriver({ password: "Tow truck" });
  for (const typed of ["tow truck", "Towtruck", "Tow  truck"]) {
    await expectOutcome(logIn(username, typed), "401 invalid_credentials");
  }
  for (const pasted of ["Tow truck ", " Tow truck\r\n", "\u200eTow truck\u00a0\u200b"]) {
    await expectOutcome(logIn(`\u200e${username} `, pasted), "200");
  }
});

test("a new password has 8 to 128 characters and no outer spaces, is not easily guessed, and a refused one changes nothing", async () => {
  const { id, username } = await dispatch.addDriver();
  const reasons = {
    a: "too_short",
    "abc ": "too_short",
    "password ": "outer_spaces",
    password: "too_common",
    12345678: "too_common",
    Qwerty123: "too_common",
    Contraseña: "too_common",
    87654321: "too_common",
    "00000000": "too_common",
    123123123: "too_common",
    [username.toUpperCase()]: "same_as_username",
  };
  for (const [password, reason] of [...Object.entries(reasons), ["a".repeat(129), "too_long"]]) {
    const account = { username, displayName: "N", password };
    for (const call of [
      dispatch.send("POST", "/dispatch/drivers", account),
      dispatch.send("PATCH", `/dispatch/drivers/${id}`, { password }),
    ]) {
      expectFields((await expectOutcome(call, "400 invalid")).body, { field: "password", reason });
    }
  }
  await expectOutcome(logIn(username, PASSWORD), "200");
});

test("passwords that an earlier release issued still work", async () => {
  const { id, username } = await dispatch.addDriver();
  for (const password of ["a", " abc ", "a".repeat(200)]) {
    await server.app.services.db
      .updateTable("drivers")
      .set({ passwordHash: await hashPassword(password) })
      .where("id", "=", id)
      .execute();
    await expectOutcome(logIn(username, password), "200");
  }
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

test("past 500 waiting sign-ins, one more is refused at once and costs no attempt", async () => {
  const { username } = await dispatch.addDriver();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  for (let n = 0; n < 502; n++) inHashingTurn(() => held);
  assert.deepEqual(await guess(username, 11).finally(release), { "503 busy": 11 });
  await eventually(async () => (await logIn(username, PASSWORD)).status === 200);
});

test("a driver has at most 20 sessions: the longest unused ends, and never the one on duty", async () => {
  const onDuty = await dispatch.driverOnDuty();
  const others = [];
  for (let n = 0; n < 20; n += 1) others.push(await signIn(url, onDuty));
  const statuses = await Promise.all(
    [onDuty, ...others].map(async (session) => (await session.send("GET", "/me")).status),
  );
  assert.deepEqual(statuses, [200, 401, ...times(19, () => 200)]);
});

test("the roster has the app's version from sign-in on, and follows an update", async () => {
  const { id, username } = await dispatch.addDriver();
  const as = (version) => ({ "Towing-App-Version": version });
  const listed = async () => (await dispatch.get(`/dispatch/drivers/${id}`)).appVersion;
  const session = await anyone.post("/auth/login", { username, password: PASSWORD }, as("3.0.0"));
  assert.equal(await listed(), "3.0.0");

  const desk = await listen(url, dispatch);
  for (const version of ["3.0.0", "3.1.0", "3.1.0", "<b>3</b>", "9".repeat(41)]) {
    await clientFor(url, session.accessToken).get("/me", undefined, as(version));
  }
  assert.deepEqual([await listed(), await desk.rest()], ["3.1.0", ["driver:updated"]]);
  // An older app gives none.
  await logIn(username, PASSWORD);
  assert.equal(await listed(), null);
});

test("a session has at most 20 access tokens, its newest", async () => {
  const { refreshToken, ...first } = await signIn(url, await dispatch.addDriver());
  for (let n = 0; n < 19; n += 1) await anyone.post("/auth/refresh", { refreshToken });
  await expectOutcome(first.send("GET", "/me"), "200");
  await anyone.post("/auth/refresh", { refreshToken });
  await expectOutcome(first.send("GET", "/me"), "401 unauthorized");
});
