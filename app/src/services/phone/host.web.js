import Toast from "react-native-toast-message";
import { WORDS } from "../../words.js";

export const serverUrl = window.location.origin;

/** Over plain HTTP a browser gives a page no location, locks or offline cache. */
export const isSecure = window.isSecureContext;

// The worker keeps the app's own files, so that it reopens with no network.
navigator.serviceWorker?.register("/app/sw.js").catch(() => {});

/** Two tabs would overwrite each other's outbox, so the newest takes over from the other. */
export const claimStorage = (onLost) =>
  new Promise((resolve) => {
    const holdForEver = () => new Promise(() => resolve());
    navigator.locks.request("tow-storage", { steal: true }, holdForEver).catch(onLost);
  });

/** A page cannot open the browser's settings, only say where they are. */
export const openSettings = async () => Toast.show({ text1: WORDS.location.browserSettings });

/** The App Store's rules do not bind a page, even on an iPhone. */
export const isIos = false;
export const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
