import { phoneNumbersIn } from "@tow/rules/phoneNumbers";
import { useMemo } from "react";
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

const useOpener = () => {
  const words = useWords();
  return (open, what) => (what ? () => open(what).catch(() => showToast(words.cannotOpen)) : null);
};

/** Each number that dispatch wrote in `text`, as `{label, dial}`. */
export const useCalls = (text) => {
  const opener = useOpener();
  const country = useSelector((state) => selectCompany(state)?.country);
  const numbers = useMemo(() => phoneNumbersIn(text ?? "", country), [text, country]);
  return numbers.map(({ label, url }) => ({ label, dial: opener(openDialler, url) }));
};

export const useDispatchCalls = () => useCalls(useSelector((state) => selectCompany(state)?.phone));

/** Actions that hand over to another app. One that has nothing to open is null, and gets no button. */
export const useSystemApps = () => {
  const words = useWords();
  const opener = useOpener();

  return {
    callDispatch: useDispatchCalls()[0]?.dial,
    navigateTo: (stop) => opener(openNavigation, stop),
    openPrivacyPolicy: opener(openPrivacyPolicy, hasPrivacyPolicy),
    settingsAt: (page) =>
      canOpenSettings
        ? opener(openSettings, page)
        : () => showToast(words.warnings.browserSettings),
  };
};
