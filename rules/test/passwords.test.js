import assert from "node:assert/strict";
import { test } from "node:test";
import { passwordFault } from "../index.js";

test("a new password has 8 to 128 characters, and no space at either end", () => {
  const good = ["12345678", "two words", "🚧".repeat(128)];
  assert.deepEqual(good.map(passwordFault), [null, null, null]);
  assert.deepEqual(
    ["🚧".repeat(7), "a".repeat(129), "password ", "\u00a0password"].map(passwordFault),
    ["too_short", "too_long", "outer_spaces", "outer_spaces"],
  );
});
