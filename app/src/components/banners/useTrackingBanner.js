import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectActiveJob, selectOnDuty, selectTrackingFault } from "../../store/selectors/index.js";
import { useSystemApps } from "../common/useSystemApps.js";
import { useWords } from "../common/useWords.js";

const CURED_BY_GOING_ON_DUTY = ["offDuty", "otherPhone", "noFix"];

/** Why the truck is not tracked, or could not be, with the cure. */
export const useTrackingBanner = (now) => {
  const navigation = useNavigation();
  const { location: words, warnings } = useWords();
  const { settingsAt } = useSystemApps();
  const fault = useSelector((state) => selectTrackingFault(state, now));
  const isExpected = useSelector((state) => selectOnDuty(state) || Boolean(selectActiveJob(state)));
  const isOfDuty = CURED_BY_GOING_ON_DUTY.includes(fault);
  if (!fault || (isOfDuty && !isExpected)) return null;

  const cure = () => {
    if (isOfDuty) return { label: words.cures[fault], onPress: () => driverApp.setDuty(true) };
    if (fault === "undetermined") {
      return { label: words.allow, onPress: () => navigation.navigate("LocationPermission") };
    }
    const page = fault === "servicesOff" ? "locationSwitch" : "app";
    return { label: warnings.openSettings, onPress: settingsAt(page) };
  };

  return {
    id: "tracking",
    icon: "location-off",
    title: isExpected ? words.notTracking : words.cannotGoOnDuty,
    text: words.faults[fault],
    action: cure(),
  };
};
