/** An expected "no", answered as `{code, message}` with its HTTP status. */
export class Refusal extends Error {
  constructor(status, code, message, headers = {}) {
    super(message);
    Object.assign(this, { status, code, headers });
  }
}

export const invalid = (message) => new Refusal(400, "invalid", message);
export const notFound = (what) => new Refusal(404, "not_found", `No such ${what}`);
export const conflict = (code, message) => new Refusal(409, code, message);
export const unauthorized = () => new Refusal(401, "unauthorized", "Sign in again");
