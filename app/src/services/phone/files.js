import { Directory, File, Paths } from "expo-file-system";

// Looked up each time, and only names are stored: an iOS update can move the documents folder.
const folder = () => {
  const directory = new Directory(Paths.document, "waybills");
  directory.create({ idempotent: true });
  return directory;
};

export const files = {
  /** A file has its name only once it is whole. */
  save: async (name, bytes) => {
    const [partial, whole] = [new File(folder(), `${name}.part`), new File(folder(), name)];
    await partial.write(bytes);
    if (whole.exists) whole.delete();
    partial.rename(name);
  },
  list: async () =>
    folder()
      .list()
      .map((file) => file.name),
  remove: async (name) => new File(folder(), name).delete(),
  open: async (name) => {
    const file = new File(folder(), name);
    return file.exists ? file : null;
  },
};
