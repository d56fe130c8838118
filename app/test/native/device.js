// Stands in for the native side of each Expo module, with the habits that real phones have.
// Its state is kept outside the module registry, as a phone's outlives the app's runtime.
import { Platform } from "react-native";

export const device = (global.device ??= {
  storage: new Map(),
  keychain: new Map(),
  files: new Map(),
  notifications: new Map(),
  tasks: new Map(),
  asked: [],
  permission: { foreground: false, background: false, isPrecise: true },
  updates: null,
  isLocked: false,
});

export const runLocationTask = (...places) => {
  const [[taskName, run]] = device.tasks;
  const unknown = Platform.OS === "ios" ? -1 : 0;
  const locations = places.map(({ lat, lng, timestamp = Date.now() + 0.5, accuracy = 9 }) => ({
    coords: { latitude: lat, longitude: lng, accuracy, speed: unknown, heading: unknown },
    timestamp,
  }));
  return run({ data: { locations }, error: null, executionInfo: { taskName } });
};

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

const permission = (kind) => {
  const granted = device.permission[kind];
  const { isPrecise } = device.permission;
  const accuracies = {
    ios: isPrecise ? "full" : "reduced",
    android: isPrecise ? "fine" : "coarse",
  };
  const detail = kind === "foreground" && { [Platform.OS]: { accuracy: accuracies[Platform.OS] } };
  return { granted, status: granted ? "granted" : "undetermined", ...detail };
};

const grant = (kind) => async () => {
  device.asked.push(kind);
  device.permission[kind] = true;
  return permission(kind);
};

export const location = {
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  getForegroundPermissionsAsync: async () => permission("foreground"),
  getBackgroundPermissionsAsync: async () => permission("background"),
  requestForegroundPermissionsAsync: grant("foreground"),
  requestBackgroundPermissionsAsync: grant("background"),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => device.updates !== null,
  startLocationUpdatesAsync: async (taskName, options) => {
    device.updates = { taskName, ...options };
  },
  stopLocationUpdatesAsync: async () => {
    if (!device.updates) throw new Error("The task is not registered");
    device.updates = null;
  },
};

export const taskManager = { defineTask: (name, run) => device.tasks.set(name, run) };

export const notifications = {
  AndroidImportance: { MAX: 7 },
  setNotificationChannelAsync: async (id) => device.asked.push(`channel ${id}`),
  requestPermissionsAsync: async () => device.asked.push("notifications"),
  scheduleNotificationAsync: async (request) =>
    device.notifications.set(request.identifier, request),
  dismissNotificationAsync: async (id) => device.notifications.delete(id),
};

export const network = {
  getNetworkStateAsync: async () => ({}),
  addNetworkStateListener: () => ({ remove: () => {} }),
};

class File {
  constructor(_folder, name) {
    Object.assign(this, { name, uri: `file:///documents/waybills/${name}` });
  }
  get exists() {
    return device.files.has(this.name);
  }
  async write(bytes) {
    device.files.set(this.name, bytes);
  }
  rename(name) {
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
