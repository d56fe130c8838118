import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectActiveJob, selectOffers, selectOnDuty } from "../../store/selectors/index.js";
import { countdownOf } from "../../times.js";
import { WORDS } from "../../words.js";
import { selectEstimateText } from "../common/estimateText.js";
import { showToast } from "../common/messages.js";
import { useBanners } from "../common/useBanners.js";
import { useNow } from "../common/useNow.js";
import { useOfferCue } from "./useOfferCue.js";

export const useHome = () => {
  const navigation = useNavigation();
  const truck = useSelector((state) => state.persisted.shift.truck);
  const onDuty = useSelector(selectOnDuty);
  const access = useSelector((state) => state.device.locationAccess);
  const job = useSelector(selectActiveJob);
  const offers = useSelector(selectOffers);
  const now = useNow(offers.length > 0 ? 250 : 1000);
  const estimate = useSelector((state) => job && selectEstimateText(state, job, now), shallowEqual);
  const banners = useBanners(now, { withTracking: true });
  const [isLeaving, setIsLeaving] = useState(false);
  useOfferCue(offers);

  // However a job became ours (an accept, a launch, a lost answer), the driver lands on it.
  const jobId = job?.id;
  useEffect(() => {
    if (!jobId) return undefined;
    // The navigator gains the job's routes in this same render, and knows them only after it.
    const timer = setTimeout(() => {
      const [home] = navigation.getState().routes;
      navigation.reset({ index: 1, routes: [home, { name: "ActiveJob" }] });
    });
    return () => clearTimeout(timer);
  }, [jobId, navigation]);

  const setDuty = (wanted) => {
    setIsLeaving(false);
    driverApp.setDuty(wanted);
  };

  const toggleDuty = () => {
    if (onDuty && job) setIsLeaving(true);
    else if (onDuty || access === "granted") setDuty(!onDuty);
    else if (access === "undetermined") navigation.navigate("LocationPermission");
    else showToast(WORDS.location.neededForDuty);
  };

  return {
    state: {
      truck,
      onDuty,
      job,
      estimate,
      banners,
      isLeaving,
      offers: offers
        .map((offer) => ({ offer, countdown: countdownOf(offer, now) }))
        .filter(({ countdown }) => !countdown.isOver),
    },
    actions: {
      toggleDuty,
      goOffDuty: () => setDuty(false),
      stayOnDuty: () => setIsLeaving(false),
      openOffer: (offer) => navigation.navigate("JobOffer", { jobId: offer.id }),
      open: (screen) => navigation.navigate(screen),
    },
  };
};
