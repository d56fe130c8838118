import { unauthorized } from "../http/refusal.js";
import { companyByKey, driverByAccessToken } from "./callers.js";

const IDENTIFIERS = { driver: driverByAccessToken, dispatch: companyByKey };

export const bearerOf = (request) => request.headers.authorization?.match(/^bearer +(\S+)$/i)?.[1];

/**
 * Sets `request.caller`, after the route's `pace(token)` if it has one. A route that does not say
 * who may call it is closed to everyone.
 */
export const guardRoutes = (app, { db, now }) => {
  app.decorateRequest("caller", null);
  app.addHook("onRequest", async (request) => {
    const { access, pace } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    const identify = IDENTIFIERS[access];
    const token = bearerOf(request);
    if (!identify || !token) throw unauthorized();
    await pace?.(token);
    request.caller = await identify(db, token, now());
  });
};
