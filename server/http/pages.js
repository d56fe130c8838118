import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { registerPublic } from "./route.js";

export const DIST = fileURLToPath(new URL("../../dist/", import.meta.url));

// The waybill viewer's frame inherits the app's policy, so its inline scripts are named here.
const viewerHashes = () => {
  const file = `${DIST}viewer-hashes.json`;
  return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : [];
};

/** Sent with every answer. A middleware would miss those that the router refuses. */
export const securityHeaders = () => ({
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
  "Referrer-Policy": "no-referrer",
  "Strict-Transport-Security": "max-age=31536000",
  "X-Content-Type-Options": "nosniff",
});

/** The driver app's web build and the dispatch desk. */
export const registerPages = (app) => {
  for (const page of ["app", "desk"]) {
    registerPublic(app, (scope) =>
      scope.register(fastifyStatic, {
        root: `${DIST}${page}`,
        prefix: `/${page}`,
        redirect: true,
        preCompressed: true,
        suppressWarning: true,
      }),
    );
  }
};
