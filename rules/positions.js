import { LIMITS } from "./limits.js";

/** Whether a truck's last position, if there is one, is too old to say where the truck is. */
export const isSilent = (position, now) =>
  !position || now - new Date(position.recordedAt) >= LIMITS.silentAfterMs;
