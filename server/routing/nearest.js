import { distanceM, isSilent, straightLineSeconds } from "@tow/rules";
import { companyPositions } from "../fleet/positions.js";
import { driversAtWork, isAvailable } from "../fleet/roster.js";
import { toIso } from "../http/times.js";
import { finishingJobs } from "./finishing.js";
import { unroutedAs } from "./refusals.js";

// Trucks routed beyond those asked for, since the nearest as the crow flies may be across a river.
const SPARE_TRUCKS = 3;
const MOST_SPARE_TRUCKS = 24;
// Few trucks close on a place faster than this share of the speed that they drive at.
const STRAIGHTEST = 0.9;

const candidates = async (ctx, { type: wantedType, busy }) => {
  const { tx, companyId } = ctx;
  const drivers = await driversAtWork(tx)
    .where("drivers.companyId", "=", companyId)
    .select(["trucks.unitNumber", "trucks.plate", "trucks.type"])
    .execute();
  const positions = await companyPositions(tx, companyId);
  const finishing = busy ? await finishingJobs(ctx) : new Map();
  return drivers
    .filter((driver) => isAvailable(driver) || (driver.dutySessionId && finishing.has(driver.id)))
    .filter(({ truckId, type }) => truckId && type === (wantedType ?? type))
    .map(({ id, truckId, unitNumber, plate, type }) => ({
      driverId: id,
      truck: { id: truckId, unitNumber, plate, type },
      position: positions.get(id),
      job: finishing.get(id),
    }));
};

const fallback = ({ from, to }) => ({
  etaSeconds: straightLineSeconds(from, to),
  lowSeconds: null,
  highSeconds: null,
  distanceM: Math.round(distanceM(from, to)),
  approximate: true,
});

/** What is known of a truck without routing it: how far it would have to go, and its least wait. */
const roughly = (candidate, to) => {
  const { position, job } = candidate;
  const from = job?.dropoff ?? position;
  const leastWait = job?.freeIn(job.secondsTo(position) ?? 0) ?? 0;
  const roughSeconds = leastWait + straightLineSeconds(from, to);
  return { ...candidate, from, leastWait, roughSeconds, lineM: distanceM(from, to) };
};

/** Whether a truck this far off could be first, on a straight road as fast as the best seen. */
const mayBeat = (timed, { lineM, leastWait }) => {
  const soonest = Math.min(...timed.map(({ etaSeconds }) => etaSeconds));
  const speeds = timed.map((it) => it.distanceM / Math.max(1, it.etaSeconds - it.freeInSeconds));
  return leastWait + lineM / (STRAIGHTEST * Math.max(...speeds)) < soonest;
};

/**
 * Those of `trucks`, each `{driverId, truck, position}`, that would reach `to` soonest. Each is timed
 * as its own type, and silent ones are left out.
 */
export const soonestTrucks = async ({ companyId, now }, estimator, trucks, { to, limit }) => {
  const estimate = (trip) =>
    estimator.estimate({ ...trip, companyId }).catch(unroutedAs(fallback(trip)));

  const secondsUntilFree = async ({ job, position, truck }) => {
    if (!job) return 0;
    const rest = {
      from: position,
      to: job.dropoff,
      truck: { ...truck, isLoaded: true },
      underWay: true,
    };
    return job.freeIn(job.secondsTo(position) ?? (await estimate(rest)).etaSeconds);
  };

  const time = async (candidate) => {
    const { driverId, truck, position, from } = candidate;
    const freeInSeconds = await secondsUntilFree(candidate);
    const drive = await estimate({ from, to, truck });
    const fromNow = (seconds) => (seconds === null ? null : freeInSeconds + seconds);
    return {
      ...drive,
      etaSeconds: fromNow(drive.etaSeconds),
      lowSeconds: fromNow(drive.lowSeconds),
      highSeconds: fromNow(drive.highSeconds),
      freeInSeconds,
      driverId,
      truck,
      lat: position.lat,
      lng: position.lng,
      positionAt: toIso(position.recordedAt),
    };
  };

  const untimed = trucks
    .filter(({ position }) => !isSilent(position, now))
    .map((candidate) => roughly(candidate, to))
    .sort((a, b) => a.roughSeconds - b.roughSeconds)
    .slice(0, limit + MOST_SPARE_TRUCKS);
  const timed = await Promise.all(untimed.splice(0, limit + SPARE_TRUCKS).map(time));
  while (untimed.length > 0 && mayBeat(timed, untimed[0])) {
    timed.push(...(await Promise.all(untimed.splice(0, SPARE_TRUCKS).map(time))));
  }
  return timed.sort((a, b) => a.etaSeconds - b.etaSeconds).slice(0, limit);
};

/** The company's free trucks, and if `busy` those about to finish, soonest at `to` first. */
export const nearestTrucks = async (ctx, estimator, wanted) =>
  soonestTrucks(ctx, estimator, await candidates(ctx, wanted), wanted);
