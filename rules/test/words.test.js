import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { shapeOf } from "../../testing/catalogues.js";
import {
  LANGUAGES,
  SHARED_WORDS,
  STATUSES,
  TRUCK_TYPES,
  createTimeFormat,
  pickLanguage,
} from "../index.js";

const { en, es } = SHARED_WORDS;

test("every language has the same entries, with a name for each status and truck type", async () => {
  const catalogueOf = async (language) => (await import(`../words/${language}.js`)).default;
  for (const language of LANGUAGES) {
    assert.deepEqual(shapeOf(await catalogueOf(language)), shapeOf(await catalogueOf("en")));
  }
  assert.deepEqual([Object.keys(en.status), Object.keys(en.truckType)], [STATUSES, TRUCK_TYPES]);
});

test("the device's first language that the product speaks is chosen, and otherwise English", () => {
  const devices = [["es-MX"], ["ES_419"], ["fr-CA", "es", "en"], ["en-US", "es"], ["est"], []];
  assert.deepEqual(devices.map(pickLanguage), ["es", "es", "es", "en", "en", "en"]);
});

test("an estimate reads in whole minutes, never as 0 or as 60 min", () => {
  const read = [0, 720, 3570, 3900].map((seconds) => en.estimate(seconds));
  assert.deepEqual(read, ["1 min", "12 min", "1 h 0 min", "1 h 5 min"]);
  assert.equal(en.estimate(720, true), "12 min approx.");
  assert.equal(es.estimate(720, true), "12 min aprox.");
  const property = fc.property(fc.integer({ min: 30, max: 200_000 }), (seconds) => {
    const [, hours = 0, minutes] = en.estimate(seconds).match(/^(?:(\d+) h )?([1-5]?\d) min$/);
    assert.ok(Math.abs(hours * 3600 + minutes * 60 - seconds) <= 30);
  });
  fc.assert(property, { seed: 1 });
});

test("a distance is in metres until it rounds to a kilometre", () => {
  assert.deepEqual([3, 648, 996, 2149].map(es.distance), ["0 m", "650 m", "1 km", "2.1 km"]);
});

test("a time follows the 12 or 24 hours, and shows its date unless that is today's", () => {
  const [time, midnight] = [new Date(2030, 2, 4, 14, 5), new Date(2030, 2, 5)];
  assert.match(createTimeFormat({ language: "en", hour12: true }).clock(time), /^2:05\sPM$/);
  const { recent } = createTimeFormat({ language: "es", hour12: false });
  assert.deepEqual([recent(time, time), recent(midnight, midnight)], ["14:05", "00:00"]);
  assert.match(recent(time, midnight), /^4 mar,? 14:05$/);
});
