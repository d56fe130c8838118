import { LIMITS, nextStep, stopOfStep } from "@tow/rules";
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
  const metres = useSelector((state) => selectDistanceToStop(state, job, next, now));

  const confirm = async () => {
    try {
      const isTaken = await driverApp.advance(job.id, asked.status);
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
    ask: () => setAsked({ status: next }),
    close: () => setAsked(null),
    confirm,
  };
};
