import { getCalendars, getLocales } from "expo-localization";

// Browsers do not tell the system's choice, only their language's habit.
const isHour12In = (tag) =>
  new Intl.DateTimeFormat(tag, { hour: "numeric" }).resolvedOptions().hour12;

/** The device's languages, most wanted first, and whether its clock has 12 hours. */
export const locale = () => {
  const tags = getLocales().map(({ languageTag }) => languageTag);
  const [{ uses24hourClock }] = getCalendars();
  return { tags, hour12: uses24hourClock === null ? isHour12In(tags[0]) : !uses24hourClock };
};
