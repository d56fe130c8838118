import assert from "node:assert/strict";
import { test } from "node:test";
import { cancelRequestBody, charactersLeft, isCancelRequest, isSendable } from "../index.js";

test("a message has 1 to 500 code points after trimming", () => {
  assert.ok(["a", ` ${"a".repeat(500)}\n`, "🚧".repeat(500)].every(isSendable));
  assert.ok(!["", " \n\t\u00a0", "a".repeat(501), "🚧".repeat(501)].some(isSendable));
  assert.deepEqual([" 🚧 ", "a".repeat(503)].map(charactersLeft), [499, -3]);
});

test("a message of nothing but invisible characters is empty", () => {
  const invisible = ["\u200b", "\u200d\ufeff", "\u3164", "\u2800 \u00ad", "\u202e\ufe0f", "\u0007"];
  assert.deepEqual(invisible.filter(isSendable), []);
  assert.ok(["\u200b.", "👩\u200d🔧"].every(isSendable));
});

test("a cancel request's prefix counts towards the 500", () => {
  assert.equal(cancelRequestBody("  Flat tyre "), "[CANCEL REQUEST] Flat tyre");
  assert.equal(charactersLeft(cancelRequestBody("a".repeat(483))), 0);
});

test("only a driver's comment that starts with its prefix is a cancel request", () => {
  const isRequest = (authorType, body) => isCancelRequest({ authorType, body });
  assert.ok(isRequest("driver", "[CANCEL REQUEST] Flat tyre"));
  assert.ok(!isRequest("driver", "About my [CANCEL REQUEST]"));
  assert.ok(!isRequest("dispatch", "[CANCEL REQUEST] refused"));
});
