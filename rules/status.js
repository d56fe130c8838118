const step = (status, stops) => ({ status, headsFor: null, arrivesAt: null, ...stops });

const TO_THE_CAR = [
  step("accepted", { headsFor: "pickup" }),
  step("en_route", { headsFor: "pickup" }),
  step("on_scene", { arrivesAt: "pickup" }),
];
const WITH_THE_CAR = [
  step("loaded", { headsFor: "dropoff" }),
  step("in_transit", { headsFor: "dropoff" }),
  step("delivered", { arrivesAt: "dropoff" }),
];
const STEPS_BY_SERVICE = {
  tow: [...TO_THE_CAR, ...WITH_THE_CAR, step("completed")],
  roadside: [...TO_THE_CAR, step("completed")],
};

export const SERVICES = Object.keys(STEPS_BY_SERVICE);
export const serviceOf = (job) => (job.dropAddress === null ? "roadside" : "tow");

/** The steps that a driver takes on this job, in order. */
export const stepsOf = (job) => STEPS_BY_SERVICE[serviceOf(job)];

/** Every step that a job can have, in order. */
export const STEPS = STEPS_BY_SERVICE.tow.map(({ status }) => status);

export const STATUSES = ["offered", ...STEPS, "cancelled"];
export const ACTIVE_STATUSES = STEPS.slice(0, -1);
export const ENDED_STATUSES = ["completed", "cancelled"];

export const isActive = (status) => ACTIVE_STATUSES.includes(status);
export const hasEnded = (status) => ENDED_STATUSES.includes(status);

/** The one step a driver may take from here, or null. */
export const nextStep = (job) =>
  stepsOf(job).find((_step, index, steps) => steps[index - 1]?.status === job.status)?.status ??
  null;

/** Whether a job in `status` has taken `step`. A cancelled job counts as having taken none. */
export const hasReached = (status, step) => STEPS.indexOf(status) >= STEPS.indexOf(step);
