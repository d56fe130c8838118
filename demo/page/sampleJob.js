import { distanceM } from "../../rules/index.js";

const SHORTEST_LEG_M = 1500;

const BREAKDOWNS = [
  ["Grey Nissan Versa, KLM-204", "Will not start. The owner is waiting beside it."],
  ["Red Toyota Corolla, JRT-881", "Two flat tyres. The keys are at reception."],
  ["White Ford Transit, BXD-517", "Overheated. The van is empty."],
  ["Blue Honda Civic, PWA-936", "Front damage, and the steering is locked."],
];

/** The `turn`-th of the places that are worth a drive from here. */
const awayFrom = (here, places, turn) => {
  const far = places.filter((place) => distanceM(here, place) > SHORTEST_LEG_M);
  return far[turn % far.length] ?? places[0];
};

const stopFields = (prefix, { name, address, lat, lng }) => ({
  [`${prefix}Address`]: `${name}, ${address}`,
  [`${prefix}Lat`]: lat,
  [`${prefix}Lng`]: lng,
});

/** The body of `POST /dispatch/jobs`, less `offerTo`. Each `turn` gives another job. */
export const sampleJob = ({ places, position, turn }) => {
  const pickup = awayFrom(position, places.breakdowns, turn);
  const [vehicleDesc, notes] = BREAKDOWNS[turn % BREAKDOWNS.length];
  return {
    reference: `AT-${1001 + turn}`,
    ...stopFields("pickup", pickup),
    ...stopFields("drop", awayFrom(pickup, places.garages, turn)),
    vehicleDesc,
    notes,
  };
};
