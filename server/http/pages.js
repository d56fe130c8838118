import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import { registerPublic } from "./route.js";

export const DIST = fileURLToPath(new URL("../../dist/", import.meta.url));

// The waybill viewer's frame inherits the app's policy, so its inline scripts are named here.
const viewerHashes = () => {
  const file = `${DIST}viewer-hashes.json`;
  return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : [];
};

export const registerSecurityHeaders = (app) =>
  app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", "blob:", ...viewerHashes()],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        fontSrc: ["'self'", "data:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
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
