import { routesFor } from "../http/route.js";
import { boolean, listOf, record } from "../http/schemas.js";
import { setDuty } from "./duty.js";
import { findDriver, presentDriver } from "./roster.js";
import { Me, Truck } from "./schemas.js";
import { attachTruck, findTruck, freeTruck, listTrucks } from "./trucks.js";

const describeMe = async (ctx, { driverId }) => {
  const driver = await findDriver(ctx, driverId);
  return {
    driver: presentDriver(driver),
    truck: driver.truckId && (await findTruck(ctx, driver.truckId)),
    onDuty: driver.dutySessionId !== null,
  };
};

export default async (app, { inCompanyTx, readCtx }) => {
  const route = routesFor(app, "driver", "Driver: shift");

  route(
    "GET /me",
    { summary: "The driver, their truck and their duty", answer: Me },
    ({ caller }) => describeMe(readCtx(caller), caller),
  );

  route(
    "PUT /me/duty",
    {
      summary: "Go on or off duty. Duty ends with the session that last turned it on",
      body: record({ onDuty: boolean }),
      answer: Me,
      refusals: { 409: "no_truck" },
    },
    ({ caller, body }) =>
      inCompanyTx(caller.companyId, async (ctx) => {
        await setDuty(ctx, caller, body.onDuty);
        return describeMe(ctx, caller);
      }),
  );

  route("GET /trucks", { summary: "The company's trucks", answer: listOf(Truck) }, ({ caller }) =>
    listTrucks(readCtx(caller)),
  );

  route(
    "POST /trucks/:id/attach",
    { summary: "Take a truck", answer: Truck, refusals: { 409: "truck_taken, already_attached" } },
    ({ caller, params }) =>
      inCompanyTx(caller.companyId, (ctx) => attachTruck(ctx, caller, params.id)),
  );

  route(
    "POST /trucks/:id/detach",
    {
      summary: "Give the truck back and go off duty",
      answer: Truck,
      refusals: { 409: "job_active, truck_taken" },
    },
    ({ caller, params }) =>
      inCompanyTx(caller.companyId, (ctx) => freeTruck(ctx, caller, params.id)),
  );
};
