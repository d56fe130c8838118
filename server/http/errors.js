import { Refusal, invalid } from "./refusal.js";

const DISK_FULL_CODES = ["SQLITE_FULL", "ENOSPC", "53100"];

/** What the caller is told about any error. The details of a fault go to the log only. */
export const toRefusal = (error, log) => {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal(413, "too_large", "The request is too large");
  if (error.statusCode === 415) return invalid("body must be JSON, sent as application/json");
  if (error.statusCode >= 400 && error.statusCode < 500) return invalid(error.message);
  log.error({ err: error }, "A request failed");
  return DISK_FULL_CODES.includes(error.code)
    ? new Refusal(503, "disk_full", "The server's disk is full, and nothing was saved")
    : new Refusal(500, "internal", "The server could not finish the request");
};

export const answerError = (error, request, reply) => {
  const { status, code, message, headers } = toRefusal(error, request.log);
  return reply.code(status).headers(headers).type("application/json").send({ code, message });
};
