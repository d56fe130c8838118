import assert from "node:assert/strict";
import { test } from "node:test";
import { AS_PDF, PDF } from "../../../testing/client.js";
import { listen } from "../../../testing/socket.js";
import { DAY_MS, MINUTE_MS } from "../../http/times.js";
import { advance, expectFields, pluck, sharedServer } from "../../test/checks.js";

const server = await sharedServer({ accessSeconds: 30 * 86_400 });
const { url, dispatch } = server;

const about = (driver, job) => {
  const [own, path] = [`/jobs/${job.id}`, `/dispatch/jobs/${job.id}`];
  return {
    ...{ driver, job, own, path },
    receipt: (body, from = driver) => from.post(`${own}/receipts`, body),
    write: (body) => dispatch.post(`${path}/comments`, { body }),
    thread: () => dispatch.get(`${path}/comments`),
    since: async () => (await dispatch.get(path)).undeliveredSince,
    missed: async () => pluck(await driver.get("/jobs?scope=undelivered"), "id"),
  };
};
const onJob = () => dispatch.driverOnJob().then(({ driver, job }) => about(driver, job));

test("a comment is delivered, then read, and a repeat moves neither time", async () => {
  const { driver, receipt, write, thread } = await onJob();
  const { id } = await write("Take it to 35 Mason St");
  const [desk, phone] = [await listen(url, dispatch), await listen(url, driver)];
  const { syncVersion } = await driver.get("/me");
  await receipt({ storedCommentIds: [id, "unknown"] });
  const stored = await desk.next("comment:updated");
  assert.ok(stored.deliveredAt && stored.readAt === null);

  server.travel(MINUTE_MS);
  await receipt({ readCommentIds: [id] });
  const read = await desk.next("comment:updated");
  assert.ok(read.deliveredAt === stored.deliveredAt && read.readAt > read.deliveredAt);
  await desk.next("job:updated", ({ updatedAt }) => updatedAt === read.readAt);
  await desk.rest();
  await receipt({ storedCommentIds: [id], readCommentIds: [id] });
  assert.deepEqual([await thread(), await desk.rest(), await phone.rest()], [[read], [], []]);
  expectFields(await driver.get("/me"), { syncVersion });
});

test("a job is undelivered since the oldest edit or cancellation that the phone lacks", async () => {
  const { driver, job, path, receipt, since } = await onJob();
  await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 60 });
  await receipt({ revision: 1_000_000 });
  assert.equal(await since(), null);
  const edited = await dispatch.patch(path, { notes: "Gate 2" });
  server.travel(MINUTE_MS);
  const cancelled = await dispatch.post(`${path}/cancel`, { reason: "Car started" });
  assert.equal(cancelled.undeliveredSince, edited.updatedAt);

  await receipt({ revision: edited.revision - 1 });
  assert.equal(await since(), edited.updatedAt);
  const desk = await listen(url, dispatch);
  await receipt({ revision: edited.revision });
  expectFields(await desk.next("job:updated"), { undeliveredSince: cancelled.updatedAt });
  await receipt({ revision: cancelled.revision });
  assert.equal(await since(), null);
});

test("an ended job is listed for its driver until all that dispatch said has a receipt", async () => {
  const { driver, job, own, receipt, write, missed } = await onJob();
  const comment = await write("Leave the keys inside");
  assert.deepEqual(await missed(), []);
  await advance(driver, job, "completed");
  server.travel(20 * DAY_MS);
  await receipt({ revision: (await driver.get(own)).revision });
  assert.deepEqual(await missed(), [job.id]);
  await receipt({ storedCommentIds: [comment.id] });
  assert.deepEqual(await missed(), []);
});

test("a comment on an offer waits for whoever accepts it", async () => {
  const driver = await dispatch.driverOnDuty();
  const { own, job, receipt, write, thread, missed } = about(driver, await dispatch.offer(driver));
  const { id } = await write("Bring dollies");
  await assert.rejects(receipt({ readCommentIds: [id] }), /404/);
  await advance(driver, await driver.post(`${own}/accept`), "completed");
  assert.deepEqual(await missed(), [job.id]);
  await receipt({ readCommentIds: [id] });
  assert.ok((await thread())[0].deliveredAt);
});

test("across a hand-over, a receipt counts only from the driver who was meant", async () => {
  const { driver, job, own, path, receipt, write, thread, since, missed } = await onJob();
  const next = await dispatch.driverOnDuty();
  const waybill = await dispatch.post(`${path}/waybills`, PDF, AS_PDF);
  const savedAt = async () => (await dispatch.get(`${path}/waybills`))[0].savedAt;
  await receipt({ savedWaybillIds: [waybill.id] });
  assert.ok(await savedAt());
  const toFirst = await write("Stay with the car");
  const offered = await dispatch.post(`${path}/reassign`, { reason: "Fire", offerTo: [next.id] });
  assert.equal(await since(), offered.updatedAt);
  const taken = await next.post(`${own}/accept`);
  const toNext = await write("Hurry");
  const all = { readCommentIds: [toFirst.id, toNext.id], revision: taken.revision };
  const isRead = async () => (await thread()).map(({ readAt }) => readAt !== null);

  await receipt(all, next);
  assert.deepEqual([await isRead(), await missed()], [[false, true], [job.id]]);
  const { undeliveredSince, assignments } = await dispatch.get(path);
  assert.deepEqual([undeliveredSince, assignments[0].undeliveredSince], [null, offered.updatedAt]);

  const frozen = await driver.get(own);
  await receipt({ ...all, revision: frozen.revision, savedWaybillIds: [waybill.id] });
  assert.deepEqual([await isRead(), await missed(), await savedAt()], [[true, true], [], null]);
  assert.deepEqual(await driver.get(own), { ...frozen, awaitsReceipt: false });
  assert.ok(frozen.awaitsReceipt);
});

test("a waybill is confirmed again when its job comes back to the driver", async () => {
  const { driver, own, path, receipt } = await onJob();
  const savedWaybillIds = [(await dispatch.post(`${path}/waybills`, PDF, AS_PDF)).id];
  const savedAt = async () => (await driver.get(`${own}/waybills`))[0].savedAt;
  await receipt({ savedWaybillIds });
  await dispatch.post(`${path}/reassign`, { reason: "Mistake", offerTo: [driver.id] });
  await driver.post(`${own}/accept`);
  assert.equal(await savedAt(), null);
  await receipt({ savedWaybillIds });
  assert.ok(await savedAt());
});

test("an unread comment follows its driver, and a confirmed cancellation is no longer news", async () => {
  const { driver, path, receipt, write } = await onJob();
  const unseen = async () => pluck(await driver.get("/jobs?scope=unseen"), "awaitsReceipt");
  const { revision } = await dispatch.post(`${path}/cancel`, { reason: "Unpaid" });
  const { id } = await write("Leave it in the yard");
  await receipt({ storedCommentIds: [id] });
  assert.deepEqual(await unseen(), [true]);
  await receipt({ revision });
  assert.deepEqual(await unseen(), [false]);
  await receipt({ readCommentIds: [id] });
  assert.deepEqual(await unseen(), []);
});

test("a revision from another epoch confirms nothing", async () => {
  const { driver, path, receipt, since } = await onJob();
  const { revision, updatedAt } = await dispatch.patch(path, { notes: "Gate 2" });
  await receipt({ revision, epoch: "before a restore" });
  assert.equal(await since(), updatedAt);
  await receipt({ revision, epoch: (await driver.get("/me")).epoch });
  assert.equal(await since(), null);
});
