import { companyByKey, driverByDataToken } from "../auth/callers.js";
import { toRefusal } from "../http/errors.js";
import { unauthorized } from "../http/refusal.js";

/** Resolves to the caller whose token the socket has, as things stand now, or refuses. */
export const identify = async ({ db, now }, { handshake: { auth } }) => {
  if (typeof auth.token !== "string") throw unauthorized();
  return driverByDataToken(db, auth.token, now()).catch((error) => {
    if (error.status === 401) return companyByKey(db, auth.token);
    throw error;
  });
};

/** An error as a socket is told it. */
export const explain = (error, log) => {
  const { status, body } = toRefusal(error, log);
  return { status, ...body };
};
