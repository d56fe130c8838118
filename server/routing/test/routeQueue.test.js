import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createRouteQueue } from "../routeQueue.js";

const [SHORT, LONG, LEARNING] = [{ metres: 2000 }, { metres: 300_000 }, { isBackground: true }];

/** Routes that run until they are let go. `outcomes` has each one's name once it has ended. */
const scene = (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const inTurn = createRouteQueue();
  const [running, outcomes] = [new Map(), {}];
  const ask = (name, route) =>
    inTurn(route, () => new Promise((resolve) => running.set(name, resolve))).then(
      () => (outcomes[name] = "done"),
      ({ code }) => (outcomes[name] = code),
    );
  const finish = async (name) => {
    running.get(name)();
    running.delete(name);
    await nextTurn();
  };
  return { ask, finish, outcomes, running: () => [...running.keys()] };
};

test("short routes are answered while long ones run, wait and are refused", async (t) => {
  const { ask, finish, outcomes, running } = scene(t);
  for (let count = 0; count < 25; count++) ask(`long ${count}`, LONG);
  ask("first", SHORT);
  ask("second", SHORT);
  ask("third", SHORT);
  assert.deepEqual(running(), ["long 0", "first", "second"]);
  await finish("first");
  t.mock.timers.tick(2000);
  await finish("second");
  await finish("third");
  assert.deepEqual([outcomes.first, outcomes.second, outcomes.third], Array(3).fill("done"));
  assert.equal(outcomes["long 24"], "routing_unavailable");
});

test("a full queue refuses its longest route, not the newest", async (t) => {
  const { ask, outcomes } = scene(t);
  for (let count = 0; count < 201; count++) ask(count, { metres: 300_000 - count });
  for (const name of ["running", "next", "waiting"]) ask(name, SHORT);
  await nextTurn();
  assert.deepEqual(outcomes, { 1: "routing_unavailable" });
});

test("learning gives way to every estimate, and is never refused", async (t) => {
  const { ask, finish, outcomes, running } = scene(t);
  for (let count = 0; count < 300; count++) ask(count, LEARNING);
  ask("long", LONG);
  ask("short", SHORT);
  assert.deepEqual(running(), [0, "short"]);
  await finish(0);
  assert.deepEqual(running(), ["short", "long"]);
  t.mock.timers.tick(60_000);
  await nextTurn();
  assert.deepEqual(outcomes, { 0: "done" });
});
