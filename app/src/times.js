import { formatCountdown } from "@tow/rules";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

export const clockTime = (time) => format(time, "HH:mm");
export const dayAndTime = (time) => format(time, "d MMM, HH:mm");
export const recentTime = (time, now) =>
  isSameDay(time, now) ? clockTime(time) : dayAndTime(time);

/** An offer's countdown on the server's clock: `text` reads like "1:25", `share` drains from 1 to 0. */
export const countdownOf = (job, now) => {
  const expiresAt = Date.parse(job.offerExpiresAt);
  const leftMs = Math.max(0, expiresAt - now);
  return {
    text: formatCountdown(leftMs),
    share: Math.min(1, leftMs / Math.max(1, expiresAt - Date.parse(job.updatedAt))),
    isOver: leftMs === 0,
  };
};
