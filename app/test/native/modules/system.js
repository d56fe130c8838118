import { device, isIos } from "../device.js";

export const network = {
  getNetworkStateAsync: async () => ({ ...device.network }),
  // Both phones report the present state to a new listener.
  addNetworkStateListener: (listener) => {
    device.networkListeners.add(listener);
    Promise.resolve().then(() => listener({ ...device.network }));
    return { remove: () => device.networkListeners.delete(listener) };
  },
};

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => void device.awakeTags.add(tag),
  deactivateKeepAwake: async (tag) => void device.awakeTags.delete(tag),
};

export const battery = {
  isBatteryOptimizationEnabledAsync: async () => !isIos && device.isBatteryOptimized,
};

export const localization = {
  getLocales: () => device.languageTags.map((languageTag) => ({ languageTag })),
  getCalendars: () => [{ uses24hourClock: device.uses24hourClock }],
};
