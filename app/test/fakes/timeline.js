import { setImmediate as drainPromises } from "node:timers/promises";

const PATIENCE_MS = 10 * 60_000;

/** True time, which moves only when a test lets it. Events run one at a time, in order. */
export const createTimeline = (startMs = Date.parse("2030-03-04T09:00:00Z")) => {
  let now = startMs;
  const events = [];

  /** If `run` returns a promise, time stands still until it settles. */
  const after = (ms, run) => {
    const event = { at: now + Math.round(ms), run };
    events.splice(events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return event;
  };

  const cancel = (event) => {
    if (events.includes(event)) events.splice(events.indexOf(event), 1);
  };

  /** Lets `ms` pass, or less if `isDone()` comes true first. */
  const pass = async (ms, isDone = () => false) => {
    const end = now + ms;
    await drainPromises();
    while (!isDone() && events[0]?.at <= end) {
      const event = events.shift();
      now = event.at;
      await event.run();
      await drainPromises();
    }
    if (!isDone()) now = end;
  };

  const until = async (isDone, withinMs = PATIENCE_MS) => {
    await pass(withinMs, isDone);
    if (!isDone()) throw new Error(`Still not so after ${withinMs} ms: ${isDone}`);
  };

  /** Lets time pass until `promise` settles, or until `isAbandoned()`, which gives undefined. */
  const finish = async (promise, isAbandoned = () => false) => {
    let isSettled = false;
    const note = () => (isSettled = true);
    Promise.resolve(promise).then(note, note);
    await until(() => isSettled || isAbandoned());
    return isSettled ? promise : undefined;
  };

  const wait = (ms) => new Promise((resolve) => after(ms, resolve));

  return {
    now: () => now,
    after,
    cancel,
    wait,
    pass,
    until,
    finish,
    clear: () => events.splice(0),
  };
};
