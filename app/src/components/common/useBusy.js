import { useRef, useState } from "react";

/** Returns what is running, and `run(work, name)`, which ignores taps until that work is done. */
export const useBusy = () => {
  // State alone would let a second tap in before the next render.
  const isRunning = useRef(false);
  const [running, setRunning] = useState(null);

  const run = async (work, name = true) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunning(name);
    try {
      await work();
    } finally {
      isRunning.current = false;
      setRunning(null);
    }
  };

  return [running, run];
};
