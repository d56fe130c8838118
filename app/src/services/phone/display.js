import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "job";

export const display = {
  // A browser may refuse, as it does on a low battery, and then has nothing to let go of.
  keepAwake: (isWanted) =>
    (isWanted ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => {}),
};
