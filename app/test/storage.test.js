import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@tow/rules";
import { NO_ANSWER } from "../src/services/api/outcomes.js";
import { locationAsked } from "../src/store/persisted/shift.js";
import { selectThread } from "../src/store/selectors/index.js";
import { answered } from "./support/link.js";
import { noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal, shownStatus, unsent } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

const keyOf = (phone, part) => [...phone.storage.values.keys()].find((key) => key.includes(part));

const withStepWaiting = async () => {
  const scene = await world.onJob();
  loseSignal(scene.phone);
  await world.advanceTo(scene.phone, scene.job, "en_route");
  return scene;
};

for (const fault of ["refused", "unconfirmed"]) {
  test(`a write that is ${fault} is reported, and its step or comment is neither shown nor sent`, async () => {
    const { phone, job } = await world.onJob();
    phone.storage.writeFault = () => fault;
    await assert.rejects(phone.app.advance(job.id, "en_route"));
    await assert.rejects(phone.app.sendComment(job.id, "Hello"));
    assert.deepEqual(
      [shownStatus(phone, job), selectThread(phone.state(), job.id)],
      ["accepted", []],
    );

    phone.storage.writeFault = () => null;
    await world.pass(MINUTE);
    await phone.launch();
    await world.pass(MINUTE);
    assert.deepEqual([await world.statusesOf(job), await server.comments(job)], [[], []]);
    await world.advanceTo(phone, job, "en_route");
    assert.deepEqual(await world.statusesOf(job), ["en_route"]);
  });
}

test("a write that landed but failed is taken back, so a kill right after it sends nothing", async () => {
  const { phone, job } = await world.onJob();
  phone.storage.writeFault = () => "unconfirmed";
  await assert.rejects(phone.app.advance(job.id, "en_route"));
  phone.kill();
  phone.storage.writeFault = () => null;
  await phone.launch();
  assert.deepEqual([shownStatus(phone, job), unsent(phone).steps], ["accepted", 0]);
});

test("with storage failing, what waits is still sent and a cancellation still shows", async () => {
  const { driver, phone, job } = await withStepWaiting();
  phone.storage.writeFault = () => "refused";
  await world.locate(phone);
  await world.regainSignal(phone);
  await server.cancel(job);
  await world.moment();
  assert.equal(noticesOn(phone).length, 1);
  assert.equal((await server.track(driver)).length, 1);

  await phone.launch();
  await world.moment();
  assert.deepEqual(await world.statusesOf(job), ["en_route", "cancelled"]);
});

test("a copy that cannot be written does not hold up a step", async () => {
  const { phone, job } = await world.onJob();
  phone.storage.writeFault = (key) => (/history|route|trucks/.test(key) ? "refused" : null);
  await phone.finish(phone.app.loadHistory());
  assert.equal(await world.advance(phone, job, "en_route"), true);
});

test("a failed read writes nothing, and the queue is there when reading works again", async () => {
  const { phone, job } = await withStepWaiting();
  phone.kill();
  phone.link.mend();
  const before = [...phone.storage.values];
  phone.storage.isUnreadable = true;
  await world.locate(phone);
  await phone.launch();
  await world.pass(MINUTE);
  assert.equal(phone.state().session.phase, "unreadable");
  assert.deepEqual([[...phone.storage.values], phone.location.isRunning], [before, true]);

  phone.storage.isUnreadable = false;
  await phone.finish(phone.app.cameToFront());
  await world.moment();
  assert.deepEqual(await world.statusesOf(job), ["en_route"]);
});

test("storage from a later release is left as it is", async () => {
  const { phone } = await withStepWaiting();
  phone.kill();
  phone.storage.put(keyOf(phone, "steps"), JSON.stringify({ format: 999, data: "new shape" }));
  const records = () => [...phone.storage.values].filter(([key]) => key !== "tow.log");
  const before = records();
  await phone.launch();
  assert.deepEqual([phone.state().session.phase, records()], ["unreadable", before]);
});

test("a damaged part of the outbox is told once, and the rest is sent", async () => {
  const { phone, job } = await withStepWaiting();
  await world.locate(phone);
  phone.kill();
  for (const part of ["points", "/jobs"]) phone.storage.put(keyOf(phone, part), '{"format":1,"da');
  await phone.launch();
  await phone.launch();
  await world.regainSignal(phone);
  assert.match(noticesOn(phone).join("\n"), /^Some updates .* were damaged[^\n]*$/);
  assert.deepEqual(
    [await world.statusesOf(job), shownStatus(phone, job)],
    [["en_route"], "en_route"],
  );
});

test("a copy too large for Android to read back never locks the app out", async () => {
  const { phone, job } = await withStepWaiting();
  const long = { ...job, notes: "故".repeat(500), pickupAddress: "東".repeat(600) };
  phone.link.when(/history/, answered(200, Array(600).fill(long)));
  await phone.finish(phone.app.loadHistory());
  assert.equal(phone.state().persisted.history.length, 600);
  await phone.launch();
  assert.deepEqual([phone.state().session.phase, unsent(phone).steps], ["signedIn", 1]);
});

test("the tab that gave up the storage writes nothing more", async () => {
  const { phone, job } = await withStepWaiting();
  const { advance } = phone.app;
  await phone.finish(phone.app.yieldStorage());
  const before = phone.storage.bytesWritten;
  await assert.rejects(advance(job.id, "on_scene"));
  await world.regainSignal(phone);
  assert.equal(phone.storage.bytesWritten, before);
});

test("what the phone keeps stops growing once its history spans 30 days", async () => {
  const { driver, phone } = await world.onDuty();
  const sizes = [];
  for (let day = 0; day < 7; day += 1) {
    const [declined, job] = [await server.offer(driver), await server.offer(driver)];
    await world.moment();
    await phone.finish(phone.app.decline(declined.id));
    await phone.finish(phone.app.accept(job.id));
    await world.locate(phone, day * 100);
    await phone.app.sendComment(job.id, "x".repeat(LIMITS.messageCharacters));
    await world.advanceTo(phone, job, "completed");
    phone.kill();
    await world.pass(11 * 24 * 60 * MINUTE);
    await phone.launch();
    await world.moment();
    sizes.push(phone.storage.size());
  }
  assert.ok(sizes.at(-1) - sizes[2] < 100, `${sizes}`);
  const { jobs, threads, estimates, waybills, receipts } = phone.state().persisted;
  assert.deepEqual({ ...jobs, ...threads, ...estimates, ...waybills, ...receipts }, {});
});

test("dispatching an action of a stored slice throws, since it would never be written", async () => {
  const { phone } = await world.signedIn();
  assert.throws(() => phone.app.store.dispatch(locationAsked()), /must be committed/);
});

test("with nobody signed in, every command does nothing and says so", async () => {
  const phone = world.newPhone();
  await phone.launch();
  const { accept, advance, attach, markRead, openWaybill, sendComment, setDuty } = phone.app;
  const results = await Promise.all([advance("a", "en_route"), openWaybill({}), accept("a")]);
  assert.deepEqual(results, [false, null, NO_ANSWER]);
  await Promise.all([attach("a"), markRead("a"), sendComment("a", "Hi"), setDuty(true)]);
  assert.deepEqual([phone.link.requests, phone.storage.size()], [[], 0]);
});
