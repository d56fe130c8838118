import { setImmediate as nextTurn } from "node:timers/promises";
import pLimit from "p-limit";

/** Returns `inQueue(name, work)`. Each name's queue runs `work(othersAhead)`, `width` at a time. */
export const createQueues = (width) => {
  const queues = new Map();
  return async (name, work) => {
    if (!queues.has(name)) queues.set(name, { run: pLimit(width), size: 0 });
    const queue = queues.get(name);
    queue.size += 1;
    try {
      return await queue.run(work, queue.size - 1);
    } finally {
      queue.size -= 1;
      if (queue.size === 0) queues.delete(name);
    }
  };
};

/**
 * Returns `inTurn(name, work)`, which runs one name's work once in each turn of the event loop.
 * SQLite never yields, so a thousand calls that arrive together would otherwise run back to back.
 */
export const createTurns = () => {
  const inQueue = createQueues(1);
  return (name, work) =>
    new Promise((resolve, reject) => {
      inQueue(name, () => work().then(resolve, reject).then(nextTurn));
    });
};
