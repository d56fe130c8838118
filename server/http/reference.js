import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { registerPublic } from "./route.js";
import { VERSION } from "../version.js";

const bearer = (description) => ({ type: "http", scheme: "bearer", description });

/** The OpenAPI reference at /docs. Register it before the routes that it describes. */
export const registerReference = async (app) => {
  await app.register(swagger, {
    hideUntagged: true,
    openapi: {
      openapi: "3.0.3",
      info: {
        title: "Towing API",
        version: VERSION,
        description:
          "Errors are `{code, message}`. Besides those listed, a call can answer 400 `invalid`, " +
          "401 `unauthorized`, 403 `account_disabled`, 404 `not_found`, 413 `too_large`, " +
          "500 `internal`, or 503 `busy`, `disk_full` or `database_unavailable`.",
      },
      components: {
        securitySchemes: {
          driver: bearer("A driver's accessToken"),
          dispatch: bearer("A company's dispatchKey"),
        },
      },
    },
  });
  registerPublic(app, (scope) => scope.register(swaggerUi, { routePrefix: "/docs" }));
};
