/** A tracked truck reports every 15 s, so this long without a position means something is wrong. */
export const SILENT_AFTER_MS = 3 * 60_000;

const UNITS = [
  ["d", 86_400],
  ["h", 3600],
  ["min", 60],
  ["s", 1],
];

/** Reads like "40 s", "12 min" or "3 h". */
export const formatSpan = (seconds) => {
  const [unit, size] = UNITS.find(([, length]) => seconds >= length) ?? UNITS.at(-1);
  return `${Math.floor(seconds / size)} ${unit}`;
};

export const msSince = (time, now) => now - Date.parse(time);

export const formatAge = (time, now) => {
  const seconds = msSince(time, now) / 1000;
  return seconds < 10 ? "just now" : `${formatSpan(seconds)} ago`;
};

const TIME = new Intl.DateTimeFormat(undefined, { hour: "2-digit", minute: "2-digit" });
const DAY = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });

/** The local time of day, with the date unless it is today's. */
export const formatTime = (time, now) => {
  const date = new Date(time);
  const isToday = date.toDateString() === new Date(now).toDateString();
  return isToday ? TIME.format(date) : `${DAY.format(date)} ${TIME.format(date)}`;
};
