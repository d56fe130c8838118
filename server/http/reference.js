import { readFileSync } from "node:fs";
import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { registerPublic } from "./route.js";
import { number, record, string } from "./schemas.js";
import { VERSION } from "../version.js";

const bearer = (description) => ({ type: "http", scheme: "bearer", description });

const RefusalBody = {
  ...record(
    { code: string, message: string },
    {
      field: { ...string, description: "The field at fault, as a dotted path" },
      reason: { ...string, description: "What is wrong with it, such as `too_long`" },
      limit: { ...number, description: "The limit that it passed" },
      retryAfterSeconds: { ...number, description: "Past a rate limit, as `Retry-After`" },
    },
  ),
  additionalProperties: true,
};

const refusal = (description) => ({
  description,
  content: { "application/json": { schema: RefusalBody } },
});

const refusalsOf = ({ access, needs, repeatable, refusals } = {}) => ({
  ...refusals,
  ...(access === "dispatch" && needs !== "read" && { 403: `forbidden, without ${needs} access` }),
  ...(repeatable && { 422: [refusals?.[422], "idempotency_mismatch"].filter(Boolean).join(", ") }),
  default: "An error that any call can give",
});

const addRefusals = ({ schema, url, route }) => {
  const refusals = refusalsOf(route.config);
  const response = { ...schema?.response, ...route.config?.answers };
  for (const [status, codes] of Object.entries(refusals)) response[status] = refusal(codes);
  return { schema: { ...schema, response }, url };
};

// The plugin marks every body as required, and a POST with no required field can do without.
const allowNoBody = ({ openapiObject }) => {
  for (const { post } of Object.values(openapiObject.paths)) {
    const fields = post?.requestBody?.content["application/json"]?.schema;
    if (fields && !fields.required) post.requestBody.required = false;
  }
  return openapiObject;
};

/** The OpenAPI reference at /docs. Register it before the routes that it describes. */
export const registerReference = async (app) => {
  await app.register(swagger, {
    hideUntagged: true,
    transform: addRefusals,
    transformObject: allowNoBody,
    openapi: {
      openapi: "3.0.3",
      info: {
        title: "Towing API",
        version: VERSION,
        description: readFileSync(new URL("reference.md", import.meta.url), "utf8"),
      },
      components: {
        securitySchemes: {
          driver: bearer("A driver's accessToken"),
          dispatch: bearer("One of a company's dispatch keys"),
        },
      },
    },
  });
  registerPublic(app, (scope) =>
    scope.register(swaggerUi, {
      routePrefix: "/docs",
      uiConfig: { layout: "BaseLayout" },
      theme: { title: "Towing API" },
    }),
  );
};
