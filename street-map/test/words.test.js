import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "@tow/rules";
import { shapeOf } from "../../testing/catalogues.js";
import { MAP_WORDS } from "../words/index.js";

test("the map has the same words in every language", () => {
  for (const language of LANGUAGES) {
    assert.deepEqual(shapeOf(MAP_WORDS[language]), shapeOf(MAP_WORDS.en));
  }
});
