import { clockSynced } from "../../../store/persisted/clock.js";
import { refetchWanted } from "../../../store/runtime/live.js";

const SYNC_TIME_STEP_MS = 10_000;
const PUT_BACK_MS = 5000;

/** Stores what the clock knows and the time of the last sync, for a launch with no signal. */
export const saveClock = ({ api, store, clock }) => ({
  isDue: () => {
    const { version, syncedAt } = store.getState().persisted.clock;
    return version !== clock.version() || Math.abs(api.syncedAt() - syncedAt) >= SYNC_TIME_STEP_MS;
  },
  run: () => {
    // Offers may have been taken for expired while the clock ran ahead.
    const { offsetMs } = store.getState().persisted.clock;
    if (offsetMs - clock.offset() > PUT_BACK_MS) store.dispatch(refetchWanted());
    return store.commitBestEffort(() =>
      clockSynced({ ...clock.snapshot(), syncedAt: api.syncedAt() }),
    );
  },
});
