import assert from "node:assert/strict";
import { test } from "node:test";
import { PASSWORD } from "../../testing/client.js";
import { selectCanErase, selectLeftBehind } from "../src/store/selectors/session.js";
import { CLEAR, REQUEST_LOST, answered, slow } from "./support/link.js";
import { sharedWorld } from "./support/stories.js";
import {
  MINUTE,
  loseSignal,
  queuePoints,
  sentBatches,
  switchNetwork,
  unsent,
} from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

const signOut = (phone, detach = false) => phone.finish(phone.app.signOut({ detach }));
const whoIsIn = (phone) => phone.state().session.driver?.id ?? null;
const holds = (phone, { id }) => [...phone.storage.values].flat().join().includes(id);

const shiftChangeOn = (phone) => phone.state().session.shiftChange;

/** `signingIn` settles only once the hand-over has ended. */
const startShiftChange = async (phone, { username }) => {
  const signingIn = phone.app.signIn(username, PASSWORD);
  await world.until(() => shiftChangeOn(phone));
  return { signingIn };
};

/** Ana has finished a job with no signal: one step, one comment and one point wait. */
const withUnsentWork = async () => {
  const scene = await world.onJob({ status: "delivered" });
  const { phone, job } = scene;
  await world.issueWaybill(job);
  await world.moment();
  loseSignal(phone);
  await world.locate(phone);
  await phone.app.sendComment(job.id, "Keys are with the guard");
  await world.advance(phone, job, "completed");
  return scene;
};

/** The same, but her session has ended, so it can only be sent if she signs in again. */
const withStrandedWork = async () => {
  const scene = await withUnsentWork();
  await server.dispatch(`PATCH /dispatch/drivers/${scene.driver.id}`, { active: false });
  await world.regainSignal(scene.phone);
  return { ...scene, luis: await server.addDriver("Luis Vega") };
};

const assertArrived = async ({ driver, job }) => {
  assert.equal((await server.job(job)).status, "completed");
  assert.equal((await server.comments(job)).filter(({ system }) => !system).length, 1);
  assert.equal((await server.track(driver)).length, 1);
};

test("signing out ends duty, tracking and the session, and can free the truck", async () => {
  for (const detach of [false, true]) {
    const { driver, phone, truck } = await world.onDuty();
    const { accessToken } = phone.tokenStore.tokens();
    await signOut(phone, detach);
    await world.moment();
    const { onDuty, truckId } = await server.driver(driver);
    assert.deepEqual([onDuty, truckId], [false, detach ? null : truck.id]);
    assert.deepEqual([phone.tokenStore.text, phone.location.isRunning], [null, false]);
    await assert.rejects(server.callAs(accessToken)("GET /me"), /401/);
  }
});

test("signing out with no signal leaves at once, and sends everything later, after a restart", async () => {
  const scene = await withUnsentWork();
  const { driver, phone } = scene;
  await signOut(phone, true);
  assert.deepEqual([whoIsIn(phone), phone.location.isRunning], [null, false]);
  await world.pass(30 * MINUTE);
  await phone.launch();
  assert.equal(whoIsIn(phone), null);
  await world.regainSignal(phone);
  await assertArrived(scene);
  assert.deepEqual([(await server.driver(driver)).truckId, phone.tokenStore.text], [null, null]);
});

test("the next driver's sign-in first sends the last one's work, and then clears it all", async () => {
  const scene = await withUnsentWork();
  const { driver, phone, job } = scene;
  await signOut(phone);
  assert.equal(phone.files.saved.size, 1);
  phone.link.mend();
  const luis = await server.addDriver("Luis Vega");
  await world.signIn(phone, luis);
  await world.moment();
  await assertArrived(scene);
  assert.equal(whoIsIn(phone), luis.id);
  assert.deepEqual([holds(phone, driver), holds(phone, job)], [false, false]);
  assert.deepEqual([phone.files.saved.size, phone.state().persisted.jobs], [0, {}]);
});

test("on a slow link the next driver watches the work go, the detach before the points", async () => {
  const { driver, phone, job, truck } = await world.onJob();
  loseSignal(phone);
  await queuePoints(phone, 200);
  await phone.app.sendComment(job.id, "Keys are with the guard");
  await world.advanceTo(phone, job, "completed");
  await signOut(phone, true);
  phone.link.requests.length = 0;
  phone.link.weather = slow(2000);

  const luis = await server.addDriver("Luis Vega");
  const totals = new Set();
  const { signingIn } = await startShiftChange(phone, luis);
  phone.app.store.subscribe(() => {
    assert.equal(selectCanErase(phone.state()), false);
    if (shiftChangeOn(phone)) totals.add(selectLeftBehind(phone.state()).total);
  });
  await phone.app.confirmShiftChange();
  assert.equal(await phone.finish(signingIn), null);

  assert.equal(whoIsIn(phone), luis.id);
  assert.ok(totals.size > 6, `the count went ${[...totals]}`);
  assert.equal((await server.job(job)).status, "completed");
  assert.equal((await server.track(driver)).length, 200);
  // An upload with no points only asks the time.
  const lines = phone.link.requests
    .filter(({ body }) => body !== '{"points":[]}')
    .map(({ line }) => line);
  const lastUrgent = lines.findLastIndex((line) => /POST .*(status|comments|detach)/.test(line));
  assert.ok(lastUrgent < lines.indexOf("POST /locations/batch"), lines.join("\n"));
  assert.equal((await phone.finish(phone.app.attach(truck.id))).kind, "success");
});

test("a detach or an off duty that fails for a while is waited for, like any other work", async () => {
  for (const failing of [/detach/, /duty/]) {
    const { driver, phone } = await world.onDuty();
    loseSignal(phone);
    await signOut(phone, failing.test("detach"));
    phone.link.mend();
    phone.link.when(failing, answered(503), 3);
    phone.link.when(/logout/, REQUEST_LOST);
    await phone.finish((await startShiftChange(phone, await server.addDriver())).signingIn);
    const { onDuty, truckId } = await server.driver(driver);
    assert.deepEqual([onDuty, truckId === null], [false, failing.test("detach")]);
  }
});

test("work that only lacks a signal cannot be erased, and goes when the signal is back", async () => {
  const scene = await withUnsentWork();
  const { phone } = scene;
  await signOut(phone);
  phone.link.when(/login/, CLEAR);
  const luis = await server.addDriver();
  const { signingIn } = await startShiftChange(phone, luis);
  await world.pass(10 * MINUTE);
  await phone.app.confirmShiftChange();
  assert.deepEqual([shiftChangeOn(phone).blockedBy, unsent(phone).total], ["no_signal", 3]);
  phone.link.mend();
  await phone.finish(signingIn);
  await assertArrived(scene);
  assert.equal(whoIsIn(phone), luis.id);
});

test("work that would be erased is named first, and the next driver can back out", async () => {
  const scene = await withStrandedWork();
  const { driver, phone, luis } = scene;
  const { signingIn } = await startShiftChange(phone, luis);
  assert.deepEqual(shiftChangeOn(phone), { name: "Ana López", blockedBy: "session_ended" });
  const left = { steps: 1, comments: 1, points: 1, detach: 0, total: 3 };
  assert.deepEqual(selectLeftBehind(phone.state()), left);
  await phone.app.abandonShiftChange();
  assert.equal(await phone.finish(signingIn), null);
  assert.deepEqual([whoIsIn(phone), phone.tokenStore.text], [null, null]);

  await server.dispatch(`PATCH /dispatch/drivers/${driver.id}`, { active: true });
  await world.signIn(phone, driver);
  await world.pass(11_000);
  await assertArrived(scene);
});

test("a server that will not take the work does not keep the next driver out", async () => {
  const { phone } = await withUnsentWork();
  await signOut(phone, true);
  phone.link.mend();
  phone.link.when(/status/, answered(503));
  const luis = await server.addDriver();
  const { signingIn } = await startShiftChange(phone, luis);
  await world.until(() => selectCanErase(phone.state()), MINUTE);
  const { steps, detach } = selectLeftBehind(phone.state());
  assert.deepEqual([shiftChangeOn(phone).blockedBy, steps, detach], ["server_refuses", 1, 1]);
  await phone.app.confirmShiftChange();
  await phone.finish(signingIn);
  assert.deepEqual([whoIsIn(phone), selectLeftBehind(phone.state()).total], [luis.id, 0]);
});

test("killed at any await of a shift change, one driver's work is never sent as another's", () =>
  world.atEveryAwait(async (interrupt) => {
    const { driver, phone, job, luis } = await withStrandedWork();
    const { signingIn } = await startShiftChange(phone, luis);
    phone.link.requests.length = 0;
    await interrupt(phone, () => phone.app.confirmShiftChange().then(() => signingIn));
    await phone.launch();
    await world.pass(15_000);
    assert.deepEqual([...phone.link.sent(/status|comments/), ...sentBatches(phone)], []);
    assert.notEqual(whoIsIn(phone), driver.id);
    // Her work is all there or all gone, and gone once he is in.
    assert.equal(unsent(phone).total, holds(phone, job) ? 3 : 0);
    if (whoIsIn(phone)) assert.equal(holds(phone, driver), false);
  }));

test("killed at any await of signing out, nothing is lost", () =>
  world.atEveryAwait(async (interrupt) => {
    const scene = await withUnsentWork();
    const { phone } = scene;
    phone.link.mend();
    await interrupt(phone, () => phone.app.signOut({ detach: true }).then(phone.app.tick));
    await phone.launch();
    await world.pass(11_000);
    await assertArrived(scene);
  }));

const LATE_ANSWERS = {
  "job list": [/GET \/jobs$/, {}],
  refresh: [/refresh/, {}],
  "refusal of the refresh": [/refresh/, answered(401, { code: "unauthorized" })],
  403: [/GET \/me/, answered(403, { code: "account_disabled" })],
};
for (const [name, [pattern, fate]] of Object.entries(LATE_ANSWERS)) {
  test(`a late ${name} from an ended session changes nothing`, async () => {
    const { driver, phone, job } = await world.onJob();
    if (pattern.test("refresh")) await server.expireTokens();
    phone.link.when(pattern, { ...fate, ...slow(20, 9000) }, 1);
    switchNetwork(phone);
    const late = phone.app.loadHistory();
    await world.moment();
    // The old session is cut short here, while its answer is on the way.
    await phone.finish(phone.app.yieldStorage());
    phone.tokenStore.text = null;
    await phone.finish(phone.app.open());
    const luis = await server.addDriver();
    await phone.finish(phone.app.signIn(luis.username, PASSWORD));
    const tokens = phone.tokenStore.text;
    await phone.finish(late);
    await world.pass(15_000);
    assert.deepEqual([whoIsIn(phone), phone.tokenStore.text], [luis.id, tokens]);
    assert.deepEqual([holds(phone, driver), holds(phone, job)], [false, false]);
  });
}
