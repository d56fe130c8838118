import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { DAY_MS, HOUR_MS } from "../../http/times.js";
import { expectedSeconds, learn } from "../learn.js";
import { outlineOf } from "../outline.js";
import { assertNear } from "../../../testing/routing.js";

const MONDAY = Date.parse("2026-03-02T00:00:00Z");
const SEED = 5;
const chances = (count, seed) =>
  fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: count }).map((number) => number / 10_000);

/** A road due north, which the engine drives at `kmh`. */
const road = ({ minutes = 8, kmh = 30, highwayShare = 0, lng = 0.1, isLoaded = false } = {}) => {
  const points = [0, (kmh * minutes) / 60 / 111].map((north) => ({ lat: 10 + north, lng }));
  const route = { seconds: minutes * 60, highwaySeconds: minutes * 60 * highwayShare, points };
  return outlineOf(route, { type: "flatbed", isLoaded });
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

const factorFor = (legs, outline = road(), at = MONDAY) =>
  expectedSeconds(learn(legs), outline, at) / outline.seconds;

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

  it("is not moved by a lunch stop in the newest leg, even among few", () => {
    const lunch = ({ index, outline }) => 1.5 + (index === 0 ? 2700 / outline.seconds : 0);
    for (const count of [5, 200]) {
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

  it("gives a whole, bounded time whatever the history", () => {
    const factors = fc.array(fc.double({ min: 0.3, max: 500, noNaN: true }), { maxLength: 30 });
    const isSound = (list, minutes) => {
      const legs = history({ count: list.length + 1, factor: ({ index }) => list[index] ?? 1 });
      const seconds = expectedSeconds(learn(legs), road({ minutes }), MONDAY);
      return Number.isInteger(seconds) && seconds >= minutes * 10 && seconds <= minutes * 360;
    };
    fc.assert(fc.property(factors, fc.nat(600), isSound), { seed: SEED, numRuns: 50 });
  });
});
