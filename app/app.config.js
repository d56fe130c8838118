import { version } from "../package.json";

const env = process.env;
const androidMapKey = env.GOOGLE_MAPS_ANDROID_KEY;
const iosMapKey = env.GOOGLE_MAPS_IOS_KEY;
const appId = env.TOWING_APP_ID ?? "com.example.towing.driver";

const WHY_LOCATION =
  "While you are on duty, your location is used for job routing and arrival times, and dispatch can see it.";

// Release builds on both platforms block plain HTTP, so such an app could never sign in.
const isRelease =
  ["preview", "production"].includes(env.EAS_BUILD_PROFILE) || env.NODE_ENV === "production";
if (isRelease && !env.TOWING_WEB_PATH && !env.EXPO_PUBLIC_SERVER_URL?.startsWith("https://")) {
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to your server's https:// address.");
}

export default {
  name: "Towing Driver",
  slug: "towing-driver",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./resources/icon.png",
  ios: { bundleIdentifier: appId },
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
        locationAlwaysAndWhenInUsePermission: WHY_LOCATION,
        locationAlwaysPermission: WHY_LOCATION,
        locationWhenInUsePermission: WHY_LOCATION,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { enableRemoteNotifications: false }],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: androidMapKey, iosGoogleMapsApiKey: iosMapKey },
    ],
  ],
};
