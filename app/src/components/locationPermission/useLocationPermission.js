import { useNavigation } from "@react-navigation/native";
import { isIos } from "../../services/phone/host";
import { driverApp } from "../../services/phone/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useBusy } from "../common/useBusy.js";
import { useSystemApps } from "../common/useSystemApps.js";

export const useLocationPermission = () => {
  const navigation = useNavigation();
  const [isBusy, run] = useBusy();

  const leave = async () => {
    // The first time, this is the only screen, and the gate moves on by itself.
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
    await driverApp.noteLocationAsked();
  };

  return {
    // Apple wants one button before its prompt, where the driver can still say no.
    state: { isBusy, canSkip: !isIos, notices: useNotices() },
    actions: {
      allow: () => run(() => driverApp.askForLocation().then(leave)),
      skip: leave,
      openPrivacyPolicy: useSystemApps().openPrivacyPolicy,
    },
  };
};
