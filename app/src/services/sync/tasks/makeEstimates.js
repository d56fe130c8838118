import {
  distanceM,
  estimateRequest,
  isEstimateDue,
  isSameStop,
  makeEstimate,
  nextStop,
} from "@tow/rules";
import { estimateMade } from "../../../store/persisted/estimates.js";
import {
  isSameAssignment,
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

const selectDueAsks = (state, now) => {
  const position = selectPosition(state, now);
  if (!position) return [];
  const active = selectActiveJob(state);
  return (active ? [active] : selectOffers(state))
    .map((job) => ({ job, position, last: state.persisted.estimates[job.id], now }))
    .filter(
      (ask) =>
        isEstimateDue(ask) || isRoadWorthRetrying(state.live, selectEstimate(state, ask.job), now),
    );
};

/** Estimates the time to the next stop of the active job, or of each offer. */
export const makeEstimates = ({ api, store, clock, timers }) => {
  const dueAsks = () => selectDueAsks(store.getState(), clock.now());

  const keep = (ask, outcome, fields, isWanted = () => true) => {
    const route = isSuccess(outcome) ? outcome.data : null;
    const made = makeEstimate({ ...ask, route });
    const estimate = {
      ...made,
      distanceM: route?.distanceM ?? Math.round(distanceM(made.from, made.stop)),
      mayRetry: !isFinal(outcome),
      ...fields,
    };
    return store.commitBestEffort((state) => {
      const job = selectJob(state, ask.job.id);
      const isCurrent =
        job && isSameAssignment(job, ask.job) && isSameStop(nextStop(job), made.stop);
      return isCurrent && isWanted(state) && estimateMade({ jobId: job.id, estimate });
    });
  };

  const estimate = async (ask) => {
    if (selectIsOffline(store.getState())) return keep(ask, NO_ANSWER, { wasOffline: true });
    const asked = api.request("POST /route/eta", { data: estimateRequest(ask) });
    const outcome = await withTimeout(asked, ROUTING_MS, timers);
    await keep(ask, outcome ?? NO_ANSWER);
    if (outcome) return;
    // On a slow link the straight line shows meanwhile, and the road's time still replaces it.
    const isLatest = ({ persisted }) => persisted.estimates[ask.job.id]?.computedAt === ask.now;
    asked.then((late) => isSuccess(late) && keep({ ...ask, now: clock.now() }, late, {}, isLatest));
  };

  return {
    isDue: () => dueAsks().length > 0,
    run: async () => Boolean(await Promise.all(dueAsks().map(estimate))),
  };
};
