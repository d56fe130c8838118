// What the phone makes of fixes whose date or place cannot be taken at its word.
import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceM } from "@tow/rules";
import { assertTime, noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, fixAt, loseSignal, unsent } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

const withClockError = (ms) => {
  const phone = world.newPhone();
  phone.setClockError(ms);
  return world.onJob({ phone });
};

const trackOf = async ({ driver, phone }) => {
  await phone.launch();
  await world.regainSignal(phone);
  await world.until(() => unsent(phone).points === 0);
  return server.track(driver);
};

/** Delivers a fix every 5 s, at each of these places. Resolves to when each was taken. */
const drive = async (phone, places, { dateOf = phone.now, isCold = false } = {}) => {
  const times = [];
  for (const northM of places) {
    await world.pass(5000);
    if (isCold) phone.kill();
    times.push(world.now());
    await world.locate(phone, northM, { timestamp: dateOf() });
  }
  return times;
};

const CLOCKS = {
  "the satellites, with the phone 3 minutes slow": [-3 * MINUTE, 0],
  "the satellites, with the phone an hour fast": [60 * MINUTE, 0],
  "a clock 3 minutes behind both": [0, -3 * MINUTE],
  "a receiver that is 19 years out": [10 * MINUTE, -1024 * 7 * 24 * 60 * MINUTE],
  "a clock a day ahead of both": [0, 24 * 60 * MINUTE],
};
for (const [name, [phoneErrorMs, fixErrorMs]] of Object.entries(CLOCKS)) {
  test(`fixes dated by ${name} are all tracked, with true times`, async () => {
    for (const isCold of [false, true]) {
      const scene = await withClockError(phoneErrorMs);
      const dateOf = () => world.now() + fixErrorMs;
      const times = await drive(scene.phone, [0, 60, 120, 180], { dateOf, isCold });
      const track = await trackOf(scene);
      assert.equal(track.length, times.length);
      track.forEach(({ recordedAt }, index) => assertTime(recordedAt, times[index]));
      assert.ok((await server.job(scene.job)).etaSeconds > 0);
    }
  });
}

test("a cached fix is ignored however often it comes, also when its age matches the clock's error", async () => {
  const scene = await withClockError(3 * MINUTE);
  const cachedAt = scene.phone.now() - 2 * MINUTE;
  await drive(scene.phone, Array(24).fill(9000), { dateOf: () => cachedAt });
  await drive(scene.phone, [0, 60]);
  assert.equal((await trackOf(scene)).length, 2);
});

test("a fix that is only delivered late keeps its own time", async () => {
  const scene = await withClockError(0);
  await drive(scene.phone, [0]);
  await world.pass(5000);
  const [late, takenAt] = [fixAt(scene.phone, 60), world.now()];
  await world.pass(5 * MINUTE);
  await scene.phone.finish(scene.phone.deliver([late]));
  assertTime((await trackOf(scene))[1].recordedAt, takenAt);
});

test("points stay true through a change of the clock with no signal, whoever dates them", async () => {
  for (const clock of ["phone", "satellites"]) {
    for (const errorMs of [30 * MINUTE, -30 * MINUTE]) {
      const scene = await withClockError(0);
      const { phone } = scene;
      const takenAt = new Map();
      phone.gps.clock = clock;
      phone.gps.onFix = ({ lat }) => takenAt.set(Number(lat.toFixed(6)), world.now());
      phone.gps.drive(100);
      loseSignal(phone);
      phone.lock();
      await world.pass(MINUTE + 7000);
      phone.setClockError(errorMs);
      await world.pass(2 * MINUTE);
      phone.gps.idle();
      const track = await trackOf(scene);
      assert.ok(track.length > 75, `${track.length} points`);
      for (const { lat, recordedAt } of track) assertTime(recordedAt, takenAt.get(lat));
    }
  }
});

test("one fix 30 km off is left out of the track and of the estimate", async () => {
  const scene = await withClockError(0);
  await drive(scene.phone, [0, 60, 120, 30_000, 240, 300, 360], { isCold: true });
  const track = await trackOf(scene);
  assert.deepEqual([track.length, Math.round(distanceM(track[0], track.at(-1)))], [6, 360]);
  const froms = scene.phone.link.sent(/route\/eta/).map(({ body }) => JSON.parse(body).fromLat);
  assert.ok(froms.length > 0 && froms.every((lat) => lat < fixAt(scene.phone, 400).lat));
});

test("a far move is followed after a long gap, or once the next fixes confirm it", async () => {
  const scene = await withClockError(0);
  await drive(scene.phone, [0]);
  await world.pass(20 * MINUTE);
  await drive(scene.phone, [30_000, 60_000, 60_060, 60_120], { isCold: true });
  assert.equal((await trackOf(scene)).length, 5);
});

test("a batch that spans two changes of the clock leaves no point with a wrong time", async () => {
  for (const endsAfterChange of [true, false]) {
    const scene = await withClockError(0);
    const { phone } = scene;
    await drive(phone, [0]);
    loseSignal(phone);
    const takenAt = new Map([[fixAt(phone).lat, world.now() - 200]]);
    const take = async (northM) => {
      await world.pass(5000);
      takenAt.set(fixAt(phone, northM).lat, world.now());
      return fixAt(phone, northM);
    };
    phone.setClockError(60 * MINUTE);
    const batch = [await take(60)];
    phone.setClockError(3 * MINUTE);
    if (endsAfterChange) batch.push(await take(120));
    await phone.finish(phone.deliver(batch));

    const track = await trackOf(scene);
    assert.deepEqual([track.length, noticesOn(phone)], [2, []]);
    for (const { lat, recordedAt } of track) {
      assertTime(recordedAt, [...takenAt].find(([it]) => Math.abs(it - lat) < 1e-6)[1]);
    }
  }
});
