import { dropoffOf, pickupOf } from "./estimates.js";

export const stopsOf = (job) => [
  { kind: "pickup", address: job.pickupAddress, ...pickupOf(job) },
  { kind: "dropoff", address: job.dropAddress, ...dropoffOf(job) },
];

const STOP_KINDS = { on_scene: "pickup", delivered: "dropoff" };

/** The stop at which this step is taken, or null for a step that may be taken anywhere. */
export const stopOfStep = (job, toStatus) =>
  stopsOf(job).find(({ kind }) => kind === STOP_KINDS[toStatus]) ?? null;
