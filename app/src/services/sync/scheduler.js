const FIRST_WAIT_MS = 1000;
// Under the time between two runs of the location task, so that each of those tries again.
const LONGEST_WAIT_MS = 14_000;
// A request with nothing heard for this long has probably hung, and is no reason to leave the link idle.
const HOLDS_LINK_MS = 8000;
const RESTED = { failures: 0, waitMs: 0 };

/**
 * Runs whatever is due. A task is `{isDue(), run(), cannotWait?()}`: `run` resolves to true when it
 * made progress, and otherwise is tried again after a jittered backoff, for ever.
 *
 * Tasks that share the link have a priority. One does not start while a more urgent one is getting
 * on, and is never stopped once it has started.
 */
export const createScheduler = ({ now, random, report, log }, { isClosed, heardAt }) => {
  const slots = new Map();
  const taps = new Set();
  const slotsOf = (names) =>
    names.length > 0 ? names.map((name) => slots.get(name)) : [...slots.values()];

  // On the wall clock, because uptime hardly moves on a phone that sleeps between background runs.
  const msSince = ({ startedAt }) => Math.abs(now() - startedAt);

  const isGettingOn = ({ startedAt }) =>
    Math.abs(now() - Math.max(startedAt, heardAt())) < HOLDS_LINK_MS;

  const holdsLink = (slot) => slot.running && slot.failures === 0 && isGettingOn(slot);

  const mustGiveWay = ({ priority, task }) =>
    priority > 0 &&
    !task.cannotWait?.() &&
    ([...taps].some(isGettingOn) ||
      slotsOf([]).some((other) => other.priority < priority && holdsLink(other)));

  const isReady = (slot) =>
    !isClosed() && msSince(slot) >= slot.waitMs && slot.task.isDue() && !mustGiveWay(slot);

  const work = async (slot) => {
    while (isReady(slot)) {
      Object.assign(slot, { startedAt: now(), wasRetried: false });
      if (await slot.task.run().catch((error) => report(error, slot.name)))
        Object.assign(slot, RESTED);
      else if (!slot.wasRetried) {
        log(`${slot.name} failed`);
        const waitMs = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** slot.failures);
        slot.failures += 1;
        slot.waitMs = waitMs * (0.5 + random() / 2);
      }
    }
  };

  const startDue = () => {
    for (const slot of slots.values()) {
      if (slot.running || !isReady(slot)) continue;
      Object.assign(slot, { startedAt: now(), waitMs: 0 });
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

  const add = (tasks, priority) => {
    for (const [name, task] of Object.entries(tasks)) {
      slots.set(name, { name, task, priority, startedAt: 0, ...RESTED });
    }
  };

  return {
    /** `byPriority` is a list of groups, the most urgent first. The `others` never give way. */
    register: ({ byPriority, others }) => {
      byPriority.forEach(add);
      add(others);
    },
    startDue,
    whenIdle,

    /** Ends the backoff of the named tasks, or of all. */
    retryNow: (...names) => {
      for (const slot of slotsOf(names)) Object.assign(slot, RESTED, { wasRetried: true });
      startDue();
    },

    /** Gives a call that the driver is waiting on the first priority. */
    runFirst: (call) => {
      const tap = { startedAt: now() };
      taps.add(tap);
      return call().finally(() => {
        taps.delete(tap);
        startDue();
      });
    },
  };
};
