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

export const audio = {
  setAudioModeAsync: async (mode) => {
    if (isIos && !mode.playsInSilentMode && mode.interruptionMode === "duckOthers") {
      throw new Error("playsInSilentMode == false and duckOthers == true cannot be set on iOS");
    }
    device.audioMode = mode;
  },
  createAudioPlayer: () => {
    const player = {
      loop: false,
      playing: false,
      play: () => void (player.playing = true),
      pause: () => void (player.playing = false),
      seekTo: async () => {},
    };
    device.players.push(player);
    return player;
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
