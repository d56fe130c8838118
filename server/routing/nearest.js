import { distanceM, isSilent, straightLineSeconds } from "@tow/rules";
import { companyPositions } from "../fleet/positions.js";
import { driversAtWork, isAvailable } from "../fleet/roster.js";
import { toIso } from "../http/times.js";
import { unroutedAs } from "./refusals.js";

// Trucks routed beyond those asked for, since the nearest as the crow flies may be across a river.
const SPARE_TRUCKS = 3;
const MOST_SPARE_TRUCKS = 24;
// Few trucks close on a place faster than this share of the speed that they drive at.
const STRAIGHTEST = 0.9;

const freeTrucks = async ({ tx, companyId }, type) => {
  const drivers = await driversAtWork(tx)
    .where("drivers.companyId", "=", companyId)
    .select(["trucks.unitNumber", "trucks.plate", "trucks.type"])
    .execute();
  const positions = await companyPositions(tx, companyId);
  return drivers
    .filter((driver) => isAvailable(driver) && driver.truckId && (!type || driver.type === type))
    .map(({ id, truckId, unitNumber, plate, type: truckType }) => ({
      driverId: id,
      truck: { id: truckId, unitNumber, plate, type: truckType },
      position: positions.get(id),
    }));
};

const fallback = (from, to) => ({
  etaSeconds: straightLineSeconds(from, to),
  lowSeconds: null,
  highSeconds: null,
  distanceM: Math.round(distanceM(from, to)),
  approximate: true,
});

/** Whether a truck this far off could be first, on a straight road as fast as the best seen. */
const mayBeat = (timed, lineM) => {
  const soonest = Math.min(...timed.map(({ etaSeconds }) => etaSeconds));
  const fastest = Math.max(...timed.map((it) => it.distanceM / Math.max(1, it.etaSeconds)));
  return lineM / (STRAIGHTEST * fastest) < soonest;
};

/** Those of `trucks` that would reach `to` soonest, each timed as its own type. Silent ones are left out. */
export const soonestTrucks = async (ctx, estimator, trucks, { to, limit }) => {
  const time = async ({ driverId, truck, position }) => {
    const trip = { companyId: ctx.companyId, from: position, to, truck };
    const route = await estimator.estimate(trip).catch(unroutedAs(null));
    return {
      ...(route ? { ...route, approximate: false } : fallback(position, to)),
      driverId,
      truck,
      lat: position.lat,
      lng: position.lng,
      positionAt: toIso(position.recordedAt),
    };
  };
  const untimed = trucks
    .filter(({ position }) => !isSilent(position, ctx.now))
    .map((free) => ({ ...free, lineM: distanceM(free.position, to) }))
    .sort((a, b) => a.lineM - b.lineM)
    .slice(0, limit + MOST_SPARE_TRUCKS);
  const timed = await Promise.all(untimed.splice(0, limit + SPARE_TRUCKS).map(time));
  while (untimed.length > 0 && mayBeat(timed, untimed[0].lineM)) {
    timed.push(...(await Promise.all(untimed.splice(0, SPARE_TRUCKS).map(time))));
  }
  return timed.sort((a, b) => a.etaSeconds - b.etaSeconds).slice(0, limit);
};

export const nearestTrucks = async (ctx, estimator, { type, ...wanted }) =>
  soonestTrucks(ctx, estimator, await freeTrucks(ctx, type), wanted);
