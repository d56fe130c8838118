import { LIMITS } from "@tow/rules";
import { historyFetched } from "../../store/persisted/latest.js";
import { isSuccess } from "../api/outcomes.js";

const HISTORY_KEPT = LIMITS.historyDays * 20;

const summaryOf = ({ events, notes, ...job }) => ({
  ...job,
  notes: notes.slice(0, LIMITS.messageCharacters),
  events: events.map(({ toStatus, at }) => ({ toStatus, at })),
});

export const loadHistory = async ({ api, store }) => {
  const outcome = await api.call("GET /jobs?scope=history");
  if (isSuccess(outcome)) {
    const jobs = outcome.data.slice(0, HISTORY_KEPT).map(summaryOf);
    await store.commitBestEffort(historyFetched(jobs));
  }
  return outcome;
};
