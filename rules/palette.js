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

/** Every colour of the product, as LOOK.md describes them. */
export const PALETTE = { day: DAY, night: NIGHT };

const propertiesOf = (colors) =>
  Object.entries(colors)
    .map(([name, value]) => `--${name.replace(/[A-Z]/g, "-$&").toLowerCase()}:${value}`)
    .join(";");

/** The palette for pages, as custom properties such as `--on-action`. */
export const paletteCss = () =>
  `:root{${propertiesOf(DAY)}}@media (prefers-color-scheme:dark){:root{${propertiesOf(NIGHT)}}}`;
