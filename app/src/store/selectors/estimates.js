import { isSameStop, nextStop } from "@tow/rules";

const NONE = [];

/** The estimate for the job's next stop, and never one made for another. */
export const selectEstimate = (state, job) => {
  const estimate = state.persisted.estimates[job.id];
  return estimate && isSameStop(estimate.stop, nextStop(job)) ? estimate : null;
};

export const stopsKeyOf = (job) =>
  [job.id, job.pickupLat, job.pickupLng, job.dropLat, job.dropLng].join();

export const selectRoute = ({ persisted: { route } }, job) =>
  route?.stopsKey === stopsKeyOf(job) ? route.points : NONE;
