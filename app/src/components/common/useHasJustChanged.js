import { useEffect, useState } from "react";
import { DOUBLE_TAP_MS } from "../ui/TapShield.js";

/** True for a moment after `key` changes from one value to another. */
export const useHasJustChanged = (key) => {
  const [settled, setSettled] = useState(key);
  if (key && !settled) setSettled(key);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [key]);

  return key !== settled;
};
