import { nextStatus } from "@tow/rules";
import { useState } from "react";
import { driverApp } from "../../services/phone/index.js";
import { WORDS } from "../../words.js";
import { showToast } from "../common/messages.js";

/** The confirmation is for one named step, so it closes if the job moves on, and cannot skip one. */
export const useAdvance = (job) => {
  const next = nextStatus(job.status);
  const [asked, setAsked] = useState(null);

  const confirm = async () => {
    try {
      const isTaken = await driverApp.advance(job.id, asked.status);
      if (isTaken && asked.status === "completed") showToast(WORDS.job.completed(job));
    } catch {
      setAsked({ ...asked, error: WORDS.notSaved });
    }
  };

  return {
    next,
    isAsking: asked?.status === next,
    error: asked?.error,
    ask: () => setAsked({ status: next }),
    close: () => setAsked(null),
    confirm,
  };
};
