import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

const BUZZ_MS = [0, 600, 800];

let player = null;
let isRinging = false;

/** The sound of an open offer while the app is in front. It loops until it is stopped. */
export const ringer = {
  start: async () => {
    if (isRinging) return;
    isRinging = true;
    Vibration.vibrate(BUZZ_MS, true);
    // It must be heard with the phone on silent, and over a radio or a navigation app.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
    player ??= createAudioPlayer(require("../../../resources/offer.wav"));
    player.loop = true;
    await player.seekTo(0);
    if (isRinging) player.play();
  },
  stop: async () => {
    if (!isRinging) return;
    isRinging = false;
    Vibration.cancel();
    player?.pause();
  },
};
