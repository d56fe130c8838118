// A job is settled when its points have been read: its measures are stored if it has ended, its legs
// are learned from, and a tap that only came late is no longer in the wrong place.
import { distanceM, isRealPlace, LIMITS, stepsOf, stopOfStep } from "@tow/rules";
import { createQueues } from "../db/turns.js";
import { MINUTE_MS } from "../http/times.js";
import { endFlagOfEvent } from "../jobs/attention/flags.js";
import { findJob } from "../jobs/queries.js";
import { reviseForDispatch } from "../jobs/revise.js";
import { noteLatePoints } from "../locations/storePoints.js";
import { placeAt } from "./odometer.js";
import { measureJob } from "./report.js";
import { loadTimelines, loadWork } from "./work.js";

const JOBS_A_TURN = 20;
// By then a phone with signal has sent the job's last points.
const LAST_POINTS_MS = MINUTE_MS;

const lateTapsOf = ({ job, steps, stops, way }) =>
  stepsOf(job).flatMap(({ status, arrivesAt }) => {
    const [step, stop] = [steps[status], stops[arrivesAt]];
    const isAway =
      step && stop?.visit && isRealPlace(step) && distanceM(step, stop) > LIMITS.wrongPlaceM;
    // A tap before the truck got there shortens the time to contact, unless its position was old.
    return isAway && (step.at >= stop.visit.reachedAt || !placeAt(way, step.at)) ? step : [];
  });

/** Finds none after another upload, when the job is settled again, or if another server was first. */
const takeNote = ({ tx }, note) =>
  tx
    .deleteFrom("latePoints")
    .where((eb) => eb.and(note))
    .returning("jobId")
    .executeTakeFirst();

const storeMeasures = ({ tx }, { id, note }, measures) =>
  tx
    .updateTable("jobs")
    .set({ measures: JSON.stringify(measures) })
    .where((eb) => eb.and({ id, trackErased: 0, ...(!note && { measures: null }) }))
    .execute();

const settle = async ({ readCtx, inCompanyTx, roads, estimator }, job, timeline) => {
  const ctx = readCtx(job);
  const allWork = job.trackErased ? [] : await loadWork(ctx, job, timeline);
  const measures = job.endedAt && !job.trackErased && (await measureJob(ctx, roads, allWork));
  for (const work of allWork) await estimator.learnFromWork(work);

  await inCompanyTx({ companyId: job.companyId }, async (writing) => {
    for (const { id } of allWork.flatMap(lateTapsOf)) {
      if (await endFlagOfEvent(writing, job.id, id)) await reviseForDispatch(writing, job);
    }
    const isOutdated = job.note && !(await takeNote(writing, job.note));
    if (measures && !isOutdated) await storeMeasures(writing, job, measures);
  });
};

const withLatePoints = async ({ db }) => {
  const late = await db
    .selectFrom("latePoints")
    .selectAll()
    .orderBy("receivedAt")
    .limit(JOBS_A_TURN)
    .execute();
  const rowOf = (id) => db.selectFrom("jobs").selectAll().where("id", "=", id).executeTakeFirst();
  return Promise.all(late.map(async (note) => ({ ...(await rowOf(note.jobId)), note })));
};

const neverSettled = ({ db, now }) =>
  db
    .selectFrom("jobs")
    .selectAll()
    .where("measures", "is", null)
    .where("endedAt", "<=", now() - LAST_POINTS_MS)
    .orderBy("endedAt", "desc")
    .limit(JOBS_A_TURN)
    .execute();

/** The sweep's step: jobs that have ended, and those whose points came late. Resolves to whether more wait. */
export const settleReports = async (services) => {
  const failures = [];
  let hasMore = false;
  for (const find of [withLatePoints, neverSettled]) {
    const jobs = await find(services);
    const timelineOf = await loadTimelines(services.db, jobs);
    for (const job of jobs) {
      // One that cannot be settled must not keep the others waiting for ever.
      await settle(services, job, timelineOf(job)).catch((error) => failures.push(error));
    }
    hasMore ||= jobs.length === JOBS_A_TURN;
  }
  await services.estimator.relearn();
  if (failures.length > 0) throw failures[0];
  return hasMore;
};

/** Learns from each leg as a step ends it, after the step has been answered. */
export const followSteps = (app, { db, jobs, readCtx, estimator, now }) => {
  const following = new Set();
  // A leg with no points is routed sooner, and the order of legs changes what they teach.
  const inOrder = createQueues(1);

  const follow = async ({ id, companyId, events }) => {
    const ctx = readCtx({ companyId });
    const job = await findJob(ctx, id);
    const step = events.at(-1);
    const isArrival = stopOfStep(job, step.toStatus);
    if (isArrival) {
      const allWork = await loadWork(ctx, job, (await loadTimelines(db, [job]))(job));
      for (const work of allWork) await estimator.learnFromWork(work, step.id);
    }
    // Points may have come while the leg was routed, and a late tap may redate a settled job's step.
    if (isArrival || job.measures) await noteLatePoints(db, [id], now());
  };

  jobs.onStep((job) => {
    const work = inOrder(job.companyId, () => follow(job)).finally(() => following.delete(work));
    following.add(work);
    return work;
  });
  // Runs before the database closes, so a leg that ends during a shutdown is still stored.
  app.addHook("onClose", () => Promise.allSettled(following));
};
