import { invalid } from "../../http/refusal.js";
import { string } from "../../http/schemas.js";
import { DAY_MS } from "../../http/times.js";

const DAY = /^\d{4}-\d\d-\d\d$/;
const dayOrTime = {
  anyOf: [
    { ...string, format: "date-time" },
    { ...string, pattern: DAY.source },
  ],
};

export const spanFields = {
  from: { ...dayOrTime, description: "Created at or after this time, or this day in UTC" },
  to: { ...dayOrTime, description: "Created at or before this time, or this day in UTC" },
};

const momentOf = (text, field) => {
  const ms = Date.parse(text);
  if (!DAY.test(text)) return ms;
  // Date.parse would take the 31st of February for a day in March.
  if (!new Date(ms).toJSON()?.startsWith(text)) {
    throw invalid(`${field} is not a date`, { field, reason: "bad_format" });
  }
  return field === "to" ? ms + DAY_MS - 1 : ms;
};

/** A query's `from` and `to`, as the first and last millisecond. */
export const spanOf = (query) => {
  const from = query.from ? momentOf(query.from, "from") : 0;
  const to = query.to ? momentOf(query.to, "to") : Number.MAX_SAFE_INTEGER;
  if (query.from && from > to) {
    throw invalid("from must not be after to", { field: "from", reason: "out_of_range" });
  }
  return { from, to };
};
