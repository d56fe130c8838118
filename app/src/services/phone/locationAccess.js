import * as Location from "expo-location";

export const readAccess = async () => {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status === "denied" ? "denied" : "undetermined";
  // An approximate permission reads as granted, and all its fixes would fail the 100 m rule.
  const accuracy = foreground.android?.accuracy ?? foreground.ios?.accuracy;
  if (accuracy && !["fine", "full"].includes(accuracy)) return "approximate";
  if (!(await Location.getBackgroundPermissionsAsync()).granted) return "foregroundOnly";
  return (await Location.hasServicesEnabledAsync()) ? "granted" : "servicesOff";
};

export const requestAccess = async () => {
  const foreground = await Location.requestForegroundPermissionsAsync();
  if (foreground.granted) await Location.requestBackgroundPermissionsAsync();
};

export const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  speed: coords.speed,
  heading: coords.heading,
  accuracyM: coords.accuracy,
  timestamp,
});
