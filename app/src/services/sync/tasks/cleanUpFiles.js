import { waybillFiled } from "../../../store/persisted/waybills.js";
import { fileNameOf } from "../waybillFiles.js";

/**
 * Checks files and records against each other: the system may remove a file, and a forgotten job or
 * a previous driver leaves files behind.
 */
export const cleanUpFiles = ({ store, files, isClosed }) => {
  const records = () => store.getState().persisted.waybills;
  let checked = null;

  const run = async () => {
    const seen = records();
    const names = await files.list();
    if (isClosed()) return false;
    const wanted = Object.values(records()).flat().map(fileNameOf);
    const isWanted = (name) => wanted.some((known) => name.startsWith(known));
    await Promise.all(names.filter((name) => !isWanted(name)).map(files.remove));
    const lost = Object.values(seen)
      .flat()
      .filter(({ localPath }) => localPath && !names.includes(localPath));
    await store.commitBestEffort(
      lost.map((waybill) => waybillFiled({ ...waybill, localPath: null })),
    );
    checked = seen;
    return true;
  };

  return { isDue: () => checked !== records(), run };
};
