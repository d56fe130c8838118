import { distanceM } from "@tow/rules";
import { DEMO_WORDS } from "./words/index.js";

const SHORTEST_LEG_M = 1500;
const FIRST_NUMBER = 1001;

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

/** The turn after the samples among `jobs`, which another browser may have sent. */
export const turnAfter = (jobs) => {
  const numbers = jobs.map(({ reference }) => Number(/^AT-(\d{4})$/.exec(reference)?.[1] ?? 0));
  return Math.max(FIRST_NUMBER - 1, ...numbers) + 1 - FIRST_NUMBER;
};

/** The body of `POST /dispatch/jobs`, less whom to offer it to. Each `turn` gives another job. */
export const sampleJob = ({ places, position, turn, language }) => {
  const pickup = awayFrom(position, places.breakdowns, turn);
  const { breakdowns } = DEMO_WORDS[language];
  const [vehicleDesc, notes, service = "tow"] = breakdowns[turn % breakdowns.length];
  return {
    reference: `AT-${FIRST_NUMBER + turn}`,
    ...stopFields("pickup", pickup),
    ...(service === "tow" && stopFields("drop", awayFrom(pickup, places.garages, turn))),
    service,
    vehicleDesc,
    notes,
    contactName: "Alex Rivera",
    contactPhone: "555-0142",
    client: "Alderford Mutual",
  };
};
