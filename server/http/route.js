import { ErrorAnswer, id, record, text } from "./schemas.js";
import { validatorCompiler } from "./validation.js";

const IDEMPOTENCY = { type: "object", properties: { "idempotency-key": text(200) } };

const paramsOf = (url) => {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]);
  return names.length > 0 && { params: record(Object.fromEntries(names)) };
};

const responsesOf = (status, answer, refusals) => ({
  [status]: { description: "Done", ...(answer ?? { type: "null" }) },
  ...Object.fromEntries(
    Object.entries(refusals).map(([code, description]) => [code, { ...ErrorAnswer, description }]),
  ),
  default: { ...ErrorAnswer, description: "One of the errors that any call can give" },
});

/**
 * Declares routes for one kind of caller: "driver", "dispatch" or "public".
 * One description both validates a request and documents it. A handler that checks part of the
 * body itself gives the looser schema as `checkedAs`.
 */
export const routesFor = (app, access, tag) => (line, description, handler) => {
  const [method, url] = line.split(" ");
  const {
    summary,
    body,
    checkedAs,
    query,
    answer,
    refusals = {},
    creates,
    schema,
    ...options
  } = description;
  const status = creates ? 201 : answer ? 200 : 204;
  app.route({
    method,
    url,
    config: { access },
    schema: {
      summary,
      tags: [tag],
      security: access === "public" ? [] : [{ [access]: [] }],
      ...paramsOf(url),
      ...(body && { body }),
      ...(query && { querystring: query }),
      ...(creates && access === "dispatch" && { headers: IDEMPOTENCY }),
      response: responsesOf(status, answer, refusals),
      ...schema,
    },
    validatorCompiler: (part) =>
      validatorCompiler(
        checkedAs && part.httpPart === "body" ? { ...part, schema: checkedAs } : part,
      ),
    ...options,
    handler: async (request, reply) => (await handler(request, reply.code(status))) ?? reply.send(),
  });
};

/** Registers plugins that declare their own routes, such as pages, as open to anyone. */
export const registerPublic = (app, register) =>
  app.register(async (scope) => {
    scope.addHook("onRoute", (route) => {
      route.config = { access: "public", ...route.config };
    });
    await register(scope);
  });
