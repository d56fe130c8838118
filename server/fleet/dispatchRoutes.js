import { hashPassword } from "../auth/passwords.js";
import { routesFor } from "../http/route.js";
import { boolean, listOf, record } from "../http/schemas.js";
import { changesIn } from "../http/validation.js";
import { addDriver, editDriver } from "./accounts.js";
import { listDrivers } from "./roster.js";
import { ListedDriver, Truck, displayName, password, truckFields, username } from "./schemas.js";
import { addTruck, editTruck, freeTruck, listTrucks } from "./trucks.js";

// Hashing is slow, so it happens before the transaction opens.
const withHash = async ({ password, ...fields }) => ({
  ...fields,
  passwordHash: password && (await hashPassword(password)),
});

export default async (app, { inCompanyTx, idempotent, readCtx }) => {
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

  route(
    "GET /dispatch/drivers",
    { summary: "Drivers, with their duty, truck, job and position", answer: listOf(ListedDriver) },
    ({ caller }) => listDrivers(readCtx(caller)),
  );

  route(
    "POST /dispatch/trucks",
    {
      summary: "Add a truck",
      creates: true,
      body: record(truckFields),
      answer: Truck,
      refusals: { 409: "unit_taken" },
    },
    (request) => idempotent(request, (ctx) => addTruck(ctx, request.body)),
  );

  route("GET /dispatch/trucks", { summary: "Trucks", answer: listOf(Truck) }, ({ caller }) =>
    listTrucks(readCtx(caller)),
  );

  route(
    "PATCH /dispatch/trucks/:id",
    {
      summary: "Edit a truck",
      body: record({}, truckFields),
      answer: Truck,
      refusals: { 409: "unit_taken" },
    },
    (request) =>
      inCompanyTx(request.caller.companyId, (ctx) =>
        editTruck(ctx, request.params.id, changesIn(request)),
      ),
  );

  route(
    "POST /dispatch/trucks/:id/release",
    {
      summary: "Free a truck from a driver who forgot it, and who goes off duty",
      answer: Truck,
      refusals: { 409: "job_active" },
    },
    ({ caller, params }) => inCompanyTx(caller.companyId, (ctx) => freeTruck(ctx, caller, params.id)),
  );
};
