import { useSelector } from "react-redux";
import { canOpenSettings, openSettings } from "../../services/phone/settings";
import {
  hasPrivacyPolicy,
  openDialler,
  openNavigation,
  openPrivacyPolicy,
} from "../../services/phone/systemApps.js";
import { selectCompany } from "../../store/selectors/index.js";
import { showToast } from "./toasts.js";
import { useWords } from "./useWords.js";

/** Actions that hand over to another app. One that has nothing to open is null, and gets no button. */
export const useSystemApps = () => {
  const words = useWords();
  const dispatchNumber = useSelector((state) => selectCompany(state)?.phone);
  const opener = (open, what) =>
    what ? () => open(what).catch(() => showToast(words.cannotOpen)) : null;

  return {
    dial: (number) => opener(openDialler, number),
    callDispatch: opener(openDialler, dispatchNumber),
    navigateTo: (stop) => opener(openNavigation, stop),
    openPrivacyPolicy: opener(openPrivacyPolicy, hasPrivacyPolicy),
    settingsAt: (page) =>
      canOpenSettings
        ? opener(openSettings, page)
        : () => showToast(words.warnings.browserSettings),
  };
};
