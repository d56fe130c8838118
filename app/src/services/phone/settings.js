import Constants from "expo-constants";
import { Linking, Platform } from "react-native";

const ANDROID_PAGES = {
  locationSwitch: ["android.settings.LOCATION_SOURCE_SETTINGS"],
  notifications: [
    "android.settings.APP_NOTIFICATION_SETTINGS",
    [{ key: "android.provider.extra.APP_PACKAGE", value: Constants.expoConfig.android.package }],
  ],
};

export const canOpenSettings = true;

/**
 * `page` is "app", "battery", "locationSwitch" or "notifications". The app's own page holds its
 * battery setting, is all that iOS opens, and serves on an Android that lacks the page asked for.
 */
export const openSettings = (page) =>
  Platform.OS === "android" && page in ANDROID_PAGES
    ? Linking.sendIntent(...ANDROID_PAGES[page]).catch(() => Linking.openSettings())
    : Linking.openSettings();
