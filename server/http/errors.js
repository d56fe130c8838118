import { LIMITS } from "@tow/rules";
import { isDiskFull, isOutOfReach } from "../db/faults.js";
import { Refusal, diskFull, invalid, tooLarge } from "./refusal.js";

const describeFailure = (error) => {
  if (isDiskFull(error)) return diskFull();
  if (isOutOfReach(error)) {
    return new Refusal(503, "database_unavailable", "The server's database does not answer");
  }
  return new Refusal(500, "internal", "The server could not finish the request");
};

/** What the caller is told about any error. The details of a fault go to the log only. */
export const toRefusal = (error, log) => {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge(LIMITS.jsonBytes);
  if (error.statusCode === 415) return invalid("body must be JSON, sent as application/json");
  if (error.statusCode >= 400 && error.statusCode < 500) return invalid(error.message);
  const failure = describeFailure(error);
  log.error({ err: error }, failure.message);
  return failure;
};

export const answerError = (error, request, reply) => {
  const { status, headers, body } = toRefusal(error, request.log);
  return reply.code(status).headers(headers).type("application/json").send(body);
};
