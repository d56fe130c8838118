import { isSameStop, nextStop } from "@tow/rules";
import { reportedTime } from "../../http/times.js";
import { findOwnJob } from "../queries.js";
import { reviseForDispatch } from "../revise.js";
import { driverView } from "../views/driverJob.js";
import { noteGivenEstimate } from "./given.js";
import { hasEstimate, stopKey } from "./present.js";

const isForNextStop = (job, { target, stopLat, stopLng }) => {
  const stop = nextStop(job);
  if (!stop || (target && target !== stop.target)) return false;
  return stopLat === undefined || isSameStop(stop, { ...stop, lat: stopLat, lng: stopLng });
};

const rangeOf = ({ etaSeconds, lowSeconds, highSeconds }) => {
  const [low, high] = [lowSeconds ?? Infinity, highSeconds ?? -Infinity];
  return low <= etaSeconds && etaSeconds <= high
    ? { etaLowSeconds: Math.round(low), etaHighSeconds: Math.round(high) }
    : { etaLowSeconds: null, etaHighSeconds: null };
};

export const storeEstimate = async (ctx, caller, jobId, estimate) => {
  const at = reportedTime(estimate.computedAt, ctx.now);
  const job = await findOwnJob(ctx, caller, jobId, estimate);
  // A stored time that is still to come was left by a clock that has since stepped back.
  const isOlder = hasEstimate(job) && at < job.etaUpdatedAt && job.etaUpdatedAt <= ctx.now;
  if (isOlder || !isForNextStop(job, estimate)) return driverView(ctx, job);

  const stop = nextStop(job);
  const etaSeconds = Math.round(estimate.etaSeconds);
  await noteGivenEstimate(ctx, job, { etaSeconds, at });
  const { forDriver } = await reviseForDispatch(ctx, job, {
    etaSeconds,
    ...rangeOf(estimate),
    etaApproximate: Number(estimate.approximate),
    etaUpdatedAt: at,
    etaStop: stopKey(stop),
    firstEtaSeconds: job.firstEtaSeconds ?? (stop.target === "pickup" ? etaSeconds : null),
  });
  return forDriver;
};
