import { receiptSent } from "../../../store/persisted/receipts.js";
import { selectDueReceipts } from "../../../store/selectors/index.js";
import { isFinal } from "../../api/outcomes.js";

/** Tells dispatch what has reached this phone's storage, and what the driver has read. */
export const sendReceipts = ({ api, store }) => ({
  isDue: () => selectDueReceipts(store.getState()).length > 0,
  run: async () => {
    const [{ jobId, assignmentSeq, receipt, news }] = selectDueReceipts(store.getState());
    const { epoch } = store.getState().persisted.stream;
    // News is shown even when storage refuses it, but it would then go with the process.
    if (!(await store.flush())) return false;
    const data = news.revision && epoch ? { ...news, epoch } : news;
    if (!isFinal(await api.call(`POST /jobs/${jobId}/receipts`, { data }))) return false;
    await store.commitBestEffort(({ persisted: { jobs, stream } }) => {
      const stillHolds = jobs[jobId]?.assignmentSeq === assignmentSeq && stream.epoch === epoch;
      return stillHolds && receiptSent({ jobId, receipt });
    });
    return true;
  },
});
