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
    },
  ),
  additionalProperties: true,
};

const refusal = (description) => ({
  description,
  content: { "application/json": { schema: RefusalBody } },
});

const addRefusals = ({ schema, url, route }) => {
  const refusals = { ...route.config?.refusals, default: "An error that any call can give" };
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
  registerPublic(app, (scope) =>
    scope.register(swaggerUi, {
      routePrefix: "/docs",
      uiConfig: { layout: "BaseLayout" },
      theme: { title: "Towing API" },
    }),
  );
};
