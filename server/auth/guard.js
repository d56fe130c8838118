import { unauthorized } from "../http/refusal.js";
import { companyByKey, driverByAccessToken } from "./callers.js";

const IDENTIFIERS = { driver: driverByAccessToken, dispatch: companyByKey };

export const bearerOf = (request) => request.headers.authorization?.match(/^bearer +(\S+)$/i)?.[1];

/** Sets `request.caller`. A route that does not say who may call it is closed to everyone. */
export const guardRoutes = (app, { db, now }) => {
  app.decorateRequest("caller", null);
  app.addHook("onRequest", async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    const identify = IDENTIFIERS[access];
    const token = bearerOf(request);
    if (!identify || !token) throw unauthorized();
    request.caller = await identify(db, token, now());
    if (access === "driver") reply.header("Towing-Epoch", request.caller.epoch);
  });
};
