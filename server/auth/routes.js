import { Driver, username } from "../fleet/schemas.js";
import { routesFor } from "../http/route.js";
import { record, string, text, time } from "../http/schemas.js";
import { appVersionOf } from "./appVersions.js";
import { driverByRefreshToken } from "./callers.js";
import { logIn } from "./login.js";
import { logOut, refreshSession } from "./sessions.js";

const tokens = { accessToken: string, refreshToken: string, dataToken: string, expiresAt: time };
const Credentials = record(
  // Longer than a new password may be, because earlier releases issued up to 200 characters.
  { username, password: text(256) },
  {
    deviceKey: {
      ...text(200),
      description: "A random secret that the phone keeps, so that strangers cannot lock it out",
    },
  },
);
const RefreshToken = record({ refreshToken: text(200) });

const PROXY_HEADERS = ["x-forwarded-for", "x-real-ip", "forwarded"];
const PROXY_WARNING =
  "A sign-in that came through a proxy was throttled. Without --trust-proxy every caller has the " +
  "proxy's address, so one caller's failures count against all";

// Fastify lists a request's addresses only when it trusts the proxy.
const hasUntrustedProxy = ({ ips, headers }) =>
  !ips && PROXY_HEADERS.some((name) => name in headers);

export default async (app, services) => {
  const { db, inCompanyTx, limits, now, accessSeconds } = services;
  const route = routesFor(app, "public", "Sessions");

  route(
    "POST /auth/login",
    {
      summary: "Sign in with the credentials that dispatch issued",
      body: Credentials,
      answer: record({ ...tokens, driver: Driver }),
      refusals: { 401: "invalid_credentials", 403: "account_disabled", 429: "too_many_attempts" },
    },
    (request) => {
      const phone = { address: request.ip, appVersion: appVersionOf(request) };
      return logIn(services, request.body, phone).catch((error) => {
        if (error.status === 429 && hasUntrustedProxy(request)) request.log.warn(PROXY_WARNING);
        throw error;
      });
    },
  );

  route(
    "POST /auth/refresh",
    {
      summary: "Get a new access token; safe to repeat",
      body: RefreshToken,
      answer: record(tokens),
    },
    async (request) => {
      const { refreshToken } = request.body;
      const caller = (request.caller = await driverByRefreshToken(db, refreshToken, now()));
      await limits.spendCall(caller);
      return inCompanyTx(caller, (ctx) => refreshSession(ctx, refreshToken, accessSeconds));
    },
  );

  route(
    "POST /auth/logout",
    { summary: "End a session; the truck stays attached", body: RefreshToken },
    ({ body }) => logOut(services, body.refreshToken),
  );
};
