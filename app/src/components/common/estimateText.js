import { formatEstimate, isUnderWay, nextStop } from "@tow/rules";
import { selectEstimate, selectPosition } from "../../store/selectors/index.js";
import { clockTime } from "../../times.js";
import { WORDS } from "../../words.js";

/** `{time, arrival}` for the job's next stop; `{why}` when there is no estimate; null with no stop. */
export const selectEstimateText = (state, job, now) => {
  const stop = nextStop(job);
  if (!stop) return null;
  if (!selectPosition(state, now)) return { why: WORDS.estimate.noPosition };
  const estimate = selectEstimate(state, job);
  if (!estimate) return { why: WORDS.estimate.working };
  // A truck that has not set off has the whole drive still ahead of it.
  const leftAt = isUnderWay(job.status) ? estimate.computedAt : now;
  const arrivesAt = Math.max(now, leftAt + estimate.etaSeconds * 1000);
  return {
    time: formatEstimate(estimate.etaSeconds, estimate.approximate),
    arrival: WORDS.estimate.arrival(stop.target, clockTime(arrivesAt)),
  };
};
