import { useSyncExternalStore } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { TARGET } from "../../theme.js";

/** A gloved double tap is over by then, and nobody has yet read what appeared. */
export const DOUBLE_TAP_MS = 450;
const SIDE = TARGET.row;

const listeners = new Set();
let lastTap = null;
let covered = null;
let timer;

const cover = (spot) => {
  covered = spot;
  listeners.forEach((listener) => listener());
};

const subscribe = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Covers the spot of this tap for a moment. With no tap, the last one's: a screen has opened. */
export const raiseTapShield = (tap = lastTap) => {
  if (!tap?.pageY) return;
  lastTap = { pageX: tap.pageX, pageY: tap.pageY };
  cover(lastTap);
  clearTimeout(timer);
  timer = setTimeout(() => cover(null), DOUBLE_TAP_MS);
};

/**
 * Takes the second half of a double tap, which would land on whatever the first half put there.
 * The rest of the screen stays live. A dialog is a window of its own, so it has one too.
 */
const TapShield = () => {
  const spot = useSyncExternalStore(subscribe, () => covered);
  if (!spot) return null;
  const place = { left: spot.pageX - SIDE / 2, top: spot.pageY - SIDE / 2 };
  return <View style={[styles.shield, place]} onStartShouldSetResponder={() => true} />;
};

const styles = StyleSheet.create({
  shield: {
    // In a wide browser the app is a column, while a tap is measured from the window's corner.
    position: Platform.select({ web: "fixed", default: "absolute" }),
    width: SIDE,
    height: SIDE,
    userSelect: "none",
  },
});

export default TapShield;
