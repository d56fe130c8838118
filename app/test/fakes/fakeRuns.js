// What the system itself spends on starting and ending one.
const OVERHEAD_MS = 50;
const RELEASED_AFTER_MS = 15_000;
const QUOTA_MS = 30 * 60_000;

/**
 * Runs of the location task. Android 16 counts the time during which any is pending against a daily
 * quota, while `isCounted()`, and starts none once that is spent. `onChange` follows `pending`.
 */
export const createFakeRuns = ({ timeline, isCounted, onChange }) => {
  const pending = new Set();
  let countedSince = null;

  const change = (apply) => {
    if (countedSince !== null) quota.usedMs += timeline.now() - countedSince;
    apply();
    countedSince = pending.size > 0 && isCounted() ? timeline.now() : null;
    onChange();
  };

  const quota = { usedMs: 0, runs: 0, isSpent: () => quota.usedMs >= QUOTA_MS };

  return {
    quota,
    isPending: () => pending.size > 0,
    endAll: () => change(() => pending.clear()),

    isAllowed: () => !(isCounted() && quota.isSpent()),

    start: (work) => {
      const release = () => {
        timeline.cancel(deadline);
        if (pending.has(deadline)) change(() => pending.delete(deadline));
      };
      const deadline = timeline.after(RELEASED_AFTER_MS, release);
      quota.runs += 1;
      change(() => pending.add(deadline));
      return work().finally(() => timeline.after(OVERHEAD_MS, release));
    },
  };
};
