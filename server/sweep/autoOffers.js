// Routes take too long to hold a company's lock for. So the queue is read and ranked outside it,
// and each move is made only if its job and its driver are still as they were seen.
import { setImmediate as nextTurn } from "node:timers/promises";
import { distanceM, pickupOf, serviceOf } from "@tow/rules";
import { companyPositions } from "../fleet/positions.js";
import { closeOffers, startRound } from "../jobs/offers/offering.js";
import { findJob } from "../jobs/queries.js";
import { reviseForDispatch } from "../jobs/revise.js";
import { CLOCK_STEP_MS } from "../locations/clockWatch.js";
import { soonestTrucks } from "../routing/nearest.js";
import { freeDrivers, queuedJobs, waitingJobs, whoWasAsked } from "./surveyQueue.js";

// Then the queue is read again, so that a decline does not wait behind a long run of offers.
const MOVES_A_TURN = 8;

const fits = (job, { type, isOldApp }) =>
  (job.truckType ?? type) === type && !(isOldApp && serviceOf(job) === "roadside");

/** Whether the job's open offer should stand. One from before the clock went back would outlast its time. */
const isWorthWaitingFor = (job, driver, now) =>
  Boolean(driver) &&
  fits(job, driver) &&
  !(job.holdUntil > now) &&
  job.offeredAt < now + CLOCK_STEP_MS;

/** A parked phone may give no fixes, so silent trucks are asked too, once the others have been. */
const soonestOf = async (ctx, estimator, job, trucks) => {
  const to = pickupOf(job);
  if (trucks.length === 1) return trucks[0];
  const [soonest] = await soonestTrucks(ctx, estimator, trucks, { to, limit: 1 });
  const lastSeenM = ({ position }) => (position ? distanceM(position, to) : Number.MAX_VALUE);
  return soonest ?? trucks.sort((a, b) => lastSeenM(a) - lastSeenM(b))[0];
};

const offerTo = (driverId, type) => async (ctx, job) => {
  const [driver] = await freeDrivers(ctx, driverId);
  if (driver?.type !== type || driver.decidingOn) return false;
  return startRound(ctx, job, {
    driverIds: [driverId],
    seconds: job.autoOfferSeconds,
    automatic: true,
  });
};

const withdraw = async (ctx, job) => {
  await closeOffers(ctx, job.id, "withdrawn");
  return startRound(ctx, job, { driverIds: [] });
};

const giveUpForNow = (ctx, job) => reviseForDispatch(ctx, job, { foundNobody: 1 });

/** What the company's queue calls for, most pressing first, as `[job, move]`. */
async function* movesFor(ctx, estimator) {
  const [jobs, free] = [await waitingJobs(ctx), await freeDrivers(ctx)];
  const drivers = new Map(free.map((driver) => [driver.driverId, driver]));
  const stale = jobs.filter(
    (job) => job.offeredTo && !isWorthWaitingFor(job, drivers.get(job.offeredTo), ctx.now),
  );
  // Those jobs keep their places, so no later one is offered until they wait again.
  if (stale.length > 0) return yield* stale.map((job) => [job, withdraw]);

  let idle = free.filter(({ decidingOn }) => !decidingOn);
  let positions;
  const wasAsked = idle.length > 0 && (await whoWasAsked(ctx));
  for (const job of jobs.filter(({ offeredTo }) => !offeredTo)) {
    const suitable = idle.filter((driver) => fits(job, driver) && !wasAsked(job, driver));
    if (suitable.length > 0) {
      positions ??= await companyPositions(ctx.tx, ctx.companyId);
      const trucks = suitable.map(({ driverId, type }) => ({
        driverId,
        truck: { type },
        position: positions.get(driverId),
      }));
      const { driverId, truck } = await soonestOf(ctx, estimator, job, trucks);
      idle = idle.filter((driver) => driver.driverId !== driverId);
      yield [job, offerTo(driverId, truck.type)];
    } else if (!job.foundNobody) yield [job, giveUpForNow];
  }
}

const advanceQueue = async ({ inCompanyTx, readCtx, estimator }, company) => {
  const make = ([seen, move]) =>
    inCompanyTx(company, async (ctx) => {
      const job = await findJob(ctx, seen.id);
      return job.revision === seen.revision && move(ctx, job);
    });
  const moves = movesFor(readCtx(company), estimator);
  let next = await moves.next();
  if (next.done) return false;
  for (let count = 0, isMade = true; isMade && !next.done; await nextTurn()) {
    count += 1;
    // The next job's trucks are ranked while this move commits.
    const following = count < MOVES_A_TURN ? moves.next() : moves.return();
    [isMade, next] = await Promise.all([make(next.value), following]);
  }
  return true;
};

/** Offers waiting jobs to free drivers. Resolves to whether there may be more to do. */
export const makeAutoOffers = async (services) => {
  // Asked for distinct companies, SQLite would walk every job that there has ever been.
  const queued = await queuedJobs(services.readCtx({})).select("companyId").execute();
  const companyIds = [...new Set(queued.map(({ companyId }) => companyId))];
  const turns = await Promise.allSettled(
    companyIds.map((companyId) => advanceQueue(services, { companyId })),
  );
  const failed = turns.find(({ status }) => status === "rejected");
  if (failed) throw failed.reason;
  return turns.some(({ value }) => value);
};
