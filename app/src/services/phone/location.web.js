import * as Location from "expo-location";
import { readAccess, requestAccess, toFix } from "./locationAccess.js";

const FRESH = { accuracy: Location.Accuracy.High, enableHighAccuracy: true, maximumAge: 0 };
const ASK_EVERY_MS = 5000;

let watch = null;
let asking = null;

const stop = async () => {
  clearInterval(asking);
  watch?.remove();
  watch = null;
};

/** Browsers have no background task: the page watches while it is open. */
export const location = {
  readAccess,
  requestAccess,
  stop,
  start: async (onFixes) => {
    await stop();
    // A browser vouches that the fix is current, but dates it from when the position last changed.
    const deliver = (reading) => onFixes([{ ...toFix(reading), timestamp: Date.now() }]);
    const ask = () =>
      Location.getCurrentPositionAsync({ ...FRESH, timeout: ASK_EVERY_MS }).then(deliver, () => {});
    watch = await Location.watchPositionAsync(FRESH, deliver);
    // A watch is silent while the truck is parked.
    asking = setInterval(ask, ASK_EVERY_MS);
    ask();
  },
};

export const defineLocationTask = () => {};
