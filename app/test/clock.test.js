import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createClock } from "../src/services/clock/index.js";

const MINUTE = 60_000;
const TRIP_MS = 100;

/** A clock on a phone that can wait, sleep, be set, and be restarted, with what was stored kept. */
const createBench = (firstErrorMs) => {
  const time = { true: Date.parse("2030-03-04T09:00:00Z"), errorMs: firstErrorMs, uptime: 0 };
  const phone = { now: () => time.true + time.errorMs, uptime: () => time.uptime };
  let clock = createClock(phone);
  let stored;

  const wait = (ms) => Object.assign(time, { true: time.true + ms, uptime: time.uptime + ms });
  const store = () => {
    if (clock.version() !== stored?.version) stored = JSON.parse(JSON.stringify(clock.snapshot()));
  };
  const restart = () => {
    clock = createClock(phone);
    clock.restore(stored);
  };

  return {
    wait,
    sleep: (ms) => void (time.true += ms),
    set: (ms) => void (time.errorMs += ms),
    look: store,
    setServer: (ms) => Object.assign(time, { true: time.true + ms, errorMs: time.errorMs - ms }),
    restart,
    reboot: (ms) => {
      Object.assign(time, { true: time.true + ms, uptime: 0 });
      restart();
    },
    tap: () => {
      const tap = { stamp: clock.stamp(), at: time.true };
      store();
      return tap;
    },
    fix: () => {
      store();
      return { stamp: { at: clock.now(), doubt: clock.doubtAt(clock.now()) }, at: time.true };
    },
    hear: () => {
      const finish = clock.startRoundTrip();
      wait(TRIP_MS);
      finish(time.true - TRIP_MS / 2);
      store();
      return time.true;
    },
    resolve: (stamp) => clock.resolve(stamp),
  };
};

const someMs = fc.oneof(fc.nat(20_000), fc.nat(90 * MINUTE));
const happening = (...names) => fc.tuple(fc.constantFrom(...names), someMs);
const change = fc
  .tuple(fc.constantFrom(-1, 1), fc.integer({ min: 2 * MINUTE, max: 120 * MINUTE }))
  .map(([sign, ms]) => ["set", sign * ms]);

/** Plays a time with no signal. Returns how far each tap is then out, and if it is marked. */
const play = (firstErrorMs, happenings) => {
  const bench = createBench(firstErrorMs);
  bench.hear();
  const taps = happenings.map(([name, ms]) => bench[name](ms)).filter((result) => result?.stamp);
  const heardAt = bench.hear();
  return taps.map(({ stamp, at }) => {
    const { at: resolved, earliestAt, isUncertain } = bench.resolve(stamp);
    return {
      errorMs: Date.parse(resolved) - at,
      isUncertain,
      isEarly: Date.parse(earliestAt) <= at,
      isInFuture: Date.parse(resolved) > heardAt,
    };
  });
};

const holds = (happenings, check) =>
  fc.assert(
    fc.property(
      fc.integer({ min: -600 * MINUTE, max: 600 * MINUTE }),
      happenings,
      (errorMs, list) =>
        play(errorMs, list).forEach((tap) => assert.ok(check(tap), JSON.stringify(tap))),
    ),
    { seed: 1, numRuns: 1000 },
  );

const sumOfChanges = (list) => list.reduce((sum, [name, ms]) => sum + (name === "set" ? ms : 0), 0);
const isTrue = ({ errorMs }) => Math.abs(errorMs) <= 5000;
const anything = fc.array(happening("wait", "sleep", "look", "restart", "reboot", "tap", "tap"));

test("with the clock left alone, no sleep or restart moves or marks a tap", () =>
  holds(anything, ({ errorMs, isUncertain }) => Math.abs(errorMs) <= 300 && !isUncertain));

test("on a phone that stays awake, every tap is true however often the clock is changed", () =>
  holds(
    fc.array(fc.oneof(change, happening("wait", "look", "restart", "tap", "tap"))),
    (tap) => isTrue(tap) && !tap.isUncertain,
  ));

test("however often the clock is changed among sleeps and restarts, no wrong time is unmarked", () =>
  holds(
    fc
      .array(fc.oneof(change, happening("wait", "sleep", "restart", "reboot", "tap", "tap")))
      // Changes that cancel out leave nothing for the server's time to show.
      .filter((list) => Math.abs(sumOfChanges(list)) > 6000),
    (tap) => isTrue(tap) || tap.isUncertain,
  ));

test("after one change among any sleeps and restarts, each tap is true or marked uncertain", () =>
  holds(
    fc.tuple(anything, change, anything).map(([before, set, after]) => [...before, set, ...after]),
    (tap) => isTrue(tap) || (tap.isUncertain && tap.isEarly),
  ));

const lockedRuns = (count, sleepMs) =>
  Array.from({ length: count }, () => [["sleep", sleepMs], ["fix"]]).flat();

test("after two changes on a locked drive, no point is dated in the future, to be refused", () => {
  const drive = lockedRuns(40, 16_000);
  const set = (minutes) => [["set", minutes * MINUTE], ["fix"]];
  const stories = [
    [set(60), drive, set(50)],
    [set(4), set(5), drive],
    [set(40), set(50), drive, [["restart"]]],
  ];
  for (const point of stories.flatMap((story) => play(0, story.flat()))) {
    assert.ok(!point.isInFuture && (isTrue(point) || point.isUncertain), JSON.stringify(point));
  }
});

test("a change before hundreds of long sleeps leaves no wrong time unmarked", () => {
  const points = play(0, [["set", 60 * MINUTE], ...lockedRuns(300, MINUTE)]);
  assert.equal(points.filter((point) => isTrue(point) || point.isUncertain).length, 300);
});

test("a tap that waits while the server's clock goes back is not moved with it unmarked", () => {
  const [tap] = play(0, [["restart"], ["tap"], ["setServer", -60 * MINUTE]]);
  assert.equal(tap.isUncertain, true);
});
