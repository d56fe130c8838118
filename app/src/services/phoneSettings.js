import { LANGUAGES, pickLanguage } from "@tow/rules";
import { deviceChanged } from "../store/runtime/device.js";
import { selectLanguage } from "../store/selectors/index.js";

// Outside "tow/", which is erased when the driver changes.
const LANGUAGE_KEY = "tow.language";

/** What belongs to the phone and not to a driver: its language, and what its system allows the app. */
export const createPhoneSettings = ({ store, storage, locale, alerts, battery, report }) => {
  const set = (facts) => store.dispatch(deviceChanged(facts));
  let isLanguageKnown = false;

  const readLocale = () => {
    const { tags, hour12 } = locale();
    set({ systemLanguage: pickLanguage(tags), hour12 });
  };
  readLocale();

  const readAllowances = () =>
    Promise.all([alerts.readAccess(), battery.isRestricted()]).then(
      ([alertAccess, isBatteryRestricted]) => set({ alertAccess, isBatteryRestricted }),
      report,
    );

  return {
    readLocale,
    readAllowances,

    /** Storage that is still locked leaves the system's language, until the next try. */
    loadLanguage: async () => {
      if (isLanguageKnown) return;
      const stored = await storage.getItem(LANGUAGE_KEY).catch(() => undefined);
      if (isLanguageKnown || stored === undefined) return;
      isLanguageKnown = true;
      if (LANGUAGES.includes(stored)) set({ chosenLanguage: stored });
    },

    /** It shows at once, even if it cannot be stored. */
    setLanguage: async (language) => {
      isLanguageKnown = true;
      set({ chosenLanguage: language });
      await storage.setItem(LANGUAGE_KEY, language).catch(() => {});
    },

    /** A driver who refuses notifications can still go on duty. */
    askForAlerts: async () => {
      await alerts.requestAccess(selectLanguage(store.getState())).catch(report);
      await readAllowances();
    },
  };
};
