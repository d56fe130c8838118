import { isBatteryOptimizationEnabledAsync } from "expo-battery";

/** Only Android restricts an app's battery, which can cut its network while the phone is locked. */
export const battery = { isRestricted: isBatteryOptimizationEnabledAsync };
