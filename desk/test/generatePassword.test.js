import assert from "node:assert/strict";
import { test } from "node:test";
import { passwordFault } from "@tow/rules";
import { generatePassword } from "../fleet/generatePassword.js";

test("generated passwords differ, meet the rule, and need one change of keyboard", () => {
  const passwords = Array.from({ length: 20 }, generatePassword);
  assert.equal(new Set(passwords).size, passwords.length);
  for (const password of passwords) {
    assert.equal(passwordFault(password), null);
    assert.match(password, /^[a-z]+\d+$/);
  }
});
