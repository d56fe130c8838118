/** The statuses a driver moves through, in order. */
export const STEPS = [
  "accepted",
  "en_route",
  "on_scene",
  "loaded",
  "in_transit",
  "delivered",
  "completed",
];

export const STATUSES = ["offered", ...STEPS, "cancelled"];
export const ACTIVE_STATUSES = STEPS.slice(0, -1);
export const ENDED_STATUSES = ["completed", "cancelled"];

export const isActive = (status) => ACTIVE_STATUSES.includes(status);
export const hasEnded = (status) => ENDED_STATUSES.includes(status);

/** The one step a driver may take from here, or null. */
export const nextStatus = (status) => (isActive(status) ? STEPS[STEPS.indexOf(status) + 1] : null);

/** Whether a job in `status` has taken `step`. A cancelled job counts as having taken none. */
export const hasReached = (status, step) => STEPS.indexOf(status) >= STEPS.indexOf(step);
