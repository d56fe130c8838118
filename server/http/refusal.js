/**
 * An expected "no", answered as `{code, message, ...details}` with its HTTP status. The message is
 * for programmers: screens word a refusal from its code and its details, such as `field`.
 */
export class Refusal extends Error {
  constructor(status, code, message, { details = {}, headers = {} } = {}) {
    super(message);
    Object.assign(this, { status, headers, code, body: { code, message, ...details } });
  }
}

export const invalid = (message, details) => new Refusal(400, "invalid", message, { details });
export const conflict = (code, message, details) => new Refusal(409, code, message, { details });
export const notFound = (what, details) =>
  new Refusal(404, "not_found", `No such ${what}`, { details });
export const unauthorized = () => new Refusal(401, "unauthorized", "Sign in again");
export const tooLarge = (limit) =>
  new Refusal(413, "too_large", "The request is too large", { details: { limit } });
export const diskFull = () => new Refusal(503, "disk_full", "The server's disk is full");
