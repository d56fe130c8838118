// The phone behind the stand-ins in modules/, which copy the habits of the real native modules.
// Its state is kept outside the module registry, as a phone's outlives the app's runtime.
import { AppState, Platform } from "react-native";

export const isIos = Platform.OS === "ios";

export const device = (global.device ??= {
  storage: new Map(),
  keychain: new Map(),
  files: new Map(),
  channels: new Map(),
  notifications: new Map(),
  scheduled: new Map(),
  tasks: new Map(),
  players: [],
  playsInSilentMode: !isIos,
  isSpeakerphoneOn: false,
  awakeTags: new Set(),
  networkListeners: new Set(),
  asked: [],
  permission: { foreground: false, background: false, isPrecise: true, notifications: null },
  allowsNotifications: true,
  isLocationOn: true,
  isBatteryOptimized: false,
  languageTags: ["en-US"],
  uses24hourClock: true,
  network: { type: "CELLULAR", isConnected: true, isInternetReachable: true },
  updates: null,
  hasService: false,
  /** Its notification was swiped away, or its channel switched off. The service goes on. */
  isServiceHidden: false,
  isLocked: false,
});

export const isInFront = () => AppState.currentState === "active";

export const runLocationTask = (...places) => {
  const [[taskName, run]] = device.tasks;
  const unknown = isIos ? -1 : 0;
  const locations = places.map(({ lat, lng, timestamp = Date.now() + 0.5, accuracy = 9 }) => ({
    coords: { latitude: lat, longitude: lng, accuracy, speed: unknown, heading: unknown },
    timestamp,
  }));
  return run({ data: { locations }, error: null, executionInfo: { taskName } });
};

/** With no change it is what Android sends whenever the signal's strength changes. */
export const emitNetworkState = (change) => {
  Object.assign(device.network, change);
  device.networkListeners.forEach((listener) => listener({ ...device.network }));
};

/** The task stays registered. Android's service, and every notification, do not come back. */
export const reboot = () => {
  device.hasService = false;
  device.notifications.clear();
};
