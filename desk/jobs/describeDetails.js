import { stopsOf } from "@tow/rules";
import { formatCoordinates } from "./forms/coordinates.js";

// The address that a hand-over proposes has its coordinates already.
const describeStop = (stop) => {
  const place = `(${formatCoordinates(stop)})`;
  return stop.address.endsWith(place) ? stop.address : `${stop.address} ${place}`;
};

/** Those of a job's details that `values` holds, as `[name, text]`. A stop is one detail. */
export const describeDetails = (values, words) => [
  ...stopsOf(values)
    .filter(({ address }) => address !== undefined)
    .map((stop) => [words.stop[stop.kind], describeStop(stop)]),
  ...Object.entries(words.fields)
    .filter(([field]) => field in values)
    .map(([field, name]) => [name, values[field] || words.job.empty]),
];
