import { useEffect } from "react";
import { useStore } from "react-redux";
import { selectJobLists } from "./store/selectors.js";

const STORED_CHOICE = "towing.deskChime";
const NOTES_HZ = [880, 1175];
const NOTE_S = 0.18;
const RING_S = 0.6;
const VOLUME = 0.25;

let audio;

export const isChimeOn = () => localStorage.getItem(STORED_CHOICE) !== "off";
export const setChimeOn = (isOn) => localStorage.setItem(STORED_CHOICE, isOn ? "on" : "off");

/** A browser keeps a page silent until someone has clicked or typed in it. */
export const maySound = () => navigator.userActivation.hasBeenActive;

export const playChime = () => {
  if (!isChimeOn() || !maySound()) return;
  audio ??= new AudioContext();
  NOTES_HZ.forEach((frequency, index) => {
    const startsAt = audio.currentTime + index * NOTE_S;
    const fade = new GainNode(audio);
    fade.gain.setValueAtTime(VOLUME, startsAt);
    fade.gain.exponentialRampToValueAtTime(0.001, startsAt + RING_S);
    const note = new OscillatorNode(audio, { frequency });
    note.connect(fade).connect(audio.destination);
    note.start(startsAt);
    note.stop(startsAt + RING_S);
  });
};

/** Chimes for each flag that goes up once the desk `isLoaded`. */
export const useChime = (isLoaded) => {
  const store = useStore();
  useEffect(() => {
    if (!isLoaded) return undefined;
    const flagsNow = () => selectJobLists(store.getState()).flagIds;
    let known = flagsNow();
    return store.subscribe(() => {
      if (flagsNow() === known) return;
      const before = new Set(known);
      known = flagsNow();
      if (known.some((id) => !before.has(id))) playChime();
    });
  }, [store, isLoaded]);
};
