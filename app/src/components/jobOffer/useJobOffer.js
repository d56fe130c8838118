import { useNavigation } from "@react-navigation/native";
import { hasOfferExpired } from "@tow/rules";
import { useEffect, useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectJob, selectTow } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useOfflineBanner } from "../banners/useOfflineBanner.js";
import { selectEta } from "../common/selectEta.js";
import { explain, hideToast, showToast } from "../common/toasts.js";
import { useBusy } from "../common/useBusy.js";
import { useNow } from "../common/useNow.js";
import { useWords } from "../common/useWords.js";
import { useReason } from "../modals/Reason/useReason.js";
import { countdownOf } from "./countdown.js";

const closedAsOf = (job, now, isAccepting) => {
  if (job.status !== "offered") return job.status === "cancelled" ? "cancelled" : null;
  // An Accept that left in time may still win.
  return job.closedAs ?? (hasOfferExpired(job, now) && !isAccepting ? "expired" : null);
};

/** The page stays put when its offer closes: a page that vanished would misdirect the next tap. */
export const useJobOffer = (opened) => {
  const navigation = useNavigation();
  const words = useWords();
  const now = useNow(250);
  const stored = useSelector((state) => selectJob(state, opened.id));
  const [lastSeen, setLastSeen] = useState(opened);
  if (stored && stored !== lastSeen) setLastSeen(stored);
  const job = stored ?? lastSeen;
  const notices = useNotices({ jobId: job.id, except: ["offer", "cancelled"] });
  const [isAccepting, run] = useBusy();
  const closedAs = closedAsOf(job, now, isAccepting) ?? (stored ? null : "closed");

  // "Job taken", said of the last offer, would be read as this one's.
  useEffect(() => void hideToast(), []);

  const tell = (text) => showToast(text, words.jobNamed(job));
  const back = () => navigation.isFocused() && navigation.goBack();
  const leave = (why) => {
    back();
    tell(words.offer.closed[why]);
  };

  const accept = async () => {
    // A job that comes back must not be headed by the word that it has gone to another truck.
    for (const notice of notices) if (notice.code === "handedOver") notice.onDismiss();
    const { result, ...outcome } = await driverApp.accept(job.id);
    // The navigator opens the job.
    if (result === "accepted") return;
    if (result ?? closedAs) leave(result ?? closedAs);
    else tell(explain(words, outcome));
  };

  const decline = useReason(async (reason) => {
    const { result, ...outcome } = await driverApp.decline(job.id, reason);
    if (!result) return explain(words, outcome);
    if (result === "accepted") tell(words.offer.alreadyYours);
    else leave(result);
    return null;
  });

  const closedBanner = closedAs && {
    id: "closed",
    icon: "timer-off",
    title: words.offer.closed[closedAs],
  };

  return {
    state: {
      job,
      now,
      countdown: closedAs ? null : countdownOf(job, now),
      eta: useSelector((state) => selectEta(state, job, now), shallowEqual),
      tow: useSelector((state) => selectTow(state, job), shallowEqual),
      notices,
      banners: [closedBanner, useOfflineBanner(now)].filter(Boolean),
      isAccepting,
      decline: { ...decline, isOpen: decline.isOpen && !closedAs },
    },
    actions: {
      accept: () => run(accept),
      askDecline: () => (closedAs ? leave(closedAs) : decline.open()),
      back,
    },
  };
};
