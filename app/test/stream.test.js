import assert from "node:assert/strict";
import { test } from "node:test";
import { cancelRequestBody } from "@tow/rules";
import { selectOffers, selectThread } from "../src/store/selectors/index.js";
import { CLEAR, NO_SIGNAL, REQUEST_LOST, slow } from "./support/link.js";
import { noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, switchNetwork } from "./support/world.js";

const world = await sharedWorld();
const { server, edit } = world;

/** Returns what counts the sockets opened and the refetches made from now on. */
const meter = ({ link }) => {
  const before = link.sockets.length;
  link.requests.length = 0;
  return () => ({
    sockets: link.sockets.length - before,
    refetches: link.sent(/GET \/me$/).length,
  });
};

test("ten edits and comments cost a receipt each, and no refetch or socket", async () => {
  const { phone, job } = await world.onJob();
  const cost = meter(phone);
  for (let n = 0; n < 5; n += 1) {
    await edit(job, { notes: `Gate ${n}` });
    await world.pass(7000);
    await world.write(job, `Comment ${n}`);
    await world.pass(7000);
  }
  assert.deepEqual(cost(), { sockets: 0, refetches: 0 });
  assert.deepEqual(
    phone.link.sent(/^(?!POST \/locations)/).map(({ line }) => line),
    Array(10).fill(`POST /jobs/${job.id}/receipts`),
  );
  assert.equal(noticesOn(phone).length, 6);
});

for (const [name, fate] of Object.entries({ "keeps up": CLEAR, lags: slow(20, 700) })) {
  test(`nothing that the driver does in a shift needs a refetch, on a socket that ${name}`, async () => {
    const { driver, phone } = await world.signedIn();
    const truck = await server.addTruck();
    phone.link.when(/SOCKET/, fate);
    const cost = meter(phone);
    const [first, second] = [await server.offer(driver), await server.offer(driver)];
    await phone.finish(phone.app.attach(truck.id));
    await phone.finish(phone.app.setDuty(true));
    await world.moment();
    assert.equal(selectOffers(phone.state()).length, 2);
    await phone.finish(phone.app.accept(first.id));
    for (const text of ["Hi", cancelRequestBody("Flat")])
      await phone.app.sendComment(first.id, text);
    const third = await server.offer(driver);
    await world.advanceTo(phone, first, "completed");
    await phone.finish(phone.app.decline(second.id));
    assert.deepEqual(
      selectOffers(phone.state()).map(({ id }) => id),
      [third.id],
    );
    assert.equal(phone.location.isRunning, true);
    await world.pass(MINUTE);
    await phone.finish(phone.app.detach(truck.id));
    await world.pass(2 * MINUTE);
    assert.deepEqual(cost(), { sockets: 0, refetches: 0 });
  });
}

test("a socket that has missed a number costs one refetch, and is replaced", async () => {
  const { phone, job } = await world.onJob();
  const cost = meter(phone);
  phone.link.when(/SOCKET/, REQUEST_LOST, 1);
  await world.write(job, "Wait there");
  await world.pass(MINUTE);
  // The second refetch is the one that follows each connect.
  assert.deepEqual([cost(), noticesOn(phone).length], [{ sockets: 1, refetches: 2 }, 1]);
});

test("an event that skips a number is shown, and the gap is fetched on the same socket", async () => {
  const { phone, job } = await world.onJob();
  const cost = meter(phone);
  const socket = phone.link.sockets.at(-1);
  const [listener] = socket.listeners("comment");
  socket.off("comment", listener);
  await world.write(job, "Go to yard A");
  await world.pass(100);
  socket.on("comment", listener);
  await world.write(job, "No, yard B");
  const thread = () => selectThread(phone.state(), job.id).map(({ body }) => body);
  await world.pass(100);
  assert.deepEqual(thread(), ["No, yard B"]);
  await world.pass(MINUTE);
  assert.deepEqual(thread(), ["Go to yard A", "No, yard B"]);
  assert.deepEqual(cost(), { sockets: 0, refetches: 1 });
});

test("an old number is ignored, so a declined offer does not come back", async () => {
  const { driver, phone } = await world.onDuty();
  const [socket, events] = [phone.link.sockets.at(-1), []];
  socket.once("job:offered", (...event) => events.push(event));
  const job = await server.offer(driver);
  await world.moment();
  await phone.finish(phone.app.decline(job.id));
  socket.emit("job:offered", ...events[0]);
  await world.moment();
  assert.deepEqual(selectOffers(phone.state()), []);
});

test("with no socket, the answers to the driver's own writes keep the phone in step", async () => {
  const { phone, job } = await world.onJob();
  phone.link.when(/SOCKET/, NO_SIGNAL);
  switchNetwork(phone);
  await world.moment();
  const cost = meter(phone);
  await phone.app.sendComment(job.id, "Hi");
  await world.advanceTo(phone, job, "completed");
  await world.pass(MINUTE);
  assert.deepEqual([cost().refetches, (await server.comments(job)).length], [0, 1]);
});
