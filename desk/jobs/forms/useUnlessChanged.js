import { useRef } from "react";
import { useStore } from "react-redux";
import { refusal } from "../../refusal.js";
import { useWords } from "../../words/useWords.js";
import { describeDetails } from "../details.js";
import { holderOf } from "../holder.js";
import { describeOffers } from "../waiting.js";

const pick = (job, fields) => Object.fromEntries(fields.map((field) => [field, job[field]]));

const describeProgress = (job, drivers, words) => {
  const holder = holderOf(job);
  if (holder) return [`${words.status[job.status]}: ${holder.driverName}`];
  const offers = describeOffers(job, drivers, words) ?? words.states.saved;
  return job.autoOffer ? [offers, words.offer.isAutomatic] : [offers];
};

/**
 * Returns a function that calls `send(expected)` with these `fields` of the job as this form has seen
 * them. If they have changed since, it shows how, and the next try goes ahead.
 */
export const useUnlessChanged = (job) => {
  const words = useWords();
  const store = useStore();
  const seen = useRef(job);
  return (fields, send) =>
    send(pick(seen.current, fields)).catch((refused) => {
      if (refused.code !== "job_changed") throw refused;
      const { status, cancelReason } = refused.job;
      if (status === "cancelled") throw refusal("cancelled_meanwhile", { cancelReason });
      seen.current = { ...seen.current, ...pick(refused.job, fields) };
      const details = describeDetails(pick(refused.job, refused.fields), words);
      const lines =
        details.length > 0
          ? details.map((detail) => detail.join(": "))
          : describeProgress(refused.job, store.getState().drivers, words);
      throw refusal("changed_meanwhile", { lines });
    });
};
