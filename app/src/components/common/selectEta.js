import { expectedArrival, nextStop } from "@tow/rules";
import { selectEstimate, selectPosition } from "../../store/selectors/index.js";

/** The arrival at the job's next stop, counted down; `{why}` with no estimate; null with no stop. */
export const selectEta = (state, job, now) => {
  const stop = nextStop(job);
  if (!stop) return null;
  const [position, estimate] = [selectPosition(state, now), selectEstimate(state, job)];
  const arrival = expectedArrival({ job, position, now, estimate });
  if (!arrival) return { why: position ? "working" : "noPosition" };
  return { ...arrival, target: stop.target, distanceM: estimate.distanceM };
};
