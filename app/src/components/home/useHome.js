import { useNavigation } from "@react-navigation/native";
import { hasOfferExpired } from "@tow/rules";
import { shallowEqual, useSelector } from "react-redux";
import {
  selectActiveJob,
  selectLostJobs,
  selectOffers,
  selectSharing,
  selectUnsent,
} from "../../store/selectors/index.js";
import { useIsLargeText } from "../../theme.js";
import { useNotices } from "../banners/useNotices.js";
import { useOfflineBanner } from "../banners/useOfflineBanner.js";
import { usePhoneWarnings } from "../banners/usePhoneWarnings.js";
import { useTrackingBanner } from "../banners/useTrackingBanner.js";
import { selectEta } from "../common/selectEta.js";
import { useNow } from "../common/useNow.js";
import { useSystemApps } from "../common/useSystemApps.js";
import { useWords } from "../common/useWords.js";
import { countdownOf } from "../jobOffer/countdown.js";
import { useDuty } from "./useDuty.js";

export const useHome = () => {
  const navigation = useNavigation();
  const { home: words } = useWords();
  const job = useSelector(selectActiveJob);
  const lostJobs = useSelector(selectLostJobs);
  const stored = useSelector(selectOffers);
  const now = useNow(stored.length > 0 ? 250 : 1000);
  const offers = stored.filter((offer) => !hasOfferExpired(offer, now));
  const hasWaitingSteps = useSelector(selectUnsent).steps > 0;
  const unsentBanner = useOfflineBanner(now);
  const duty = useDuty(job?.id);

  const isRinging = offers.length > 0;
  const isIdle = !job && !isRinging && lostJobs.length === 0;
  // "No jobs" would be half the truth while dispatch still has the driver on the last one.
  const isHeldUp = isIdle && hasWaitingSteps && unsentBanner?.id === "stuck";
  const dutyHint = duty.onDuty ? words.waitHint : words.dutyHint;
  const banners = [useTrackingBanner(now), !isHeldUp && unsentBanner].filter(Boolean);
  // A card that may be out of view is a notice too.
  const cardsInView = useIsLargeText() || job ? [] : [isRinging ? "offer" : "jobLost"];

  return {
    state: {
      truck: useSelector((state) => state.persisted.shift.truck),
      duty,
      now,
      sharing: useSelector((state) => selectSharing(state, now)),
      job,
      lostJobs,
      eta: useSelector((state) => job && selectEta(state, job, now), shallowEqual),
      offers: offers.map((offer) => ({ offer, countdown: countdownOf(offer, now) })),
      idle: isIdle && {
        icon: isHeldUp && unsentBanner.icon,
        text: isHeldUp ? unsentBanner.title : words.empty,
        hint: hasWaitingSteps ? words.busyHint : dutyHint,
      },
      notices: useNotices({ except: cardsInView }),
      banners: isRinging ? [] : banners,
      lastBanners: [...(isRinging ? banners : []), ...usePhoneWarnings()],
    },
    actions: {
      callDispatch: useSystemApps().callDispatch,
      openOffer: (offer) => navigation.navigate("JobOffer", { offer }),
      open: navigation.navigate,
    },
  };
};
