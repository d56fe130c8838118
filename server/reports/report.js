import { stopsOf } from "@tow/rules";
import { toIso } from "../http/times.js";
import { takenAt } from "../jobs/steps/timeline.js";
import { loader } from "../jobs/views/related.js";
import { recordedDetails } from "../jobs/views/worked.js";
import { measureDistances } from "./distances.js";
import { loadTimelines, loadWork } from "./work.js";

export const OBSERVED_TIMES = ["reachedPickupAt", "leftPickupAt", "reachedDropoffAt"];

const loadLatePoints = loader("latePoints", (late) => late.select("jobId"));

/** When this step was first taken, or null. */
export const timeOf = (events, status) => {
  const event = events.find(({ toStatus }) => toStatus === status);
  return event ? takenAt(event) : null;
};

/** All that a report takes from a job's points. It names no place and no person, and outlives them. */
export const measureJob = async (ctx, roads, allWork) => {
  // Trucks after the one that loaded the car were sent to where it left it.
  const atPickup = allWork.slice(
    0,
    allWork.findIndex(({ hasLoaded }) => hasLoaded) + 1 || undefined,
  );
  const visits = atPickup.map(({ stops }) => stops.pickup.visit);
  return {
    reachedPickupAt: visits.find(Boolean)?.reachedAt ?? null,
    leftPickupAt: visits.at(-1)?.leftAt ?? null,
    reachedDropoffAt: allWork.at(-1)?.stops.dropoff?.visit?.reachedAt ?? null,
    ...(await measureDistances(ctx, roads, allWork)),
    timeUncertain: allWork.some(({ points }) => points.some((point) => point.timeUncertain)),
  };
};

/** A truck that comes before a booked time has kept nobody waiting. */
const secondsToContact = ({ requestedAt, holdUntil }, at) =>
  at === null ? null : Math.max(0, Math.round((at - Math.max(requestedAt, holdUntil)) / 1000));

const reportOf = (job, events, measures) =>
  Object.assign(measures, {
    firstEtaSeconds: job.firstEtaSeconds,
    secondsToContact: secondsToContact(job, timeOf(events, "on_scene")),
    observedSecondsToContact: secondsToContact(job, measures.reachedPickupAt),
    timeUncertain: job.clockSetBack === 1 || [measures, ...events].some((it) => it.timeUncertain),
  });

/**
 * Each of these jobs as `{job, events, assignments, report}`, with times in milliseconds. The job has
 * the stops between which the car really went. One that is not yet settled is measured now.
 */
export const loadRecords = async (ctx, roads, jobs) => {
  const timelineOf = await loadTimelines(ctx.tx, jobs);
  const late = await loadLatePoints(ctx.tx, jobs);
  const records = [];
  for (const job of jobs) {
    const timeline = timelineOf(job);
    const isSettled = job.measures && (job.trackErased || late.get(job.id).length === 0);
    const measures = isSettled
      ? JSON.parse(job.measures)
      : await measureJob(ctx, roads, await loadWork(ctx, job, timeline));
    const report = reportOf(job, timeline.events, measures);
    records.push({ job: recordedDetails(job, timeline), report, ...timeline });
  }
  return records;
};

export const jobReport = async (ctx, roads, row) => {
  const [{ job, report }] = await loadRecords(ctx, roads, [row]);
  const times = OBSERVED_TIMES.map((field) => [field, toIso(report[field])]);
  return { ...report, ...Object.fromEntries(times), pickup: stopsOf(job)[0] };
};
