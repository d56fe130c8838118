import { setImmediate as nextTurn } from "node:timers/promises";
import { standsAtStops, standsOf, stopsOf, visitOf } from "@tow/rules";
import { asAssigned } from "../jobs/queries.js";
import { takenAt } from "../jobs/steps/timeline.js";
import { loader } from "../jobs/views/related.js";
import { workedTo } from "../jobs/views/worked.js";
import { trackPages } from "../locations/tracks.js";
import { wayOf } from "./odometer.js";

// Over a week on duty. What a job has beyond these counts as a gap.
const MOST_POINTS = 50_000;

// Only the columns that are used, since reading rows is most of an export's time.
const loadSteps = loader("events", (events) =>
  events
    .select(["jobId", "id", "assignmentSeq", "toStatus", "missed", "lat", "lng"])
    .select(["at", "tappedAt", "recordedBy", "timeUncertain"])
    .orderBy("jobId")
    .orderBy("seq"),
);

const loadCrews = loader("assignments", (assignments) =>
  assignments
    .innerJoin("drivers", "drivers.id", "driverId")
    .innerJoin("trucks", "trucks.id", "truckId")
    .selectAll("assignments")
    .select(["displayName as driverName", "trucks.type as truckType"])
    .orderBy("seq"),
);

/** Resolves to a function from one of these jobs to its `{events, assignments}`. */
export const loadTimelines = async (tx, jobs) => {
  const [events, assignments] = [await loadSteps(tx, jobs), await loadCrews(tx, jobs)];
  return ({ id }) => ({ events: events.get(id), assignments: assignments.get(id) });
};

const pointsOf = async (tx, { jobId, driverId, seq, acceptedAt }, endedAt) => {
  const points = [];
  const span = { from: seq === 1 ? 0 : acceptedAt, to: endedAt };
  for await (const page of trackPages(tx, { jobId, driverId }, span)) {
    if (points.push(...page) >= MOST_POINTS) break;
  }
  return points;
};

/**
 * What one driver did on a job: the `job` as they worked it, their `steps` by status, the step that
 * was its `end`, their `points` and `way`, and the `stops` by kind, each with the truck's `visit`.
 */
const workOf = async ({ tx, now }, current, events, assignment) => {
  const held = asAssigned(current, assignment);
  const job = { ...held, ...workedTo(held, events), clockSetBack: current.clockSetBack };
  const own = events.filter(({ assignmentSeq }) => assignmentSeq === assignment.seq);
  const steps = Object.fromEntries(own.map((it) => [it.toStatus, { ...it, at: takenAt(it) }]));
  const end = steps.completed ?? steps.cancelled ?? steps.offered;
  // Points that were dated by two clocks cannot be put in order.
  const points = job.clockSetBack ? [] : await pointsOf(tx, assignment, end?.at);

  const stands = standsOf(points, end?.at ?? now);
  const stood = standsAtStops(stands, stopsOf(job), {
    onSceneAt: steps.on_scene?.at,
    loadedAt: steps.loaded?.at,
    deliveredAt: steps.delivered?.at,
  });
  const stops = Object.fromEntries(
    stopsOf(job).map((stop) => [stop.kind, { ...stop, visit: visitOf(stood[stop.kind]) }]),
  );
  // A driver with no signal may have loaded the car before hearing that the job was taken away.
  const hasLoaded = Boolean(steps.loaded) || current.firstLoadedSeq === assignment.seq;
  return { job, assignment, steps, end, hasLoaded, points, way: wayOf(points, stands), stops };
};

/** The work of each of a job's drivers, in order. */
export const loadWork = async (ctx, job, { events, assignments }) => {
  const work = [];
  for (const assignment of assignments) work.push(await workOf(ctx, job, events, assignment));
  // SQLite never waits, so a run of jobs would otherwise hold up every request.
  await nextTurn();
  return work;
};
