import { driverApp } from "../../services/phone/index.js";
import { useSystemApps } from "./useSystemApps.js";

/** Props for `PhoneLinks`. */
export const usePhoneLinks = () => ({
  onChooseLanguage: driverApp.setLanguage,
  onOpenPrivacyPolicy: useSystemApps().openPrivacyPolicy,
});
