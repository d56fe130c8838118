import { LIMITS, isBlank, nextStep, readTrail, stopOfStep, stopsOf, visitTo } from "@tow/rules";
import { useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectDistanceToStop } from "../../store/selectors/index.js";
import { showToast } from "../common/toasts.js";
import { useWords } from "../common/useWords.js";

/** A late tap is not in the wrong place if the truck was seen to stop at the right one. */
const selectWrongPlace = (state, job, toStatus, now) => {
  const metres = selectDistanceToStop(state, job, toStatus, now);
  if (!(metres > LIMITS.wrongPlaceM)) return null;
  const [stop, watch] = [stopOfStep(job, toStatus), state.persisted.truckWatch];
  const wasThere = watch && visitTo(readTrail(watch.trail, now).stands, stop);
  return wasThere ? null : { kind: stop.kind, metres };
};

/**
 * The confirmation is for one named step, so it closes if the job moves on, and cannot skip one.
 * It closes for a changed stop too, whose notice it would hide.
 */
export const useAdvance = (job, now) => {
  const words = useWords();
  const next = nextStep(job);
  const [asked, setAsked] = useState(null);
  const [receivedBy, setReceivedBy] = useState("");
  const isDelivery = next === "delivered";
  const wrongPlace = useSelector((state) => selectWrongPlace(state, job, next, now), shallowEqual);
  const stops = JSON.stringify(stopsOf(job));
  if (asked && asked.stops !== stops) setAsked(null);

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
    wrongPlace,
    error: asked?.error,
    isDelivery,
    receivedBy,
    setReceivedBy,
    // It outlasts the field's focus, or Confirm would move from under the finger that took it.
    isTyping: asked?.isTyping,
    startTyping: () => setAsked({ ...asked, isTyping: true }),
    ask: () => setAsked({ status: next, stops, revision: job.revision }),
    close: () => setAsked(null),
    confirm,
  };
};
