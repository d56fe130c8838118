import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { repeat } from "../repeat.js";

test("a step goes on through failures, logs each spell of them once, and can be woken", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const outcomes = ["fails", "fails", "works", "fails"];
  const step = t.mock.fn(async () => assert.equal(outcomes.shift(), "works"));
  const [log, stopping] = [{ error: t.mock.fn() }, new AbortController()];
  const loop = repeat(step, 60_000, { log, signal: stopping.signal });
  const after = async (ms) => {
    t.mock.timers.tick(ms);
    await nextTurn();
    return [step.mock.callCount(), log.error.mock.callCount()];
  };
  loop.wake();
  assert.deepEqual(await after(60_000), [0, 0]);
  await loop.start();
  assert.deepEqual(await after(60_000), [2, 1]);
  loop.wake();
  assert.deepEqual(await after(100), [3, 1]);
  assert.deepEqual(await after(60_000), [4, 2]);
  stopping.abort();
  assert.deepEqual(await after(60_000), [4, 2]);
});
