import { DETAILS, STOP_FIELDS, isRealPlace, stopsOf } from "@tow/rules";
import { conflict, invalid } from "../../http/refusal.js";
import { searchTextOf } from "../lists/searchText.js";
import { addToLog } from "../log.js";
import { dispatchView } from "../views/dispatchJob.js";

const WHOLE_STOPS = Object.values(STOP_FIELDS).map(Object.values);

/** Details as they are stored: "" and null both mean that there is none. */
export const tidyDetails = (given) => {
  const empty = DETAILS.filter(({ field }) => given[field] === "" || given[field] === null);
  return { ...given, ...Object.fromEntries(empty.map((row) => [row.field, row.whenEmpty])) };
};

/** The fields in which the job differs from `details`. A stop is one value, so it is named whole. */
export const differingFields = (job, details) => {
  const differs = (field) => details[field] !== undefined && details[field] !== job[field];
  const fields = Object.keys(details).filter(differs);
  const wholeOf = (field) => WHOLE_STOPS.find((stop) => stop.includes(field));
  return [...new Set(fields.flatMap((field) => wholeOf(field) ?? field))];
};

/** Refuses a dispatcher who has `seen` values that the job no longer has. */
export const requireUnchanged = async (ctx, job, seen) => {
  const fields = differingFields(job, seen);
  if (fields.length === 0) return;
  const current = { job: await dispatchView(ctx, job), fields };
  throw conflict("job_changed", `Someone else has changed ${fields.join(", ")}`, current);
};

/** Refuses 0,0 for a stop that `details` place: it is what a program sends when it has no place. */
export const requireRealStops = (details, job) => {
  for (const stop of stopsOf({ ...job, ...details })) {
    const { lat, lng } = STOP_FIELDS[stop.kind];
    if ((lat in details || lng in details) && !isRealPlace(stop)) {
      throw invalid(`${lat} and ${lng} must not both be 0`, { field: lat, reason: "out_of_range" });
    }
  }
};

/** Logs an edit, and resolves to the columns that it changes, for the job's next revision. */
export const applyDetails = async (ctx, job, details) => {
  const fields = differingFields(job, details);
  if (fields.length === 0) return {};
  requireRealStops(details, job);
  const edited = { ...job, ...details };
  const changes = fields.map((field) => [field, { old: job[field], new: edited[field] }]);
  await addToLog(ctx, job, "edited", { changes: Object.fromEntries(changes) });
  return { ...details, searchText: searchTextOf(edited) };
};
