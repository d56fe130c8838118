import assert from "node:assert/strict";
import { test } from "node:test";
import { sweepExpired } from "../housekeeping.js";
import { DAY_MS, MINUTE_MS } from "../http/times.js";
import { expectFields, expectOutcome, sharedServer, times } from "./checks.js";
import { clientFor, signIn } from "../../testing/client.js";
import { listen, openSocket } from "../../testing/socket.js";

const server = await sharedServer();
const { dispatch, anyone, url } = server;

const refresh = ({ refreshToken }) => anyone.send("POST", "/auth/refresh", { refreshToken });
const logOut = ({ refreshToken }) => anyone.send("POST", "/auth/logout", { refreshToken });
const me = ({ accessToken }) => clientFor(url, accessToken).send("GET", "/me");
const edit = (driver, changes) => dispatch.patch(`/dispatch/drivers/${driver.id}`, changes);
const listed = async ({ id }) =>
  (await dispatch.get("/dispatch/drivers")).find((driver) => driver.id === id);

const expectNoSocket = (token, code) =>
  assert.rejects(openSocket(url, token), (error) => error.data.code === code);

const expectRefusedEverywhere = async (session, outcome) => {
  await expectOutcome(me(session), outcome);
  await expectOutcome(refresh(session), outcome);
  await expectNoSocket(session.dataToken, outcome.split(" ")[1]);
};

test("an access token runs out, and the dataToken lasts the whole session", async () => {
  const driver = await dispatch.driverOnDuty();
  server.travel(15 * MINUTE_MS);
  await expectOutcome(me(driver), "401 unauthorized");
  assert.ok((await openSocket(url, driver.dataToken)).connected);
  const { body: renewed } = await expectOutcome(refresh(driver), "200");
  expectFields(renewed, { refreshToken: driver.refreshToken, dataToken: driver.dataToken });
  expectFields((await me(renewed)).body, { onDuty: true });
});

test("a refresh whose answer is lost, or that is sent five times at once, signs nobody out", async () => {
  const driver = await dispatch.driverOnDuty();
  await refresh(driver);
  const sessions = (await Promise.all(times(5, () => refresh(driver)))).map(({ body }) => body);
  assert.equal(new Set(sessions.map((session) => session.accessToken)).size, 5);
  for (const session of [driver, ...sessions]) await expectOutcome(me(session), "200");
});

test("each token opens only its own door", async () => {
  const driver = await dispatch.driverOnDuty();
  for (const token of [driver.accessToken, driver.refreshToken, "made-up", "", undefined, 7, {}]) {
    await expectNoSocket(token, "unauthorized");
  }
  for (const refreshToken of [driver.accessToken, driver.dataToken, dispatch.dispatchKey]) {
    await expectOutcome(refresh({ refreshToken }), "401 unauthorized");
  }
});

test("logout ends that session, its socket and its duty, and keeps the truck", async () => {
  const driver = await dispatch.driverOnDuty();
  const otherPhone = await signIn(url, driver);
  const [phone, other, desk] = await Promise.all(
    [driver, otherPhone, dispatch].map((who) => listen(url, who)),
  );
  await expectOutcome(logOut(driver), "204");
  await expectOutcome(logOut(driver), "204");

  await phone.next("disconnect");
  await expectRefusedEverywhere(driver, "401 unauthorized");
  expectFields(await desk.next("driver:updated"), { id: driver.id, onDuty: false });
  assert.deepEqual(await other.rest(), ["resync"]);
  expectFields(await otherPhone.get("/me"), { truck: driver.truck, onDuty: false });
});

test("duty belongs to the session that last turned it on", async () => {
  const driver = await dispatch.driverOnDuty();
  const phone = await listen(url, driver);
  const second = await signIn(url, driver);
  await second.put("/me/duty", { onDuty: true });
  await phone.next("resync");
  await logOut(driver);
  assert.equal((await listed(driver)).onDuty, true);
  await logOut(second);
  assert.equal((await listed(driver)).onDuty, false);
});

test("disabling takes effect at once, and enabling does not revive old sessions", async () => {
  const driver = await dispatch.driverOnDuty();
  const phone = await listen(url, driver);
  expectFields(await edit(driver, { active: false }), { active: false, onDuty: false });
  await phone.next("disconnect");
  await expectRefusedEverywhere(driver, "403 account_disabled");

  await edit(driver, { active: true });
  await expectRefusedEverywhere(driver, "401 unauthorized");
  await expectOutcome(me(await signIn(url, driver)), "200");
});

test("a new password ends every session, and other edits end none", async () => {
  const driver = await dispatch.driverOnDuty();
  const sessions = [driver, await signIn(url, driver)];
  const phones = await Promise.all(sessions.map((session) => listen(url, session)));
  await edit(driver, { displayName: "Ana L.", active: true });
  await expectOutcome(me(driver), "200");

  await edit(driver, { password: "a new one" });
  for (const phone of phones) await phone.next("disconnect");
  for (const session of sessions) await expectRefusedEverywhere(session, "401 unauthorized");
  await assert.rejects(signIn(url, driver), /invalid_credentials/);
  await expectOutcome(me(await signIn(url, { ...driver, password: "a new one" })), "200");
});

test("a session lasts until it has been unused for 30 days, and is then swept away", async () => {
  const [used, idle] = [await dispatch.driverOnDuty(), await dispatch.driverOnDuty()];
  server.travel(29 * DAY_MS);
  await expectOutcome(refresh(used), "200");
  server.travel(2 * DAY_MS);
  await expectRefusedEverywhere(idle, "401 unauthorized");

  await sweepExpired(server.app.services, server.now());
  assert.deepEqual([(await listed(used)).onDuty, (await listed(idle)).onDuty], [true, false]);
  await expectOutcome(refresh(used), "200");
});
