import { epochBegan } from "../../store/persisted/stream.js";
import { refetchWanted } from "../../store/runtime/live.js";

/**
 * Where the phone is in the driver's numbered news. A number comes by the socket and, when this
 * phone caused it, also as an answer. Whichever is first counts. A number that is skipped leaves a
 * gap, which the socket may still fill, and otherwise a refetch does.
 */
export const createStream = ({ store, now }) => {
  const stored = () => store.getState().persisted.stream;
  let applied = stored().syncVersion;
  let latest = applied;
  let gapSince = 0;

  const hear = (version) => {
    if (latest <= applied) gapSince = now();
    latest = Math.max(latest, version);
  };

  /** Commits what the server said in this epoch, and counts its number if it has one. */
  const take = ({ epoch, syncVersion }, change, whenOld) =>
    store.commitBestEffort(() => {
      if (epoch !== stored().epoch) return void store.dispatch(refetchWanted());
      if (!(syncVersion > applied)) return whenOld;
      hear(syncVersion);
      if (syncVersion === applied + 1) applied = syncVersion;
      return change;
    });

  return {
    epoch: () => stored().epoch,
    gap: () => (latest > applied ? { latest, ageMs: Math.abs(now() - gapSince) } : null),
    /** For word of how far the server has got, with no news in it. */
    hear,
    takeAnswer: (mark, change) => take(mark, change, change),
    takeEvent: (mark, change) => take(mark, change, null),
    /** For a refetch, which brings everything up to that number. */
    skipTo: (version) => void (applied = Math.max(applied, version)),
    enter: (epoch) =>
      store.commitBestEffort(() => {
        if (epoch === stored().epoch) return null;
        applied = latest = -1;
        store.dispatch(refetchWanted());
        return epochBegan(epoch);
      }),
  };
};
