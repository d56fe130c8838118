import { DETAILS, formatCoordinates, STOP_FIELDS } from "@tow/rules";

/** The rows of the table of details that are not part of a stop, by field. */
export const PLAIN_DETAILS = Object.fromEntries(
  DETAILS.filter(({ stop }) => !stop).map((row) => [row.field, row]),
);

/** A plain detail of `values`, as `[name, text]`. */
export const factOf = (values, field, words) => {
  const [{ type }, value] = [PLAIN_DETAILS[field], values[field]];
  const write = { time: words.dayAndTime, choice: (code) => words[field][code] }[type] ?? String;
  return [words.fields[field], value && write(value)];
};

// An address may be its coordinates, or end with them as the one that a hand-over proposes does.
const describeStop = (values, { address, lat, lng }) => {
  const place = formatCoordinates({ lat: values[lat], lng: values[lng] });
  return values[address].includes(place) ? values[address] : `${values[address]} (${place})`;
};

/** Those of a job's details that `values` holds, as `[name, text]`. A stop is one detail. */
export const describeDetails = (values, words) =>
  [
    ...Object.entries(STOP_FIELDS)
      .filter(([, stop]) => stop.address in values)
      .map(([kind, stop]) => [
        words.stop[kind],
        values[stop.address] && describeStop(values, stop),
      ]),
    ...Object.keys(PLAIN_DETAILS)
      .filter((field) => field in values)
      .map((field) => factOf(values, field, words)),
  ].map(([name, text]) => [name, text || words.job.empty]);

/** The `changes` of an edit or a correction, each like "Vehicle: Grey Versa → Red Golf". */
export const describeChanges = (changes, words) => {
  const [before, after] = ["old", "new"].map((side) => {
    const values = Object.entries(changes).map(([field, change]) => [field, change[side]]);
    return describeDetails(Object.fromEntries(values), words);
  });
  return after.map(([name, text], index) => `${name}: ${before[index][1]} → ${text}`);
};

/** What people call the details that have these fields, like "Drop-off, Notes". */
export const nameDetails = (fields, words) => {
  const rows = DETAILS.filter(({ field }) => fields.includes(field));
  const names = rows.map(({ field, stop }) => words.stop[stop] ?? words.fields[field]);
  return [...new Set(names)].join(", ");
};
