import { refusal } from "../../refusal.js";

/** This computer's date at `time`, as a date field holds it. */
export const dayOf = (time) => {
  const date = new Date(time);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, "0")).join("-");
};

/** The last day that a date field takes, which also keeps its year to four digits. */
export const LAST_DAY = "2999-12-31";

/** The instants from the start of one local day to the end of another. Either may be empty. */
export const spanOfDays = ({ from, to }) => ({
  from: from && new Date(`${from}T00:00`).toISOString(),
  to: to && new Date(`${to}T23:59:59.999`).toISOString(),
});

export const faultOfDays = ({ from, to }) =>
  from && to && from > to ? refusal("days_reversed", { field: "to" }) : null;
