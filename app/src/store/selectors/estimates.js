import { createSelector } from "@reduxjs/toolkit";
import { distanceM, isSameStop, nextStop, stopsOf } from "@tow/rules";

const NONE = [];

/** The estimate for the job's next stop, and never one made for another. */
export const selectEstimate = (state, job) => {
  const estimate = state.persisted.estimates[job.id];
  return estimate && isSameStop(estimate.stop, nextStop(job)) ? estimate : null;
};

export const stopsKeyOf = (job) =>
  [job.id, ...stopsOf(job).flatMap(({ lat, lng }) => [lat, lng])].join();

export const selectRoute = ({ persisted: { route } }, job) =>
  route?.stopsKey === stopsKeyOf(job) ? route.points : NONE;

/** The tow's length: by road once that is known, and until then in a straight line. Null with no tow. */
export const selectTow = createSelector(
  [(state, job) => state.live.tows[stopsKeyOf(job)], (_state, job) => job],
  (roadM, job) => {
    const [from, to] = stopsOf(job);
    if (!to) return null;
    return {
      distanceM: roadM ?? Math.round(distanceM(from, to)),
      approximate: !Number.isFinite(roadM),
    };
  },
);
