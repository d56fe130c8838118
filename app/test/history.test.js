import assert from "node:assert/strict";
import { test } from "node:test";
import { selectEndedJob, selectHistory, selectThread } from "../src/store/selectors/index.js";
import { sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal } from "./support/world.js";

const world = await sharedWorld();

const threadOf = (phone, job) => selectThread(phone.state(), job.id).map(({ body }) => body);

test("a job completed with no signal is in History, whole, with its thread, from then on", async () => {
  const notes = "Long story. ".repeat(100).trim();
  const { phone, job } = await world.onJob({ fields: { notes } });
  await phone.finish(phone.app.loadHistory());
  await world.write(job, "Use the north gate");
  await world.moment();
  await phone.finish(phone.app.markRead(job.id));
  loseSignal(phone);
  await phone.app.sendComment(job.id, "Done");
  await world.advanceTo(phone, job, "completed");

  const assertListed = () => {
    const [{ status, notes: shown, endedAt }, ...others] = selectHistory(phone.state());
    assert.deepEqual([status, shown, others], ["completed", notes, []]);
    assert.ok(Date.parse(endedAt) <= world.now());
    assert.deepEqual(threadOf(phone, job), ["Use the north gate", "Done"]);
  };
  assertListed();
  await world.regainSignal(phone);
  assertListed();
  await phone.finish(phone.app.loadHistory());
  await world.pass(15_000);
  assertListed();

  phone.kill();
  await world.pass(5 * 24 * 60 * MINUTE);
  await phone.launch();
  await world.moment();
  loseSignal(phone);
  await phone.launch();
  assert.deepEqual(phone.state().persisted.jobs, {});
  assertListed();
});

test("the thread of a job from another phone is fetched once, and then kept", async () => {
  const { driver, phone: first, job } = await world.onJob();
  await first.app.sendComment(job.id, "Done");
  await world.advanceTo(first, job, "completed");
  const { phone } = await world.signedIn({ driver });
  assert.equal(selectHistory(phone.state()), null);
  await phone.finish(phone.app.loadHistory());
  await phone.finish(phone.app.loadThread(job.id));
  await phone.finish(phone.app.loadHistory());
  loseSignal(phone);
  await phone.launch();
  assert.equal(selectEndedJob(phone.state(), job.id).reference, job.reference);
  assert.deepEqual(threadOf(phone, job), ["Done"]);
});
