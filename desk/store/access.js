import { api } from "./api.js";

/** The kinds of key. Each may do all that those before it may. */
const ACCESSES = ["read", "dispatch", "owner"];

/** Whether the desk's key has this access. */
export const useAccess = (needed) => {
  const { data: key } = api.useCurrentKeyQuery();
  return ACCESSES.indexOf(key.access) >= ACCESSES.indexOf(needed);
};
