import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { wordsFor } from "../../words/index.js";
import { BATCH_EVERY_MS, FIX_EVERY_MS } from "./fixRate.js";
import { readAccess, requestAccess, toFix } from "./locationAccess.js";
import { stopReminder } from "./stopReminder.js";

// Phones remember this name across updates, so it must never change.
const TASK = "tow-location";

const UPDATES = {
  accuracy: Location.Accuracy.High,
  timeInterval: FIX_EVERY_MS,
  distanceInterval: 0,
  deferredUpdatesInterval: BATCH_EVERY_MS,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
};

export const location = {
  readAccess,
  requestAccess,
  /** Fixes arrive through the task, in front as well as behind. */
  start: async (_onFixes, language) => {
    const { trackingTitle, trackingBody } = wordsFor(language).phone;
    const foregroundService = { notificationTitle: trackingTitle, notificationBody: trackingBody };
    await Location.startLocationUpdatesAsync(TASK, { ...UPDATES, foregroundService });
    await stopReminder.set(language);
  },
  stop: async () => {
    await stopReminder.cancel();
    const isRegistered = await Location.hasStartedLocationUpdatesAsync(TASK);
    if (isRegistered) await Location.stopLocationUpdatesAsync(TASK);
  },
};

// Android reports an accuracy that it does not know as 0.
const toTaskFix = (reading) => ({ ...toFix(reading), accuracyM: reading.coords.accuracy || null });

/** Must run as the bundle loads: a task that is called while undefined is unregistered for good. */
export const defineLocationTask = (run) =>
  TaskManager.defineTask(TASK, ({ data }) =>
    Promise.all([run((data?.locations ?? []).map(toTaskFix)), stopReminder.postpone()]),
  );
