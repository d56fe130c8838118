import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectOnDuty } from "../../store/selectors/index.js";
import { showToast } from "../common/toasts.js";
import { useWords } from "../common/useWords.js";

/** The duty switch. Leaving during a job asks first, and the question ends with that job. */
export const useDuty = (jobId) => {
  const navigation = useNavigation();
  const words = useWords();
  const onDuty = useSelector(selectOnDuty);
  const access = useSelector((state) => state.device.locationAccess);
  const [askedFor, setAskedFor] = useState(null);

  const setDuty = (wanted) => {
    setAskedFor(null);
    driverApp.setDuty(wanted);
  };

  const toggle = () => {
    if (onDuty && jobId) setAskedFor(jobId);
    else if (onDuty || access === "granted") setDuty(!onDuty);
    else if (access === "undetermined") navigation.navigate("LocationPermission");
    else showToast(words.location.neededForDuty);
  };

  return {
    onDuty,
    isLeaving: askedFor === jobId,
    toggle,
    leave: () => setDuty(false),
    stay: () => setAskedFor(null),
  };
};
