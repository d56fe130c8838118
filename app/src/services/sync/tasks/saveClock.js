import { clockSynced } from "../../../store/persisted/clock.js";

const SYNC_TIME_STEP_MS = 10_000;

/** Stores what the clock knows and the time of the last sync, for a launch with no signal. */
export const saveClock = ({ api, store, clock }) => ({
  isDue: () => {
    const { version, syncedAt } = store.getState().persisted.clock;
    return version !== clock.version() || Math.abs(api.syncedAt() - syncedAt) >= SYNC_TIME_STEP_MS;
  },
  run: () =>
    store.commitBestEffort(() => clockSynced({ ...clock.snapshot(), syncedAt: api.syncedAt() })),
});
