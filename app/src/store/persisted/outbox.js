import { createSlice, original } from "@reduxjs/toolkit";
import { LIMITS } from "@tow/rules";

export const LANES = ["steps", "comments", "points"];

const CHUNK_SIZE = 50;
// iOS rewrites its list of keys when one comes or goes. This puts the going beside a small write.
const OVERHANG = 2;
const CAPS = { steps: Infinity, comments: Infinity, points: LIMITS.pointsWaiting };

const sizeOf = (chunks) => chunks.reduce((total, chunk) => total + chunk.items.length, 0);

/** What waits in a lane, oldest first. */
export const itemsOf = (lane, chunks) =>
  [].concat(...chunks.map(({ items }) => items)).slice(-CAPS[lane]);

/**
 * Each lane is a list of chunks, `{number, items}`, stored under a key each, so that queueing an
 * item rewrites one small chunk however many wait. For the same reason, items past the cap are
 * only hidden by `itemsOf` until their whole chunk can go.
 */
export const outbox = createSlice({
  name: "outbox",
  initialState: { steps: [], comments: [], points: [] },
  reducers: {
    queued: (state, { payload: { lane, items } }) => {
      const chunks = [...original(state)[lane]];
      for (const item of items) {
        const last = chunks.at(-1);
        if (last?.items.length < CHUNK_SIZE)
          chunks[chunks.length - 1] = { ...last, items: [...last.items, item] };
        else chunks.push({ number: (last?.number ?? 0) + 1, items: [item] });
      }
      while (sizeOf(chunks.slice(1)) >= CAPS[lane] + OVERHANG) chunks.shift();
      state[lane] = chunks;
    },
    /** The server has ruled on everything up to and including `id`. */
    settled: (state, { payload: { lane, id } }) => {
      const chunks = original(state)[lane];
      const holds = (item) => item.id === id;
      const index = chunks.findIndex((chunk) => chunk.items.some(holds));
      if (index === -1) return;
      const { number, items } = chunks[index];
      const rest = items.slice(items.findIndex(holds) + 1);
      state[lane] = [
        ...(rest.length > 0 ? [{ number, items: rest }] : []),
        ...chunks.slice(index + 1),
      ];
    },
  },
});

export const { queued, settled } = outbox.actions;
