import { selectActiveJob, selectWaybills } from "../../../store/selectors/index.js";

const selectNewestUnsaved = (state) => {
  const [newest] = selectWaybills(state, selectActiveJob(state)?.id);
  return newest && !newest.localPath ? newest : null;
};

/** Keeps the newest waybill on the phone, for a roadside check with no signal. */
export const downloadWaybill = ({ store, downloads }) => ({
  isDue: () => selectNewestUnsaved(store.getState()) !== null,
  run: () => downloads.download(selectNewestUnsaved(store.getState())),
});
