import { bytesOf } from "./base64.js";

/** Tells the app "ready", "shown" or "failed", from Android's WebView or a browser's frame. */
export const tellHost = (message) => {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, "*");
};

/** Asks the app for the waybill, and resolves with it as a typed Blob. */
export const receiveFile = () =>
  new Promise((resolve) => {
    // Android can send only text: `{part}` in base64, as often as needed, then `{mimeType}`.
    const parts = [];
    document.addEventListener("message", ({ data }) => {
      const { part, mimeType } = JSON.parse(data);
      if (mimeType) resolve(new Blob(parts.splice(0), { type: mimeType }));
      else parts.push(bytesOf(part));
    });
    window.addEventListener("message", ({ source, data }) => {
      if (source === window.parent && data instanceof Blob) resolve(data);
    });
    tellHost("ready");
  });
