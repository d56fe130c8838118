import { ListedDriver, displayName, password, username } from "../fleet/schemas.js";
import { routesFor } from "../http/route.js";
import { boolean, record } from "../http/schemas.js";
import { changesIn } from "../http/validation.js";
import { addDriver, editDriver } from "./accounts.js";
import { hashPassword } from "./passwords.js";

// Hashing is slow, so it happens before the transaction opens.
const withHash = async ({ password, ...fields }) => ({
  ...fields,
  passwordHash: password && (await hashPassword(password)),
});

export default async (app, { inCompanyTx, idempotent }) => {
  const route = routesFor(app, "dispatch", "Dispatch: fleet");

  route(
    "POST /dispatch/drivers",
    {
      summary: "Issue a driver's credentials",
      creates: true,
      body: record({ username, password, displayName }),
      answer: ListedDriver,
      refusals: { 409: "username_taken" },
    },
    async (request) => {
      const fields = await withHash(request.body);
      return idempotent(request, (ctx) => addDriver(ctx, fields));
    },
  );

  route(
    "PATCH /dispatch/drivers/:id",
    {
      summary: "Rename, disable or enable a driver, or set a new password",
      body: record({}, { active: boolean, password, displayName }),
      answer: ListedDriver,
    },
    async (request) => {
      const changes = await withHash(changesIn(request));
      return inCompanyTx(request.caller.companyId, (ctx) =>
        editDriver(ctx, request.params.id, changes),
      );
    },
  );
};
