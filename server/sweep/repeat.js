import { setImmediate as nextTurn } from "node:timers/promises";
import pLimit from "p-limit";

// However often a step is woken, it leaves this long to other work.
const SHORTEST_REST_MS = 100;

/**
 * Runs `step` every so often, never twice at once, and again straight away while it resolves to
 * true. `run()` does so now, timer or none, and `wake()` cuts the next wait short.
 */
export const repeat = (step, everyMs, { log, signal }) => {
  const inTurn = pLimit(1);
  let timer = null;
  let restedFrom = 0;
  let isWoken = false;
  let isFailing = false;

  const run = () =>
    inTurn(async () => {
      while (!signal.aborted && (await step()) === true) await nextTurn();
    });

  const tick = async () => {
    [timer, isWoken] = [null, false];
    try {
      await run();
      isFailing = false;
    } catch (error) {
      // Once, and not each second for as long as the database is away.
      if (!isFailing) log.error({ err: error }, "The sweep failed, and will go on trying");
      isFailing = true;
    }
    restedFrom = performance.now();
    if (!signal.aborted) timer = setTimeout(tick, isWoken ? SHORTEST_REST_MS : everyMs).unref();
  };

  return {
    run,
    start: tick,
    wake: () => {
      isWoken = true;
      if (!timer) return;
      clearTimeout(timer);
      const waitMs = Math.max(0, restedFrom + SHORTEST_REST_MS - performance.now());
      timer = setTimeout(tick, waitMs).unref();
    },
  };
};
