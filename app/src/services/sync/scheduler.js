const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 20_000;
const STALLED_MS = 2000;
const RESTED = { failures: 0, failedAt: 0, waitMs: 0 };

/**
 * Runs whatever is due. A task is `{isDue(), run(signal)}`: `run` resolves to true when it made
 * progress, and otherwise is tried again after a jittered backoff, for ever. Each runs one at a
 * time, and none waits for another.
 */
export const createScheduler = ({ now, uptime, random, report }, isClosed) => {
  const slots = new Map();
  const slotsOf = (names) =>
    (names.length > 0 ? names : [...slots.keys()]).map((n) => slots.get(n));

  // On the wall clock, because uptime hardly moves on a phone that sleeps between background runs.
  const isReady = ({ task, failedAt, waitMs }) =>
    !isClosed() && Math.abs(now() - failedAt) >= waitMs && task.isDue();

  const work = async (slot) => {
    while (isReady(slot)) {
      slot.startedAt = uptime();
      slot.abort = new AbortController();
      slot.wasRetried = false;
      if (await slot.task.run(slot.abort.signal).catch(report)) Object.assign(slot, RESTED);
      else if (!slot.wasRetried) {
        const waitMs = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** slot.failures);
        slot.failures += 1;
        slot.failedAt = now();
        slot.waitMs = waitMs * (0.5 + random() / 2);
      }
    }
  };

  const startDue = () => {
    for (const slot of slots.values()) {
      if (slot.running || !isReady(slot)) continue;
      // Started on a later turn, so that `running` is set before the task can change the store.
      slot.running = Promise.resolve()
        .then(() => work(slot))
        .finally(() => {
          slot.running = null;
          startDue();
        });
    }
  };

  /** Resolves once none of the named tasks, or of all, is running or due. */
  const whenIdle = async (...names) => {
    startDue();
    const running = slotsOf(names).flatMap((slot) => slot.running ?? []);
    if (running.length === 0) return;
    await Promise.all(running);
    await whenIdle(...names);
  };

  /** Ends the backoff. A request that has hung since before the link came back is sent again. */
  const retryNow = (...names) => {
    for (const slot of slotsOf(names)) {
      Object.assign(slot, RESTED, { wasRetried: true });
      if (slot.running && uptime() - slot.startedAt > STALLED_MS) slot.abort?.abort();
    }
    startDue();
  };

  return {
    register: (tasks) =>
      Object.entries(tasks).forEach(([name, task]) => slots.set(name, { task, ...RESTED })),
    startDue,
    whenIdle,
    retryNow,
    retryAllBut: (name) => retryNow(...[...slots.keys()].filter((other) => other !== name)),
  };
};
