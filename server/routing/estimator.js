import { LRUCache } from "lru-cache";
import { expectedSeconds, learn } from "./learn.js";
import { addLeg, lastLegSeq, legsUpTo, recentAccuracy } from "./legs.js";
import { outlineOf } from "./outline.js";

const SHORTEST_LEG_M = 200;
// Nobody drives three times as fast as the engine: such a leg is two steps tapped at once.
const FASTEST_SHARE = 1 / 3;
const EFFECTS_CACHED = 500_000;

/** Road times, corrected by what each company's own finished legs have taught. */
export const createEstimator = ({ db, inCompanyTx, roads, now }) => {
  // Keyed by the last leg, so a leg stored by any server process counts from the next estimate.
  const lessons = new LRUCache({
    maxSize: EFFECTS_CACHED,
    sizeCalculation: ({ effects }) => effects.size + 100,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: { companyId, seq } }) =>
      learn(await legsUpTo(db, companyId, seq)),
  });

  const forecast = async ({ companyId, from, to, truck = {} }, startedAt, knownAt) => {
    const route = await roads.route({ stops: [from, to], truckType: truck.type, withPoints: true });
    const seq = await lastLegSeq(db, companyId, knownAt);
    const lesson = await lessons.fetch(`${companyId} ${seq}`, { context: { companyId, seq } });
    const outline = outlineOf(route, truck);
    return { route, outline, seconds: expectedSeconds(lesson, outline, startedAt) };
  };

  const ignored = [];

  return {
    /** Jobs for which `matches(job)` holds, such as simulated ones, teach nothing. */
    ignoreJobs: (matches) => void ignored.push(matches),
    ignores: (job) => ignored.some((matches) => matches(job)),
    accuracy: (companyId) => recentAccuracy(db, companyId),

    /** A trip is `{companyId, from, to, truck?}`, and its truck `{type, isLoaded}`. */
    estimate: async (trip) => {
      const { route, seconds } = await forecast(trip, now());
      return {
        etaSeconds: seconds,
        lowSeconds: null,
        highSeconds: null,
        distanceM: route.distanceM,
      };
    },

    /** Learns from a finished trip, and scores the estimate that was on offer when it began. */
    learnFrom: async ({ startedAt, endedAt, stoodSeconds = 0, ...trip }) => {
      const { route, outline, seconds } = await forecast(trip, startedAt, startedAt);
      const drivenSeconds = (endedAt - startedAt) / 1000 - stoodSeconds;
      if (route.distanceM < SHORTEST_LEG_M || drivenSeconds < route.seconds * FASTEST_SHARE) return;
      const leg = { startedAt, endedAt, drivenSeconds, estimatedSeconds: seconds, outline };
      await inCompanyTx(trip.companyId, (ctx) => addLeg(ctx, leg));
    },
  };
};
