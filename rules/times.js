import { SHARED_WORDS } from "./words/index.js";

const deviceUses12Hours = () =>
  ["h11", "h12"].includes(
    new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hourCycle,
  );

const dayOf = (time) => new Date(time).toDateString();

/** Writes local times in `language`, on the device's 12 or 24 hours unless `hour12` says which. */
export const createTimeFormat = ({ language, hour12 }) => {
  const hours =
    (hour12 ?? deviceUses12Hours())
      ? { hour: "numeric", hourCycle: "h12" }
      : { hour: "2-digit", hourCycle: "h23" };
  const writer = (parts) => {
    const options = { ...parts, ...hours, minute: "2-digit" };
    const format = new Intl.DateTimeFormat(SHARED_WORDS[language].locale, options);
    return (time) => format.format(new Date(time));
  };
  const clock = writer({});
  const dayAndTime = writer({ day: "numeric", month: "short" });
  return {
    clock,
    dayAndTime,
    /** With its date, unless that is today's. */
    recent: (time, now) => (dayOf(time) === dayOf(now) ? clock : dayAndTime)(time),
  };
};
