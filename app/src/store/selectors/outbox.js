import { createSelector } from "@reduxjs/toolkit";
import { itemsOf } from "../persisted/outbox.js";

const selectLane = (lane) =>
  createSelector(
    [({ persisted }) => persisted.outbox[lane], ({ persisted }) => persisted.lost[lane]],
    (chunks, lost) => (lost ? [...lost, ...itemsOf(lane, chunks)] : itemsOf(lane, chunks)),
  );

export const selectSteps = selectLane("steps");
export const selectWaitingComments = selectLane("comments");
export const selectPoints = selectLane("points");

export const selectUnsent = createSelector(
  [selectSteps, selectWaitingComments, selectPoints],
  (steps, comments, points) => ({
    steps: steps.length,
    comments: comments.length,
    points: points.length,
    total: steps.length + comments.length + points.length,
  }),
);

export const selectWaitingCommentIds = createSelector([selectWaitingComments], (comments) =>
  comments.map(({ id }) => id),
);

const STUCK_AFTER_MS = 5000;

/** How many steps and comments wait, once the oldest has taken longer than a send should. */
export const selectStuckCount = (state, now) => {
  const [steps, comments] = [selectSteps(state), selectWaitingComments(state)];
  const isStuck = (time) => Math.abs(now - Date.parse(time)) > STUCK_AFTER_MS;
  return [steps[0]?.at, comments[0]?.sentAt].some(isStuck) ? steps.length + comments.length : 0;
};
