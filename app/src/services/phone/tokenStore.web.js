const KEY = "tow.session";

/** Browsers have no secure store; the page's own storage is the nearest. */
export const tokenStore = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(KEY),
};
