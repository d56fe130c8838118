import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useSelector } from "react-redux";
import { isSuccess } from "../../services/api/outcomes.js";
import { selectIsOffline } from "../../store/selectors/index.js";

/** Calls `loader`, a command, when the screen shows, when the link changes, and every `everyMs`. */
export const useReload = (loader, everyMs) => {
  const [hasFailed, setHasFailed] = useState(false);
  const isOffline = useSelector(selectIsOffline);

  const load = useCallback(async () => {
    const outcome = await loader();
    setHasFailed(!isSuccess(outcome));
  }, [loader]);

  useFocusEffect(
    useCallback(() => {
      if (isOffline) return undefined;
      load();
      const timer = everyMs && setInterval(load, everyMs);
      return () => clearInterval(timer);
    }, [load, everyMs, isOffline]),
  );

  return { hasFailed: hasFailed || isOffline, reload: load };
};
