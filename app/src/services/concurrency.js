/** Returns a function that runs each piece of work after the one before it has finished. */
export const serialQueue = () => {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
};

/** Lets everyone who calls while `work` is running share that one run. */
export const singleFlight = (work) => {
  let running = null;
  return (...args) =>
    (running ??= work(...args).finally(() => {
      running = null;
    }));
};

/** Waits for `promise`, but resolves to undefined once `ms` have passed. */
export const withTimeout = (promise, ms, timers = globalThis) => {
  let timer;
  const deadline = new Promise((resolve) => {
    timer = timers.setTimeout(resolve, ms);
  });
  return Promise.race([promise, deadline]).finally(() => timers.clearTimeout(timer));
};
