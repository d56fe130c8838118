import { LIMITS } from "./limits.js";

/** Why dispatch may not issue this password, or null. */
export const passwordFault = (password) => {
  const { length } = [...password];
  if (password !== password.trim()) return "outer_spaces";
  if (length < LIMITS.shortestPassword) return "too_short";
  return length > LIMITS.longestPassword ? "too_long" : null;
};
