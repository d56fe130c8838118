// Whatever a server asks for, a step is tried again within this.
const LONGEST_WAIT_MS = 5 * 60_000;

/** After a 429, keeps everything that one session sends on the phone until its `Retry-After` is over. */
export const createRateLimit = (now) => {
  let refusal = null;
  let refusedAt = 0;

  const isWaiting = () =>
    Math.abs(now() - refusedAt) < Math.min(refusal?.retryAfterMs, LONGEST_WAIT_MS);

  return {
    /** Wraps a function that resolves to an outcome. Meanwhile it gives that refusal again. */
    honour:
      (send) =>
      async (...args) => {
        if (isWaiting()) return refusal;
        const outcome = await send(...args);
        if (outcome.retryAfterMs) [refusal, refusedAt] = [{ ...outcome, epoch: undefined }, now()];
        return outcome;
      },
  };
};
