import { refusal } from "./refusal.js";

/** This computer's date and time at `time`, as a date-and-time field holds it. */
export const minuteOf = (time) => {
  const date = new Date(time);
  return new Date(date - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
};

export const dayOf = (time) => minuteOf(time).slice(0, 10);

/** The last day that a date field takes, which also keeps its year to four digits. */
export const LAST_DAY = "2999-12-31";

/** The instants from the start of one local day to the end of another. Either may be empty. */
export const spanOfDays = ({ from, to }) => ({
  from: from && new Date(`${from}T00:00`).toISOString(),
  to: to && new Date(`${to}T23:59:59.999`).toISOString(),
});

export const faultOfDays = ({ from, to }) =>
  from && to && from > to ? refusal("days_reversed", { field: "to" }) : null;

export const localTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
