const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 20_000;
const STALLED_MS = 2000;
const RESTED = { failures: 0, failedAt: 0, waitMs: 0 };

/**
 * Runs whatever is due. An errand is `{isDue(), run(signal)}`: `run` resolves to true when it made
 * progress, and otherwise is tried again after a jittered backoff, for ever. Each runs one at a
 * time, and none waits for another.
 */
export const createErrands = ({ now, uptime, random, report }, isOver) => {
  const slots = new Map();

  // On the wall clock, because uptime hardly moves on a phone that sleeps between background runs.
  const isReady = (errand, { failedAt, waitMs }) =>
    !isOver() && Math.abs(now() - failedAt) >= waitMs && errand.isDue();

  const work = async (errand, slot) => {
    while (isReady(errand, slot)) {
      slot.startedAt = uptime();
      slot.abort = new AbortController();
      slot.wasHurried = false;
      if (await errand.run(slot.abort.signal).catch(report)) Object.assign(slot, RESTED);
      else if (!slot.wasHurried) {
        const waitMs = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** slot.failures);
        slot.failures += 1;
        slot.failedAt = now();
        slot.waitMs = waitMs * (0.5 + random() / 2);
      }
    }
  };

  const startDue = () => {
    for (const [errand, slot] of slots) {
      if (slot.running || !isReady(errand, slot)) continue;
      // Started on a later turn, so that `running` is set before the errand can change the store.
      slot.running = Promise.resolve()
        .then(() => work(errand, slot))
        .finally(() => {
          slot.running = null;
          startDue();
        });
    }
  };

  /** Resolves once none of these errands is running or due. */
  const settle = async (errands = [...slots.keys()]) => {
    startDue();
    const running = errands.map((errand) => slots.get(errand).running).filter(Boolean);
    if (running.length === 0) return;
    await Promise.all(running);
    await settle(errands);
  };

  /** Ends the backoff. A request that has hung since before the link came back is sent again. */
  const hurry = (errands = [...slots.keys()]) => {
    for (const slot of errands.map((errand) => slots.get(errand))) {
      Object.assign(slot, RESTED, { wasHurried: true });
      if (slot.running && uptime() - slot.startedAt > STALLED_MS) slot.abort?.abort();
    }
    startDue();
  };

  const add = (errand) => {
    slots.set(errand, { ...RESTED, running: null });
    return errand;
  };

  const allBut = (errand) => [...slots.keys()].filter((other) => other !== errand);

  return { add, allBut, startDue, settle, hurry };
};
