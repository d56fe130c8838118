import assert from "node:assert/strict";
import { test } from "node:test";
import {
  advance,
  expectFields,
  expectInvalid,
  expectOutcome,
  pluck,
  sharedServer,
  times,
} from "../../test/checks.js";
import { listen } from "../../../testing/socket.js";

const { url, app, dispatch } = await sharedServer();

const onJob = async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const [phone, desk] = [await listen(url, driver), await listen(url, dispatch)];
  const say = (fields) => phone.socket.emitWithAck("comment", { jobId: job.id, ...fields });
  return { driver, job, phone, desk, say, path: `/jobs/${job.id}/comments` };
};

test("comments go both ways live, and are listed in the order received", async () => {
  const { driver, job, phone, desk, say, path } = await onJob();
  const { body: question } = await expectOutcome(
    dispatch.send("POST", `/dispatch${path}`, { body: "Is the client there?" }),
    "201",
  );
  const sentAt = "2020-01-01T10:00:00.000Z";
  const { comment } = await say({ id: "c1", body: " <b>Client</b> not present\n", sentAt });
  expectFields(question, { authorType: "dispatch", addresseeId: driver.id, jobId: job.id, seq: 1 });
  expectFields(comment, {
    id: "c1",
    authorType: "driver",
    authorId: driver.id,
    authorName: driver.displayName,
    body: "<b>Client</b> not present",
    sentAt,
    state: "sent",
  });
  for (const socket of [phone, desk]) {
    assert.deepEqual(
      [await socket.next("comment"), await socket.next("comment")],
      [question, comment],
    );
  }
  assert.deepEqual(await driver.get(path), [question, comment]);
  assert.deepEqual(await dispatch.get(`/dispatch${path}`), [question, comment]);
});

test("a known id is acknowledged again and stored once, by either road", async () => {
  for (const { driver, job, say, desk, path } of [await onJob(), await onJob()]) {
    const sent = { id: "same", body: "Here" };
    const { comment } = await say(sent);
    assert.equal(comment.authorId, driver.id);
    await desk.next("job:updated", ({ id, attention }) => id === job.id && attention.length > 0);
    await desk.rest();
    expectFields(await say({ ...sent, body: "Changed" }), { comment, syncVersion: undefined });
    assert.deepEqual(await driver.post(path, sent), comment);
    assert.deepEqual(await driver.get(path), [comment]);
    assert.deepEqual(await desk.rest(), []);
  }
});

test("a comment is taken for an ended job, and is never dated after now", async () => {
  const { driver, job, say } = await onJob();
  await advance(driver, job, "completed");
  const { comment } = await say({ id: "c1", body: "Keys left", sentAt: "2999-01-01T00:00:00Z" });
  expectFields(comment, { sentAt: comment.receivedAt, timeUncertain: true });
  for (const timeUncertain of [true, false]) {
    const answer = await say({ id: `${timeUncertain}`, body: "Keys left", timeUncertain });
    expectFields(answer.comment, { timeUncertain });
  }
});

test("a comment or reason is 1 to 500 code points after trimming", async () => {
  const { driver, job, say, path } = await onJob();
  const longest = "🚚".repeat(500);
  assert.equal((await say({ id: "c1", body: `  ${longest} ` })).comment.body, longest);
  for (const text of [`${longest}x`, " \n ", "\u200b\u3164", "a\0b"]) {
    const { error } = await say({ id: "c2", body: text, constructor: 1 });
    expectFields(error, { status: 400, code: "invalid" });
    await expectInvalid(driver.send("POST", path, { id: "c2", body: text }), "body");
    await expectInvalid(dispatch.send("POST", `/dispatch${path}`, { body: text }), "body");
    const cancel = dispatch.send("POST", `/dispatch/jobs/${job.id}/cancel`, { reason: text });
    await expectInvalid(cancel, "reason");
  }
  const decline = driver.send("POST", `/jobs/${job.id}/decline`, { reason: `${longest}x` });
  await expectInvalid(decline, "reason");
  assert.deepEqual(pluck(await driver.get(path), "id"), ["c1"]);
});

test("the socket refuses another driver's job, dispatch as an author, and an empty call", async () => {
  const [mine, theirs] = [await onJob(), await onJob()];
  const comment = { id: "c1", jobId: theirs.job.id, body: "Hello" };
  expectFields((await mine.say(comment)).error, { status: 404, code: "not_found" });
  assert.equal((await mine.desk.socket.emitWithAck("comment", comment)).error.status, 401);
  mine.phone.socket.emit("comment");
  assert.equal((await mine.phone.socket.emitWithAck("comment")).error.status, 400);
  assert.deepEqual(await theirs.driver.get(theirs.path), []);
});

test("a cancel request or system comment waits on the job until dispatch settles it", async () => {
  const { job, say, path } = await onJob();
  const waiting = async () => (await dispatch.get(`/dispatch/jobs/${job.id}`)).unanswered;
  for (const body of ["[CANCEL REQUEST] Flat tyre", "[SYSTEM] Location is off"]) {
    const system = body.startsWith("[SYSTEM]") ? { code: "tracking_lost" } : null;
    const { comment } = await say({ id: body, body, system });
    await say({ id: `after ${body}`, body: "Anyone?" });
    assert.deepEqual(await waiting(), comment);
    await dispatch.post(`/dispatch${path}`, { body: "PO number is 4471" });
    const { attention } = await dispatch.get(`/dispatch/jobs/${job.id}`);
    assert.deepEqual(pluck(attention, "comment"), [comment]);
    await dispatch.post(`/dispatch${path}`, { body: "Carry on", settles: pluck(attention, "id") });
    assert.equal(await waiting(), null);
  }
});

test("a socket message over 64 KB closes the socket and stores nothing", async () => {
  const { driver, job, phone, path } = await onJob();
  phone.socket.emit("comment", { id: "c1", jobId: job.id, body: "Here".padEnd(65 * 1024) });
  await phone.next("disconnect");
  assert.deepEqual(await driver.get(path), []);
});

test("a comment to one assignment reaches that driver and no other", async () => {
  const { driver: first, job, phone, path } = await onJob();
  const second = await dispatch.driverOnDuty();
  const write = (body, assignmentSeq) => dispatch.post(`/dispatch${path}`, { body, assignmentSeq });
  const threadOf = async (driver) => pluck(await driver.get(path), "body");
  await write("Gate code 4471");
  await write("Are you hurt?", 1);
  await dispatch.post(`/dispatch/jobs/${job.id}/reassign`, {
    reason: "Fire",
    offerTo: [second.id],
  });
  await write("Bring dollies", 2);
  await second.post(`/jobs/${job.id}/accept`);
  const otherPhone = await listen(url, second);

  const reply = await write("Unload it there", 1);
  expectFields(reply, { assignmentSeq: 1, addresseeId: first.id });
  assert.deepEqual(await phone.next("comment", ({ id }) => id === reply.id), reply);
  assert.deepEqual(await otherPhone.rest(), []);
  assert.deepEqual(await threadOf(first), ["Gate code 4471", "Are you hurt?", "Unload it there"]);
  assert.deepEqual(await threadOf(second), ["Gate code 4471", "Bring dollies"]);
  await assert.rejects(write("Nobody", 3), /400.*assignmentSeq/);

  const readCommentIds = pluck(await dispatch.get(`/dispatch${path}`), "id");
  await first.post(`/jobs/${job.id}/receipts`, { readCommentIds });
  const read = pluck(await dispatch.get(`/dispatch${path}`), "readAt").map(Boolean);
  assert.deepEqual(read, [true, true, false, true]);
});

test("a comment is one event to the driver, and a cancel request or its answer one more", async () => {
  const { job, phone, say, path } = await onJob();
  const answer = async () => {
    const { attention } = await dispatch.get(`/dispatch/jobs/${job.id}`);
    await dispatch.post(`/dispatch${path}`, { body: "Go on", settles: pluck(attention, "id") });
  };
  await say({ id: "c1", body: "Anyone?" }).then(answer);
  assert.deepEqual(await phone.rest(), ["comment", "comment"]);
  await say({ id: "c2", body: "[CANCEL REQUEST] Unsafe scene" }).then(answer);
  assert.deepEqual(await phone.rest(), ["comment", "job:updated", "comment", "job:updated"]);
});

test("each side has room for 300 comments, and a repeat is still acknowledged", async () => {
  const { job, say, path } = await onJob();
  await say({ id: "first", body: "Here" });
  const { db } = app.services;
  const row = await db
    .selectFrom("comments")
    .selectAll()
    .where("jobId", "=", job.id)
    .executeTakeFirst();
  await db
    .insertInto("comments")
    .values(times(298, (n) => ({ ...row, id: `${n}`, seq: n + 2 })))
    .execute();
  for (let sent = 0; sent < 2; sent++)
    assert.equal((await say({ id: "last", body: "Here" })).comment.seq, 300);
  const { error } = await say({ id: "over", body: "Here" });
  expectFields(error, { status: 409, code: "too_many_comments", limit: 300 });
  await expectOutcome(dispatch.send("POST", `/dispatch${path}`, { body: "Call me" }), "201");
});
