import { LIMITS, passwordFault } from "@tow/rules";
import { ListedDriver, displayName, phone, username, withPhoneOrNull } from "../fleet/schemas.js";
import { invalid } from "../http/refusal.js";
import { routesFor } from "../http/route.js";
import { boolean, record, text } from "../http/schemas.js";
import { changesIn } from "../http/validation.js";
import { addDriver, editDriver } from "./accounts.js";
import { hashPassword } from "./passwords.js";

const password = {
  ...text(LIMITS.longestPassword, LIMITS.shortestPassword),
  description: "With no space at either end",
};

// Hashing is slow, so it happens before the transaction opens.
const accountIn = async ({ password, ...fields }, hashCost) => {
  // The schema has checked the length.
  const reason = password && passwordFault(password);
  if (reason) {
    throw invalid("password must not start or end with a space", { field: "password", reason });
  }
  return {
    ...withPhoneOrNull(fields),
    passwordHash: password && (await hashPassword(password, hashCost)),
  };
};

export default async (app, { inCompanyTx, idempotent, hashCost }) => {
  const route = routesFor(app, "dispatch", "Dispatch: fleet");

  route(
    "POST /dispatch/drivers",
    {
      summary: "Issue a driver's credentials",
      creates: true,
      body: record({ username, password, displayName }, { phone }),
      answer: ListedDriver,
      refusals: { 409: "username_taken" },
    },
    async (request) => {
      const fields = await accountIn(request.body, hashCost);
      return idempotent(request, (ctx) => addDriver(ctx, fields));
    },
  );

  route(
    "PATCH /dispatch/drivers/:id",
    {
      summary: "Rename, disable or enable a driver, or set a new password",
      body: record({}, { active: boolean, password, displayName, phone }),
      answer: ListedDriver,
    },
    async (request) => {
      const changes = await accountIn(changesIn(request), hashCost);
      return inCompanyTx(request.caller, (ctx) => editDriver(ctx, request.params.id, changes));
    },
  );
};
