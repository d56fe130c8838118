import { selectActiveJob, selectIsTracking } from "../../store/selectors/index.js";
import { NO_ANSWER } from "../api/outcomes.js";

// Just under the time between two runs of the location task, so that each makes one upload.
export const UPLOAD_EVERY_MS = 14_500;
const WATCHED_UPLOAD_EVERY_MS = 5000;

/** Whether dispatch may have something to say to this phone at any moment. */
export const selectIsAtWork = (state) =>
  selectIsTracking(state) || selectActiveJob(state) !== undefined;

export const msSinceUpload = ({ api, clock }) => Math.abs(clock.now() - api.lastUpload().startedAt);

/** Points wait to share a request, and less while the driver has Active Job in front. */
export const isTimeForPoints = ({ api, store, clock }) => {
  const { isInFront, isWatchingJob } = store.getState().device;
  // From the end of the last, or on a slow link they would leave no gap for anything else.
  const restedMs = Math.abs(clock.now() - api.lastUpload().endedAt);
  if (isInFront && isWatchingJob && restedMs >= WATCHED_UPLOAD_EVERY_MS) return true;
  return msSinceUpload({ api, clock }) >= UPLOAD_EVERY_MS;
};

/** Points wait behind going on duty, without which the server may not take this phone for the truck. */
export const selectMayUpload = (state) => !state.persisted.shift.unsentStart;

/** Uploads stored points with their true times. With those still unknown, it has no answer. */
export const uploadPoints = async ({ api, clock }, stored) => {
  if (!(await api.checkTimeOf(stored.at(-1)))) return NO_ANSWER;
  const points = stored.map(({ doubt, ...point }) => {
    const { at, isUncertain } = clock.resolve({ at: point.recordedAt, doubt });
    return { ...point, recordedAt: at, ...(isUncertain && { timeUncertain: true }) };
  });
  const outcome = await api.upload(points);
  const jobless = outcome.data?.rejected?.filter(({ code }) => code === "wrong_job") ?? [];
  if (jobless.length === 0) return outcome;
  // A restore has lost their job, but they are still where the truck was.
  const isJobless = (point) => jobless.some(({ id }) => id === point.id);
  return api.upload(points.map((point) => (isJobless(point) ? { ...point, jobId: null } : point)));
};
