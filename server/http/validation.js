import Ajv from "ajv";
import addFormats from "ajv-formats";
import buildSerializer from "fast-json-stringify";
import { isBlank } from "@tow/rules";
import { invalid } from "./refusal.js";

const { validate: looksLikeTime } = addFormats.get("date-time");

const createAjv = (options) =>
  new Ajv({ useDefaults: true, removeAdditional: true, ...options })
    // PostgreSQL cannot store NUL, and UTF-8 cannot hold half a surrogate pair.
    .addFormat("text", (value) => !value.includes("\0") && value.isWellFormed())
    .addFormat("date-time", (value) => looksLikeTime(value) && !Number.isNaN(Date.parse(value)));

// Coercion would turn `lat: null` into 0, so only the parts that arrive as strings get it.
const forJson = createAjv();
const forStrings = createAjv({ coerceTypes: true });

export const compileCheck = (schema) => forJson.compile(schema);

// Ajv would coerce " " to 0. It coerces "1e999" to Infinity, which it notices only on a second look.
const compileForStrings = (schema) => {
  const check = forStrings.compile(schema);
  return (given) => {
    for (const [name, value] of Object.entries(given)) if (isBlank(String(value))) given[name] = "";
    return (check(given) && check(given)) || { error: check.errors };
  };
};

const compileForJson = (schema) => {
  const check = compileCheck(schema);
  return (given) => check(given) || { error: check.errors };
};

// A route's schemas are compiled at its first call. All of them would be half of the server's start.
export const validatorCompiler = ({ schema, httpPart }) => {
  const compile = httpPart === "body" ? compileForJson : compileForStrings;
  let validate;
  return (given) => (validate ??= compile(schema))(given);
};

export const serializerCompiler = ({ schema }) => {
  let serialize;
  return (answer) => (serialize ??= buildSerializer(schema))(answer);
};

const REASONS = {
  required: "required",
  minLength: "too_short",
  minItems: "too_short",
  maxLength: "too_long",
  maxItems: "too_long",
  minimum: "out_of_range",
  maximum: "out_of_range",
  exclusiveMinimum: "out_of_range",
  exclusiveMaximum: "out_of_range",
  enum: "not_allowed",
};

const COMPLAINTS = {
  required: () => "is required",
  enum: ({ allowedValues }) => `must be one of ${allowedValues.filter(Boolean).join(", ")}`,
  format: ({ format }) =>
    format === "text"
      ? "holds a character that is not text"
      : "must be an ISO 8601 time with its seconds and zone, such as 2027-01-31T18:00:00Z",
};

export const describeFault = ([{ instancePath, keyword, params, message }], part) => {
  const path = [...instancePath.split("/"), params.missingProperty].filter(Boolean);
  const field = path.join(".") || part;
  const { limit } = params;
  const reason = REASONS[keyword] ?? "bad_format";
  if (reason === "too_short" && limit === 1) {
    return invalid(`${field} must not be empty`, { field, reason: "empty" });
  }
  return invalid(`${field} ${COMPLAINTS[keyword]?.(params) ?? message}`, { field, reason, limit });
};

/** Trims what people type, and empties what draws nothing. A password is taken as it is. */
export const trimFields = (body) => {
  if (!body || Object.getPrototypeOf(body) !== Object.prototype) return;
  for (const [field, value] of Object.entries(body)) {
    if (typeof value !== "string" || field === "password") continue;
    body[field] = isBlank(value) ? "" : value.trim();
  }
};

/** Validates what arrives outside HTTP by the same rules as a request body. */
export const parserFor = (schema) => {
  const check = compileCheck(schema);
  return (body) => {
    trimFields(body);
    if (!check(body)) throw describeFault(check.errors, "body");
    return body;
  };
};

/** A PATCH with only misspelt fields would otherwise succeed and change nothing. */
export const changesIn = ({ body, routeOptions }, fields = routeOptions.schema.body.properties) => {
  if (Object.keys(body).length > 0) return body;
  throw invalid(`body must have at least one of ${Object.keys(fields).join(", ")}`, {
    field: "body",
    reason: "empty",
  });
};
