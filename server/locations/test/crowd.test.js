import assert from "node:assert/strict";
import { test } from "node:test";
import { times } from "../../test/checks.js";
import { watchCrowd } from "../crowd.js";

test("an upload waits to share a commit only in a crowd, and never when it is a backlog", (t) => {
  let now = 5000;
  t.mock.method(performance, "now", () => now);
  const canWait = watchCrowd();
  assert.ok(!times(21, (n) => canWait(`driver ${n}`)).includes(true));

  now += 1000;
  assert.deepEqual(["new", "new", "driver 7"].map(canWait), [true, false, false]);
  now += 1000;
  assert.equal(canWait("another"), false);

  times(21, (n) => canWait(`driver ${n}`));
  now += 60_000;
  assert.equal(canWait("after a quiet minute"), false);
});
