import assert from "node:assert/strict";
import { test } from "node:test";
import { dispatchFor } from "../../../testing/client.js";
import { towing } from "../../../testing/command.js";
import { eventually } from "../../../testing/socket.js";
import { expectWholeFeed, times } from "../checks.js";
import { startReceiver } from "../receiver.js";
import { keepWorking } from "../shifts.js";
import { startPair } from "./pair.js";

test("two servers post each event once between them, and one takes over from the other", async (t) => {
  const { a, b, dispatch, store, close } = await startPair();
  t.after(close);
  const receiver = await startReceiver(t);
  await towing(["webhook", "add", dispatch.id, receiver.url, ...store.args]);
  const expectAllPosted = async () => {
    const events = await dispatchFor(b.url, dispatch).events();
    await eventually(() => receiver.posts.length >= events.length);
    assert.deepEqual(receiver.events(), events);
  };
  const drivers = await Promise.all(times(4, () => dispatch.driverOnDuty()));
  let calls = 0;
  const shift = keepWorking(dispatch, drivers, () => [a, b][calls++ % 2].url);
  await shift.steps(60);
  await eventually(() => receiver.posts.length > 60);
  await shift.finish();
  await expectAllPosted();
  await expectWholeFeed(dispatch, receiver.events());

  await a.stop();
  await dispatchFor(b.url, dispatch).addTruck();
  await expectAllPosted();
});
