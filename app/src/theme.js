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

const ALWAYS = {
  brand: "#0089FF",
  routeCasing: "#0059A6",
  dropoffPin: "#FF005E",
  warning: "#FFC400",
  onWarning: "#000000",
  chip: "#CCCCCC",
  onChip: "#000000",
  white: "#FFFFFF",
  scrim: "rgba(0, 0, 0, 0.65)",
  shadow: "0 2px 10px rgba(0, 0, 0, 0.3)",
};

const DAY = {
  ...ALWAYS,
  isNight: false,
  action: "#006DCB",
  pressed: "#0059A6",
  onAction: "#FFFFFF",
  dropoff: "#D90050",
  danger: "#DD0000",
  good: "#1B7A3A",
  text: "#000000",
  muted: "#595959",
  page: "#FFFFFF",
  panel: "#FFFFFF",
  ground: "#F0F0F0",
  bubble: "#E6E6E6",
  rule: "#CCCCCC",
  mapLand: "#E7ECF0",
  mapRoad: "#FFFFFF",
  mapWater: "#C3D3E0",
};

const NIGHT = {
  ...ALWAYS,
  isNight: true,
  action: "#0089FF",
  pressed: "#4DACFF",
  onAction: "#000000",
  dropoff: "#FF005E",
  danger: "#FF6B6B",
  good: "#4CC777",
  text: "#F0F0F0",
  muted: "#B7B7B7",
  page: "#121212",
  panel: "#1E1E1E",
  ground: "#1E1E1E",
  bubble: "#333333",
  rule: "#444444",
  mapLand: "#1B2129",
  mapRoad: "#39434F",
  mapWater: "#0E1A28",
};

export const useColors = () => (useColorScheme() === "dark" ? NIGHT : DAY);

/** Turns `(colors) => styles` into a hook that follows the system's dark setting. */
export const themed = (build) => {
  const [day, night] = [DAY, NIGHT].map((colors) => StyleSheet.create(build(colors)));
  const useStyles = () => (useColors().isNight ? night : day);
  return useStyles;
};
