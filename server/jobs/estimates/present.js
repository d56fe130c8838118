import { isUnderWay, nextStop } from "@tow/rules";
import { toIso } from "../../http/times.js";

export const NO_ESTIMATE = {
  etaSeconds: null,
  etaLowSeconds: null,
  etaHighSeconds: null,
  etaApproximate: null,
  etaUpdatedAt: null,
};

export const stopKey = (stop) => stop && `${stop.target} ${stop.lat} ${stop.lng}`;

/**
 * An estimate is kept with its stop, and shown only while that is the next stop. So it is back if a
 * stop is changed and changed back, which a phone with no signal never sees happen.
 */
export const hasEstimate = (job) => job.etaStop !== null && job.etaStop === stopKey(nextStop(job));

export const presentEstimate = (job, events) => {
  if (!hasEstimate(job)) return NO_ESTIMATE;
  // The time that the truck stood before setting off brought it no nearer.
  const setOffAt = isUnderWay(job.status) ? events.at(-1).at : 0;
  // A step dated after the job's last change is from before the server's clock stepped back.
  const countsFrom = Math.max(job.etaUpdatedAt, setOffAt <= job.updatedAt ? setOffAt : 0);
  return {
    etaSeconds: job.etaSeconds,
    etaLowSeconds: job.etaLowSeconds,
    etaHighSeconds: job.etaHighSeconds,
    etaApproximate: job.etaApproximate === 1,
    etaUpdatedAt: toIso(countsFrom),
  };
};
