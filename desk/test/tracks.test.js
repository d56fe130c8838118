import assert from "node:assert/strict";
import { test } from "node:test";
import { createTracks } from "../store/tracks.js";

/** A track on the server, by its points' times, and a desk that follows it. */
const follow = (stored) => {
  const tracks = createTracks();
  const sent = [];
  let held;
  const refresh = async ({ meanwhile, fails } = {}) => {
    const { data } = await tracks.extend("job", held, async (from) => {
      const times = stored.filter((at) => at >= Date.parse(from)).sort((a, b) => a - b);
      meanwhile?.();
      if (fails) return { error: { code: "no_answer" } };
      sent.push(times);
      return { data: times.map((at) => ({ recordedAt: new Date(at).toISOString() })) };
    });
    held = data ?? held;
    return held.map(({ at }) => at);
  };
  const arriveLate = (at) => {
    stored.push(at);
    tracks.markStale("job", at);
  };
  return { sent, refresh, arriveLate, forget: tracks.forget };
};

test("a growing track is fetched only from its last point", async () => {
  const stored = [10, 20, 30];
  const { sent, refresh } = follow(stored);
  await refresh();
  stored.push(40);
  assert.deepEqual(await refresh(), [10, 20, 30, 40]);
  assert.deepEqual(sent.at(-1), [30, 40]);
});

test("late points are filled in, though they arrive during a fetch or one fails", async () => {
  const { refresh, arriveLate } = follow([10, 40]);
  await refresh({ meanwhile: () => arriveLate(20) });
  await refresh({ fails: true });
  assert.deepEqual(await refresh(), [10, 20, 40]);
});

test("after a break the whole track is fetched, since late points may have been missed", async () => {
  const stored = [10, 40];
  const { refresh, forget } = follow(stored);
  await refresh();
  stored.push(20);
  forget();
  assert.deepEqual(await refresh(), [10, 20, 40]);
});
