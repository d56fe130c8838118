import { PALETTE } from "@tow/rules";
import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";
import { scale } from "react-native-size-matters";
import { textSize, useFontScale } from "./fontScale";

// Unclamped, targets would shrink on a small phone and triple in a desktop browser.
const FACTOR = Math.min(1.15, Math.max(1, scale(1)));
const sized = (sizes) =>
  Object.fromEntries(
    Object.entries(sizes).map(([name, size]) => [name, Math.round(size * FACTOR)]),
  );

export const SPACE = { xs: 5, s: 10, m: 15, l: 20, xl: 30 };
export const RADIUS = { chip: 5, control: 7, dialog: 10, bubble: 15, panel: 20, round: 999 };
export const BORDER = { rule: 1, tile: 2, control: 3, card: 4, bar: 8, route: 7 };
export const TARGET = sized({ least: 48, button: 56, main: 64, row: 72 });
export const ICON = { small: 20, medium: 26, large: 32, ring: 100, hero: 120 };

// Text follows the system's size up to its `largest`, at which a word still fits a small phone.
const text = (size, largest, style) => {
  const { fontSize, maxFontSizeMultiplier } = textSize(size, largest);
  return { style: { fontSize, ...style }, maxFontSizeMultiplier };
};
const BOLD = { fontWeight: "700" };

export const TYPE = {
  figure: text(32, 40, { ...BOLD, fontVariant: ["tabular-nums"] }),
  headline: text(29, 36, { fontWeight: "800" }),
  title: text(20, 26, { fontWeight: "800", textTransform: "uppercase" }),
  strong: text(20, 32, BOLD),
  bold: text(16, 32, BOLD),
  body: text(18, 32),
  secondary: text(16, 32),
  caption: text(14, 28),
  tag: text(14, 28, BOLD),
  badge: text(14, 18, BOLD),
};

/** From here on, what stood side by side is stacked, and ornaments give way to words. */
export const useIsLargeText = () => useFontScale() > 1.25;

/** A phone on which ornaments give way too. */
export const useIsSmallPhone = () => useWindowDimensions().height < 700;

const DAY = { ...PALETTE.day, isNight: false };
const NIGHT = { ...PALETTE.night, isNight: true };

export const useColors = () => (useColorScheme() === "dark" ? NIGHT : DAY);

/** Turns `(colors) => styles` into a hook that follows the system's dark setting. */
export const themed = (build) => {
  const [day, night] = [DAY, NIGHT].map((colors) => StyleSheet.create(build(colors)));
  const useStyles = () => (useColors().isNight ? night : day);
  return useStyles;
};
