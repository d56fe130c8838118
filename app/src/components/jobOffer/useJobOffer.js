import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { isSuccess, isFinal } from "../../services/api/outcomes.js";
import { selectJob } from "../../store/selectors/index.js";
import { countdownOf } from "../../times.js";
import { WORDS } from "../../words.js";
import { selectEstimateText } from "../common/estimateText.js";
import { explain, showToast } from "../common/messages.js";
import { useBanners } from "../common/useBanners.js";
import { useBusy } from "../common/useBusy.js";
import { useNow } from "../common/useNow.js";
import { useReason } from "../modals/Reason/useReason.js";

/** The page stays put when its offer closes: a page that vanished would misdirect the next tap. */
export const useJobOffer = (jobId) => {
  const navigation = useNavigation();
  const now = useNow(250);
  const stored = useSelector((state) => selectJob(state, jobId));
  const [lastSeen, setLastSeen] = useState(stored);
  if (stored && stored !== lastSeen) setLastSeen(stored);
  const job = stored ?? lastSeen;

  const estimate = useSelector((state) => job && selectEstimateText(state, job, now), shallowEqual);
  const banners = useBanners(now);
  const [isAccepting, run] = useBusy();
  const countdown = job && countdownOf(job, now);
  const closedAs = job?.closedAs ?? (countdown?.isOver ? "expired" : null);

  const back = () => navigation.isFocused() && navigation.goBack();
  const leaveWith = (text) => {
    back();
    showToast(text);
  };

  const accept = async () => {
    const outcome = await driverApp.accept(jobId);
    // On success, Home opens the job.
    if (isSuccess(outcome)) return;
    if (isFinal(outcome) || closedAs)
      leaveWith(WORDS.refusals[outcome.code] ?? WORDS.offer.closed[closedAs ?? "withdrawn"]);
    else showToast(explain(outcome));
  };

  const decline = useReason(async (reason) => {
    const outcome = await driverApp.decline(jobId, reason);
    return isFinal(outcome) ? leaveWith(WORDS.offer.closed.declined) : explain(outcome);
  });

  const closedBanner = closedAs && {
    id: "closed",
    icon: "timer-off",
    title: WORDS.offer.closed[closedAs],
  };

  return {
    state: {
      job,
      countdown,
      estimate: closedAs ? null : (estimate?.time ?? estimate?.why),
      banners: closedBanner ? [closedBanner, ...banners] : banners,
      isAccepting,
      decline,
    },
    actions: { accept: () => run(accept), back },
  };
};
