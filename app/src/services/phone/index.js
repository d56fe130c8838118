import AsyncStorage from "@react-native-async-storage/async-storage";
import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { connectSocket } from "../api/socket.js";
import { createDriverApp } from "../driverApp.js";
import { alerts } from "./alerts";
import { files } from "./files";
import { serverUrl } from "./host";
import { locale } from "./locale.js";
import { location } from "./location";
import { ringer } from "./ringer.js";
import { tokenStore } from "./tokenStore";

export const appVersion = Constants.expoConfig.version;

// A browser may refuse, as it does on a low battery, and then has nothing to let go of.
const keepAwake = (isWanted) =>
  (isWanted ? activateKeepAwakeAsync : deactivateKeepAwake)("job").catch(() => {});

/** The app on this device. The screens and the location task share it, and so share one outbox. */
export const driverApp = createDriverApp({
  serverUrl,
  appVersion,
  openSocket: (token) => connectSocket(serverUrl, token),
  storage: AsyncStorage,
  tokenStore,
  files,
  location,
  alerts,
  ringer,
  display: { keepAwake },
  // Only Android restricts an app's battery, which can cut its network while the phone is locked.
  battery: { isRestricted: isBatteryOptimizationEnabledAsync },
  locale,
  now: () => Date.now(),
  uptime: () => performance.now(),
  newId: randomUUID,
  random: Math.random,
  // The message alone: an error object could carry a request, and so a token.
  report: (error) => console.warn(String(error)),
});
