import { distanceM } from "@tow/rules";
import { toIso } from "../http/times.js";
import { loadAssignments, loadEvents } from "../jobs/views/related.js";
import { trackPages } from "../locations/tracks.js";
import { approachesOf, isDuring, legsOf, timeOf } from "./legs.js";
import { createOdometer } from "./odometer.js";

const AT_PICKUP_M = 150;

/** Unknown while a leg is under way, and when no leg has a track. */
const metresOf = (legs, wanted) => {
  const chosen = legs.filter(({ kind }) => kind === wanted);
  const known = chosen.map(({ odometer }) => odometer.read()).filter((metres) => metres !== null);
  if (known.length === 0 || chosen.some(({ to }) => to === null)) return null;
  return Math.round(known.reduce((sum, metres) => sum + metres));
};

/** A job's report, from its rows and one pass over its track. */
export const measureJob = async (tx, job, { events, assignments }) => {
  const legs = legsOf(assignments, events).map((leg) => ({ ...leg, odometer: createOdometer() }));
  const approaches = approachesOf(job, assignments);
  const isAtPickup = (point) =>
    approaches.some((to) => isDuring(to, point) && distanceM(point, to.pickup) <= AT_PICKUP_M);

  let reachedPickupAt = null;
  for await (const points of trackPages(tx, { jobId: job.id })) {
    reachedPickupAt ??= points.find(isAtPickup)?.recordedAt ?? null;
    for (const leg of legs) {
      for (const point of points) if (isDuring(leg, point)) leg.odometer.add(point);
    }
  }
  const onSceneAt = timeOf(events, "on_scene");
  return {
    firstEtaSeconds: job.firstEtaSeconds,
    secondsToContact: onSceneAt === null ? null : Math.round((onSceneAt - job.createdAt) / 1000),
    reachedPickupAt: toIso(reachedPickupAt),
    metresToPickup: metresOf(legs, "toPickup"),
    metresLoaded: metresOf(legs, "loaded"),
  };
};

/** Resolves to a function from one of these jobs to its `{events, assignments}`. */
export const loadTimelines = async (tx, jobs) => {
  const [events, assignments] = [await loadEvents(tx, jobs), await loadAssignments(tx, jobs)];
  return ({ id }) => ({ events: events.get(id), assignments: assignments.get(id) });
};

export const jobReport = async ({ tx }, job) =>
  measureJob(tx, job, (await loadTimelines(tx, [job]))(job));
