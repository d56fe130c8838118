import { stepsOf } from "./status.js";

export const STOP_FIELDS = {
  pickup: { lat: "pickupLat", lng: "pickupLng", address: "pickupAddress" },
  dropoff: { lat: "dropLat", lng: "dropLng", address: "dropAddress" },
};

export const stopsOf = (job) =>
  stepsOf(job)
    .flatMap(({ arrivesAt }) => arrivesAt ?? [])
    .map((kind) => {
      const { address, lat, lng } = STOP_FIELDS[kind];
      return { kind, address: job[address], lat: job[lat], lng: job[lng] };
    });

/** The stop at which this step is taken, or null for a step that may be taken anywhere. */
export const stopOfStep = (job, toStatus) => {
  const step = stepsOf(job).find(({ status }) => status === toStatus);
  return stopsOf(job).find(({ kind }) => kind === step?.arrivesAt) ?? null;
};
