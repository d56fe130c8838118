import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { WORDS } from "../../words.js";
import { readAccess, requestAccess, toFix } from "./locationAccess.js";

// Phones remember this name across updates, so it must never change.
const TASK = "tow-location";

// Frequent fixes, because no phone can be asked for "every 15 s or 50 m": the rules pick from them.
const UPDATES = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 0,
  deferredUpdatesInterval: 10_000,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: WORDS.location.serviceTitle,
    notificationBody: WORDS.location.serviceBody,
  },
};

export const location = {
  readAccess,
  requestAccess,
  /** Fixes arrive through the task, in front as well as behind. */
  start: () => Location.startLocationUpdatesAsync(TASK, UPDATES),
  stop: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },
};

// Android reports an accuracy that it does not know as 0.
const toTaskFix = (reading) => ({ ...toFix(reading), accuracyM: reading.coords.accuracy || null });

/** Must run as the bundle loads: a task that is called while undefined is unregistered for good. */
export const defineLocationTask = (run) =>
  TaskManager.defineTask(TASK, ({ data }) => run((data?.locations ?? []).map(toTaskFix)));
