import { waitSpent } from "../../store/persisted/latest.js";
import { singleFlight, withTimeout } from "../concurrency.js";

// Android ends a run after 15 s.
const LONGEST_WAIT_MS = 10_000;
// Android 16 allows runs 30 minutes a day, and then gives no fixes. This is under 4 in ten hours.
const SHARE_OF_TIME = 0.006;
const SAVED_UP_MS = 30_000;

/**
 * A process that no screen started is destroyed soon after its run ends, so that run has to wait for
 * the network. Returns what does so, for as long as the ration allows.
 */
export const rationWaiting = ({ store, clock, scheduler, timers }) =>
  singleFlight(async () => {
    const startedAt = clock.now();
    const { mayWaitFrom } = store.getState().persisted;
    // A longer debt than one wait can leave is from a clock that was wrong.
    const debtMs = mayWaitFrom - startedAt;
    if (debtMs > 0 && debtMs <= LONGEST_WAIT_MS / SHARE_OF_TIME) return;

    await withTimeout(scheduler.whenIdle(), LONGEST_WAIT_MS, timers);
    const waitedMs = Math.min(LONGEST_WAIT_MS, Math.abs(clock.now() - startedAt));
    const from = startedAt + Math.max(Math.min(debtMs, 0), -SAVED_UP_MS / SHARE_OF_TIME);
    await store.commitBestEffort(waitSpent(Math.round(from + waitedMs / SHARE_OF_TIME)));
  });
