const USUAL_SIZE = 16;

// React Native for Web knows nothing of the browser's text size.
const scale = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE,
);

export const useFontScale = () => scale;

export const textSize = (size, largest) => ({ fontSize: Math.min(size * scale, largest) });
