import { device, isIos } from "../device.js";

export const audio = {
  setAudioModeAsync: async (mode) => {
    if (isIos && !mode.playsInSilentMode && mode.interruptionMode === "duckOthers") {
      throw new Error("playsInSilentMode == false and duckOthers == true cannot be set on iOS");
    }
    device.playsInSilentMode = mode.playsInSilentMode;
    device.isSpeakerphoneOn ||= !isIos;
  },
  createAudioPlayer: () => {
    const whileKept = (work) => () => {
      if (!device.players.includes(player)) throw new Error("The shared object was released");
      work();
    };
    const player = {
      loop: false,
      playing: false,
      play: whileKept(() => (player.playing = true)),
      pause: whileKept(() => (player.playing = false)),
      release: whileKept(() => device.players.splice(device.players.indexOf(player), 1)),
      addListener: (_event, listener) => (player.onStatus = listener),
    };
    device.players.push(player);
    return player;
  },
};

export const playToTheEnd = () => {
  for (const player of [...device.players]) {
    player.playing = player.loop;
    player.onStatus?.({ didJustFinish: true });
  }
};

/** Returns what unlocks it. An iPhone then resumes what was playing, even if it has been paused. */
export const lockPlayers = () => {
  const interrupted = device.players.filter((player) => player.playing);
  interrupted.forEach((player) => player.pause());
  return () =>
    device.players.forEach((player) => isIos && interrupted.includes(player) && player.play());
};

/** On Android each player holds a media session, which takes a headset's keys. */
export const pressPlayKey = () => device.players.forEach((player) => isIos || player.play());
