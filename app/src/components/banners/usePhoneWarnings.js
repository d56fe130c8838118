import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import {
  selectAlertAccess,
  selectIsBatteryRestricted,
  selectOnDuty,
} from "../../store/selectors/index.js";
import { useSystemApps } from "../common/useSystemApps.js";
import { useWords } from "../common/useWords.js";

/** The phone's settings that would make a driver on duty miss offers, each with its cure. */
export const usePhoneWarnings = () => {
  const { warnings } = useWords();
  const { settingsAt } = useSystemApps();
  const onDuty = useSelector(selectOnDuty);
  const alertAccess = useSelector(selectAlertAccess);
  const isBatteryRestricted = useSelector(selectIsBatteryRestricted);
  if (!onDuty) return [];

  const bannerOf = (id, icon, onPress) => {
    const { title, text, action: label } = warnings[id];
    return { id, icon, title, text, action: { label, onPress } };
  };
  const allowAlerts =
    alertAccess === "undetermined" ? driverApp.askForAlerts : settingsAt("notifications");

  return [
    alertAccess &&
      alertAccess !== "granted" &&
      bannerOf("notifications", "notifications-off", allowAlerts),
    isBatteryRestricted && bannerOf("battery", "battery-alert", settingsAt("battery")),
  ].filter(Boolean);
};
