import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { registerPublic } from "./route.js";

export const DIST = fileURLToPath(new URL("../../dist/", import.meta.url));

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

/** Register it last: a plugin may have a front page of its own. */
export const leadRootToDesk = (app) => {
  if (app.hasRoute({ method: "GET", url: "/" })) return;
  app.get("/", (_request, reply) => reply.redirect("/desk/"));
};
