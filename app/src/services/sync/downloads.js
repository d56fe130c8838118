import { WAYBILL_EXTENSIONS } from "@tow/rules";
import { waybillFiled } from "../../store/persisted/waybills.js";
import { downloadChanged } from "../../store/runtime/live.js";
import { isSuccess } from "../api/outcomes.js";

const DOWNLOAD_MS = 180_000;

export const fileNameOf = ({ id, mimeType }) => `${id}.${WAYBILL_EXTENSIONS[mimeType]}`;

/** Fetches waybill files, each once however many ask for it. */
export const createDownloads = ({ api, store, files }) => {
  const running = new Map();

  const fetchFile = async (waybill) => {
    const options = { responseType: "arraybuffer", timeout: DOWNLOAD_MS };
    const outcome = await api.request(`GET /waybills/${waybill.id}/file`, options);
    if (!isSuccess(outcome) || outcome.data.byteLength !== waybill.sizeBytes) return false;
    const localPath = fileNameOf(waybill);
    await files.save(localPath, new Uint8Array(outcome.data));
    return store.commitBestEffort(waybillFiled({ ...waybill, localPath }));
  };

  const start = async (waybill) => {
    const { id } = waybill;
    store.dispatch(downloadChanged({ id, progress: "running" }));
    const isSaved = await fetchFile(waybill).catch(() => false);
    running.delete(id);
    store.dispatch(downloadChanged({ id, progress: isSaved ? null : "failed" }));
    return isSaved;
  };

  return {
    /** Resolves to whether the whole file is now on the phone. */
    download: (waybill) => {
      if (!running.has(waybill.id)) running.set(waybill.id, start(waybill));
      return running.get(waybill.id);
    },
  };
};
