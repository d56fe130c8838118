import { Driver, username } from "../fleet/schemas.js";
import { routesFor } from "../http/route.js";
import { record, string, text, time } from "../http/schemas.js";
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

export default async (app, services) => {
  const { db, inCompanyTx, now, accessSeconds } = services;
  const route = routesFor(app, "public", "Sessions");

  route(
    "POST /auth/login",
    {
      summary: "Sign in with the credentials that dispatch issued",
      body: Credentials,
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
      return inCompanyTx({ companyId }, (ctx) => refreshSession(ctx, refreshToken, accessSeconds));
    },
  );

  route(
    "POST /auth/logout",
    { summary: "End a session; the truck stays attached", body: RefreshToken },
    ({ body }) => logOut(services, body.refreshToken),
  );
};
