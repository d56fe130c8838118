import { noticeDismissed } from "../../store/persisted/notices.js";
import { waybillFiled } from "../../store/persisted/waybills.js";
import { downloadChanged } from "../../store/runtime/live.js";
import { selectDownload } from "../../store/selectors/index.js";
import { fileNameOf } from "../sync/waybillFiles.js";

/** Resolves to whether the whole file is now on the phone. */
export const downloadWaybill = async ({ store, scheduler, wantedWaybills }, waybill) => {
  const { id } = waybill;
  const share = selectDownload(store.getState(), id)?.share ?? 0;
  const answer = wantedWaybills.ask(id, waybill);
  store.dispatch(downloadChanged({ id, progress: { state: "running", share } }));
  scheduler.retryNow("downloadWaybills");
  return Boolean(await answer);
};

/** Resolves to the file, or to null if it is not on the phone and cannot be fetched. */
export const openWaybill = async ({ store, scheduler, files, wantedWaybills }, waybill) => {
  const name = fileNameOf(waybill);
  let file = await files.open(name);
  if (!file) {
    // The system may have removed the file since it was saved.
    await store.commitBestEffort(waybillFiled({ ...waybill, localPath: null }));
    const isSaved = await downloadWaybill({ store, scheduler, wantedWaybills }, waybill);
    file = isSaved ? await files.open(name) : null;
  }
  if (file) await store.commitBestEffort(noticeDismissed(waybill.id));
  return file;
};
