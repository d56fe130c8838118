import { DETAILS, STOP_FIELDS } from "@tow/rules";
import { conflict, invalid } from "../../http/refusal.js";
import { loadSearchText } from "../lists/searchText.js";
import { addToLog } from "../log.js";
import { dispatchView } from "../views/dispatchJob.js";
import { presentDetail } from "../views/jobFields.js";
import { requireSoundDetails } from "./checks.js";

const WHOLE_STOPS = Object.values(STOP_FIELDS).map(Object.values);
const ROWS = new Map(DETAILS.map((row) => [row.field, row]));
const [EARLIEST, LATEST] = [Date.UTC(2000, 0), Date.UTC(3000, 0)];

const storedTime = (field, iso) => {
  const ms = Date.parse(iso);
  if (ms >= EARLIEST && ms < LATEST) return ms;
  throw invalid(`${field} has an impossible year`, { field, reason: "out_of_range" });
};

const storedValue = (field, value) => {
  const { type, whenEmpty = null } = ROWS.get(field) ?? {};
  if (value === "" || value === null) return whenEmpty;
  return type === "time" || field === "offeredAt" ? storedTime(field, value) : value;
};

/** Fields as the job would store them: "" and null both mean that there is none. */
export const asStored = (job, given) => {
  const fields = Object.keys(given).filter((field) => given[field] !== undefined);
  const stored = Object.fromEntries(
    fields.map((field) => [field, storedValue(field, given[field])]),
  );
  return stored.requestedAt === null ? { ...stored, requestedAt: job.createdAt } : stored;
};

/** The fields in which the job differs from `details`. A stop is one value, so it is named whole. */
export const differingFields = (job, details) => {
  const fields = Object.keys(details).filter((field) => details[field] !== job[field]);
  const wholeOf = (field) => WHOLE_STOPS.find((stop) => stop.includes(field));
  return [...new Set(fields.flatMap((field) => wholeOf(field) ?? field))];
};

/** Refuses a dispatcher who has `seen` values, as the API gave them, that the job no longer has. */
export const requireUnchanged = async (ctx, job, seen = {}) => {
  const fields = differingFields(job, asStored(job, seen));
  if (fields.length === 0) return;
  const current = { job: await dispatchView(ctx, job), fields };
  throw conflict("job_changed", `Someone else has changed ${fields.join(", ")}`, current);
};

/** Once a job has had a contact, its log may hold one, until that is erased. */
export const contactMark = (job) =>
  (job.contactName ?? job.contactPhone) ? { hasContactStored: 1 } : {};

/** Logs a change of details, and resolves to the columns that it sets in the job's next revision. */
export const logDetails = async (ctx, job, details, kind = "edited", entry = {}) => {
  const fields = differingFields(job, details);
  if (fields.length === 0) return {};
  const edited = { ...job, ...details };
  const changes = fields.map((field) => [
    field,
    { old: presentDetail(field, job[field]), new: presentDetail(field, edited[field]) },
  ]);
  await addToLog(ctx, job, kind, { ...entry, changes: Object.fromEntries(changes) });
  return { ...details, ...contactMark(edited), searchText: await loadSearchText(ctx, edited) };
};

/** As `logDetails`, for an edit that has yet to be checked. */
export const applyDetails = async (ctx, job, details) => {
  await requireSoundDetails(ctx, job, details);
  return logDetails(ctx, job, details);
};
