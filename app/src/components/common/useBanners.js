import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { openSettings } from "../../services/phone/host";
import { driverApp } from "../../services/phone/index.js";
import {
  selectActiveJob,
  selectIsOffline,
  selectNotices,
  selectOnDuty,
  selectTrackingFault,
  selectUnsent,
} from "../../store/selectors/index.js";
import { recentTime } from "../../times.js";
import { WORDS } from "../../words.js";

const CURED_BY_A_TAP = WORDS.location.cures;

const useOfflineBanner = (now) => {
  const isOffline = useSelector(selectIsOffline);
  const syncedAt = useSelector((state) => state.persisted.clock.syncedAt);
  const { steps, comments, points } = useSelector(selectUnsent);
  if (!isOffline) return null;
  const { title, lastSync, waiting, points: saved } = WORDS.offline;
  const facts = [
    lastSync(syncedAt && recentTime(syncedAt, now)),
    steps + comments > 0 && waiting(steps + comments),
    points > 0 && saved(points),
  ];
  return {
    id: "offline",
    tone: "quiet",
    icon: "cloud-off",
    title,
    text: facts.filter(Boolean).join(" · "),
  };
};

const useTrackingBanner = (now) => {
  const navigation = useNavigation();
  const fault = useSelector((state) => selectTrackingFault(state, now));
  const isExpected = useSelector((state) => selectOnDuty(state) || Boolean(selectActiveJob(state)));
  if (!fault || (!isExpected && fault in CURED_BY_A_TAP)) return null;

  const cure = () => {
    if (fault in CURED_BY_A_TAP)
      return { label: CURED_BY_A_TAP[fault], onPress: () => driverApp.setDuty(true) };
    if (fault === "undetermined")
      return {
        label: WORDS.location.allow,
        onPress: () => navigation.navigate("LocationPermission"),
      };
    return { label: WORDS.location.openSettings, onPress: openSettings };
  };
  const title = isExpected ? WORDS.location.notTracking : WORDS.location.cannotGoOnDuty;
  return {
    id: "tracking",
    icon: "location-off",
    title,
    text: WORDS.location.faults[fault],
    action: cure(),
  };
};

/** What the driver must know on this screen, as props for `Banners`. */
export const useBanners = (now, { withTracking = false } = {}) => {
  const isFocused = useIsFocused();
  const offline = useOfflineBanner(now);
  const tracking = useTrackingBanner(now);
  const notices = useSelector(selectNotices).map(({ id, text }) => ({
    id,
    icon: "campaign",
    text,
    onDismiss: () => driverApp.dismissNotice(id),
  }));
  return isFocused ? [...notices, withTracking && tracking, offline].filter(Boolean) : [];
};
