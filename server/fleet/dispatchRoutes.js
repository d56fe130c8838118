import { routesFor } from "../http/route.js";
import { boolean, listOf, record } from "../http/schemas.js";
import { changesIn } from "../http/validation.js";
import { releaseTruck } from "./attachments.js";
import { editCompany, findCompany } from "./company.js";
import { endDuty } from "./duty.js";
import { describeDriver, listDrivers } from "./roster.js";
import {
  Company,
  ListedDriver,
  Truck,
  byExternalId,
  companyFields,
  externalId,
  truckFields,
  withPhoneOrNull,
} from "./schemas.js";
import { addTruck, editTruck, findTruck, listTrucks } from "./trucks.js";

export default async (app, { inCompanyTx, idempotent, readCtx }) => {
  const route = routesFor(app, "dispatch", "Dispatch: fleet");

  route("GET /dispatch/company", { summary: "The company", answer: Company }, ({ caller }) =>
    findCompany(readCtx(caller)),
  );

  route(
    "PATCH /dispatch/company",
    {
      summary: "Set what drivers and customers see of the company, and how long data is kept",
      needs: "owner",
      body: record({}, companyFields),
      answer: Company,
    },
    (request) =>
      inCompanyTx(request.caller, (ctx) => editCompany(ctx, withPhoneOrNull(changesIn(request)))),
  );

  route(
    "GET /dispatch/drivers",
    {
      summary: "Drivers, with their duty, truck, job and position",
      query: byExternalId,
      answer: listOf(ListedDriver),
    },
    ({ caller, query }) => listDrivers(readCtx(caller), query),
  );

  route(
    "GET /dispatch/drivers/:id",
    { summary: "One driver", answer: ListedDriver },
    ({ caller, params }) => describeDriver(readCtx(caller), params.id),
  );

  route(
    "POST /dispatch/drivers/:id/end-duty",
    { summary: "Take a driver who forgot off duty; they keep their truck", answer: ListedDriver },
    ({ caller, params }) => inCompanyTx(caller, (ctx) => endDuty(ctx, params.id)),
  );

  route(
    "POST /dispatch/trucks",
    {
      summary: "Add a truck",
      creates: true,
      body: record(truckFields, { externalId }),
      answer: Truck,
      refusals: { 409: "unit_taken, external_id_taken" },
    },
    (request) => idempotent(request, (ctx) => addTruck(ctx, request.body)),
  );

  route(
    "GET /dispatch/trucks",
    { summary: "Trucks", query: byExternalId, answer: listOf(Truck) },
    ({ caller, query: { externalId } }) => listTrucks(readCtx(caller), { externalId }),
  );

  route("GET /dispatch/trucks/:id", { summary: "One truck", answer: Truck }, ({ caller, params }) =>
    findTruck(readCtx(caller), params.id),
  );

  route(
    "PATCH /dispatch/trucks/:id",
    {
      summary: "Edit a truck, or take it out of service",
      body: record({}, { ...truckFields, externalId, active: boolean }),
      answer: Truck,
      refusals: { 409: "unit_taken, external_id_taken, truck_taken" },
    },
    (request) =>
      inCompanyTx(request.caller, (ctx) => editTruck(ctx, request.params.id, changesIn(request))),
  );

  route(
    "POST /dispatch/trucks/:id/release",
    {
      summary: "Free a truck from a driver who forgot it, and who goes off duty",
      answer: Truck,
      refusals: { 409: "job_active" },
    },
    ({ caller, params }) => inCompanyTx(caller, (ctx) => releaseTruck(ctx, params.id)),
  );
};
