import { LIMITS, isBlank, nextStep, stopOfStep } from "@tow/rules";
import { useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectDistanceToStop } from "../../store/selectors/index.js";
import { showToast } from "../common/toasts.js";
import { useWords } from "../common/useWords.js";

/** The confirmation is for one named step, so it closes if the job moves on, and cannot skip one. */
export const useAdvance = (job, now) => {
  const words = useWords();
  const next = nextStep(job);
  const [asked, setAsked] = useState(null);
  const [receivedBy, setReceivedBy] = useState("");
  const isDelivery = next === "delivered";
  const metres = useSelector((state) => selectDistanceToStop(state, job, next, now));

  const confirm = async () => {
    const extras = {
      // An edit that arrived behind the dialog has not been seen.
      revision: asked.revision,
      ...(isDelivery && !isBlank(receivedBy) && { receivedBy: receivedBy.trim() }),
    };
    try {
      const isTaken = await driverApp.advance(job.id, asked.status, extras);
      if (isTaken && asked.status === "completed") showToast(words.job.completed(job));
    } catch {
      setAsked({ ...asked, error: words.notSaved });
    }
  };

  return {
    next,
    isAsking: asked?.status === next,
    wrongPlace: metres > LIMITS.wrongPlaceM && { kind: stopOfStep(job, next).kind, metres },
    error: asked?.error,
    isDelivery,
    receivedBy,
    setReceivedBy,
    // It outlasts the field's focus, or Confirm would move from under the finger that took it.
    isTyping: asked?.isTyping,
    startTyping: () => setAsked({ ...asked, isTyping: true }),
    ask: () => setAsked({ status: next, revision: job.revision }),
    close: () => setAsked(null),
    confirm,
  };
};
