import assert from "node:assert/strict";
import { test } from "node:test";
import { selectNotices } from "../src/store/selectors/index.js";
import { noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal } from "./support/world.js";

const world = await sharedWorld();
const { server, edit } = world;

/** What the desk shows as having reached the phone. */
const receiptsOf = async (job) => {
  const [comment] = await server.comments(job);
  const [waybill] = await server.dispatch(`GET /dispatch/jobs/${job.id}/waybills`);
  const { undeliveredSince } = await server.job(job);
  const times = { comment: comment?.deliveredAt, read: comment?.readAt, waybill: waybill?.savedAt };
  return [
    ...Object.keys(times).filter((name) => times[name]),
    ...(undeliveredSince ? [] : ["job"]),
  ];
};

test("dispatch sees when a comment, an edit, a waybill and a cancellation reach the phone", async () => {
  const { phone, job } = await world.onJob();
  loseSignal(phone);
  await world.write(job, "Use the north gate");
  await edit(job, { notes: "No keys" });
  await world.issueWaybill(job);
  await world.pass(MINUTE);
  assert.deepEqual(await receiptsOf(job), []);
  await world.regainSignal(phone);
  assert.deepEqual(await receiptsOf(job), ["comment", "waybill", "job"]);

  loseSignal(phone);
  const { id } = selectNotices(phone.state()).find(({ code }) => code === "comment");
  await phone.finish(phone.app.dismissNotice(id));
  await server.cancel(job);
  await phone.launch();
  assert.deepEqual(await receiptsOf(job), ["comment", "waybill"]);
  await world.regainSignal(phone);
  assert.deepEqual(await receiptsOf(job), ["comment", "read", "waybill", "job"]);

  phone.link.requests.length = 0;
  await world.pass(5 * MINUTE);
  assert.deepEqual(phone.link.sent(/receipts/), []);
});

test("an edit that was undone while the phone had no signal is no news, and counts as delivered", async () => {
  const { phone, job } = await world.onJob();
  loseSignal(phone);
  for (const notes of ["No keys", job.notes]) await edit(job, { notes });
  await world.regainSignal(phone);
  assert.deepEqual([noticesOn(phone), await receiptsOf(job)], [[], ["job"]]);
});

test("what storage refused is shown, but has no receipt until it is written", async () => {
  const { phone, job } = await world.onJob();
  phone.storage.writeFault = () => "refused";
  await world.write(job, "Use the north gate");
  await edit(job, { notes: "No keys" });
  await world.pass(MINUTE);
  assert.deepEqual([noticesOn(phone).length, await receiptsOf(job)], [2, []]);
  phone.storage.writeFault = () => null;
  await world.pass(15_000);
  assert.deepEqual(await receiptsOf(job), ["comment", "job"]);
});

test("killed at any await, a comment that has a receipt is on the phone", () =>
  world.atEveryAwait(async (interrupt) => {
    const { phone, job } = await world.onJob();
    await interrupt(phone, () => world.write(job, "Use the north gate"));
    const wasDelivered = (await receiptsOf(job)).includes("comment");
    loseSignal(phone);
    await phone.launch();
    assert.ok(!wasDelivered || noticesOn(phone).length === 1);
    await world.regainSignal(phone);
    assert.deepEqual([noticesOn(phone).length, await receiptsOf(job)], [1, ["comment", "job"]]);
  }));

test("a comment that was read on one phone is not unread on the driver's other", async () => {
  const { driver, phone, job } = await world.onJob();
  await world.write(job, "Use the north gate");
  await world.moment();
  await phone.finish(phone.app.markRead(job.id));
  await world.moment();
  assert.deepEqual(noticesOn((await world.signedIn({ driver })).phone), []);
});

test("only the comments that have been on screen count as read", async () => {
  const { phone, job } = await world.onJob();
  const comments = [await world.write(job, "One"), await world.write(job, "Two")];
  await world.moment();
  await phone.app.markRead(job.id, [comments[0].id]);
  await world.moment();
  assert.deepEqual(
    (await server.comments(job)).map(({ readAt }) => readAt !== null),
    [true, false],
  );
  const [{ body, authorName }] = selectNotices(phone.state());
  assert.deepEqual([body, authorName], ["Two", comments[1].authorName]);
});

test("what is unread follows the driver to a new phone, and an old cancellation does not", async () => {
  const { driver, job } = await world.onJob();
  await server.cancel(job);
  await world.write(job, "Leave it at the yard");
  await world.moment();
  const { phone } = await world.signedIn({ driver });
  assert.match(noticesOn(phone).join("\n"), /^[^\n]*Leave it at the yard$/);
});

for (const isOffline of [false, true]) {
  test(`a saved waybill is confirmed again when its job comes back${isOffline ? ", with no signal meanwhile" : ""}`, async () => {
    const { driver, phone, job } = await world.onJob();
    await world.issueWaybill(job);
    await world.moment();
    if (isOffline) loseSignal(phone);
    await server.reassign(job, driver);
    await world.moment();
    await world.regainSignal(phone);
    await phone.finish(phone.app.accept(job.id));
    await world.moment();
    assert.deepEqual(await receiptsOf(job), ["waybill", "job"]);
  });
}

test("a comment to the last driver is not the next one's to read, and a reply finds its addressee", async () => {
  const [first, next] = [await world.onJob(), await world.onDuty()];
  const { job } = first;
  await world.write(job, "Hurry");
  await server.reassign(job, next.driver);
  await next.phone.finish(next.phone.app.accept(job.id));
  await server.dispatch(`POST /dispatch/jobs/${job.id}/comments`, {
    body: "Go home",
    assignmentSeq: 1,
  });
  await world.moment();
  assert.deepEqual(noticesOn(next.phone), []);
  assert.match(noticesOn(first.phone).join(), /Go home.*Hurry/);
});
