import { LIMITS } from "@tow/rules";

export const string = { type: "string" };
export const number = { type: "number" };
export const integer = { type: "integer" };
export const boolean = { type: "boolean" };
export const time = { type: "string", format: "date-time" };
export const latitude = { type: "number", minimum: -90, maximum: 90 };
export const longitude = { type: "number", minimum: -180, maximum: 180 };

export const text = (maxLength, minLength = 1) => ({
  type: "string",
  format: "text",
  minLength,
  maxLength,
});
export const id = text(100);
export const message = text(LIMITS.messageCharacters);

export const oneOf = (values) => ({ type: "string", enum: values });
export const orNull = (schema) => ({ ...schema, nullable: true });
export const listOf = (items) => ({ type: "array", items });

/** Fields that are not listed are dropped, from requests and answers alike. */
export const record = (required, optional = {}) => ({
  type: "object",
  additionalProperties: false,
  // OpenAPI 3.0 forbids an empty list here.
  ...(Object.keys(required).length > 0 && { required: Object.keys(required) }),
  properties: { ...required, ...optional },
});
