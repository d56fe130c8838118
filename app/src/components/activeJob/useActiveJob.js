import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { hasReached } from "@tow/rules";
import { shallowEqual, useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import {
  selectPosition,
  selectReminder,
  selectRoute,
  selectUnread,
  selectWaybills,
} from "../../store/selectors/index.js";
import { useIsSmallPhone } from "../../theme.js";
import { useNotices } from "../banners/useNotices.js";
import { useOfflineBanner } from "../banners/useOfflineBanner.js";
import { useTrackingBanner } from "../banners/useTrackingBanner.js";
import { selectEta } from "../common/selectEta.js";
import { progressOf } from "../common/progressOf.js";
import { useNow } from "../common/useNow.js";
import { useCalls, useDispatchCalls, useSystemApps } from "../common/useSystemApps.js";
import { useWords } from "../common/useWords.js";
import { mapOf, needsNavigation, stopsAround } from "./jobViews.js";
import { useAdvance } from "./useAdvance.js";
import { useCancelRequest } from "./useCancelRequest.js";

const watchJob = () => {
  driverApp.setWatchingJob(true);
  return () => driverApp.setWatchingJob(false);
};

export const useActiveJob = (job) => {
  const navigation = useNavigation();
  const words = useWords();
  const now = useNow();
  const eta = useSelector((state) => selectEta(state, job, now), shallowEqual);
  const position = useSelector((state) => selectPosition(state, now));
  const route = useSelector((state) => selectRoute(state, job));
  const unread = useSelector((state) => selectUnread(state, job.id).length);
  const hasWaybill = useSelector((state) => selectWaybills(state, job.id).length > 0);
  const lacksWaybill = !hasWaybill && hasReached(job.status, "loaded");
  const cancelRequest = useCancelRequest(job);
  const { navigateTo } = useSystemApps();
  const [customer, dispatch] = [useCalls(job.contactPhone), useDispatchCalls()];
  const stops = stopsAround(job);
  const warnings = [useTrackingBanner(now), cancelRequest.banner].filter(Boolean);
  const facts = [
    useOfflineBanner(now),
    lacksWaybill && { id: "waybill", text: words.job.noWaybill },
  ].filter(Boolean);
  // These can last a whole drive, and on a small phone would push the next stop out of view.
  const factsComeLast = useIsSmallPhone();
  useFocusEffect(watchJob);

  return {
    state: {
      map: { ...mapOf(job, position, route), fetchJson: driverApp.fetchMapData },
      steps: progressOf(job),
      stops,
      now,
      eta,
      reminder: useSelector(selectReminder),
      unread,
      lacksWaybill,
      notices: useNotices({ jobId: job.id, except: ["reminder"] }),
      banners: factsComeLast ? warnings : [...warnings, ...facts],
      lastBanners: factsComeLast ? facts : [],
      advance: useAdvance(job, now),
      cancelRequest: cancelRequest.form,
    },
    actions: {
      navigate: navigateTo(needsNavigation(job, position) && stops.current),
      callCustomer: customer[0]?.dial,
      callDispatch: dispatch[0]?.dial,
      otherCalls: { customer: customer.slice(1), dispatch: dispatch.slice(1) },
      open: (screen) => navigation.navigate(screen, { jobId: job.id }),
      back: navigation.goBack,
    },
  };
};
