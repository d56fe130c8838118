import { dropoffOf, expectedArrival } from "@tow/rules";
import { presentEstimate } from "../jobs/estimates/present.js";
import { takenAt } from "../jobs/steps/timeline.js";
import { loadEvents } from "../jobs/views/related.js";
import { median } from "./statistics.js";

const JOBS_RECALLED = 50;
const UNKNOWN_DROPOFF_SECONDS = 600;
// A truck that has taken longer than is usual is still not free.
const LEAST_SECONDS = 60;

const usualSecondsAtDropoff = async ({ tx, companyId }) => {
  const jobs = await tx
    .selectFrom("jobs")
    .select(["id", "endedAt"])
    .where((eb) => eb.and({ companyId, status: "completed" }))
    .where("dropAddress", "is not", null)
    .orderBy("seq", "desc")
    .limit(JOBS_RECALLED)
    .execute();
  const events = await loadEvents(tx, jobs);
  const seconds = jobs.map(({ id, endedAt }) => (endedAt - takenAt(events.get(id).at(-2))) / 1000);
  return median(seconds) ?? UNKNOWN_DROPOFF_SECONDS;
};

/**
 * By driver, the jobs that are about to end: `{dropoff, secondsTo(position), freeIn(secondsLeft)}`.
 * `dropoff` is null once the truck is there. `secondsTo` is the phone's own word, if it still holds.
 */
export const finishingJobs = async (ctx) => {
  const { tx, companyId, now } = ctx;
  const jobs = await tx
    .selectFrom("jobs")
    .selectAll()
    .where("companyId", "=", companyId)
    .where("status", "in", ["in_transit", "delivered"])
    .execute();
  const [allEvents, usualSeconds] = [await loadEvents(tx, jobs), await usualSecondsAtDropoff(ctx)];

  const describe = (job, events) => {
    const isThere = job.status === "delivered";
    const spentSeconds = isThere ? Math.max(0, now - takenAt(events.at(-1))) / 1000 : 0;
    const shown = { status: job.status, ...presentEstimate(job, events) };
    return {
      dropoff: isThere ? null : dropoffOf(job),
      secondsTo: (position) =>
        isThere ? 0 : expectedArrival({ job: shown, position, now })?.seconds,
      freeIn: (secondsLeft) =>
        Math.round(Math.max(LEAST_SECONDS, secondsLeft + usualSeconds - spentSeconds)),
    };
  };
  return new Map(jobs.map((job) => [job.assignedDriverId, describe(job, allEvents.get(job.id))]));
};
