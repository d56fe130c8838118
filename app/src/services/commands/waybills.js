import { waybillFiled } from "../../store/persisted/waybills.js";
import { fileNameOf } from "../sync/downloads.js";

/** Resolves to whether the whole file is now on the phone. */
export const downloadWaybill = ({ downloads }, waybill) => downloads.download(waybill);

/** Resolves to the file, or to null if it is not on the phone and cannot be fetched. */
export const openWaybill = async ({ store, files, downloads }, waybill) => {
  const file = await files.open(fileNameOf(waybill));
  if (file) return file;
  // The system may have removed the file since it was saved.
  await store.commitBestEffort(waybillFiled({ ...waybill, localPath: null }));
  return (await downloads.download(waybill)) ? files.open(fileNameOf(waybill)) : null;
};
