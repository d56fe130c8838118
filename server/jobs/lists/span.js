import { TZDate } from "@date-fns/tz";
import { invalid } from "../../http/refusal.js";
import { string, text } from "../../http/schemas.js";

const DAY = /^\d{4}-\d\d-\d\d$/;
const dayOrTime = {
  anyOf: [
    { ...string, format: "date-time" },
    { ...string, pattern: DAY.source },
  ],
};

export const spanFields = {
  from: { ...dayOrTime, description: "Created at or after this time, or on or after this day" },
  to: { ...dayOrTime, description: "Created at or before this time, or on or before this day" },
  timeZone: {
    ...text(100),
    description: "Such as America/Mexico_City, for local days. UTC by default",
  },
};

const requireZone = (timeZone) => {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    const details = { field: "timeZone", reason: "not_allowed" };
    throw invalid("timeZone must be a name such as America/Mexico_City", details);
  }
};

const momentOf = (given, field, timeZone) => {
  const ms = Date.parse(given);
  if (!DAY.test(given)) return ms;
  // Date.parse would take the 31st of February for a day in March.
  if (!new Date(ms).toJSON()?.startsWith(given)) {
    throw invalid(`${field} is not a date`, { field, reason: "bad_format" });
  }
  const [year, month, day] = given.split("-").map(Number);
  const startOf = (date) => new TZDate(year, month - 1, date, timeZone).getTime();
  return field === "to" ? startOf(day + 1) - 1 : startOf(day);
};

/** A query's `from` and `to`, as the first and last millisecond. */
export const spanOf = (query) => {
  const timeZone = query.timeZone ? requireZone(query.timeZone) : "UTC";
  const from = query.from ? momentOf(query.from, "from", timeZone) : 0;
  const to = query.to ? momentOf(query.to, "to", timeZone) : Number.MAX_SAFE_INTEGER;
  if (query.from && from > to) {
    throw invalid("from must not be after to", { field: "from", reason: "out_of_range" });
  }
  return { from, to };
};
