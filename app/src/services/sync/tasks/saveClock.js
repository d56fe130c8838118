import { clockSynced } from "../../../store/persisted/latest.js";

const SYNC_TIME_STEP_MS = 10_000;

/** Stores the clock's offset and the time of the last sync, for a launch with no signal. */
export const saveClock = ({ api, store, clock }) => ({
  isDue: () => {
    const { offsetMs, syncedAt } = store.getState().persisted.clock;
    return offsetMs !== clock.offset() || Math.abs(api.syncedAt() - syncedAt) >= SYNC_TIME_STEP_MS;
  },
  run: () =>
    store.commitBestEffort(clockSynced({ offsetMs: clock.offset(), syncedAt: api.syncedAt() })),
});
