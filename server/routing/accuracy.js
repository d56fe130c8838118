import { scoredEstimates } from "../jobs/estimates/given.js";
import { median } from "./statistics.js";

/** How far recent estimates were from the time that customers waited, stops on the way included. */
export const recentAccuracy = async (ctx) => {
  const legs = await scoredEstimates(ctx);
  if (legs.length === 0) return { legs: 0, medianErrorPercent: null, medianErrorSeconds: null };
  const errors = legs.map(({ startedAt, endedAt, estimatedSeconds }) => {
    const tookSeconds = (endedAt - startedAt) / 1000;
    const seconds = Math.abs(estimatedSeconds - tookSeconds);
    return { seconds, percent: (100 * seconds) / tookSeconds };
  });
  return {
    legs: legs.length,
    medianErrorPercent: Math.round(median(errors.map(({ percent }) => percent))),
    medianErrorSeconds: Math.round(median(errors.map(({ seconds }) => seconds))),
  };
};
