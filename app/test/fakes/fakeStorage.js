const IOS_INLINE_CHARACTERS = 1024;
const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_READABLE_BYTES = 2 * 1024 * 1024;

const bytesOf = (text) => Buffer.byteLength(text);

/**
 * AsyncStorage with the worst of both phones. As on iOS, a call for several keys can stop halfway,
 * and `bytesWritten` counts the manifest, which holds every key and every short value. As on
 * Android, there are 6 MB in all, and a value over 2 MB is written but cannot be read.
 *
 * `writeFault(key)` may return "refused", or "unconfirmed" for a write that lands and still fails.
 */
export const createFakeStorage = () => {
  const values = new Map();
  const sizes = new Map();
  const isInline = (text) => text.length <= IOS_INLINE_CHARACTERS;

  const writeManifest = () => {
    const entries = [...values].map(([key, text]) => [key, isInline(text) ? text : null]);
    storage.bytesWritten += bytesOf(JSON.stringify(Object.fromEntries(entries)));
  };

  const read = (key) => {
    if (storage.isUnreadable) throw new Error("The storage is locked");
    if (sizes.get(key) > ANDROID_READABLE_BYTES) throw new Error("Row too big for CursorWindow");
    return values.get(key) ?? null;
  };

  const change = (key, apply) => {
    const fault = storage.writeFault(key);
    if (fault !== "refused") apply();
    if (fault) throw new Error("The write failed");
  };

  const put = (key, text) => {
    const size = bytesOf(text);
    if (storage.size() - (sizes.get(key) ?? 0) + size > storage.capacity) {
      throw new Error("Database or disk is full");
    }
    const hadOwnFile = values.has(key) && !isInline(values.get(key));
    values.set(key, text);
    sizes.set(key, size);
    storage.onWrite(text);
    if (!isInline(text)) storage.bytesWritten += size;
    if (isInline(text) || !hadOwnFile) writeManifest();
  };

  const remove = (key) => sizes.delete(key) && values.delete(key) && writeManifest();

  const storage = {
    values,
    put,
    bytesWritten: 0,
    capacity: ANDROID_TOTAL_BYTES,
    isUnreadable: false,
    writeFault: () => null,
    onWrite: () => {},
    size: () => [...sizes.values()].reduce((total, size) => total + size, 0),
    erase: () => [values, sizes].forEach((map) => map.clear()),

    /** The library's own calls. `native` wraps each thing that the phone does in one go. */
    open: (native) => {
      const removeItem = native((key) => change(key, () => remove(key)));
      return {
        getItem: native(read),
        // No phone promises an order.
        getAllKeys: native(() => read() ?? [...values.keys()].reverse()),
        multiGet: native((keys) => keys.map((key) => [key, read(key)])),
        setItem: native((key, text) => change(key, () => put(key, text))),
        removeItem,
        multiRemove: async (keys) => {
          for (const key of keys) await removeItem(key);
        },
      };
    },
  };
  return storage;
};
