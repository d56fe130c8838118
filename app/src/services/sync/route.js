import { routeFetched } from "../../store/latest.js";
import { selectActiveJob, selectEstimate, selectRoute, stopsKeyOf } from "../../store/selectors.js";
import { isDone, isFinal } from "../verdicts.js";

/** Fetches the road ahead with each step and estimate. `uploads` tell the server where it starts. */
export const createRoute = (link, uploads) => {
  const { errands, state, request, show } = link;

  const versionOf = (job) => `${job.status} ${selectEstimate(state(), job)?.computedAt}`;

  const isDue = () => {
    const job = selectActiveJob(state());
    const { kept, live, device } = state();
    if (!job || job.waiting.length > 0 || !live.isReachable || link.leaving()) return false;
    if (kept.route?.stopsKey !== stopsKeyOf(job)) return true;
    return device.isInFront && kept.route.version !== versionOf(job);
  };

  const run = async (signal) => {
    await errands.settle(uploads);
    if (!isDue()) return true;
    const job = selectActiveJob(state());
    const version = versionOf(job);
    const outcome = await request(`GET /jobs/${job.id}/route`, { signal });
    if (!isFinal(outcome)) return false;
    // When routing fails, the line from before is better than none.
    const isFound = isDone(outcome) && outcome.data.points.length > 0;
    const points = isFound ? outcome.data.points : selectRoute(state(), job);
    return show(routeFetched({ stopsKey: stopsKeyOf(job), version, points }));
  };

  errands.add({ isDue, run });
};
