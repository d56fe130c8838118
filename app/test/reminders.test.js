import assert from "node:assert/strict";
import { test } from "node:test";
import { selectReminder } from "../src/store/selectors/index.js";
import { placeAt } from "./fakes/fakeGps.js";
import { sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal, shownStatus } from "./support/world.js";

const world = await sharedWorld();

const [PICKUP_M, DROPOFF_M] = [2000, 4000];
const fields = { dropLat: placeAt(DROPOFF_M).lat, dropLng: placeAt(DROPOFF_M).lng };

const askedFor = (phone) => selectReminder(phone.state())?.toStatus;
const soundsOf = ({ alerts, ringer }) =>
  alerts.sounded.filter(({ kind }) => kind === "reminder").length + ringer.played.length;

const drive = async ({ gps }, fromM, toM) => {
  gps.follow([placeAt(fromM), placeAt(toM)], 60);
  await world.until(() => !gps.isMoving());
};

test("locked and with no signal, each forgotten step is asked for once, and never taken", async () => {
  const { phone, job } = await world.onJob({ fields });
  loseSignal(phone);
  phone.lock();
  const stand = () => world.pass(4 * MINUTE);
  const FORGOTTEN = {
    en_route: () => drive(phone, 0, 1000),
    on_scene: () => drive(phone, 1000, PICKUP_M).then(stand),
    loaded: () => drive(phone, PICKUP_M, 3000),
    in_transit: world.moment,
    delivered: () => drive(phone, 3000, DROPOFF_M).then(stand),
    completed: () => drive(phone, DROPOFF_M, 5000),
  };
  for (const [index, [step, forget]] of Object.entries(FORGOTTEN).entries()) {
    const status = shownStatus(phone, job);
    await forget();
    assert.deepEqual(
      [askedFor(phone), soundsOf(phone), shownStatus(phone, job)],
      [step, index + 1, status],
    );
    await world.advance(phone, job, step);
  }
  await world.moment();
  assert.deepEqual([askedFor(phone), phone.alerts.showing.size], [undefined, 0]);
});

test("a drive past the pickup asks for nothing", async () => {
  const { phone } = await world.onJob({ fields, status: "en_route" });
  phone.lock();
  await drive(phone, 1000, 3000);
  await world.pass(4 * MINUTE);
  assert.deepEqual([askedFor(phone), soundsOf(phone)], [undefined, 0]);
});

test("a reminder comes through restarts, sounds once, and ends when dispatch moves the stop", async () => {
  const { phone, job } = await world.onJob({ fields, status: "en_route" });
  await drive(phone, 1000, PICKUP_M);
  for (let restart = 0; restart < 4; restart += 1) {
    await phone.launch();
    await world.pass(40_000);
  }
  assert.deepEqual([askedFor(phone), phone.ringer.played], ["on_scene", ["reminder"]]);
  await world.edit(job, { pickupLat: placeAt(3000).lat });
  await world.moment();
  assert.equal(askedFor(phone), undefined);
  await drive(phone, PICKUP_M, 3000);
  await world.pass(2 * MINUTE);
  assert.deepEqual([askedFor(phone), soundsOf(phone)], ["on_scene", 2]);
});

for (const [name, stopM] of [
  ["the pin", PICKUP_M],
  ["a pin that is 250 m out", PICKUP_M - 250],
]) {
  test(`parked at ${name}, a phone with no fixes, no signal and nothing running still sounds`, async () => {
    const { phone } = await world.onJob({ fields, status: "en_route" });
    loseSignal(phone);
    phone.lock();
    await drive(phone, 1000, stopM);
    await world.pass(35_000);
    phone.gps.idle();
    await world.pass(3 * MINUTE);
    assert.equal(soundsOf(phone), 1);
    await phone.unlock();
    await world.moment();
    assert.deepEqual([askedFor(phone), soundsOf(phone)], ["on_scene", 1]);
  });
}
