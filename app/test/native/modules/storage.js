import { device } from "../device.js";

export const asyncStorage = {
  getItem: async (key) => device.storage.get(key) ?? null,
  setItem: async (key, value) => void device.storage.set(key, value),
  removeItem: async (key) => void device.storage.delete(key),
  getAllKeys: async () => [...device.storage.keys()],
  multiGet: async (keys) => keys.map((key) => [key, device.storage.get(key) ?? null]),
  multiRemove: async (keys) => keys.forEach((key) => device.storage.delete(key)),
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  setItemAsync: async (key, value, { keychainAccessible } = {}) => {
    if (!/^[\w.-]+$/.test(key) || value.length > 2048) throw new Error("Refused by the keychain");
    device.keychain.set(key, { value, keychainAccessible });
  },
  getItemAsync: async (key) => {
    const item = device.keychain.get(key);
    if (item && device.isLocked && !item.keychainAccessible) throw new Error("The phone is locked");
    return item?.value ?? null;
  },
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};

class File {
  constructor(_folder, name) {
    Object.assign(this, { name, uri: `file:///documents/waybills/${name}` });
  }
  get exists() {
    return device.files.has(this.name);
  }
  get size() {
    return device.files.get(this.name)?.length ?? null;
  }
  async write(bytes, { append } = {}) {
    const before = (append && device.files.get(this.name)) || [];
    device.files.set(this.name, Uint8Array.from([...before, ...bytes]));
  }
  rename(name) {
    if (!this.exists) throw new Error("No such file");
    if (device.files.has(name)) throw new Error("The file exists");
    device.files.set(name, device.files.get(this.name));
    this.delete();
  }
  delete() {
    if (!device.files.delete(this.name)) throw new Error("No such file");
  }
}

class Directory {
  create() {}
  list() {
    return [...device.files.keys()].map((name) => new File(this, name));
  }
}

export const fileSystem = { File, Directory, Paths: { document: "file:///documents/" } };
