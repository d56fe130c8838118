import { Refusal, unauthorized } from "../http/refusal.js";
import { createCallerTurns } from "../http/turns.js";
import { followAppVersion } from "./appVersions.js";
import { ACCESS_LEVELS, companyByKey, driverByAccessToken } from "./callers.js";

const IDENTIFIERS = { driver: driverByAccessToken, dispatch: companyByKey };

export const bearerOf = (request) => request.headers.authorization?.match(/^bearer +(\S+)$/i)?.[1];

const requireAccess = ({ access }, needs) => {
  if (ACCESS_LEVELS.indexOf(access) <= ACCESS_LEVELS.indexOf(needs)) return;
  throw new Refusal(403, "forbidden", `This call needs a key with ${needs} access`);
};

/** Sets `request.caller`. A route that does not say who may call it is closed to everyone. */
export const guardRoutes = (app, services) => {
  const { db, limits, now } = services;
  const awaitTurn = createCallerTurns(services);
  app.decorateRequest("caller", null);
  app.addHook("onRequest", async (request, reply) => {
    const { access, needs } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    const identify = IDENTIFIERS[access];
    const token = bearerOf(request);
    if (!identify || !token) throw unauthorized();
    await awaitTurn(token, reply);
    const caller = (request.caller = await identify(db, token, now()));
    if (access === "driver") reply.header("Towing-Epoch", caller.epoch);
    await limits.spendCall(caller);
    if (access === "driver") await followAppVersion(services, request);
    else requireAccess(caller.key, needs);
  });
};
