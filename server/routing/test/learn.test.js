import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { DAY_MS, HOUR_MS } from "../../http/times.js";
import { expectedSeconds, learn, learnBoth } from "../learning/learn.js";
import { newLesson, newLessons } from "../learning/lesson.js";
import { observeLeg } from "../learning/observe.js";
import { errandOf, lineOutlineOf, outlineOf } from "../learning/outline.js";
import { rangeOf } from "../learning/range.js";
import { assertNear } from "../../../testing/routing.js";

const MONDAY = Date.parse("2026-03-02T00:00:00Z");
const SEED = 5;
const chances = (count, seed) =>
  fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: count }).map((number) => number / 10_000);

/** A road due north, which the engine drives at `kmh`. */
const road = ({ minutes = 8, kmh = 30, highwayShare = 0, lng = 0.1, isLoaded = false } = {}) => {
  const [seconds, metres] = [minutes * 60, (kmh * minutes * 1000) / 60];
  const place = (share) => ({ lat: 10 + (share * metres) / 111_195, lng });
  const segments = Array.from({ length: 20 }, (_, index) => ({
    from: place(index / 20),
    to: place((index + 1) / 20),
    metres: metres / 20,
    seconds: seconds / 20,
    speed: (index < 20 * highwayShare ? 100 : Math.min(kmh, 60)) / 3.6,
  }));
  const trip = { from: place(0), to: place(1), truck: { type: "flatbed", isLoaded } };
  return outlineOf({ seconds, distanceM: metres, segments }, errandOf(trip));
};

/** City legs at all hours over some weeks, each `factor` times the engine's, give or take 15%. */
const history = ({ count = 200, days = 28, factor = () => 1.5, shape = () => ({}) } = {}) => {
  const [luck, lengths, places] = [0, 1, 2].map((offset) => chances(count, SEED + offset));
  return luck.map((chance, index) => {
    const startedAt = MONDAY - (days * DAY_MS * (index + places[index])) / count;
    const outline = road({
      minutes: 4 + 8 * lengths[index],
      lng: places[index] / 5,
      ...shape(index),
    });
    const slowness = factor({ index, startedAt, outline }) * (0.85 + 0.3 * chance);
    const drivenSeconds = outline.seconds * slowness;
    return { outline, drivenSeconds, endedAt: startedAt + drivenSeconds * 1000 };
  });
};

const lessonOf = (legs, lesson = newLesson()) => {
  for (const { endedAt, ...leg } of legs.toSorted((a, b) => a.endedAt - b.endedAt)) {
    learn(lesson, {
      endedAt,
      examples: [{ ...leg, tookSeconds: leg.drivenSeconds }],
      roadTimes: [],
    });
  }
  return lesson;
};

const factorFor = (legs, outline = road(), at = MONDAY) =>
  expectedSeconds(lessonOf(legs), { outline, at }) / outline.seconds;

describe("learning from legs", () => {
  it("keeps to the engine until five legs are known", () => {
    assert.equal(factorFor([]), 1);
    assert.equal(factorFor(history({ count: 4, factor: () => 5 })), 1);
  });

  it("finds how much slower or faster than the engine a company drives", () => {
    for (const factor of [0.8, 1.5, 3]) {
      assertNear(factorFor(history({ factor: () => factor })), factor, 0.07);
      assertNear(factorFor(history({ count: 8, days: 1, factor: () => factor })), factor, 0.12);
    }
  });

  it("is not moved by a driver who taps late on a quarter of all legs", () => {
    const late = ({ index, outline }) => 1.5 + (index % 4 === 0 ? 900 / outline.seconds : 0);
    assertNear(factorFor(history({ factor: late })), factorFor(history()), 0.06);
  });

  it("is not moved by a lunch stop in the first leg or the newest, even among few", () => {
    for (const [count, odd] of [
      [5, 0],
      [5, 4],
      [200, 0],
    ]) {
      const lunch = ({ index, outline }) => 1.5 + (index === odd ? 2700 / outline.seconds : 0);
      const clean = factorFor(history({ count, days: 1 }));
      assertNear(factorFor(history({ count, days: 1, factor: lunch })), clean, 0.05);
    }
  });

  it("does not carry slow city legs over to a highway run or a long country road", () => {
    const legs = history({ factor: () => 3 });
    assert.ok(factorFor(legs, road({ minutes: 15, kmh: 95, highwayShare: 0.9 })) < 1.15);
    assert.ok(factorFor(legs, road({ minutes: 90, kmh: 95, highwayShare: 0.9 })) < 1.05);
    assert.ok(factorFor(legs, road({ minutes: 120, kmh: 60 })) < 1.2);
  });

  it("does not carry a jammed ring road over to a long highway run", () => {
    const legs = history({ factor: () => 3, shape: () => ({ kmh: 70, highwayShare: 0.7 }) });
    assert.ok(factorFor(legs, road({ minutes: 90, kmh: 95, highwayShare: 0.95 })) < 1.25);
  });

  it("learns highway runs from a few highway runs among many city legs", () => {
    const run = { minutes: 70, kmh: 95, highwayShare: 0.95 };
    const legs = history({
      shape: (index) => (index % 25 === 0 ? run : {}),
      factor: ({ outline }) => (outline.highwayShare > 0 ? 1.3 : 2.5),
    });
    assertNear(factorFor(legs, road(run)), 1.3, 0.07);
    assertNear(factorFor(legs), 2.5, 0.07);
  });

  it("expects the weekday rush hour before today's has begun", () => {
    const isRush = (date) => date.getUTCDay() % 6 > 0 && [7, 8, 9].includes(date.getUTCHours());
    const factor = ({ startedAt }) => (isRush(new Date(startedAt)) ? 2.2 : 1.3);
    const legs = history({ count: 800, factor });
    const factorAt = (hours) => factorFor(legs, road(), MONDAY + hours * HOUR_MS);
    assertNear(factorAt(8.5), 2.2, 0.12);
    assertNear(factorAt(14), 1.3, 0.1);
    assertNear(factorAt(5 * 24 + 8.5), 1.3, 0.2);
  });

  it("leans toward a slow two hours, and has mostly forgotten them the next day", () => {
    const storm = history({ count: 20, days: 1 / 12, factor: () => 2.2 });
    const legs = [...storm, ...history({ count: 400 })];
    assert.ok(factorFor(legs) > (1.5 + 2.2) / 2);
    assertNear(factorFor(legs, road(), MONDAY + 1.5 * DAY_MS), 1.5, 0.12);
  });

  it("tells a loaded truck from an empty one", () => {
    const legs = history({
      shape: (index) => ({ isLoaded: index % 2 === 0 }),
      factor: ({ index }) => (index % 2 === 0 ? 1.8 : 1.4),
    });
    assertNear(factorFor(legs, road({ isLoaded: true })) / factorFor(legs), 1.8 / 1.4, 0.06);
  });

  it("finds one road that is always three times as slow, and leaves the next street alone", () => {
    const [jammed, next] = [0.1, 0.106].map((lng) => road({ lng }));
    const legs = history({
      shape: (index) => (index % 10 === 0 ? { minutes: 8, lng: 0.1 } : {}),
      factor: ({ index }) => (index % 10 === 0 ? 4.5 : 1.5),
    });
    assertNear(factorFor(legs, jammed), 4.5, 0.2);
    assertNear(factorFor(legs, next), 1.5, 0.2);
  });

  it("follows a lasting change in the whole company's pace", () => {
    const legs = history({ count: 600, days: 60, factor: ({ index }) => (index < 200 ? 2 : 1.5) });
    assertNear(factorFor(legs), 2, 0.1);
  });

  it("gives a range that leaves a tenth of later legs on each side, once it has seen enough of like length", () => {
    const luck = chances(900, SEED + 3);
    const legs = history({ count: 900, factor: ({ index }) => 1.2 + luck[index] ** 2 });
    const rangeFor = (lesson, outline, at = MONDAY) =>
      rangeOf(lesson.misses, { etaSeconds: expectedSeconds(lesson, { outline, at }) });
    const lesson = lessonOf(legs.slice(700));
    const missed = { early: 0, late: 0 };
    for (const leg of legs.slice(0, 700).reverse()) {
      const { lowSeconds, highSeconds } = rangeFor(lesson, leg.outline, leg.endedAt);
      if (leg.drivenSeconds < lowSeconds) missed.early += 1;
      if (leg.drivenSeconds > highSeconds) missed.late += 1;
      lessonOf([leg], lesson);
    }
    for (const count of Object.values(missed)) assertNear(count / 700, 0.1, 0.2);

    const none = { lowSeconds: null, highSeconds: null };
    assert.deepEqual(rangeFor(lessonOf(legs.slice(0, 24)), road()), none);
    assert.deepEqual(rangeFor(lesson, road({ minutes: 180, kmh: 95, highwayShare: 1 })), none);
  });

  it("gives a whole, bounded time whatever the history", () => {
    const factors = fc.array(fc.double({ min: 0.3, max: 500, noNaN: true }), { maxLength: 30 });
    const isSound = (list, minutes) => {
      const legs = history({ count: list.length + 1, factor: ({ index }) => list[index] ?? 1 });
      const seconds = expectedSeconds(lessonOf(legs), { outline: road({ minutes }), at: MONDAY });
      return Number.isInteger(seconds) && seconds >= minutes * 3 && seconds <= minutes * 1200;
    };
    fc.assert(fc.property(factors, fc.nat(600), isSound), { seed: SEED, numRuns: 50 });
  });
});

describe("learning with no route", () => {
  const north = (metres, lng = 0.1) => ({ lat: 10 + metres / 111_195, lng });
  const observe = (leg) => observeLeg({ startedAt: 0, track: [], ...leg }, async () => undefined);

  it("gives town speeds in town, and the open road's to a run of 150 km", async () => {
    const lessons = newLessons();
    for (const [index, chance] of chances(100, SEED).entries()) {
      const [metres, startedAt] = [1000 + 5000 * chance, MONDAY - (100 - index) * HOUR_MS];
      const ends = { from: north(0, index / 500), to: north(metres, index / 500) };
      learnBoth(lessons, await observe({ ...ends, startedAt, endedAt: startedAt + 240 * metres }));
    }
    const kmhFor = (metres) => {
      const outline = lineOutlineOf(errandOf({ from: north(0), to: north(metres) }));
      return (3.6 * metres) / expectedSeconds(lessons.line, { outline, at: MONDAY });
    };
    assertNear(kmhFor(3000), 15, 0.05);
    assertNear(kmhFor(150_000), 60, 0.15);
  });

  it("counts a jam as driving, and lunch as not", async () => {
    const minutesDriven = async (strideM) => {
      const track = Array.from({ length: 81 }, (_, index) => ({
        ...north(1000 + index * strideM),
        recordedAt: 120_000 + index * 15_000,
      }));
      const leg = { from: north(0), to: north(3000), endedAt: HOUR_MS / 2, track };
      return (
        (await observe({ ...leg, track: [...track, { ...north(1400), recordedAt: 1_335_000 }] }))
          .examples[0].drivenSeconds / 60
      );
    };
    assert.deepEqual([await minutesDriven(3), await minutesDriven(0)], [30, 10]);
  });

  it("sees a line across the 180th meridian as it does any other", () => {
    const cellsBetween = (west, east) =>
      lineOutlineOf(errandOf({ from: north(0, west), to: north(0, east) })).squares.length;
    assert.equal(cellsBetween(179.99, -179.99), cellsBetween(-0.01, 0.01));
  });
});
