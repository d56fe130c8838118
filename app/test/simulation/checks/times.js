import { LONGEST_DELAY_MS } from "../weather.js";

const TIME_ERROR_MS = 300;

/** A time that was put right after the clock changed is good to half of the slowest round trip. */
export const isTimeOf = (time, { at, handset }) =>
  Math.abs(Date.parse(time) - at) <= (handset?.hadClockChanged ? LONGEST_DELAY_MS : TIME_ERROR_MS);
