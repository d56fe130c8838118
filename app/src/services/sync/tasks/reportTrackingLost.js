import { SYSTEM_PREFIX } from "@tow/rules";
import { grantChanged } from "../../../store/persisted/shift.js";
import { selectActiveJob } from "../../../store/selectors/index.js";
import { WORDS } from "../../../words.js";
import { queueComment, retryComments } from "../commentQueue.js";

const LOST_ACCESS = ["undetermined", "denied", "foregroundOnly", "approximate"];

/** Tells dispatch, once, that permission to track was lost during a job. */
export const reportTrackingLost = ({ store, clock, scheduler }) => ({
  isDue: () => {
    const state = store.getState();
    const isLost = LOST_ACCESS.includes(state.device.locationAccess);
    return isLost && Boolean(state.persisted.shift.grantId && selectActiveJob(state));
  },
  run: async () => {
    const state = store.getState();
    const [id, jobId] = [state.persisted.shift.grantId, selectActiveJob(state).id];
    const body = `${SYSTEM_PREFIX} ${WORDS.locationLost}`;
    await queueComment({ store, clock, scheduler }, { id, jobId, body });
    retryComments({ store, scheduler });
    return store.commitBestEffort(grantChanged(null));
  },
});
