import assert from "node:assert/strict";
import { test } from "node:test";
import { listen } from "../../../testing/socket.js";
import { pluck, sharedServer } from "../../test/checks.js";
import { documentedCalls, setScene } from "../../test/scene.js";

const server = await sharedServer();
const { db } = server.app.services;
const SECRET = "not-for-anyone";

for (const { name } of await db.introspection.getTables()) {
  await db.schema
    .alterTable(name)
    .addColumn("addedLater", "text", (column) => column.defaultTo(SECRET))
    .execute();
}

test("a column added to any table is in no answer and no socket event", async () => {
  const { dispatch, driver, job, requestFor, send } = await setScene(server);
  const colleague = await dispatch.driverOnDuty();
  const sent = [];
  const sockets = await Promise.all(
    [dispatch, driver, colleague].map((who) => listen(server.url, who)),
  );
  for (const { socket } of sockets) socket.onAny((event, body) => sent.push({ from: event, body }));
  const keep = async (call) => {
    const { body } = await send(requestFor(call));
    sent.push({ from: call.line, body: Buffer.isBuffer(body) ? String(body) : body });
  };

  const calls = await documentedCalls(server.url);
  const isEnding = ({ line }) => /^DELETE|(cancel|reassign)$/.test(line);
  for (const call of calls.filter((call) => !isEnding(call))) await keep(call);
  const path = `/dispatch/jobs/${job.id}`;
  const comment = await dispatch.post(`${path}/comments`, { body: "Call me" });
  await driver.post(`/jobs/${job.id}/receipts`, { readCommentIds: [comment.id] });
  await driver.post(`/jobs/${job.id}/comments`, { id: "c2", body: "Calling" });
  const stale = await dispatch.send("PATCH", path, { notes: "New", expected: { notes: "Old" } });
  sent.push({ from: stale.body.code, body: stale.body });
  await colleague.post(`/jobs/${(await dispatch.offer(colleague)).id}/decline`);
  await dispatch.post(`${path}/reassign`, { reason: "Broke down", offerTo: [colleague.id] });
  for (const call of calls.filter(({ method }) => method === "GET")) await keep(call);
  for (const socket of sockets) await socket.rest();

  const sources = pluck(sent, "from");
  const events = ["job:offered", "job:updated", "job:cancelled", "comment", "comment:updated"];
  for (const source of [...events, "job_changed"]) assert.ok(sources.includes(source), source);
  const leaks = sent.filter(({ body }) => JSON.stringify(body ?? null).includes(SECRET));
  assert.deepEqual(pluck(leaks, "from"), []);
});

test("the contact reaches only the job's driver, and only until the job ends", async () => {
  const { dispatch, url } = server;
  const contact = { contactName: "Sra. Núñez", contactPhone: "+52 55 1234 5678" };
  const contactOf = ({ contactName, contactPhone }) => ({ contactName, contactPhone });
  const none = { contactName: null, contactPhone: null };
  const driver = await dispatch.driverOnDuty();
  const phone = await listen(url, driver);
  const job = await dispatch.offer(driver, contact);
  assert.deepEqual(contactOf(job), contact);
  assert.deepEqual(contactOf(await phone.next("job:offered")), none);
  assert.deepEqual(contactOf(await driver.get(`/jobs/${job.id}`)), none);

  assert.deepEqual(contactOf(await driver.post(`/jobs/${job.id}/accept`)), contact);
  assert.deepEqual(contactOf(await phone.next("job:updated")), contact);
  const cancelled = await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Started" });
  assert.deepEqual(contactOf(cancelled), contact);
  assert.deepEqual(contactOf(await phone.next("job:cancelled")), none);
  assert.deepEqual((await driver.get("/jobs?scope=history")).map(contactOf), [none]);
});
