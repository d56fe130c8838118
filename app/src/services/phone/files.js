import { Directory, File, Paths } from "expo-file-system";

// Looked up each time, and only names are stored: an iOS update can move the documents folder.
const folder = () => {
  const directory = new Directory(Paths.document, "waybills");
  directory.create({ idempotent: true });
  return directory;
};

const partOf = (name) => new File(folder(), `${name}.part`);

/** A download grows as `name.part`, which outlives the app, and has its name only once it is whole. */
export const files = {
  partSize: async (name) => {
    const part = partOf(name);
    return part.exists ? part.size : 0;
  },
  append: (name, bytes) => partOf(name).write(bytes, { append: true }),
  finish: async (name) => {
    const whole = new File(folder(), name);
    if (whole.exists) whole.delete();
    partOf(name).rename(name);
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
