import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { Vibration } from "react-native";
import { WORDS } from "../../words.js";
import { showToast } from "../common/messages.js";

/** With the app in front there is no notification, so a new offer buzzes, and is named off Home. */
export const useOfferCue = (offers) => {
  const navigation = useNavigation();
  const known = useRef(offers);

  useEffect(() => {
    const fresh = offers.findLast((offer) => !known.current.some(({ id }) => id === offer.id));
    known.current = offers;
    if (!fresh) return;
    Vibration.vibrate();
    if (!navigation.isFocused()) showToast(WORDS.alerts.offer(fresh));
  }, [offers, navigation]);
};
