import { Linking } from "react-native";
import { isApple } from "./host";
import { ringer } from "./ringer.js";

export { shareText } from "./host";

const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL;

export const tryOfferSound = () => ringer.playOnce("offer");

// Each of these rejects on a device that has no app for it, such as a tablet with no dialler.

export const openDialler = (url) => Linking.openURL(url);

export const openNavigation = ({ lat, lng }) =>
  Linking.openURL(isApple ? `maps://?daddr=${lat},${lng}&dirflg=d` : `geo:0,0?q=${lat},${lng}`);

export const hasPrivacyPolicy = Boolean(PRIVACY_URL);
export const openPrivacyPolicy = () => Linking.openURL(PRIVACY_URL);
