import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";
import { serialQueue } from "../concurrency.js";
import { isIos } from "./host";

const SOUNDS = {
  offer: require("../../../resources/offer.wav"),
  reminder: require("../../../resources/reminder.wav"),
};
const BUZZ_MS = [0, 600, 800];

const enqueue = serialQueue();
let player = null;

// A player that is only paused starts again: when an iPhone is unlocked, or at a headset's Play key.
const silence = () => {
  if (!player) return;
  Vibration.cancel();
  player.pause();
  player.release();
  player = null;
};

const play = async (kind, loop) => {
  if (player?.loop) return;
  silence();
  // It must be heard on silent, and over a radio. Android does so unasked, and asking it would
  // switch the speakerphone on.
  if (isIos) await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
  const own = (player = createAudioPlayer(SOUNDS[kind]));
  own.loop = loop;
  own.addListener("playbackStatusUpdate", ({ didJustFinish }) => {
    if (didJustFinish && !loop && own === player) silence();
  });
  Vibration.vibrate(BUZZ_MS, loop);
  own.play();
};

/** The app's sounds while it is in front. An offer's loops until it is stopped, over any other. */
export const ringer = {
  start: () => enqueue(() => play("offer", true)),
  stop: () => enqueue(silence),
  playOnce: (kind) => enqueue(() => play(kind, false)),
};
