import assert from "node:assert/strict";
import { test } from "node:test";
import { AS_PDF, PDF } from "../../testing/client.js";
import { NO_SIGNAL, REQUEST_LOST } from "./support/link.js";
import { sharedWorld } from "./support/stories.js";
import { fixAt, loseSignal, queuePoints, sentBatches, unsent } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

test("run cold and twice at once, the task does everything once, with no socket", async () => {
  const { driver, phone, job } = await world.onJob();
  loseSignal(phone);
  await world.advance(phone, job, "en_route");
  await phone.app.sendComment(job.id, "On my way");
  phone.kill();
  await world.pass(60_000);
  await server.expireTokens();
  await server.dispatch(`POST /dispatch/jobs/${job.id}/waybills`, PDF, AS_PDF);
  phone.link.mend();
  phone.link.requests.length = 0;
  phone.link.openSocket = () => assert.fail("The task opened a socket");

  const [a, b, c] = [3, 2, 1].map((age) =>
    fixAt(phone, -100 * age, { timestamp: phone.now() - age * 4000 }),
  );
  await phone.finish(Promise.all([phone.deliver([b, a]), phone.deliver([b, c])]));
  phone.kill();

  assert.deepEqual(await world.statusesOf(job), ["en_route"]);
  assert.equal((await server.comments(job)).length, 1);
  assert.equal((await server.track(driver)).length, 3);
  assert.ok((await server.job(job)).etaSeconds > 0);
  assert.deepEqual([phone.link.sent(/refresh/).length, phone.files.saved.size], [1, 1]);
});

test("a cold run remembers the last point, so a parked truck gives one every 15 s", async () => {
  const { driver, phone } = await world.onDuty();
  for (let run = 0; run < 10; run += 1) {
    phone.kill();
    await phone.finish(phone.deliver([fixAt(phone)]));
    await world.pass(5000);
  }
  assert.equal((await server.track(driver)).length + unsent(phone).points, 4);
});

test("on a dead link the task stores its points, and ends within Android's 15 s", async () => {
  const { phone } = await world.onJob();
  phone.kill();
  phone.link.weather = REQUEST_LOST;
  const startedAt = world.now();
  await phone.finish(phone.deliver([fixAt(phone)]));
  assert.ok(world.now() - startedAt <= 10_000);
  await phone.launch();
  assert.equal(unsent(phone).points, 1);
});

test("a phone that sleeps between runs still retries within the longest wait", async () => {
  const { phone } = await world.onDuty();
  phone.link.weather = NO_SIGNAL;
  await queuePoints(phone, 1);
  await world.pass(120_000);
  phone.app.wentBehind();
  phone.link.mend();
  for (let run = 0; run < 2; run += 1) {
    await phone.sleep(10_000);
    await phone.finish(phone.deliver([]));
  }
  assert.equal(unsent(phone).points, 0);
});

test("with nobody on duty, the task records nothing and stops itself", async () => {
  const { phone: offDuty } = await world.signedIn();
  const { phone: reinstalled } = await world.onDuty();
  reinstalled.reinstall();
  for (const phone of [offDuty, reinstalled]) {
    phone.kill();
    phone.location.isRunning = true;
    await world.locate(phone);
    assert.deepEqual([phone.location.isRunning, sentBatches(phone)], [false, []]);
  }
});
