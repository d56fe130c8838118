import { existsSync, readFileSync } from "node:fs";
import { DIST } from "./pages.js";
import { toIso } from "./times.js";

// The waybill viewer's frame inherits the app's policy, so its inline scripts are named here.
const viewerHashes = () => {
  const file = `${DIST}viewer-hashes.json`;
  return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : [];
};

// Kept short, because a phone pays for these with every answer.
const DATA_HEADERS = {
  "Content-Security-Policy": "default-src 'self'; frame-ancestors 'self'",
  "Referrer-Policy": "no-referrer",
  "Strict-Transport-Security": "max-age=31536000",
  "X-Content-Type-Options": "nosniff",
};

const pageHeaders = () => ({
  ...DATA_HEADERS,
  "Content-Security-Policy": [
    "default-src 'self'",
    ["script-src 'self' 'wasm-unsafe-eval'", ...viewerHashes()].join(" "),
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self' data:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'self'",
  ].join("; "),
  "Cross-Origin-Opener-Policy": "same-origin",
  "Cross-Origin-Resource-Policy": "same-origin",
});

const isData = (reply) =>
  reply.statusCode === 204 || reply.getHeader("content-type")?.startsWith("application/json");

/**
 * Returns `stamp(reply)`, which gives an answer our time and our security headers. A middleware
 * would miss the answers that the router refuses.
 */
export const createStamp = (now) => {
  const forPages = pageHeaders();
  return (reply) => {
    // Android caches whatever is not marked no-store.
    if (!reply.hasHeader("cache-control")) reply.header("Cache-Control", "no-store");
    reply.headers(isData(reply) ? DATA_HEADERS : forPages);
    return reply.header("Towing-Time", toIso(now()));
  };
};
