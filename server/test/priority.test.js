import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createPriority } from "../db/priority.js";

test("bulk work waits for the urgent calls under way, failed ones too, and for no later one", async () => {
  const { urgent, giveWay } = createPriority();
  const failures = [];
  const start = urgent(() => new Promise((_resolve, reject) => failures.push(reject)));
  const first = start();
  let hasGoneOn = false;
  giveWay().then(() => (hasGoneOn = true));
  start();
  await nextTurn();
  assert.equal(hasGoneOn, false);

  failures[0](new Error("refused"));
  await assert.rejects(first, /refused/);
  await nextTurn();
  assert.equal(hasGoneOn, true);
});
