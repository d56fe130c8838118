import { routeFetched } from "../../../store/persisted/latest.js";
import {
  selectActiveJob,
  selectEstimate,
  selectRoute,
  stopsKeyOf,
} from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";

const REDRAW_EVERY_MS = 60_000;

/** Fetches the road ahead: for new stops, at each step, and as the truck moves while it is watched. */
export const fetchRoute = ({ api, store, clock }) => {
  const isDue = () => {
    const state = store.getState();
    const job = selectActiveJob(state);
    const { route } = state.persisted;
    if (!job || job.waiting.length > 0 || !state.live.isReachable) return false;
    if (route?.stopsKey !== stopsKeyOf(job)) return true;
    if (!state.device.isInFront) return false;
    if (route.status !== job.status) return true;
    const estimatedAt = selectEstimate(state, job)?.computedAt;
    if (estimatedAt === route.estimatedAt) return false;
    // With no position before, the line had no way to the pickup.
    return !route.estimatedAt || Math.abs(clock.now() - route.fetchedAt) >= REDRAW_EVERY_MS;
  };

  const run = async () => {
    const job = selectActiveJob(store.getState());
    const estimatedAt = selectEstimate(store.getState(), job)?.computedAt;
    const outcome = await api.request(`GET /jobs/${job.id}/route?track=false`);
    if (!isFinal(outcome)) return false;
    // When routing fails, the line from before is better than none.
    const isFound = isSuccess(outcome) && outcome.data.points.length > 0;
    const points = isFound ? outcome.data.points : selectRoute(store.getState(), job);
    const [stopsKey, fetchedAt] = [stopsKeyOf(job), clock.now()];
    return store.commitBestEffort(
      routeFetched({ stopsKey, status: job.status, estimatedAt, fetchedAt, points }),
    );
  };

  return { isDue, run };
};

/** Fetches what the web build's street map asks for, when nothing else needs the link. */
export const fetchMapData = ({ api, wantedMapData }) => ({
  isDue: () => wantedMapData.next() !== undefined,
  run: async () => {
    const path = wantedMapData.next();
    const outcome = await api.request(`GET ${path}`, { isCacheable: true });
    wantedMapData.answer(path, isSuccess(outcome) ? outcome.data : null);
    // The map asks again by itself, so a failure needs no backoff here.
    return true;
  },
});
