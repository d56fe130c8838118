import { WAYBILL_EXTENSIONS } from "@tow/rules";
import { downloadChanged } from "../../store/live.js";
import { selectActiveJob, selectWaybills } from "../../store/selectors.js";
import { waybillFiled } from "../../store/waybills.js";
import { isDone } from "../verdicts.js";

const DOWNLOAD_MS = 180_000;

const fileNameOf = ({ id, mimeType }) => `${id}.${WAYBILL_EXTENSIONS[mimeType]}`;

/** Keeps the newest waybill on the phone, for a roadside check with no signal. */
export const createWaybills = (link) => {
  const { phone, errands, state, dispatch, request, show } = link;
  const { files } = phone;
  const running = new Map();

  const fetchFile = async (waybill) => {
    const options = { responseType: "arraybuffer", timeout: DOWNLOAD_MS };
    const outcome = await request(`GET /waybills/${waybill.id}/file`, options);
    if (!isDone(outcome) || outcome.data.byteLength !== waybill.sizeBytes) return false;
    const localPath = fileNameOf(waybill);
    await files.save(localPath, new Uint8Array(outcome.data));
    return show(waybillFiled({ ...waybill, localPath }));
  };

  const startDownload = async (waybill) => {
    const { id } = waybill;
    dispatch(downloadChanged({ id, progress: "running" }));
    const isSaved = await fetchFile(waybill).catch(() => false);
    running.delete(id);
    dispatch(downloadChanged({ id, progress: isSaved ? null : "failed" }));
    return isSaved;
  };

  /** Resolves to whether the whole file is now on the phone. */
  const download = (waybill) => {
    if (!running.has(waybill.id)) running.set(waybill.id, startDownload(waybill));
    return running.get(waybill.id);
  };

  const newestUnsaved = () => {
    const [newest] = selectWaybills(state(), selectActiveJob(state())?.id);
    return newest && !newest.localPath && !link.leaving() ? newest : null;
  };

  errands.add({ isDue: () => newestUnsaved() !== null, run: () => download(newestUnsaved()) });

  // Files and records are checked against each other: the system may remove a file, and a
  // forgotten job or a previous driver leaves files behind.
  let checked = null;
  errands.add({
    isDue: () => checked !== state().kept.waybills,
    run: async () => {
      const seen = state().kept.waybills;
      const names = await files.list();
      if (link.isOver()) return false;
      const wanted = Object.values(state().kept.waybills).flat().map(fileNameOf);
      const isWanted = (name) => wanted.some((known) => name.startsWith(known));
      await Promise.all(names.filter((name) => !isWanted(name)).map(files.remove));
      const lost = Object.values(seen)
        .flat()
        .filter(({ localPath }) => localPath && !names.includes(localPath));
      await show(lost.map((waybill) => waybillFiled({ ...waybill, localPath: null })));
      checked = seen;
      return true;
    },
  });

  /** Resolves to null if the file has gone, and then it no longer counts as saved. */
  const openFile = async (waybill) => {
    const file = await files.open(fileNameOf(waybill));
    if (!file && waybill.localPath) await show(waybillFiled({ ...waybill, localPath: null }));
    return file;
  };

  return { download, openFile };
};
