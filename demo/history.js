import { distanceM } from "@tow/rules";
import { HOUR_MS } from "../server/http/times.js";

const DRIVES = 80;
const SHORTEST_DRIVE_M = 1500;
const TRUCK_TYPES = ["flatbed", "wheel_lift"];

/** Between 0 and 1, scattered, and always the same for a drive. */
const luckOf = (drive) => (drive * 0.618_034) % 1;

/**
 * Makes up a few days of finished drives between the town's places, so that estimates have a range
 * from the start. They are as slow as town traffic might be.
 */
export const ensureHistory = async ({ estimator, roads, now }, companyId, places) => {
  if ((await estimator.legsLearned(companyId)) > 0) return;
  const all = [places.yard, ...places.breakdowns, ...places.garages];
  const trips = all
    .flatMap((from) => all.map((to) => ({ from, to })))
    .filter(({ from, to }) => distanceM(from, to) > SHORTEST_DRIVE_M);

  for (let drive = 0; drive < DRIVES; drive += 1) {
    const { from, to } = trips[(drive * 11) % trips.length];
    const truck = { type: TRUCK_TYPES[drive % 2], isLoaded: drive % 3 === 0 };
    const route = await roads.route({ stops: [from, to], truckType: truck.type }).catch(() => null);
    // Where the routing engine has no build, there is nothing to learn.
    if (!route) return;
    const startedAt = now() - (DRIVES - drive) * HOUR_MS;
    const endedAt = startedAt + Math.round(1000 * route.seconds * (1 + 0.6 * luckOf(drive)));
    await estimator.learnFrom({ companyId, from, to, truck, startedAt, endedAt });
  }
};
