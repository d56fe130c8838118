import * as Network from "expo-network";
import { AppState } from "react-native";
import { halted } from "../../store/runtime/session.js";
import { claimStorage, isSecure } from "./host";
import { driverApp } from "./index.js";

const TICK_MS = 500;

/** Reads what is stored; also the cure for storage that was unreadable or taken by another tab. */
export const openApp = async () => {
  await claimStorage(driverApp.yieldStorage);
  await driverApp.open();
};

/** Feeds the app the phone's events while screens are mounted. Returns what stops it. */
export const followPhone = () => {
  if (!isSecure) {
    driverApp.store.dispatch(halted("insecure"));
    return undefined;
  }
  const opened = openApp();
  const onAppState = (state) =>
    opened.then(() => {
      if (state === "background") driverApp.wentBehind();
      else if (state !== "inactive") driverApp.cameToFront();
    });

  opened.then(Network.getNetworkStateAsync).then(driverApp.networkChanged);
  onAppState(AppState.currentState);
  const listeners = [
    Network.addNetworkStateListener(driverApp.networkChanged),
    AppState.addEventListener("change", onAppState),
  ];
  const timer = setInterval(driverApp.tick, TICK_MS);
  return () => {
    clearInterval(timer);
    listeners.forEach((listener) => listener.remove());
    driverApp.wentBehind();
  };
};
