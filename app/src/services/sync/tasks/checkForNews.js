import { selectIsOffline, selectPoints } from "../../../store/selectors/index.js";
import { isSuccess } from "../../api/outcomes.js";
import { UPLOAD_EVERY_MS, msSinceUpload, selectIsAtWork, selectMayUpload } from "../uploads.js";

const EVERY_MS = { offline: 2000, withoutSocket: 10_000, idle: 60_000 };

const selectEveryMs = (state) => {
  const { device, live } = state;
  if (!device.isInFront) return selectIsAtWork(state) ? UPLOAD_EVERY_MS : Infinity;
  if (selectIsOffline(state)) return EVERY_MS.offline;
  if (!live.isSocketOpen) return EVERY_MS.withoutSocket;
  // A socket that looks open may be dead.
  return selectIsAtWork(state) ? UPLOAD_EVERY_MS : EVERY_MS.idle;
};

/** With no points to send, makes an empty upload, whose answer says whether to refetch. */
export const checkForNews = ({ api, store, clock }) => {
  let hasFailed = false;

  return {
    isDue: () => {
      const state = store.getState();
      const everyMs = selectEveryMs(state);
      const hasPointsToSend = selectPoints(state).length > 0 && selectMayUpload(state);
      if (hasPointsToSend || everyMs === Infinity) return false;
      return hasFailed || msSinceUpload({ api, clock }) >= everyMs;
    },
    run: async () => {
      hasFailed = !isSuccess(await api.upload([]));
      return !hasFailed;
    },
  };
};
