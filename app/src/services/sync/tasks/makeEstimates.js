import { isEstimateDue, isSameStop, nextStop, straightLineSeconds } from "@tow/rules";
import { estimateMade } from "../../../store/persisted/estimates.js";
import {
  selectActiveJob,
  selectEstimate,
  selectIsOffline,
  selectJob,
  selectOffers,
  selectPosition,
} from "../../../store/selectors/index.js";
import { NO_ANSWER, isFinal, isSuccess } from "../../api/outcomes.js";
import { withTimeout } from "../../concurrency.js";

const ROUTING_MS = 3000;
const RETRY_ROAD_MS = 30_000;

const isRoadWorthRetrying = ({ isReachable, reachableSince }, last, now) => {
  if (!last?.mayRetry || !isReachable) return false;
  return (
    (last.wasOffline && reachableSince >= last.computedAt) ||
    Math.abs(now - last.computedAt) >= RETRY_ROAD_MS
  );
};

const selectDueJobs = (state, now) => {
  const position = selectPosition(state, now);
  if (!position) return [];
  const active = selectActiveJob(state);
  return (active ? [active] : selectOffers(state)).filter((job) => {
    const last = selectEstimate(state, job);
    return (
      isEstimateDue({ job, position, last, now }) || isRoadWorthRetrying(state.live, last, now)
    );
  });
};

/** Estimates the time to the next stop of the active job, or of each offer. */
export const makeEstimates = ({ api, store, clock, timers }) => {
  const dueJobs = () => selectDueJobs(store.getState(), clock.now());

  const askRoad = async (from, to) => {
    const data = { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
    // The deadline covers a token refresh too, which the request's own timeout does not.
    const asked = api.request("POST /route/eta", { data, timeout: ROUTING_MS });
    return (await withTimeout(asked, ROUTING_MS, timers)) ?? NO_ANSWER;
  };

  const estimate = async (job) => {
    const computedAt = clock.now();
    const { lat, lng } = selectPosition(store.getState(), computedAt);
    const [from, stop] = [{ lat, lng }, nextStop(job)];
    const wasOffline = selectIsOffline(store.getState());
    const road = wasOffline ? NO_ANSWER : await askRoad(from, stop);
    const made = {
      stop,
      from,
      computedAt,
      etaSeconds: isSuccess(road) ? road.data.etaSeconds : straightLineSeconds(from, stop),
      approximate: !isSuccess(road),
      mayRetry: !isFinal(road),
      wasOffline,
    };
    await store.commitBestEffort((state) => {
      const shown = selectJob(state, job.id);
      const isCurrent = shown && isSameStop(nextStop(shown), stop);
      return isCurrent && estimateMade({ jobId: job.id, estimate: made });
    });
  };

  return {
    isDue: () => dueJobs().length > 0,
    run: async () => Boolean(await Promise.all(dueJobs().map(estimate))),
  };
};
