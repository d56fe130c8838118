import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { times } from "../../test/checks.js";
import { createPacing } from "../pacing.js";

/** A second after `crowd` phones uploaded. `waiting()` resolves to the phones not yet let in. */
const afterCrowdOf = async (t, crowd) => {
  let now = 5000;
  t.mock.method(performance, "now", () => now);
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const pace = createPacing();
  const held = new Set();
  const pass = (ms) => {
    now += ms;
    t.mock.timers.tick(ms);
  };
  await Promise.all(times(crowd, (n) => pace(`phone ${n}`)));
  pass(1000);
  return {
    pass,
    upload: (phone) => {
      held.add(phone);
      pace(phone).then(() => held.delete(phone));
    },
    waiting: () => nextTurn().then(() => [...held]),
  };
};

test("a small fleet's uploads never wait", async (t) => {
  const { upload, waiting } = await afterCrowdOf(t, 20);
  upload("another");
  assert.deepEqual(await waiting(), []);
});

test("in a crowd, uploads go in together after 200 ms, or when there are 20", async (t) => {
  const { upload, waiting, pass } = await afterCrowdOf(t, 21);
  upload("first");
  pass(199);
  upload("second");
  assert.deepEqual(await waiting(), ["first", "second"]);
  pass(1);
  assert.deepEqual(await waiting(), []);

  times(19, upload);
  assert.equal((await waiting()).length, 19);
  upload("twentieth");
  assert.deepEqual(await waiting(), []);
});

test("a phone with a backlog does not wait, and nobody does once the crowd has gone", async (t) => {
  const { upload, waiting, pass } = await afterCrowdOf(t, 21);
  upload("phone 7");
  assert.deepEqual(await waiting(), []);
  pass(60_000);
  upload("after a quiet minute");
  assert.deepEqual(await waiting(), []);
});
