import assert from "node:assert/strict";
import { test } from "node:test";
import { PASSWORD } from "../../testing/client.js";
import { selectActiveJob, selectIsStranded } from "../src/store/selectors/index.js";
import { ANSWER_LOST, NO_SIGNAL, PORTAL, REQUEST_LOST, answered, slow } from "./support/link.js";
import { sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal, shownStatus, unsent } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;
const REFRESH = /POST \/auth\/refresh/;

const sessionOf = (phone) => [phone.state().session.phase, phone.state().session.reason];
const editAccount = ({ id }, changes) => server.dispatch(`PATCH /dispatch/drivers/${id}`, changes);

const UNANSWERED = {
  "times out": REQUEST_LOST,
  "gets 503": answered(503),
  "meets a portal": PORTAL,
};
for (const [name, fate] of Object.entries(UNANSWERED)) {
  test(`after a 401 the refresh ${name}; still signed in and tracking`, async () => {
    const { phone, job } = await world.onJob();
    await server.expireTokens();
    phone.link.when(REFRESH, fate);
    await world.advance(phone, job, "en_route");
    await world.pass(2 * MINUTE);
    assert.deepEqual([...sessionOf(phone), phone.location.isRunning], ["signedIn", null, true]);
    phone.link.mend();
    await world.until(() => unsent(phone).total === 0, 31_000);
    assert.deepEqual(await world.statusesOf(job), ["en_route"]);
  });
}

test("five calls get 401 together, one from the background task; one refresh", async () => {
  const { driver, phone } = await world.onDuty();
  await server.expireTokens();
  // This one's 401 arrives after the refresh has finished.
  phone.link.when(/GET \/trucks/, slow(20, 500), 1);
  const { loadTrucks, loadHistory } = phone.app;
  const calls = [loadTrucks(), loadTrucks(), loadHistory(), loadHistory()];
  await world.locate(phone);
  const verdicts = (await phone.finish(Promise.all(calls))).map(({ kind }) => kind);
  assert.deepEqual(verdicts, ["success", "success", "success", "success"]);
  assert.equal((await server.track(driver)).length, 1);
  assert.equal(phone.link.sent(REFRESH).length, 1);
});

test("the answer to a refresh is lost; the next one works", async () => {
  const { phone, job } = await world.onJob();
  await server.expireTokens();
  phone.link.when(REFRESH, ANSWER_LOST, 1);
  await world.advance(phone, job, "en_route");
  await world.until(() => unsent(phone).total === 0);
  assert.deepEqual([...sessionOf(phone), phone.link.sent(REFRESH).length], ["signedIn", null, 2]);
});

test("the phone dies at any await of a refresh; nobody is signed out", () =>
  world.atEveryAwait(async (interrupt) => {
    const { phone } = await world.signedIn();
    await server.expireTokens();
    await interrupt(phone, phone.app.loadTrucks);
    await phone.launch();
    assert.equal((await phone.finish(phone.app.loadTrucks())).kind, "success");
  }));

test("a restart with no signal opens onto the job, still signed in", async () => {
  const { phone, job, truck } = await world.onJob({ status: "loaded" });
  phone.kill();
  await world.pass(60 * MINUTE);
  phone.link.weather = REQUEST_LOST;
  const launchedAt = world.now();
  await phone.launch();
  assert.equal(world.now(), launchedAt);
  assert.deepEqual([sessionOf(phone)[0], shownStatus(phone, job)], ["signedIn", "loaded"]);
  assert.equal(phone.state().persisted.shift.truck.id, truck.id);
});

test("a sign-in on a new phone finds the truck and the job, and does not start tracking", async () => {
  const { driver, job } = await world.onJob();
  const { phone } = await world.signedIn({ driver });
  assert.equal(selectActiveJob(phone.state()).id, job.id);
  assert.deepEqual([phone.state().persisted.shift.onDuty, phone.location.isRunning], [true, false]);
});

const ENDINGS = {
  expired: [{ password: PASSWORD }, { active: true }],
  disabled: [{ active: false }, { active: true }],
};
for (const [reason, [change, repair]] of Object.entries(ENDINGS)) {
  test(`a session that the server ends as ${reason} says so, and keeps the driver's work`, async () => {
    const { driver, phone, job } = await world.onJob();
    loseSignal(phone);
    await world.advance(phone, job, "en_route");
    await editAccount(driver, change);
    await world.regainSignal(phone);
    assert.deepEqual([phone.tokenStore.text, phone.location.isRunning], [null, false]);
    await phone.launch();
    assert.deepEqual([...sessionOf(phone), unsent(phone).steps], ["signedOut", reason, 1]);

    await editAccount(driver, repair);
    await world.signedIn({ driver, phone });
    assert.deepEqual(await world.statusesOf(job), ["en_route"]);
    assert.equal(phone.location.isRunning, false);
  });
}

test("disabling a driver reaches an idle phone at once", async () => {
  const { driver, phone } = await world.onDuty();
  await editAccount(driver, { active: false });
  await world.moment();
  assert.deepEqual(sessionOf(phone), ["signedOut", "disabled"]);
});

test("a tap that lands as the session ends is still kept", async () => {
  const { driver, phone, job } = await world.onJob();
  const { advance, sendComment } = phone.app;
  await editAccount(driver, { active: false });
  await world.moment();
  assert.equal(await advance(job.id, "en_route"), true);
  await sendComment(job.id, "On my way");
  assert.equal(unsent(phone).total, 2);
});

test("too many attempts has its own fault, and passes with time", async () => {
  const [driver, phone] = [await server.addDriver(), world.newPhone()];
  await phone.launch();
  for (let guess = 0; guess < 10; guess += 1) {
    assert.equal(
      await phone.finish(phone.app.signIn(driver.username, "no")),
      "invalid_credentials",
    );
  }
  assert.equal(await world.signIn(phone, driver), "too_many_attempts");
  await world.pass(15 * MINUTE);
  assert.equal(await world.signIn(phone, driver), null);
});

test("the socket comes back by itself after a server restart, and refetches", async () => {
  const { phone, job } = await world.onJob();
  await server.restart(5000);
  await server.cancel(job);
  await world.until(
    () => shownStatus(phone, job) === "cancelled" && server.connections.size,
    30_000,
  );
  assert.equal(server.connections.size, 1);
});

test("no token or password reaches plain storage, the store, an address or a report", async () => {
  const phone = world.newPhone();
  const seen = [];
  phone.storage.onWrite = (text) => seen.push(text);
  phone.onStart = ({ store }) => store.subscribe(() => seen.push(JSON.stringify(store.getState())));
  const { job } = await world.onJob({ phone });
  const { accessToken: first } = phone.tokenStore.tokens();
  await server.expireTokens();
  await world.locate(phone);
  phone.link.weather = NO_SIGNAL;
  await world.advanceTo(phone, job, "loaded");
  const { accessToken, refreshToken, dataToken } = phone.tokenStore.tokens();
  assert.notEqual(accessToken, first);
  await phone.finish(phone.app.signOut({ detach: false }));
  await world.regainSignal(phone);

  const text = [...seen, ...phone.link.requests.map(({ line }) => line), ...phone.reports].join();
  assert.ok(text.includes(job.id));
  for (const secret of [first, accessToken, refreshToken, dataToken, PASSWORD]) {
    assert.ok(!text.includes(secret));
  }
});

test("work that waits after a sign-out is stranded by a new password, and Sign-in knows it", async () => {
  const { driver, phone, job } = await world.onJob();
  loseSignal(phone);
  await world.advance(phone, job, "en_route");
  await phone.finish(phone.app.signOut({}));
  assert.equal(selectIsStranded(phone.state()), false);
  await server.endSessions(driver);
  await world.regainSignal(phone);
  await phone.launch();
  assert.equal(selectIsStranded(phone.state()), true);
  await world.signIn(phone, driver);
  await world.moment();
  assert.deepEqual(await world.statusesOf(job), ["en_route"]);
});

test("a renamed driver has the new name at once, and after a restart with no signal", async () => {
  const { driver, phone } = await world.signedIn();
  await server.dispatch(`PATCH /dispatch/drivers/${driver.id}`, { displayName: "Ana Ruiz" });
  await world.moment();
  assert.equal(phone.state().session.driver.displayName, "Ana Ruiz");
  loseSignal(phone);
  await phone.launch();
  assert.equal(phone.state().session.driver.displayName, "Ana Ruiz");
});
