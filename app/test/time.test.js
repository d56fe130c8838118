import assert from "node:assert/strict";
import { test } from "node:test";
import { selectOffers, selectThread } from "../src/store/selectors/index.js";
import { slow } from "./support/link.js";
import { assertTime, noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, fixAt, loseSignal, unsent } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

const withClockError = (ms) => {
  const phone = world.newPhone();
  phone.setClockError(ms);
  return { phone };
};

/** Takes a step, a comment and a point now. Returns the check that dispatch has them, timed so. */
const act = async ({ driver, phone, job }, toStatus = "en_route") => {
  const actedAt = world.now();
  await Promise.all([phone.app.advance(job.id, toStatus), phone.app.sendComment(job.id, "Hi")]);
  await world.locate(phone, actedAt % 1000);
  return async () => {
    await world.pass(11_000);
    assertTime((await world.stepsOf(job)).at(-1).at, actedAt);
    assertTime((await server.comments(job)).at(-1).sentAt, actedAt);
    assertTime((await server.track(driver)).at(-1).recordedAt, actedAt);
    assert.deepEqual(noticesOn(phone), []);
  };
};

test("a clock 10 minutes fast, then 10 slow; countdown, steps and points are true", async () => {
  const scene = await world.onDuty(withClockError(10 * MINUTE));
  const { driver, phone } = scene;
  for (const errorMs of [10 * MINUTE, -10 * MINUTE, 10 * MINUTE]) {
    phone.setClockError(errorMs);
    await world.pass(20_000);
    const job = await server.offer(driver);
    await world.pass(50);
    const [offer] = selectOffers(phone.state());
    assert.equal(Math.round((Date.parse(offer.offerExpiresAt) - phone.app.now()) / 1000), 90);
    await phone.finish(phone.app.accept(job.id));
    await world.pass(5000);
    const check = await act({ ...scene, job });
    await check();
    await world.advanceTo(phone, job, "completed");
  }
});

const WITH_NO_SIGNAL = {
  "the app restarts": (phone) => phone.launch(),
  "the phone sleeps for an hour": (phone) => phone.sleep(60 * MINUTE),
  "the clock is set back": (phone) => phone.setClockError(-30 * MINUTE),
  "the clock is set forward": (phone) => phone.setClockError(30 * MINUTE),
  "the clock is set back, and the app restarts": async (phone) => {
    phone.setClockError(-30 * MINUTE);
    await world.moment();
    await phone.launch();
  },
  "the clock is set forward while the app is closed": (phone) => {
    phone.kill();
    phone.setClockError(30 * MINUTE);
    return phone.launch();
  },
  "a flat battery resets the clock to 1970": async (phone) => {
    phone.kill();
    await world.pass(20 * MINUTE);
    phone.setClockError(-world.now());
    await phone.launch();
  },
};
for (const [name, happen] of Object.entries(WITH_NO_SIGNAL)) {
  test(`times are true when, with no signal, ${name}`, async () => {
    const scene = await world.onJob(withClockError(10 * MINUTE));
    const { phone } = scene;
    loseSignal(phone);
    await happen(phone);
    await world.pass(MINUTE);
    const check = await act(scene);
    for (let nap = 0; nap < 3; nap += 1) {
      await phone.sleep(2 * MINUTE);
      await world.moment();
    }
    await world.regainSignal(phone);
    await check();
  });
}

test("times are true when the network sets the clock right just as the signal returns", async () => {
  for (const errorMs of [10 * MINUTE, -10 * MINUTE]) {
    const scene = await world.onJob(withClockError(errorMs));
    loseSignal(scene.phone);
    await scene.phone.launch();
    const check = await act(scene);
    await world.pass(20 * MINUTE);
    scene.phone.setClockError(0);
    await world.regainSignal(scene.phone);
    await check();
  }
});

test("what was timed before the clock was set forward is not moved with what came after", async () => {
  const { phone, job } = await world.onJob();
  loseSignal(phone);
  await phone.launch();
  const tappedAt = [];
  for (const step of ["en_route", "on_scene"]) {
    await world.pass(5 * MINUTE);
    tappedAt.push(world.now());
    await world.advance(phone, job, step);
    phone.setClockError(3 * MINUTE);
  }
  await world.pass(10 * MINUTE);
  await world.regainSignal(phone);
  assert.deepEqual(await world.statusesOf(job), ["en_route", "on_scene"]);
  (await world.stepsOf(job)).forEach(({ at }, index) => assertTime(at, tappedAt[index]));
});

test("a clock that was reset never reads earlier than the last sync", async () => {
  const { phone } = await world.signedIn();
  await world.pass(MINUTE);
  const { syncedAt } = phone.state().persisted.clock;
  loseSignal(phone);
  phone.kill();
  phone.setClockError(-world.now());
  await phone.launch();
  assert.ok(syncedAt <= phone.app.now() && phone.app.now() <= world.now());
});

test("a slow, lopsided round trip does not move the clock", async () => {
  const { phone } = await world.signedIn();
  for (const fate of [slow(8000, 20), slow(20, 8000), slow(1800, 20), slow(0, 1457)]) {
    phone.link.weather = fate;
    await phone.finish(phone.app.loadTrucks());
    assert.equal(phone.app.now(), world.now());
  }
});

test("duty that began while the clock was ahead still records once it is put right", async () => {
  const { driver, phone } = await world.onDuty();
  loseSignal(phone);
  phone.setClockError(60 * MINUTE);
  await phone.finish(phone.app.setDuty(true));
  await world.regainSignal(phone);
  await world.locate(phone);
  await world.pass(15_000);
  assert.equal((await server.track(driver)).length, 1);
});

const tapAfter = async (happen, { phone, job }) => {
  loseSignal(phone);
  await happen.before?.(phone);
  const tappedAt = world.now();
  await world.advance(phone, job, "en_route");
  await happen.after?.(phone);
  await world.regainSignal(phone);
  await world.until(() => unsent(phone).steps === 0);
  const [{ at, timeUncertain }] = await world.stepsOf(job);
  return { errorMs: Date.parse(at) - tappedAt, timeUncertain };
};

const setClock = (ms) => async (phone) => {
  phone.setClockError(ms);
  await world.pass(10_000);
};
const switchOffFor = (ms) => async (phone) => {
  phone.kill();
  await world.pass(ms);
  phone.reboot();
  await phone.launch();
};
const inTurn =
  (...steps) =>
  async (phone) => {
    for (const step of steps) await step(phone);
  };
const withFixes = (phone) => {
  phone.gps.clock = "satellites";
  phone.gps.park();
  return world.pass(10_000);
};
const setWhileAsleep = (ms) => (phone) => {
  world.after(MINUTE, () => phone.setClockError(ms));
  return phone.sleep(40 * MINUTE);
};

const KNOWABLE = {
  "is set forward, and the app restarts after the tap": {
    before: setClock(30 * MINUTE),
    after: (phone) => phone.launch(),
  },
  "is set back, and the phone restarts after the tap": {
    before: setClock(-30 * MINUTE),
    after: switchOffFor(5 * MINUTE),
  },
  "is set forward twice, around the tap": {
    before: setClock(10 * MINUTE),
    after: setClock(25 * MINUTE),
  },
};
for (const [name, happen] of Object.entries(KNOWABLE)) {
  test(`a step has its true time when, with no signal, the clock ${name}`, async () => {
    const { errorMs, timeUncertain } = await tapAfter(happen, await world.onJob());
    assert.ok(Math.abs(errorMs) <= 300 && !timeUncertain, `${errorMs} ms off, ${timeUncertain}`);
  });
}

const UNKNOWABLE = {
  "is set forward, and the phone is off for longer than that after the tap": {
    before: setClock(30 * MINUTE),
    after: switchOffFor(60 * MINUTE),
  },
  "is set in one of two long sleeps": {
    before: setWhileAsleep(30 * MINUTE),
    after: (phone) => phone.sleep(40 * MINUTE),
  },
  "is set in one long sleep and put back in the next, which only the fixes show": {
    before: inTurn(withFixes, setWhileAsleep(30 * MINUTE), withFixes),
    after: setWhileAsleep(0),
  },
};
for (const [name, happen] of Object.entries(UNKNOWABLE)) {
  test(`a step is marked uncertain when, with no signal, the clock ${name}`, async () => {
    assert.equal((await tapAfter(happen, await world.onJob())).timeUncertain, true);
  });
}

test("a changed clock is put right exactly, on a link that is slow and lopsided too", async () => {
  const scene = await world.onJob();
  const after = (phone) => {
    phone.link.mend = () => {};
    phone.link.weather = slow(500, 5000);
  };
  const { errorMs } = await tapAfter({ before: setClock(30 * MINUTE), after }, scene);
  assert.equal(errorMs, 0);
});

test("when the server's clock goes back an hour, the thread keeps its order and no point is lost", async (t) => {
  t.after(() => server.setClockError(0));
  const { driver, phone, job } = await world.onJob();
  await world.write(job, "Go to yard A");
  phone.lock();
  phone.gps.drive(100);
  await world.pass(MINUTE);
  loseSignal(phone);
  await world.pass(2 * MINUTE);
  server.setClockError(-60 * MINUTE);
  await world.regainSignal(phone);
  await world.write(job, "No, yard B");
  await world.pass(MINUTE);
  await phone.unlock();
  await world.pass(4000);
  phone.gps.idle();
  await world.until(() => unsent(phone).points === 0);
  const { length } = await server.dispatch(`GET /dispatch/jobs/${job.id}/track`);
  assert.equal(length, Math.round(phone.gps.metres / (200 / 3.6)));
  assert.ok(server.now() - Date.parse((await server.driver(driver)).position.recordedAt) < MINUTE);
  assert.deepEqual(
    selectThread(phone.state(), job.id).map(({ body }) => body),
    ["Go to yard A", "No, yard B"],
  );
  assert.match(noticesOn(phone).join("\n"), /^.*yard B\n.*yard A$/);
});

test("a fix from just before the clock was set, handed over once that is known, is marked", async () => {
  const { driver, phone } = await world.onDuty();
  await phone.sleep(20 * MINUTE);
  const before = fixAt(phone);
  phone.setClockError(10 * MINUTE);
  await world.pass(16_000);
  await phone.finish(phone.deliver([before, fixAt(phone, 100)]));
  await world.pass(16_000);
  const marks = (await world.server.track(driver)).map((point) => Boolean(point.timeUncertain));
  assert.deepEqual(marks, [true, false]);
});

test("a point that was timed ahead does not hold up the next, once the clock is put right", async () => {
  const { driver, phone } = await world.onDuty();
  loseSignal(phone);
  phone.setClockError(3 * MINUTE);
  await world.locate(phone);
  await world.pass(3 * MINUTE);
  await world.regainSignal(phone);
  await world.locate(phone);
  await world.pass(16_000);
  assert.equal((await world.server.track(driver)).length, 2);
});
