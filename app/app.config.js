import { LANGUAGES, PALETTE } from "@tow/rules";
import { withInfoPlist, withMainApplication } from "expo/config-plugins";
import product from "../package.json" with { type: "json" };
import { wordsFor } from "./src/words/index.js";

const env = process.env;
const androidMapKey = env.GOOGLE_MAPS_ANDROID_KEY;
const iosMapKey = env.GOOGLE_MAPS_IOS_KEY;
const appId = env.TOWING_APP_ID ?? "com.example.towing.driver";

const LOCATION_TEXTS = ["WhenInUse", "Always", "AlwaysAndWhenInUse"];
const english = wordsFor("en").phone;

// Release builds on both platforms block plain HTTP, so such an app could never sign in.
const isRelease =
  ["preview", "production"].includes(env.EAS_BUILD_PROFILE) || env.NODE_ENV === "production";
if (isRelease && !env.TOWING_WEB_PATH && !env.EXPO_PUBLIC_SERVER_URL?.startsWith("https://")) {
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to your server's https:// address.");
}
if (env.EXPO_PUBLIC_PRIVACY_URL && !env.EXPO_PUBLIC_PRIVACY_URL.startsWith("https://")) {
  throw new Error("Set EXPO_PUBLIC_PRIVACY_URL to your privacy policy's https:// address.");
}
if (env.EAS_BUILD_PROFILE === "production" && !env.EXPO_PUBLIC_PRIVACY_URL) {
  console.warn("EXPO_PUBLIC_PRIVACY_URL is not set. Both stores want the app to link a policy.");
}

/** What the system says on the app's behalf, which follows the device's language. */
const systemTextsIn = (language) => {
  const { appName, locationPermission } = wordsFor(language).phone;
  const prompts = LOCATION_TEXTS.map((kind) => [
    `NSLocation${kind}UsageDescription`,
    locationPermission,
  ]);
  return {
    android: { app_name: appName },
    ios: { CFBundleDisplayName: appName, ...Object.fromEntries(prompts) },
  };
};

// The task manager's plugin asks for it, and Apple refuses a background mode that is not used.
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (plist) => {
    const { modResults } = plist;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return plist;
  });

const ON_CREATE = "super.onCreate()";
const HTTP_PING = `
    com.facebook.react.modules.network.NetworkingModule.setCustomClientBuilder { builder ->
      builder.pingInterval(15, java.util.concurrent.TimeUnit.SECONDS)
    }`;

// Over HTTP/2 a timeout ends only its own call, so without pings Android keeps a dead connection.
const withHttpPing = (config) =>
  withMainApplication(config, (application) => {
    const source = application.modResults.contents.replace(HTTP_PING, "");
    if (!source.includes(ON_CREATE)) throw new Error(`MainApplication has no ${ON_CREATE}.`);
    application.modResults.contents = source.replace(ON_CREATE, ON_CREATE + HTTP_PING);
    return application;
  });

export default {
  name: english.appName,
  slug: "towing-driver",
  version: product.version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./resources/icon.png",
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, systemTextsIn(language)])),
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    // Without it, a Focus such as Driving silences offers.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: appId,
    // A backup would restore the location task on a phone where nobody is signed in.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./resources/icon.png" },
    blockedPermissions: [
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: "./resources/icon.png" },
  experiments: { baseUrl: env.TOWING_WEB_PATH },
  extra: {
    hasMapKey: { android: Boolean(androidMapKey), ios: Boolean(iosMapKey) },
    ...(env.EAS_PROJECT_ID && { eas: { projectId: env.EAS_PROJECT_ID } }),
  },
  plugins: [
    [
      "expo-location",
      {
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        locationAlwaysAndWhenInUsePermission: english.locationPermission,
        locationAlwaysPermission: english.locationPermission,
        locationWhenInUsePermission: english.locationPermission,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      {
        enableRemoteNotifications: false,
        icon: "./resources/notification.png",
        color: PALETTE.day.brand,
        sounds: ["./resources/offer.wav", "./resources/reminder.wav"],
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    [
      "expo-splash-screen",
      {
        image: "./resources/splash.png",
        imageWidth: 128,
        backgroundColor: PALETTE.day.brand,
        dark: { image: "./resources/splash.png", backgroundColor: PALETTE.night.page },
      },
    ],
    withoutBackgroundFetch,
    withHttpPing,
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: androidMapKey, iosGoogleMapsApiKey: iosMapKey },
    ],
  ],
};
