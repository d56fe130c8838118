import { id, record, text } from "./schemas.js";
import { validatorCompiler } from "./validation.js";

const idempotencyKey = {
  ...text(200),
  description:
    "For 7 days, a repeat of a call that succeeded gets the first answer and changes nothing. " +
    "With another body it gets 422 `idempotency_mismatch`, whose `id` is the first answer's",
};
const IDEMPOTENCY = { type: "object", properties: { "idempotency-key": idempotencyKey } };

const paramsOf = (url) => {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]);
  return names.length > 0 && { params: record(Object.fromEntries(names)) };
};

// A repeat gets the answer that was stored, which may be from before a field was added.
const withNothingRequired = (schema) =>
  JSON.parse(JSON.stringify(schema, (key, value) => (key === "required" ? undefined : value)));

/**
 * Declares routes for one kind of caller: "driver", "dispatch" or "public".
 * One description both validates a request and documents it. A handler that checks part of the
 * body itself gives the looser schema as `checkedAs`. A route is `repeatable` if it honours an
 * Idempotency-Key, as all that create for dispatch do. `needs` is the least access that a key must have.
 */
export const routesFor = (app, access, tag) => (line, description, handler) => {
  const [method, url] = line.split(" ");
  const {
    summary,
    body,
    checkedAs,
    query,
    answer,
    refusals,
    creates,
    repeatable = creates && access === "dispatch",
    needs = method === "GET" ? "read" : "dispatch",
    schema,
    ...options
  } = description;
  const status = creates ? 201 : answer ? 200 : 204;
  const done = { description: "Done", ...(answer ?? { type: "null" }) };
  app.route({
    method,
    url,
    config: { access, needs, repeatable, refusals, answers: { [status]: done } },
    schema: {
      summary,
      tags: [tag],
      security: access === "public" ? [] : [{ [access]: [] }],
      ...paramsOf(url),
      ...(body && { body }),
      ...(query && { querystring: query }),
      ...(repeatable && { headers: IDEMPOTENCY }),
      response: { [status]: repeatable ? withNothingRequired(done) : done },
      ...schema,
    },
    validatorCompiler: (part) =>
      validatorCompiler(
        checkedAs && part.httpPart === "body" ? { ...part, schema: checkedAs } : part,
      ),
    ...options,
    handler: (request, reply) => handler(request, reply.code(status)),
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
