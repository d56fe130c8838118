import { Driver, password, username } from "../fleet/schemas.js";
import { routesFor } from "../http/route.js";
import { record, string, text, time } from "../http/schemas.js";
import { driverByRefreshToken } from "./callers.js";
import { logIn } from "./login.js";
import { logOut, refreshSession } from "./sessions.js";

const tokens = { accessToken: string, refreshToken: string, dataToken: string, expiresAt: time };
const RefreshToken = record({ refreshToken: text(200) });

export default async (app, services) => {
  const { db, inCompanyTx, now, accessSeconds } = services;
  const route = routesFor(app, "public", "Sessions");

  route(
    "POST /auth/login",
    {
      summary: "Sign in with the credentials that dispatch issued",
      body: record({ username, password }),
      answer: record({ ...tokens, driver: Driver }),
      refusals: { 401: "invalid_credentials", 403: "account_disabled", 429: "too_many_attempts" },
    },
    (request) => logIn(services, request.body, request.ip),
  );

  route(
    "POST /auth/refresh",
    {
      summary: "Get a new access token; safe to repeat",
      body: RefreshToken,
      answer: record(tokens),
    },
    async ({ body: { refreshToken } }) => {
      const { companyId } = await driverByRefreshToken(db, refreshToken, now());
      return inCompanyTx(companyId, (ctx) => refreshSession(ctx, refreshToken, accessSeconds));
    },
  );

  route(
    "POST /auth/logout",
    { summary: "End a session; the truck stays attached", body: RefreshToken },
    ({ body }) => logOut(services, body.refreshToken),
  );
};
