import { PALETTE } from "@tow/rules";
import { StyleSheet, useColorScheme } from "react-native";
import { scale } from "react-native-size-matters";

// Unclamped, targets would shrink on a small phone and triple in a desktop browser.
const FACTOR = Math.min(1.15, Math.max(1, scale(1)));
const sized = (sizes) =>
  Object.fromEntries(
    Object.entries(sizes).map(([name, size]) => [name, Math.round(size * FACTOR)]),
  );

export const SPACE = { xs: 5, s: 10, m: 15, l: 20, xl: 30 };
export const RADIUS = { chip: 5, control: 7, dialog: 10, bubble: 15, panel: 20, round: 999 };
export const BORDER = { rule: 1, tile: 2, control: 3, card: 4, bar: 8, band: 10, route: 7 };
export const TARGET = sized({ least: 48, button: 56, main: 64, row: 72 });
export const ICON = { small: 20, medium: 26, large: 32, ring: 100, hero: 120 };

export const TYPE = {
  figure: { fontSize: 32, fontWeight: "700", fontVariant: ["tabular-nums"] },
  headline: { fontSize: 29, fontWeight: "800" },
  title: { fontSize: 20, fontWeight: "800", textTransform: "uppercase" },
  strong: { fontSize: 20, fontWeight: "700" },
  bold: { fontSize: 16, fontWeight: "700" },
  body: { fontSize: 18 },
  secondary: { fontSize: 16 },
  caption: { fontSize: 14 },
  tag: { fontSize: 14, fontWeight: "700" },
};

const DAY = { ...PALETTE.day, isNight: false };
const NIGHT = { ...PALETTE.night, isNight: true };

export const useColors = () => (useColorScheme() === "dark" ? NIGHT : DAY);

/** Turns `(colors) => styles` into a hook that follows the system's dark setting. */
export const themed = (build) => {
  const [day, night] = [DAY, NIGHT].map((colors) => StyleSheet.create(build(colors)));
  const useStyles = () => (useColors().isNight ? night : day);
  return useStyles;
};
