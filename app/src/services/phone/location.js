import * as Location from "expo-location";
import { getPermissionsAsync, getPresentedNotificationsAsync } from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { wordsFor } from "../../words/index.js";
import { BATCH_EVERY_MS, FIX_EVERY_MS } from "./fixRate.js";
import { isIos } from "./host";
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

const isRegistered = () => Location.hasStartedLocationUpdatesAsync(TASK);

// Nothing tells whether Android's service is running, but its notification is up exactly while it
// is, and is the only one of ours that expo-notifications did not make.
const hasLostService = async () => {
  if (isIos || !(await getPermissionsAsync()).granted) return false;
  const shown = await getPresentedNotificationsAsync();
  return !shown.some(({ request }) => request.identifier.includes("foreign_notifications"));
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
    if (await isRegistered()) await Location.stopLocationUpdatesAsync(TASK);
  },
  /** After a restart or an update, Android brings the task back without its service. */
  isTracking: async () => (await isRegistered()) && !(await hasLostService()),
};

// Android reports an accuracy that it does not know as 0.
const toTaskFix = (reading) => ({ ...toFix(reading), accuracyM: reading.coords.accuracy || null });

/** Must run as the bundle loads: a task that is called while undefined is unregistered for good. */
export const defineLocationTask = (run) =>
  TaskManager.defineTask(TASK, ({ data }) =>
    Promise.all([run((data?.locations ?? []).map(toTaskFix)), stopReminder.postpone()]),
  );
