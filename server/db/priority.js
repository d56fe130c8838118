import { setTimeout as sleep } from "node:timers/promises";

// A change that takes longer is waiting for something other than this process.
const LONGEST_WAIT_MS = 250;

/**
 * Lets bulk work stand back. On PostgreSQL an offer is a dozen round trips, and each would otherwise
 * wait behind a piece of a file. `giveWay()` waits only for the `urgent` calls that are running
 * now, so a stream of them cannot hold bulk work up for ever.
 */
export const createPriority = () => {
  const running = new Set();
  return {
    urgent:
      (work) =>
      (...given) => {
        const call = work(...given);
        running.add(call);
        return call.finally(() => running.delete(call));
      },
    giveWay: async () => {
      if (running.size === 0) return;
      await Promise.race([
        Promise.allSettled(running),
        sleep(LONGEST_WAIT_MS, null, { ref: false }),
      ]);
    },
  };
};
