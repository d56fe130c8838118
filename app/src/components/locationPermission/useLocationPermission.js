import { useNavigation } from "@react-navigation/native";
import { driverApp } from "../../services/phone/index.js";
import { useBusy } from "../common/useBusy.js";

export const useLocationPermission = () => {
  const navigation = useNavigation();
  const [isBusy, run] = useBusy();

  const leave = async () => {
    // The first time, this is the only screen, and the gate moves on by itself.
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
    await driverApp.noteLocationAsked();
  };

  return {
    state: { isBusy },
    actions: { allow: () => run(() => driverApp.askForLocation().then(leave)), skip: leave },
  };
};
