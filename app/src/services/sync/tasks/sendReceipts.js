import { receiptSent } from "../../../store/persisted/receipts.js";
import { selectDueReceipts } from "../../../store/selectors/index.js";
import { isFinal } from "../../api/outcomes.js";

/** Tells dispatch what has reached this phone's storage, and what the driver has read. */
export const sendReceipts = ({ api, store }) => ({
  isDue: () => selectDueReceipts(store.getState()).length > 0,
  run: async () => {
    const [{ jobId, receipt, news }] = selectDueReceipts(store.getState());
    // News is shown even when storage refuses it, but it would then go with the process.
    if (!(await store.flush())) return false;
    if (!isFinal(await api.call(`POST /jobs/${jobId}/receipts`, { data: news }))) return false;
    await store.commitBestEffort(
      ({ persisted }) => jobId in persisted.jobs && receiptSent({ jobId, receipt }),
    );
    return true;
  },
});
