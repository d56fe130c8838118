import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { connectSocket } from "../api/socket.js";
import { createDriverApp } from "../driverApp.js";
import { alerts } from "./alerts";
import { battery } from "./battery.js";
import { display } from "./display.js";
import { files } from "./files";
import { serverUrl } from "./host";
import { locale } from "./locale.js";
import { location } from "./location";
import { ringer } from "./ringer.js";
import { tokenStore } from "./tokenStore";

/** The app on this device. The screens and the location task share it, and so share one outbox. */
export const driverApp = createDriverApp({
  serverUrl,
  openSocket: (token) => connectSocket(serverUrl, token),
  storage: AsyncStorage,
  tokenStore,
  files,
  location,
  alerts,
  ringer,
  display,
  battery,
  locale,
  now: () => Date.now(),
  uptime: () => performance.now(),
  newId: randomUUID,
  random: Math.random,
  // The message alone: an error object could carry a request, and so a token.
  report: (error) => console.warn(String(error)),
});
