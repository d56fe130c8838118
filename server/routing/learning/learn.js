import { isNearStop } from "@tow/rules";
import { median, pushRecent } from "../statistics.js";
import { aimOf, noteAim, RECENT_LEGS, runOf } from "./aim.js";
import { lineOutlineOf } from "./outline.js";
import { placeTraits } from "./placeTraits.js";
import { addMiss } from "./range.js";
import { advance, predict, update } from "./regression.js";
import { addRoadTimes, measuredSlowness } from "./roadTimes.js";
import { sharedTraits, townShareOf } from "./traits.js";

const FEWEST_LEGS = 5;
const LARGEST_FACTOR = 20;

const traitsOf = (lesson, trip) => ({
  shared: [
    ...sharedTraits(trip, lesson.latestAt),
    [
      `measured ${trip.underWay ? "under way" : "departure"}`,
      measuredSlowness(lesson, trip.outline),
    ],
  ],
  places: placeTraits(trip.outline),
});

const secondsAt = (lesson, { outline, underWay }, slowness) => {
  const factor = Math.exp(slowness + aimOf(lesson, underWay).aim * townShareOf(outline));
  return Math.round(
    outline.seconds * Math.min(LARGEST_FACTOR, Math.max(1 / LARGEST_FACTOR, factor)),
  );
};

export const hasLearned = (lesson) => lesson.legs >= FEWEST_LEGS;

/** The seconds to expect for a trip, `{outline, at, underWay?, speed?}`. */
export const expectedSeconds = (lesson, trip) =>
  !hasLearned(lesson) || trip.outline.seconds < 1
    ? Math.round(trip.outline.seconds)
    : secondsAt(lesson, trip, predict(lesson, traitsOf(lesson, trip)));

const slownessOf = ({ drivenSeconds, outline }) => Math.log(drivenSeconds / outline.seconds);
const departureOf = ({ examples }) => examples.find(({ underWay }) => !underWay);

// Timed back from their end, since of the legs that began lately only the quick ones have ended.
const tripsOf = ({ endedAt, examples }) =>
  examples.map((example) => ({ ...example, at: endedAt - example.outline.seconds * 1000 }));

/** Notes how far off an estimate for this trip is, before the trip has taught anything. */
const noteMiss = (lesson, trip) => {
  const slowness = predict(lesson, traitsOf(lesson, trip));
  const etaSeconds = secondsAt(lesson, trip, slowness);
  addMiss(lesson.misses, { etaSeconds, underWay: trip.underWay }, trip.tookSeconds);
  noteAim(lesson, trip.underWay, slownessOf(trip) - slowness);
};

const fit = (lesson, observation) => {
  for (const trip of tripsOf(observation)) {
    const { outline, underWay, at } = trip;
    const slowness = slownessOf(trip);
    if (!underWay) {
      advance(lesson, at, runOf(lesson));
      pushRecent(lesson.slownesses, slowness, RECENT_LEGS);
      lesson.usualSlowness = median(lesson.slownesses);
    }
    update(lesson, traitsOf(lesson, trip), { slowness, engineSeconds: outline.seconds, underWay });
  }
  addRoadTimes(lesson, observation.roadTimes);
};

/** The first legs are learned most typical first, so that a freak among them is seen as one. */
const fitFirst = (lesson) => {
  const legs = lesson.firstObservations.filter(departureOf);
  const usual = median(legs.map((leg) => slownessOf(departureOf(leg))));
  const oddness = (leg) =>
    departureOf(leg) ? Math.abs(slownessOf(departureOf(leg)) - usual) : Number.MAX_VALUE;
  const first = lesson.firstObservations.splice(0).sort((a, b) => oddness(a) - oddness(b));
  for (const observation of first) fit(lesson, observation);
};

/**
 * Learns from `{endedAt, examples, roadTimes}`. An example is a trip to a leg's stop, from its start
 * or from a point on the way: `{outline, underWay, speed, drivenSeconds, tookSeconds}`.
 */
export const learn = (lesson, observation) => {
  const isStarted = hasLearned(lesson);
  if (departureOf(observation)) lesson.legs += 1;
  if (isStarted) {
    for (const trip of tripsOf(observation)) noteMiss(lesson, trip);
    fit(lesson, observation);
  } else {
    lesson.firstObservations.push(observation);
    if (lesson.legs === FEWEST_LEGS) fitFirst(lesson);
  }
};

const OUTLINES = {
  road: ({ outline }) => outline,
  // A stop just across the motorway says nothing of how long a straight line takes.
  line: ({ errand }) => errand && !isNearStop(...errand.ends) && lineOutlineOf(errand),
};

/** Teaches a company's two lessons: the `road` what has a route, and the `line` every leg. */
export const learnBoth = (lessons, observation) => {
  for (const [way, outlineFor] of Object.entries(OUTLINES)) {
    const examples = observation.examples
      .map((example) => ({ ...example, outline: outlineFor(example) }))
      .filter(({ outline }) => outline);
    if (examples.length > 0) learn(lessons[way], { ...observation, examples });
  }
};
