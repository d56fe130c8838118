import assert from "node:assert/strict";
import { test } from "node:test";
import { selectOnDuty, selectSharing, selectTrackingFault } from "../src/store/selectors/index.js";
import { slow } from "./support/link.js";
import { noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal, switchNetwork, unsent } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

const faultOf = (phone) => selectTrackingFault(phone.state(), phone.app.now());
const setDuty = (phone, onDuty) => phone.finish(phone.app.setDuty(onDuty));
const reportsOn = async (job) =>
  (await server.comments(job)).filter(({ system }) => system?.code === "tracking_lost").length;

test("off duty stops tracking at once with no signal, and dispatch hears only the last choice", async () => {
  const { driver, phone } = await world.onDuty();
  assert.deepEqual([phone.location.isRunning, faultOf(phone)], [true, null]);
  loseSignal(phone);
  for (const onDuty of [false, true, false]) await setDuty(phone, onDuty);
  await world.locate(phone);
  assert.deepEqual([phone.location.isRunning, unsent(phone).points], [false, 0]);
  await phone.launch();
  assert.deepEqual([phone.location.isRunning, faultOf(phone)], [false, "offDuty"]);
  phone.link.requests.length = 0;
  await world.regainSignal(phone);
  assert.deepEqual(
    phone.link.sent(/duty/).map(({ body }) => JSON.parse(body).onDuty),
    [false],
  );
  assert.equal((await server.driver(driver)).onDuty, false);
});

test("a refetch from before the driver's tap does not undo it", async () => {
  const { phone } = await world.onDuty();
  for (const onDuty of [false, true]) {
    phone.link.when(/GET \/me/, slow(20, 1500), 1);
    switchNetwork(phone);
    await world.pass(100);
    await setDuty(phone, onDuty);
    await world.pass(1450);
    assert.deepEqual([selectOnDuty(phone.state()), phone.location.isRunning], [onDuty, onDuty]);
    await world.moment();
  }
});

test("duty that the server refuses is undone, and the driver is told", async () => {
  const { phone, truck } = await world.onDuty();
  loseSignal(phone);
  await server.dispatch(`POST /dispatch/trucks/${truck.id}/release`);
  await setDuty(phone, true);
  await world.regainSignal(phone);
  assert.deepEqual([selectOnDuty(phone.state()), phone.location.isRunning], [false, false]);
  assert.match(noticesOn(phone).join(), /could not go on duty/);
});

test("a truck that dispatch releases ends duty and tracking", async () => {
  const { phone, truck } = await world.onDuty();
  await server.dispatch(`POST /dispatch/trucks/${truck.id}/release`);
  await world.moment();
  assert.deepEqual([phone.state().persisted.shift.truck, phone.location.isRunning], [null, false]);
});

test("updates are started again on each return to the front, and never from behind", async () => {
  const { phone } = await world.onDuty();
  phone.kill();
  phone.location.isRunning = false;
  await world.locate(phone);
  assert.deepEqual([phone.location.isRunning, phone.state().device.hasStartFailed], [false, false]);
  await phone.finish(phone.app.cameToFront());
  assert.equal(phone.location.isRunning, true);
});

test("a minute with no fix only warns the driver, while the phone's switch tells dispatch too", async () => {
  const { phone, job } = await world.onJob();
  await world.pass(MINUTE + 1000);
  assert.deepEqual([faultOf(phone), await reportsOn(job)], ["noFix", 0]);
  await world.locate(phone);
  assert.equal(faultOf(phone), null);
  phone.location.access = "servicesOff";
  await world.pass(6000);
  assert.deepEqual([faultOf(phone), await reportsOn(job)], ["servicesOff", 1]);
});

test("losing permission during a job warns, and gives dispatch one comment for each loss", async () => {
  const { phone, job } = await world.onJob();
  for (const [index, access] of ["foregroundOnly", "approximate", "denied"].entries()) {
    phone.location.access = access;
    await world.pass(6000);
    await phone.launch();
    await world.pass(20_000);
    assert.deepEqual([faultOf(phone), await reportsOn(job)], [access, index + 1]);
    assert.equal(await phone.finish(phone.app.askForLocation()), "granted");
    await world.moment();
  }
});

test("killed at any await after permission is revoked, dispatch gets that comment once", () =>
  world.atEveryAwait(async (interrupt) => {
    const { phone, job } = await world.onJob();
    phone.location.access = "foregroundOnly";
    phone.lock();
    await interrupt(phone, () => phone.deliver([]));
    await phone.launch();
    await world.pass(11_000);
    assert.equal(await reportsOn(job), 1);
  }));

test("a second job with location still lost gets its own comment", async () => {
  const { driver, phone, job } = await world.onJob();
  phone.location.access = "servicesOff";
  await world.pass(6000);
  await world.advanceTo(phone, job, "completed");
  const second = await server.offer(driver);
  await phone.finish(phone.app.accept(second.id));
  await world.pass(MINUTE);
  assert.deepEqual([await reportsOn(job), await reportsOn(second)], [1, 1]);
});

test("a second phone with no permission tells dispatch nothing while the first one tracks", async () => {
  const { driver, job } = await world.onJob();
  const phone = world.newPhone();
  phone.location.access = "denied";
  await world.signedIn({ driver, phone });
  assert.equal(await reportsOn(job), 0);
});

test("the driver reads that dispatch sees them only while that is so", async () => {
  const { driver, phone } = await world.onDuty();
  const seen = [];
  const after = async (happen) => {
    await happen();
    await world.pass(6000);
    seen.push(selectSharing(phone.state(), phone.app.now()));
  };
  await after(() => {});
  await after(phone.gps.park);
  await after(() => loseSignal(phone));
  await after(() => setDuty(phone, false));
  await after(() => world.regainSignal(phone));
  await after(() => setDuty(phone, true));
  await after(() => (phone.location.access = "denied"));
  await after(async () => setDuty((await world.signedIn({ driver })).phone, true));
  assert.equal(seen.join(" "), "starting seen offline leaving offDuty seen untracked otherPhone");
  assert.equal(phone.location.isRunning, false);
});
