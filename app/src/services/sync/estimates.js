import { isEstimateDue, isSameStop, nextStop, straightLineSeconds } from "@tow/rules";
import { estimateMade, estimateSent } from "../../store/estimates.js";
import {
  selectActiveJob,
  selectEstimate,
  selectIsOffline,
  selectJob,
  selectOffers,
  selectPosition,
} from "../../store/selectors.js";
import { within } from "../turns.js";
import { NO_ANSWER, isDone, isFinal } from "../verdicts.js";
import { learnJob } from "./news.js";

const ROUTING_MS = 3000;
const RETRY_ROAD_MS = 30_000;

/** Estimates the time to the next stop of the active job or of each offer, and tells dispatch. */
export const createEstimates = (link) => {
  const { phone, errands, clock, state, call, request, show } = link;

  const isRoadWorthRetrying = (last, now) => {
    const { isReachable, reachableSince } = state().live;
    if (!last?.mayRetry || !isReachable) return false;
    return (
      (last.wasOffline && reachableSince >= last.computedAt) ||
      Math.abs(now - last.computedAt) >= RETRY_ROAD_MS
    );
  };

  const dueJobs = () => {
    const now = clock.now();
    const position = selectPosition(state(), now);
    if (!position || link.leaving()) return [];
    const active = selectActiveJob(state());
    return (active ? [active] : selectOffers(state())).filter((job) => {
      const last = selectEstimate(state(), job);
      return isEstimateDue({ job, position, last, now }) || isRoadWorthRetrying(last, now);
    });
  };

  const askRoad = async (from, to) => {
    const data = { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
    // The deadline covers a token refresh too, which the request's own timeout does not.
    const asked = request("POST /route/eta", { data, timeout: ROUTING_MS });
    return (await within(phone, ROUTING_MS, asked)) ?? NO_ANSWER;
  };

  const estimate = async (job) => {
    const computedAt = clock.now();
    const { lat, lng } = selectPosition(state(), computedAt);
    const [from, stop] = [{ lat, lng }, nextStop(job)];
    const wasOffline = selectIsOffline(state());
    const road = wasOffline ? NO_ANSWER : await askRoad(from, stop);
    const made = {
      stop,
      from,
      computedAt,
      etaSeconds: isDone(road) ? road.data.etaSeconds : straightLineSeconds(from, stop),
      approximate: !isDone(road),
      mayRetry: !isFinal(road),
      wasOffline,
    };
    await show((current) => {
      const shown = selectJob(current, job.id);
      return (
        shown &&
        isSameStop(nextStop(shown), stop) &&
        estimateMade({ jobId: job.id, estimate: made })
      );
    });
  };

  errands.add({
    isDue: () => dueJobs().length > 0,
    run: async () => Boolean(await Promise.all(dueJobs().map(estimate))),
  });

  // Until the job's steps have arrived, the server would take the estimate for another stop's.
  const unsent = () => {
    const job = selectActiveJob(state());
    const latest = job?.waiting.length === 0 && selectEstimate(state(), job);
    return latest && !latest.isSent && !link.leaving() ? { ...latest, jobId: job.id } : null;
  };

  errands.add({
    isDue: () => unsent() !== null,
    run: async (signal) => {
      const { jobId, etaSeconds, approximate, computedAt, stop } = unsent();
      const data = {
        etaSeconds,
        approximate,
        computedAt: new Date(computedAt).toISOString(),
        target: stop.target,
      };
      const outcome = await call(`POST /jobs/${jobId}/eta`, { data, signal });
      if (!isFinal(outcome)) return false;
      return show((current) => [
        ...(isDone(outcome) ? learnJob(outcome.data)(current) : []),
        estimateSent({ jobId, computedAt }),
      ]);
    },
  });
};
