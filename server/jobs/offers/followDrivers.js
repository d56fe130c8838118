import { reviewOffersTo } from "../attention/review.js";
import { noteDutyOnJob } from "../attention/tracking.js";
import { tellOpenOffers } from "../lists/driverLists.js";
import { wakeSweep } from "./offering.js";

/** The hooks by which jobs and offers follow the fleet. Each is part of the fleet's transaction. */
export const followDrivers = {
  dutyChanged: (ctx, driver) =>
    driver.activeJobId ? noteDutyOnJob(ctx, driver) : tellOpenOffers(ctx, driver.id),

  driverChanged: async (ctx, driverId) => {
    await reviewOffersTo(ctx, driverId);
    wakeSweep(ctx);
  },
};
