import { routesFor } from "../http/route.js";
import { listOf, record } from "../http/schemas.js";
import { changesIn } from "../http/validation.js";
import { listDrivers } from "./roster.js";
import { ListedDriver, Truck, truckFields } from "./schemas.js";
import { addTruck, editTruck, freeTruck, listTrucks } from "./trucks.js";

export default async (app, { inCompanyTx, idempotent, readCtx }) => {
  const route = routesFor(app, "dispatch", "Dispatch: fleet");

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
    ({ caller, params }) =>
      inCompanyTx(caller.companyId, (ctx) => freeTruck(ctx, caller, params.id)),
  );
};
