import assert from "node:assert/strict";
import { test } from "node:test";
import { createTimeFormat, LANGUAGES } from "@tow/rules";
import { shapeOf } from "../../../testing/catalogues.js";
import { createDescriber } from "../describe.js";
import { SHARE_WORDS } from "../words/index.js";

process.env.TZ = "Europe/Madrid";

const MADE_AT = new Date(2030, 2, 4, 14, 0, 20).getTime();
const later = (minutes) => MADE_AT + minutes * 60_000;
const iso = (time) => new Date(time).toISOString();

const STATE = {
  status: "en_route",
  etaSeconds: 720,
  etaLowSeconds: 600,
  etaHighSeconds: 960,
  etaApproximate: false,
  etaUpdatedAt: iso(MADE_AT),
  truck: { unitNumber: "T-7", plate: "ABC-123" },
};

/** The page `minutes` after the estimate, while the truck's last point is `silentFor` minutes old. */
const pageAt = (minutes, changes, { silentFor = 0, language = "en", ...known } = {}) => {
  const position = { lat: 1, lng: 1, recordedAt: iso(later(minutes - silentFor)) };
  const describe = createDescriber(language, createTimeFormat({ language, hour12: false }));
  return describe({ state: { ...STATE, position, ...changes }, now: later(minutes), ...known });
};

test("the page has the same words in every language", () => {
  for (const language of LANGUAGES) {
    assert.deepEqual(shapeOf(SHARE_WORDS[language]), shapeOf(SHARE_WORDS.en));
  }
});

test("a range is a window of clock times that holds it, and never begins in the past", () => {
  assert.equal(pageAt(0).estimate, "14:10 – 14:17");
  assert.equal(pageAt(3).estimate, "14:10 – 14:17");
  assert.equal(pageAt(13).estimate, "14:13 – 14:17");
});

test("an estimate with no range counts down, and the fallback says that it is approximate", () => {
  const fallback = { etaLowSeconds: null, etaHighSeconds: null, etaApproximate: true };
  const { estimate, detail } = pageAt(2, fallback);
  assert.deepEqual([estimate, detail], ["In 10 min approx.", "Around 14:12"]);
  assert.equal(pageAt(2, fallback, { language: "es" }).estimate, "En 10 min aprox.");
});

test("an estimate goes when it has run out, or when the truck has fallen silent", () => {
  for (const page of [
    pageAt(44),
    pageAt(44, { position: null }),
    pageAt(6, {}, { silentFor: 6 }),
  ]) {
    assert.deepEqual([page.estimate, page.detail], [undefined, SHARE_WORDS.en.noEstimate]);
  }
});

test("a window says the time that the phone and the desk do, and when that is approximate", () => {
  assert.equal(pageAt(2).detail, "Most likely in 10 min");
  assert.equal(pageAt(2, { etaApproximate: true }).detail, "Most likely in 10 min approx.");
});

test("across the end of summer time, the wait is given and no clock time", () => {
  const pageBefore = (minutes, changes) => {
    const now = Date.parse("2030-10-27T01:00:00Z") - minutes * 60_000;
    return pageAt((now - MADE_AT) / 60_000, { etaUpdatedAt: iso(now), ...changes });
  };
  assert.equal(pageBefore(30).estimate, "02:40 – 02:46");
  for (const minutes of [16.5, 13, 5])
    assert.equal(pageBefore(minutes).estimate, "In 10 min – 16 min");
  assert.equal(pageBefore(5, { etaLowSeconds: null, etaHighSeconds: null }).detail, false);
  assert.equal(pageBefore(0).estimate, "02:10 – 02:16");
});

test("after a hand-over it says that another truck is coming only once one is", () => {
  const headlines = ["offered", "en_route", "cancelled"].map(
    (status) => pageAt(0, { status, isReplacingTruck: true }).headline,
  );
  const { findingAnother, replacing, headline } = SHARE_WORDS.en;
  assert.deepEqual(headlines, [findingAnother, replacing, headline.cancelled]);
});

test("a roadside job does not end as a tow", () => {
  const ended = (service) => pageAt(0, { status: "completed", service }).headline;
  assert.deepEqual(["tow", "roadside"].map(ended), [
    "This tow is complete",
    "This service is complete",
  ]);
});

test("the company can be called on its numbers, even once the link is gone", () => {
  const callsWith = (...calls) => {
    const page = pageAt(0, {}, { state: null, isGone: true, company: { name: "Acme" }, calls });
    return [page.call, page.otherCall];
  };
  assert.deepEqual(callsWith({ label: "555" }, { label: "556" }), ["Call Acme", "Or call 556"]);
  assert.deepEqual(callsWith(), [undefined, undefined]);
});

test("a job booked ahead does not say that a driver is being looked for", () => {
  assert.equal(pageAt(0, { status: "offered", isBooked: true }).headline, "Your service is booked");
});
