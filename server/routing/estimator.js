import { addLeg, recentAccuracy } from "./learning/accuracy.js";
import { roadTimesOf, samplesOf, standsOf, timeLeft } from "./learning/drive.js";
import { expectedSeconds } from "./learning/learn.js";
import { addObservation, createLessons } from "./learning/lessons.js";
import { outlineOf } from "./learning/outline.js";
import { rangeOf } from "./learning/range.js";
import { unroutedAs } from "./refusals.js";

const SHORTEST_LEG_M = 200;
const SHORTEST_REST_M = 100;
// Nobody drives three times as fast as the engine: such a leg is two steps tapped at once.
const FASTEST_SHARE = 1 / 3;

const isDriven = ({ outline, drivenSeconds }, shortestM) =>
  outline.metres >= shortestM && drivenSeconds >= outline.seconds * FASTEST_SHARE;

/** Road times, corrected by what each company's own finished legs have taught. */
export const createEstimator = ({ db, inCompanyTx, roads, now }) => {
  const lessons = createLessons({ db, inCompanyTx });
  const ignored = [];

  const outline = async (trip, isBackground) => {
    const stops = [trip.from, trip.to];
    return outlineOf(await roads.route({ stops, truckType: trip.truck?.type, isBackground }), trip);
  };

  const exampleFrom = async (leg, stands, from, at) => ({
    outline: await outline({ ...leg, from }, true),
    ...timeLeft(leg, stands, at),
  });

  const observeTrack = async (leg, stands) => {
    const examples = [];
    for (const point of samplesOf(leg, stands)) {
      const example = await exampleFrom(leg, stands, point, point.recordedAt).catch(
        unroutedAs(null),
      );
      if (example && isDriven(example, SHORTEST_REST_M)) {
        examples.push({ ...example, underWay: true, speed: point.speed });
      }
    }
    return { endedAt: leg.endedAt, examples, roadTimes: roadTimesOf(leg, stands) };
  };

  return {
    /**
     * A trip is `{companyId, from, to, truck?, underWay?}`. Its truck is `{type, isLoaded}`, and
     * `from` may have a `heading` and a `speed`.
     */
    estimate: async (trip) => {
      const { companyId, from, underWay } = trip;
      const asked = { outline: await outline(trip), at: now(), underWay, speed: from.speed };
      const lesson = await lessons.latest(companyId);
      const etaSeconds = expectedSeconds(lesson, asked);
      const range = rangeOf(lesson.misses, { etaSeconds, underWay });
      return { etaSeconds, ...range, distanceM: asked.outline.metres };
    },

    /**
     * Learns from a finished trip, with its `startedAt`, `endedAt` and any `track`, and scores the
     * estimate that was on offer when it began. Resolves to whether it counted as a drive.
     */
    learnFrom: async (trip) => {
      const leg = { track: [], ...trip };
      const { companyId, startedAt, endedAt } = leg;
      const stands = standsOf(leg);
      const departure = await exampleFrom(leg, stands, leg.from, startedAt);
      if (!isDriven(departure, SHORTEST_LEG_M)) return false;
      const observation = await observeTrack(leg, stands);
      observation.examples.unshift(departure);
      const estimatedSeconds = await lessons.asOf(companyId, startedAt, (lesson) =>
        expectedSeconds(lesson, { outline: departure.outline, at: startedAt }),
      );
      await inCompanyTx({ companyId }, async (ctx) => {
        await addLeg(ctx, { startedAt, endedAt, estimatedSeconds });
        await addObservation(ctx, observation);
      });
      await lessons.save(companyId);
      return true;
    },

    /** For a trip already learned from, whose track has grown. Its earlier points are `isKnown`. */
    learnFromLatePoints: async (leg) => {
      const observation = await observeTrack(leg, standsOf(leg));
      await inCompanyTx({ companyId: leg.companyId }, (ctx) => addObservation(ctx, observation));
    },

    accuracy: (companyId) => recentAccuracy(db, companyId),

    /** Jobs for which `matches(job)` holds, such as simulated ones, teach nothing. */
    ignoreJobs: (matches) => void ignored.push(matches),
    ignores: (job) => ignored.some((matches) => matches(job)),
  };
};
