import { LIMITS } from "@tow/rules";
import { selectIsOffline, selectPoints } from "../../../store/selectors/index.js";
import { isFinal } from "../../api/outcomes.js";
import { UPLOAD_EVERY_MS, selectMayUpload, uploadPoints } from "../uploads.js";

/**
 * Sends the newest point ahead of a backlog, so that dispatch sees where the truck is before how it
 * got there. The point stays queued, and the server ignores it when its turn comes.
 */
export const sendPosition = ({ api, store, clock }) => {
  let last = { id: null, sentAt: 0 };

  return {
    isDue: () => {
      const points = selectPoints(store.getState());
      return (
        points.length > LIMITS.pointsPerBatch &&
        points.at(-1).id !== last.id &&
        selectMayUpload(store.getState()) &&
        !selectIsOffline(store.getState()) &&
        Math.abs(clock.now() - last.sentAt) >= UPLOAD_EVERY_MS
      );
    },
    run: async () => {
      const newest = selectPoints(store.getState()).at(-1);
      if (!isFinal(await uploadPoints({ api, clock }, [newest]))) return false;
      last = { id: newest.id, sentAt: clock.now() };
      return true;
    },
  };
};
