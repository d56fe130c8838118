import { useNavigation } from "@react-navigation/native";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import { appVersion, driverApp } from "../../services/phone/index.js";
import { shareText, tryOfferSound } from "../../services/phone/systemApps.js";
import { selectPhoneCheck, selectUnsent } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { showToast } from "../common/toasts.js";
import { useWords } from "../common/useWords.js";

export const usePhoneCheck = () => {
  const navigation = useNavigation();
  const { phoneCheck: words, location, settings, estimate, timeOf, cannotOpen } = useWords();
  const { locationAccess, alertAccess, isBatteryRestricted } = useSelector(({ device }) => device);
  const { lastFixAt, lastUploadAt, longestGap, isSocketOpen } = useSelector(selectPhoneCheck);
  const unsent = useSelector(selectUnsent);

  const verdict = (isGood, good, bad) => ({ isGood, value: isGood ? good : bad });
  const lengthOf = (ms) => (ms < 90_000 ? `${Math.round(ms / 1000)} s` : estimate(ms / 1000));
  const checks = Object.entries({
    location: verdict(locationAccess === "granted", words.allowed, location.faults[locationAccess]),
    notifications: verdict(alertAccess === "granted", words.allowed, words.notAllowed),
    ...(Platform.OS === "android" && {
      battery: verdict(!isBatteryRestricted, words.unrestricted, words.restricted),
    }),
    socket: verdict(isSocketOpen, words.connected, words.notConnected),
    lastFix: { value: lastFixAt && timeOf(lastFixAt) },
    lastUpload: { value: lastUploadAt && timeOf(lastUploadAt) },
    longestGap: {
      value: longestGap && words.gap(lengthOf(longestGap.ms), timeOf(longestGap.endedAt)),
    },
    waiting: { value: words.unsent(unsent) },
  }).map(([id, { isGood, value }]) => ({
    name: words.names[id],
    isGood,
    value: value ?? words.never,
  }));

  const shareLog = async () => {
    const lines = [
      `${settings.version(appVersion)}, ${Platform.OS} ${Platform.Version}`,
      ...checks.map(({ name, value }) => `${name}: ${value}`),
      "",
      await driverApp.readLog(),
    ];
    await shareText({ title: words.title, text: lines.join("\n") });
  };

  return {
    state: { checks, notices: useNotices() },
    actions: {
      trySound: () => tryOfferSound().catch(() => showToast(words.noSound)),
      shareLog: () => shareLog().catch(() => showToast(cannotOpen)),
      back: navigation.goBack,
    },
  };
};
