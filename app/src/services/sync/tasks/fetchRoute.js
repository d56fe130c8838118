import { routeFetched } from "../../../store/persisted/latest.js";
import {
  selectActiveJob,
  selectEstimate,
  selectRoute,
  stopsKeyOf,
} from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";

const versionOf = (state, job) => `${job.status} ${selectEstimate(state, job)?.computedAt}`;

/** Fetches the road ahead with each step and estimate. */
export const fetchRoute = ({ api, store, scheduler }) => {
  const isDue = () => {
    const state = store.getState();
    const job = selectActiveJob(state);
    const { persisted, live, device } = state;
    if (!job || job.waiting.length > 0 || !live.isReachable) return false;
    if (persisted.route?.stopsKey !== stopsKeyOf(job)) return true;
    return device.isInFront && persisted.route.version !== versionOf(state, job);
  };

  const run = async (signal) => {
    // These tell the server where the road starts.
    await scheduler.whenIdle("sendSteps", "sendPoints");
    if (!isDue()) return true;
    const job = selectActiveJob(store.getState());
    const version = versionOf(store.getState(), job);
    const outcome = await api.request(`GET /jobs/${job.id}/route`, { signal });
    if (!isFinal(outcome)) return false;
    // When routing fails, the line from before is better than none.
    const isFound = isSuccess(outcome) && outcome.data.points.length > 0;
    const points = isFound ? outcome.data.points : selectRoute(store.getState(), job);
    return store.commitBestEffort(routeFetched({ stopsKey: stopsKeyOf(job), version, points }));
  };

  return { isDue, run };
};
