// Dispatch hands a job over, or records its steps, while the driver's phone may be out of touch.
import assert from "node:assert/strict";
import { test } from "node:test";
import {
  selectActiveJob,
  selectDistanceToStop,
  selectEndedJob,
  selectNotices,
  selectOffers,
} from "../src/store/selectors/index.js";
import { noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal, shownStatus, unsent } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

const { reassign } = server;
const record = (job, toStatus) =>
  server.dispatch(`POST /dispatch/jobs/${job.id}/steps`, { toStatus, reason: "Phoned in" });
const handOverOf = (job) => `Dispatch took you off job ${job.reference}: Truck broke down`;

test("a hand-over frees the driver, drops their queued steps, and is in History", async () => {
  const [{ phone, job }, other] = [await world.onJob(), await world.onDuty()];
  loseSignal(phone);
  await world.advanceTo(phone, job, "loaded");
  await reassign(job, other.driver);
  await other.phone.finish(other.phone.app.accept(job.id));
  await world.regainSignal(phone);
  assert.deepEqual([noticesOn(phone), unsent(phone).total], [[handOverOf(job)], 0]);
  assert.equal(selectActiveJob(phone.state()), undefined);
  assert.equal(selectEndedJob(phone.state(), job.id).handedOver, true);
  assert.equal((await server.job(job)).status, "accepted");
});

for (const isOffline of [false, true]) {
  test(`a job handed back to the same driver starts afresh${isOffline ? ", with no signal meanwhile" : ""}`, async () => {
    const { driver, phone, job } = await world.onJob({ status: "en_route" });
    if (isOffline) loseSignal(phone);
    await world.advanceTo(phone, job, "loaded");
    await reassign(job, driver);
    await world.moment();
    await world.regainSignal(phone);
    assert.deepEqual(
      [noticesOn(phone), selectOffers(phone.state()).length],
      [[handOverOf(job)], 1],
    );

    await phone.finish(phone.app.accept(job.id));
    assert.equal(shownStatus(phone, job), "accepted");
    await world.advanceTo(phone, job, "en_route");
    const { status, undeliveredSince } = await server.job(job);
    assert.deepEqual([status, undeliveredSince], ["en_route", null]);
    await server.cancel(job);
    await world.moment();
    assert.deepEqual(
      selectNotices(phone.state()).map(({ code }) => code),
      ["cancelled", "handedOver"],
    );
  });
}

test("a job offered back and left to run out stays in History as handed over", async () => {
  const { driver, phone, job } = await world.onJob();
  await reassign(job, driver);
  await world.pass(5 * MINUTE);
  assert.equal(selectEndedJob(phone.state(), job.id).handedOver, true);
  assert.deepEqual(noticesOn(phone), [handOverOf(job)]);
});

test("steps that dispatch recorded first are no error, and none is doubled", async () => {
  const { phone, job } = await world.onJob({ status: "in_transit" });
  loseSignal(phone);
  await world.advanceTo(phone, job, "completed");
  for (const step of ["delivered", "completed"]) await record(job, step);
  await world.regainSignal(phone);
  const steps = (await world.stepsOf(job)).slice(4);
  assert.deepEqual(
    steps.map(({ toStatus, recordedBy, tappedAt }) => [toStatus, recordedBy, tappedAt !== null]),
    [
      ["delivered", "dispatch", true],
      ["completed", "dispatch", true],
    ],
  );
  assert.deepEqual([noticesOn(phone), unsent(phone).total], [[], 0]);
});

test("a recorded step moves the screen on, and a job that dispatch completes says so", async () => {
  const { phone, job } = await world.onJob({ status: "in_transit" });
  await record(job, "delivered");
  await world.moment();
  assert.deepEqual([shownStatus(phone, job), noticesOn(phone)], ["delivered", []]);
  await record(job, "completed");
  await world.moment();
  assert.deepEqual(
    selectNotices(phone.state()).map(({ code }) => code),
    ["completedByDispatch"],
  );
});

test("the distance to a step's stop is known only with a fresh position, for a step that has a stop", async () => {
  const { phone, job } = await world.onJob();
  const metresFor = (step) => selectDistanceToStop(phone.state(), job, step, phone.app.now());
  assert.equal(metresFor("on_scene"), null);
  await world.locate(phone, 500);
  assert.deepEqual([metresFor("on_scene"), metresFor("loaded")], [1500, null]);
  await world.pass(2 * MINUTE);
  assert.equal(metresFor("on_scene"), null);
  await world.advanceTo(phone, job, "on_scene");
  assert.deepEqual(await world.flagsOf(job), []);
});
