const KEEP_MS = 60_000;

/** Hands a file to the browser's downloads. */
export const saveFile = (file, name) => {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
};
