/** Lets the subjects above this one follow jobs. */
export const createJobListeners = (log) => {
  const onSteps = [];
  return {
    /** `listener(job)` gets the driver's Job after each step. It can neither delay nor fail it. */
    onStep: (listener) => onSteps.push(listener),
    stepTaken: (job) => {
      for (const listener of onSteps) {
        Promise.resolve(job)
          .then(listener)
          .catch((error) => log.error({ err: error }, "Following a step failed"));
      }
    },
  };
};
