import { bytesOf } from "./base64.js";

/** Tells the app "ready", "shown", "textMissing" or "failed", from a WebView or a frame. */
export const tellHost = (message) => {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, "*");
};

/** Asks the app for the waybill, and resolves with `{file, language}`: a typed Blob, and a code. */
export const receiveFile = () =>
  new Promise((resolve) => {
    // Android can send only text: `{part}` in base64, as often as needed, then the rest.
    const parts = [];
    document.addEventListener("message", ({ data }) => {
      const { part, mimeType, language } = JSON.parse(data);
      if (mimeType) resolve({ file: new Blob(parts.splice(0), { type: mimeType }), language });
      else parts.push(bytesOf(part));
    });
    window.addEventListener("message", ({ source, data }) => {
      if (source === window.parent && data?.file instanceof Blob) resolve(data);
    });
    tellHost("ready");
  });
