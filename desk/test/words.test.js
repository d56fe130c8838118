import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "@tow/rules";
import { shapeOf } from "../../testing/catalogues.js";
import { PLAIN_DETAILS } from "../jobs/details.js";
import { CATALOGUES, wordsFor } from "../words/index.js";

test("every language has the same words", () => {
  for (const language of LANGUAGES) {
    assert.deepEqual(shapeOf(CATALOGUES[language]), shapeOf(CATALOGUES.en), language);
  }
});

test("a refusal is worded from its code, and an unknown one never shows the API's message", () => {
  const { refusal, refusals } = wordsFor("es");
  const tooShort = { code: "invalid", reason: "too_short", limit: 8, message: "English" };
  assert.equal(refusal(tooShort), "Usa al menos 8 caracteres.");
  assert.match(refusal({ code: "too_many_requests", retryAfterSeconds: 480 }), /en 8 min\.$/);
  for (const unknown of [{ code: "new_code" }, { code: "invalid", reason: "new_reason" }]) {
    assert.equal(refusal({ ...unknown, message: "English" }), refusals.internal);
  }
});

test("every plain detail of a job has a name, and so has each of its choices", () => {
  const words = wordsFor("en");
  for (const { field, values } of Object.values(PLAIN_DETAILS)) {
    assert.ok(words.fields[field], field);
    if (values) assert.deepEqual(Object.keys(words[field]), values);
  }
});
