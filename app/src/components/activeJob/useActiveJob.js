import { useNavigation } from "@react-navigation/native";
import { cancelRequestBody, hasReached, nextStop } from "@tow/rules";
import { shallowEqual, useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { openNavigation } from "../../services/phone/navigationApp.js";
import {
  selectCancelRequest,
  selectPosition,
  selectRoute,
  selectUnread,
  selectWaybills,
} from "../../store/selectors/index.js";
import { WORDS } from "../../words.js";
import { selectEstimateText } from "../common/estimateText.js";
import { showToast } from "../common/messages.js";
import { useBanners } from "../common/useBanners.js";
import { useNow } from "../common/useNow.js";
import { useReason } from "../modals/Reason/useReason.js";
import { mapOf, stepsOf } from "./jobViews.js";
import { useAdvance } from "./useAdvance.js";

export const useActiveJob = (job) => {
  const navigation = useNavigation();
  const now = useNow();
  const estimate = useSelector((state) => selectEstimateText(state, job, now), shallowEqual);
  const position = useSelector((state) => selectPosition(state, now));
  const route = useSelector((state) => selectRoute(state, job));
  const unread = useSelector((state) => selectUnread(state, job.id).length);
  const hasWaybill = useSelector((state) => selectWaybills(state, job.id).length > 0);
  const requestState = useSelector((state) => selectCancelRequest(state, job.id)?.state);
  const banners = useBanners(now, { withTracking: true });
  const advance = useAdvance(job);
  const stop = nextStop(job);

  const cancelRequest = useReason(async (reason) => {
    if (!reason) return WORDS.job.needsReason;
    const sending = driverApp.sendComment(job.id, cancelRequestBody(reason));
    return sending.then(
      () => null,
      () => WORDS.notSaved,
    );
  }, cancelRequestBody);

  const requestText = requestState === "failed" ? WORDS.job.cancelUnsent : WORDS.job.cancelWaiting;
  const requestBanner = requestState && { id: "request", icon: "hourglass-top", text: requestText };

  return {
    state: {
      map: mapOf(job, position, route),
      steps: stepsOf(job),
      estimate,
      unread,
      banners: requestBanner ? [...banners, requestBanner] : banners,
      lacksWaybill: !hasWaybill && hasReached(job.status, "loaded"),
      advance,
      cancelRequest,
    },
    actions: {
      navigate: stop && (() => openNavigation(stop).catch(() => showToast(WORDS.job.noNavigation))),
      open: (screen) => navigation.navigate(screen),
      back: navigation.goBack,
    },
  };
};
