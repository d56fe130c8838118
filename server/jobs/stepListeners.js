/** Lets other subjects follow committed steps. A listener can neither delay nor fail a step. */
export const createStepListeners = (log) => {
  const listeners = [];
  return {
    /** `listener` gets the Job as the API presents it, with its events. */
    onStep: (listener) => listeners.push(listener),
    stepTaken: (job) => {
      for (const listener of listeners) {
        Promise.resolve(job)
          .then(listener)
          .catch((error) => log.error({ err: error }, "Following a step failed"));
      }
    },
  };
};
