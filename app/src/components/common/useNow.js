import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer } from "react";
import { driverApp } from "../../services/phone/index.js";

/** The server's time, read afresh at each render. Ticks only cause renders, and are never counted. */
export const useNow = (everyMs = 1000) => {
  const [, render] = useReducer((renders) => renders + 1, 0);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setInterval(render, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, isFocused]);
  return driverApp.now();
};
