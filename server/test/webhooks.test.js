import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { Webhook } from "standardwebhooks";
import { eventually } from "../../testing/socket.js";
import { expireEvents } from "../feed/feed.js";
import { DAY_MS, HOUR_MS, toIso } from "../http/times.js";
import { postEvent } from "../webhooks/post.js";
import { addWebhook, listWebhooks } from "../webhooks/webhooks.js";
import { expectFields, pluck, sharedServer } from "./checks.js";
import { startReceiver } from "./receiver.js";

// These tests move the clock and start the deliveries themselves.
let time = Date.now();
const server = await sharedServer({ now: () => time, isSweeping: false });
const services = () => server.app.services;
afterEach(() => services().db.deleteFrom("webhooks").execute());

const deliverAfter = (ms = 0) => {
  time += ms;
  return services().webhooks.run();
};
const answering = (status, headers) => (response) => response.writeHead(status, headers).end();

const hookUp = async (t, dispatch, answer) => {
  const receiver = await startReceiver(t, answer);
  const { id, secret } = await addWebhook(services().db, dispatch.id, receiver.url);
  const state = async () => (await listWebhooks(services().db)).find((it) => it.id === id);
  return Object.assign(receiver, { secret, state });
};

test("a company's later events are posted in order, signed, and once", async (t) => {
  const [dispatch, other] = [await server.newCompany(), await server.newCompany()];
  await dispatch.addTruck();
  const receiver = await hookUp(t, dispatch, answering(204));
  await Promise.all([dispatch.driverOnJob(), other.driverOnJob()]);
  await Promise.all([deliverAfter(), deliverAfter()]);

  const signer = new Webhook(receiver.secret);
  const verified = receiver.posts.map(({ body, headers }) => signer.verify(body, headers));
  assert.deepEqual(verified, (await dispatch.events()).slice(1));
  assert.deepEqual(pluck(pluck(receiver.posts, "headers"), "webhook-id"), pluck(verified, "id"));
  expectFields(await receiver.state(), { behind: 0, behindSince: null, lastError: null });
});

test("a failed event is tried again with backoff, through a restart, and none overtakes it", async (t) => {
  const dispatch = await server.newCompany();
  const receiver = await hookUp(t, dispatch, answering(500));
  await Promise.all([dispatch.addTruck(), dispatch.addTruck()]);
  const since = toIso(time);
  const tries = [];
  for (const ms of [0, 999, 1, 1999, 1, 3999, 1]) {
    await deliverAfter(ms);
    tries.push(receiver.posts.length);
  }
  assert.deepEqual(tries, [1, 1, 2, 2, 3, 3, 4]);
  const failing = { behind: 2, behindSince: since, failingSince: since, lastError: "HTTP 500" };
  expectFields(await receiver.state(), failing);

  await server.stop();
  await server.resume();
  receiver.answer = answering(200);
  // A clock that is set back does not add to the wait.
  await deliverAfter(-HOUR_MS);
  const [first, second] = await dispatch.events();
  assert.deepEqual(receiver.events(), [first, first, first, first, first, second]);
  expectFields(await receiver.state(), { behind: 0, failingSince: null, skipped: 0 });
});

test("an event that fails for a day is skipped and counted, as is one that expires", async (t) => {
  const dispatch = await server.newCompany();
  const receiver = await hookUp(t, dispatch, answering(400));
  await dispatch.addTruck();
  await deliverAfter();
  await deliverAfter(23 * HOUR_MS);
  const { id } = await dispatch.addTruck();
  expectFields(await receiver.state(), { behind: 2, skipped: 0 });
  await deliverAfter(HOUR_MS);
  expectFields(await receiver.state(), { behind: 1, skipped: 1 });
  assert.equal(receiver.events().at(-1).truckId, id);

  time += 31 * DAY_MS;
  await expireEvents(services());
  await dispatch.addTruck();
  receiver.answer = answering(200);
  await deliverAfter();
  expectFields(await receiver.state(), { behind: 0, skipped: 2 });
});

test("a receiver that is down, silent or redirects holds up no other, and no redirect is followed", async (t) => {
  const dispatch = await server.newCompany();
  const elsewhere = await startReceiver(t);
  const silent = await hookUp(t, dispatch, () => {});
  const moved = await hookUp(t, dispatch, answering(307, { location: elsewhere.url }));
  const down = await hookUp(t, dispatch, (response) => response.socket.resetAndDestroy());
  const sound = await hookUp(t, dispatch);
  await dispatch.driverOnJob();
  const events = await dispatch.events();

  deliverAfter();
  await eventually(() => sound.posts.length === events.length && silent.posts.length === 1);
  assert.equal(await eventually(async () => (await moved.state()).lastError), "HTTP 307");
  assert.equal(await eventually(async () => (await down.state()).lastError), "ECONNRESET");
  assert.deepEqual(elsewhere.posts, []);

  // Nor does it hold up a stop, after which the event is due at once.
  await server.stop();
  await server.resume();
  expectFields(await silent.state(), { behind: events.length, lastError: null });
  silent.answer = answering(200);
  await deliverAfter();
  assert.deepEqual(silent.events(), [events[0], ...events]);
});

test("a server that hangs in mid-post is taken over from after 20 s, and then changes nothing", async (t) => {
  const dispatch = await server.newCompany();
  let held;
  const receiver = await hookUp(t, dispatch, (response) => (held = response));
  await Promise.all([dispatch.addTruck(), dispatch.addTruck()]);
  const hanging = deliverAfter();
  await eventually(() => held);
  receiver.answer = answering(200);
  await deliverAfter(19_999);
  assert.equal(receiver.posts.length, 1);

  await deliverAfter(1);
  held.end();
  await hanging;
  await deliverAfter(HOUR_MS);
  const [first, second] = await dispatch.events();
  assert.deepEqual(receiver.events(), [first, first, second]);
});

test("a post with no answer in 10 s has failed", async (t) => {
  const silent = await startReceiver(t, () => {
    t.mock.timers.tick(10_000);
    t.mock.timers.reset();
  });
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const webhook = { url: silent.url, secret: "whsec_c2VjcmV0" };
  const fault = await postEvent(webhook, { id: "1" }, { now: time, signal: t.signal });
  assert.equal(fault, "No answer in 10 s");
});
