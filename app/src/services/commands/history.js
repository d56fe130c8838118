import { historyFetched } from "../../store/persisted/history.js";
import { isSuccess } from "../api/outcomes.js";

export const loadHistory = async ({ api, store }) => {
  const outcome = await api.call("GET /jobs?scope=history");
  if (isSuccess(outcome)) await store.commitBestEffort(historyFetched(outcome.data));
  return outcome;
};
