import { isUnderWay, nextStop } from "@tow/rules";
import { selectEstimate, selectPosition } from "../../store/selectors/index.js";

/** The estimate for the job's next stop, with `arrivesAt`; `{why}` with none; null with no stop. */
export const selectEta = (state, job, now) => {
  const stop = nextStop(job);
  if (!stop) return null;
  if (!selectPosition(state, now)) return { why: "noPosition" };
  const estimate = selectEstimate(state, job);
  if (!estimate) return { why: "working" };
  // A truck that has not set off has the whole drive still ahead of it.
  const leftAt = isUnderWay(job.status) ? estimate.computedAt : now;
  return { ...estimate, arrivesAt: Math.max(now, leftAt + estimate.etaSeconds * 1000) };
};
