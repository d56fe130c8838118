import assert from "node:assert/strict";
import { test } from "node:test";
import { PASSWORD } from "../../testing/client.js";
import { selectActiveJob, selectIsDutyElsewhere } from "../src/store/selectors/index.js";
import { REQUEST_LOST, slow } from "./support/link.js";
import { codesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal, shownStatus, unsent } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

const signOut = (phone, detach) => phone.finish(phone.app.signOut({ detach }));
const shiftOf = async (driver) => {
  const { onDuty, truckId } = await server.driver(driver);
  return { onDuty, truckId };
};

const MISHAPS = {
  "nothing else": () => {},
  "a clock set a day ahead and a restart before the tap": async (phone) => {
    phone.setClockError(24 * 60 * MINUTE);
    await phone.launch();
  },
};
for (const [name, mishap] of Object.entries(MISHAPS)) {
  test(`a sign-out with no signal, and ${name}, leaves a newer shift alone`, async () => {
    const { driver, phone: first, truck } = await world.onDuty();
    loseSignal(first);
    await mishap(first);
    await signOut(first, true);
    await world.pass(MINUTE);
    const { phone: second } = await world.signedIn({ driver });
    await second.finish(second.app.setDuty(true));
    await world.pass(MINUTE);

    await world.regainSignal(first);
    await world.pass(MINUTE);
    assert.equal(first.tokenStore.text, null);
    assert.deepEqual(await shiftOf(driver), { onDuty: true, truckId: truck.id });
    assert.equal(second.location.isRunning, true);
  });
}

test("signing out on a second phone ends the first one's duty only if the driver chooses, and it says so", async () => {
  const { driver, phone: truck } = await world.onJob();
  truck.lock();
  for (const endDuty of [false, true]) {
    const { phone } = await world.signedIn({ driver });
    assert.equal(selectIsDutyElsewhere(phone.state()), true);
    await phone.finish(phone.app.signOut({ endDuty }));
    await world.moment();
    assert.deepEqual(
      [(await shiftOf(driver)).onDuty, truck.location.isRunning],
      [!endDuty, !endDuty],
    );
  }
  assert.deepEqual([codesOn(truck), truck.alerts.sounded.length], [["dutyEndedElsewhere"], 1]);
});

test("signing out on a phone that has yet to hear that it lost the duty ends nothing", async () => {
  const { driver, phone: first, truck } = await world.onDuty();
  loseSignal(first);
  const { phone: second } = await world.signedIn({ driver });
  await second.app.setDuty(true);
  await world.pass(MINUTE);
  await signOut(first, true);
  await world.regainSignal(first);
  assert.deepEqual(
    [await shiftOf(driver), first.tokenStore.text],
    [{ onDuty: true, truckId: truck.id }, null],
  );
});

const takeOver = async (driver) => (await world.signedIn({ driver })).phone.app.setDuty(true);

const DISPLACEMENTS = {
  dutyMoved: takeOver,
  dutyEnded: ({ id }) => server.dispatch(`POST /dispatch/drivers/${id}/end-duty`),
};
for (const [code, displace] of Object.entries(DISPLACEMENTS)) {
  test(`a phone with no signal is the truck only until ${code}, through a restart of the server`, async () => {
    const { driver, phone } = await world.onDuty();
    loseSignal(phone);
    await world.locate(phone, 0);
    await displace(driver);
    await world.pass(MINUTE);
    await world.locate(phone, 500);
    await server.restart(0);
    await world.regainSignal(phone);
    assert.deepEqual((await server.track(driver)).length, 1);
    assert.deepEqual(
      [codesOn(phone), phone.location.isRunning, unsent(phone).total],
      [[code], false, 0],
    );
  });
}

test("a whole spell of duty with no signal counts, on a phone that had been replaced", async () => {
  const { driver, phone } = await world.onDuty();
  await takeOver(driver);
  await world.moment();
  loseSignal(phone);
  for (const northM of [0, 500]) {
    await world.pass(MINUTE);
    await phone.app.setDuty(true);
    await world.locate(phone, northM);
    await phone.app.setDuty(false);
  }
  await world.regainSignal(phone);
  assert.deepEqual(
    [(await server.track(driver)).length, (await shiftOf(driver)).onDuty],
    [2, false],
  );
});

test("a sign-in says what it waits for, and ends on today's shift and not the last one's", async () => {
  const { driver, phone } = await world.onDuty();
  await signOut(phone, true);
  await world.moment();
  const { truck, job } = await world.onJob({ driver });
  phone.link.weather = slow(2000);
  const waits = new Set();
  phone.app.store.subscribe(() => waits.add(phone.state().session.waitingFor));
  await world.signIn(phone, driver);
  assert.deepEqual([...waits], ["server", "shift", null]);
  assert.equal(phone.state().persisted.shift.truck.id, truck.id);
  assert.equal(selectActiveJob(phone.state()).id, job.id);
});

test("a link that dies just after the password was taken does not hold the driver on Sign-in", async () => {
  const [driver, phone] = [await server.addDriver(), world.newPhone()];
  await phone.launch();
  phone.link.when(/^(GET|SOCKET)/, REQUEST_LOST);
  assert.equal(await world.signIn(phone, driver), null);
  const { phase, waitingFor } = phone.state().session;
  assert.deepEqual([phase, waitingFor], ["signedIn", null]);
});

test("a stranger's guesses do not lock a driver out of a shared phone that they have used", async () => {
  const { driver, phone } = await world.signedIn();
  await signOut(phone, false);
  await world.signedIn({ phone });
  await signOut(phone, false);
  const stranger = world.newPhone();
  await stranger.launch();
  const guess = (password) => stranger.finish(stranger.app.signIn(driver.username, password));
  for (let n = 0; n < 10; n += 1) await guess("a wrong guess");
  assert.equal(await guess(PASSWORD), "too_many_attempts");
  await phone.launch();
  assert.equal(await world.signIn(phone, driver), null);
});

test("a second phone whose socket is dead learns of the first one's step", async () => {
  const { driver, phone: first, job } = await world.onJob();
  const { phone: second } = await world.signedIn({ driver });
  second.link.when(/SOCKET/, REQUEST_LOST);
  await world.advanceTo(first, job, "en_route");
  assert.equal(shownStatus(second, job), "accepted");
  await world.pass(20_000);
  assert.equal(shownStatus(second, job), "en_route");
});

test("the end of a duty is shown above a comment that came just before it", async () => {
  const { driver, phone, job } = await world.onJob();
  await world.write(job, "Are you still there?");
  await server.dispatch(`POST /dispatch/drivers/${driver.id}/end-duty`);
  await world.moment();
  assert.deepEqual(codesOn(phone), ["dutyEnded", "comment"]);
});
