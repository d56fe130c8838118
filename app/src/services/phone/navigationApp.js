import { Linking } from "react-native";
import { isApple } from "./host";

/** Hands a stop to the phone's own navigation app. */
export const openNavigation = ({ lat, lng }) =>
  Linking.openURL(isApple ? `maps://?daddr=${lat},${lng}&dirflg=d` : `geo:0,0?q=${lat},${lng}`);
