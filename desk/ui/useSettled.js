import { useEffect, useState } from "react";

const PAUSE_MS = 200;

/** What is being typed, as it stood at the last pause, so that not every key asks the server. */
export const useSettled = (typed) => {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
};
