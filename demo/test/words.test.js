import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "@tow/rules";
import { shapeOf } from "../../testing/catalogues.js";
import { DEMO_WORDS } from "../page/words/index.js";

test("the demo has the same words in every language", () => {
  for (const language of LANGUAGES) {
    assert.deepEqual(shapeOf(DEMO_WORDS[language]), shapeOf(DEMO_WORDS.en));
  }
});
