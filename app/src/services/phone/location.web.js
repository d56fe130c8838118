import * as Location from "expo-location";
import { serialQueue } from "../concurrency.js";
import { readAccess, requestAccess, toFix } from "./locationAccess.js";

const FRESH = { enableHighAccuracy: true, maximumAge: 0 };
const RENEW_EVERY_MS = 4000;

const enqueue = serialQueue();
let watch = null;
let renewal = null;

const endWatch = () => {
  clearTimeout(renewal);
  watch?.remove();
  watch = null;
};

const start = (onFixes) =>
  enqueue(async () => {
    endWatch();
    // A browser vouches that the fix is current, but may date it from when the position last changed.
    const deliver = (reading) => onFixes([{ ...toFix(reading), timestamp: Date.now() }]);
    watch = await Location.watchPositionAsync(FRESH, deliver);
    // A watch is silent while the truck is parked, but a new one always reports once.
    renewal = setTimeout(start, RENEW_EVERY_MS, onFixes);
  });

/** Browsers have no background task: the page watches while it is open. */
export const location = {
  readAccess,
  requestAccess,
  start,
  stop: () => enqueue(endWatch),
};

export const defineLocationTask = () => {};
