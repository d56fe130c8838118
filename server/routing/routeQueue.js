import { ROUTES_AT_ONCE } from "./engineCalls.js";
import { unavailable } from "./refusals.js";

// One more than the engine routes, so that the next has its ends placed by the time a thread is free.
const STARTED_AT_ONCE = ROUTES_AT_ONCE + 1;
const MOST_WAITING = 200;
// The phone gives up after 3 s, so a later answer would be work for nobody.
const LONGEST_WAIT_MS = 2000;
const LONG_ROUTE_M = 20_000;

const busy = () => unavailable("Too many routes are waiting; try again shortly");

/**
 * Returns `inTurn({metres, isBackground}, work)`. The shortest route goes first, and long ones never
 * hold every thread. Background work goes last, and waits for as long as it takes.
 */
export const createRouteQueue = () => {
  const waiting = [];
  const running = new Set();

  const refuse = (task) => {
    waiting.splice(waiting.indexOf(task), 1);
    clearTimeout(task.timer);
    task.reject(busy());
  };

  const mayStart = ({ isSlow }) =>
    running.size < STARTED_AT_ONCE &&
    !(isSlow && [...running].filter((task) => task.isSlow).length === ROUTES_AT_ONCE - 1);

  const startNext = () => {
    while (waiting.length > 0 && mayStart(waiting[0])) {
      const task = waiting.shift();
      clearTimeout(task.timer);
      running.add(task);
      task
        .work()
        .then(task.resolve, task.reject)
        .finally(() => {
          running.delete(task);
          startNext();
        });
    }
  };

  return ({ metres, isBackground }, work) =>
    new Promise((resolve, reject) => {
      const rank = isBackground ? Infinity : metres;
      const task = { rank, isSlow: rank >= LONG_ROUTE_M, work, resolve, reject };
      if (!isBackground) task.timer = setTimeout(refuse, LONGEST_WAIT_MS, task);
      waiting.splice(waiting.findLastIndex((other) => other.rank <= rank) + 1, 0, task);
      if (waiting[MOST_WAITING]?.timer) refuse(waiting[MOST_WAITING]);
      startNext();
    });
};
