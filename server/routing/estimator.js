import { noteArrival } from "../jobs/estimates/given.js";
import { editsOf } from "../jobs/log.js";
import { Refusal } from "../http/refusal.js";
import { finishedLegs } from "./learning/finishedLegs.js";
import { expectedSeconds, hasLearned } from "./learning/learn.js";
import { createLessons } from "./learning/lessons.js";
import { addObservation, amendObservation, pointsObserved } from "./learning/observations.js";
import { NOTHING_OBSERVED, observeLeg } from "./learning/observe.js";
import { errandOf, lineOutlineOf, outlineOf } from "./learning/outline.js";
import { rangeOf } from "./learning/range.js";

const askFor = ({ from, to, truck }) => ({ stops: [from, to], truckType: truck?.type });

/** Times by road, or else by the straight line, corrected by what each company's legs have taught. */
export const createEstimator = ({ db, inCompanyTx, roads, now }) => {
  const lessons = createLessons({ db, inCompanyTx });
  const ignored = [];

  const answer = (lesson, outline, { from, underWay }) => {
    const etaSeconds = expectedSeconds(lesson, { outline, at: now(), underWay, speed: from.speed });
    const range = rangeOf(lesson.misses, { etaSeconds, underWay });
    return { etaSeconds, ...range, distanceM: outline.metres };
  };

  const routeOutline = async (trip) => {
    const route = await roads.routeInBackground(askFor(trip));
    return route ? outlineOf(route, errandOf(trip)) : undefined;
  };

  const store = async (leg, write) => {
    const { companyId } = leg;
    const observation =
      leg.from && leg.endedAt ? await observeLeg(leg, routeOutline) : NOTHING_OBSERVED;
    await inCompanyTx({ companyId }, async (ctx) => {
      await write(ctx, leg, observation);
      if (leg.key) await noteArrival(ctx, leg);
    });
    await lessons.latest(companyId);
    await lessons.saveIfDue(companyId);
    return observation !== NOTHING_OBSERVED;
  };

  return {
    /**
     * A trip is `{companyId, from, to, truck?, underWay?}`. Its truck is `{type, isLoaded}`, and
     * `from` may have a `heading` and a `speed`. With no route, it is refused until the line is learned.
     */
    estimate: async (trip) => {
      const { road, line } = await lessons.latest(trip.companyId);
      const errand = errandOf(trip);
      try {
        const outline = outlineOf(await roads.route(askFor(trip)), errand);
        return { ...answer(road, outline, trip), approximate: false };
      } catch (error) {
        if (!(error instanceof Refusal) || !hasLearned(line)) throw error;
        return { ...answer(line, lineOutlineOf(errand), trip), approximate: true };
      }
    },

    /**
     * Learns from a trip that was no job, with its `startedAt`, `endedAt` and any `track`. Resolves
     * to whether it counted as a drive.
     */
    learnFrom: (trip) => store({ track: [], ...trip }, addObservation),

    /** Learns the leg that the step `eventId` has just ended, and again any that has gained points. */
    learnFromWork: async (work, eventId) => {
      if (ignored.some((matches) => matches(work.job))) return;
      for (const leg of finishedLegs(work, await editsOf({ tx: db }, work.job))) {
        const known = await pointsObserved(db, leg);
        if (known === undefined && leg.endedBy === eventId) await store(leg, addObservation);
        if (known < leg.points) await store(leg, amendObservation);
      }
    },

    legsLearned: async (companyId) => (await lessons.latest(companyId)).road.legs,
    relearn: lessons.relearn,
    forgetBefore: lessons.forgetBefore,

    /** Jobs for which `matches(job)` holds, such as simulated ones, teach nothing. */
    ignoreJobs: (matches) => void ignored.push(matches),
  };
};
