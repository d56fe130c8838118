export const serverUrl = window.location.origin;

/** Over plain HTTP a browser gives a page no location, locks or offline cache. */
export const isSecure = window.isSecureContext;

// The worker keeps the app's own files, so that it reopens with no network.
navigator.serviceWorker?.register("/app/sw.js").catch(() => {});

/** Two tabs would overwrite each other's outbox, so the newest takes over from the other. */
export const claimStorage = (onLost) =>
  new Promise((resolve) => {
    const holdForEver = () => new Promise(() => resolve());
    navigator.locks.request("tow-storage", { steal: true }, holdForEver).catch(onLost);
  });

const download = ({ title, text }) => {
  const href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement("a"), { href, download: `${title}.txt` }).click();
};

export const shareText = async (content) => {
  if (!navigator.share) return download(content);
  await navigator.share(content).catch((error) => {
    if (error.name !== "AbortError") throw error;
  });
};

/** The App Store's rules do not bind a page, even on an iPhone. */
export const isIos = false;
export const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
