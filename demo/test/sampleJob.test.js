import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleJob, turnAfter } from "../page/sampleJob.js";
import { samplePlaces } from "../town.js";

test("a sample job's reference follows those that the desk already has", () => {
  const places = samplePlaces();
  const nextAfter = (...references) => {
    const turn = turnAfter(references.map((reference) => ({ reference })));
    return sampleJob({ places, position: places.yard, turn, language: "en" }).reference;
  };
  assert.equal(nextAfter(), "AT-1001");
  assert.equal(nextAfter("AT-1001", "Typed at the desk", "AT-1003", "AT-0007"), "AT-1004");
});
