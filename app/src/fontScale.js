import { useWindowDimensions } from "react-native";

export const useFontScale = () => useWindowDimensions().fontScale;

/** A phone enlarges text by itself, up to the `maxFontSizeMultiplier` that it is given. */
export const textSize = (size, largest) => ({
  fontSize: size,
  maxFontSizeMultiplier: largest / size,
});
