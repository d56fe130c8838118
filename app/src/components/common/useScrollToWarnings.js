import { useEffect } from "react";

// A closing dialog hands focus back to its button, which would scroll a new banner away again.
const DIALOG_CLOSES_MS = 200;

/** Scrolls the ScrollView that `banners` lead, so that a new warning, or `news`, comes into view. */
export const useScrollToWarnings = (scroller, banners, news) => {
  const warnings = banners
    .filter(({ tone }) => tone !== "quiet")
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (!warnings && !news) return undefined;
    const timer = setTimeout(() => scroller.current?.scrollTo({ y: 0 }), DIALOG_CLOSES_MS);
    return () => clearTimeout(timer);
  }, [scroller, warnings, news]);
};
