import { Platform } from "react-native";
import { device, isInFront, isIos } from "../device.js";

const permission = (kind) => {
  const granted = device.permission[kind];
  const [precise, rough] = isIos ? ["full", "reduced"] : ["fine", "coarse"];
  const accuracy = device.permission.isPrecise ? precise : rough;
  const detail = kind === "foreground" && { [Platform.OS]: { accuracy } };
  return { granted, status: granted ? "granted" : "undetermined", ...detail };
};

const grant = (kind) => async () => {
  device.asked.push(kind);
  device.permission[kind] = true;
  return permission(kind);
};

export const location = {
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  getForegroundPermissionsAsync: async () => permission("foreground"),
  getBackgroundPermissionsAsync: async () => permission("background"),
  requestForegroundPermissionsAsync: grant("foreground"),
  requestBackgroundPermissionsAsync: grant("background"),
  hasServicesEnabledAsync: async () => device.isLocationOn,
  hasStartedLocationUpdatesAsync: async () => device.updates !== null,
  startLocationUpdatesAsync: async (taskName, options) => {
    if (!device.permission.foreground) throw new Error("Not authorized to use location services");
    // With the switch off Android resolves, and asks for nothing.
    if (isIos && !device.isLocationOn) throw new Error("Location services are disabled");
    const hasService = !isIos && Boolean(options.foregroundService);
    if (hasService && !isInFront()) throw new Error("Cannot start a service in the background");
    Object.assign(device, { updates: { taskName, ...options }, hasService });
  },
  stopLocationUpdatesAsync: async () => {
    if (!device.updates) throw new Error("The task is not registered");
    Object.assign(device, { updates: null, hasService: false });
  },
};

export const taskManager = { defineTask: (name, run) => device.tasks.set(name, run) };
