import { createSelector } from "@reduxjs/toolkit";
import { distanceM, dropoffOf, isSameStop, nextStop, pickupOf } from "@tow/rules";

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

/** The tow's length: by road once that is known, and until then in a straight line. */
export const selectTow = createSelector(
  [(state, job) => state.live.tows[stopsKeyOf(job)], (_state, job) => job],
  (roadM, job) => ({
    distanceM: roadM ?? Math.round(distanceM(pickupOf(job), dropoffOf(job))),
    approximate: !Number.isFinite(roadM),
  }),
);
