import { LANGUAGES, SHARED_WORDS, SYSTEM_PREFIX } from "@tow/rules";
import { trackingLossChanged } from "../../../store/persisted/shift.js";
import {
  assignmentKeyOf,
  selectActiveJob,
  selectIsDutyElsewhere,
  selectIsTracking,
  selectIsTrackingStopped,
} from "../../../store/selectors/index.js";
import { queueComment, retryComments } from "../commentQueue.js";

const selectCause = (state) => {
  const { locationAccess, hasStartFailed } = state.device;
  if (selectIsDutyElsewhere(state)) return null;
  if (locationAccess !== "granted") return locationAccess;
  const isStopped = hasStartFailed || selectIsTrackingStopped(state);
  return isStopped && selectIsTracking(state) ? "stopped" : null;
};

/** The job that goes untracked and why, or null. Duty on another phone is that phone's to report. */
const selectLoss = (state) => {
  const [job, cause] = [selectActiveJob(state), selectCause(state)];
  return job && cause ? { key: assignmentKeyOf(job), jobId: job.id, cause } : null;
};

/**
 * Tells dispatch that a job is not being tracked, once for each job and each loss. The comment's id
 * is stored before the comment, so that no kill can double it.
 */
export const reportTrackingLost = ({ store, clock, scheduler, newId }) => {
  const read = () => [selectLoss(store.getState()), store.getState().persisted.shift.trackingLoss];
  const note = (trackingLoss) => store.commitBestEffort(trackingLossChanged(trackingLoss));

  const isDue = () => {
    const { device, session } = store.getState();
    if (device.locationAccess === null || session.phase !== "signedIn") return false;
    const [loss, noted] = read();
    return loss?.key !== noted?.key || noted?.isReported === false;
  };

  const run = async () => {
    const [loss, noted] = read();
    if (loss?.key !== noted?.key) {
      return note(loss && { key: loss.key, commentId: newId(), isReported: false });
    }
    const system = { code: "tracking_lost", cause: loss.cause };
    // Our screens word it from `system`. The body is for other programs.
    const body = `${SYSTEM_PREFIX} ${SHARED_WORDS[LANGUAGES[0]].systemComment(system)}`;
    const comment = { id: noted.commentId, jobId: loss.jobId, body, system };
    const isQueued = await queueComment({ store, clock, scheduler }, comment).then(
      () => true,
      () => false,
    );
    if (isQueued) retryComments({ store, scheduler });
    return isQueued && note({ ...noted, isReported: true });
  };

  return { isDue, run };
};
