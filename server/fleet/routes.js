import { routesFor } from "../http/route.js";
import { boolean, listOf, record, time } from "../http/schemas.js";
import { reportedTime } from "../http/times.js";
import { answerDriver } from "../live/tellDrivers.js";
import { attachTruck, detachTruck } from "./attachments.js";
import { setDuty } from "./duty.js";
import { describeMe } from "./me.js";
import { Me, Truck } from "./schemas.js";
import { listTrucks } from "./trucks.js";

const choiceFields = {
  chosenAt: {
    ...time,
    description: "When the driver tapped. A shift changed since on another phone is left alone",
  },
  onlyHere: {
    ...boolean,
    description:
      "Whether to leave alone a duty that another phone holds. By default, only during a job",
  },
};

const choiceIn = ({ chosenAt, onlyHere }, { now }) => ({
  chosenAt: reportedTime(chosenAt, now),
  onlyHere,
});

const DetachedTruck = record(Truck.properties, {
  truckReleasedAt: { ...time, description: "Given if dispatch had already released the truck" },
});

export default async (app, { inCompanyTx, readCtx }) => {
  const route = routesFor(app, "driver", "Driver: shift");

  route(
    "GET /me",
    { summary: "The driver, their company, their truck and their duty", answer: Me },
    ({ caller }) => describeMe(readCtx(caller), caller),
  );

  route(
    "PUT /me/duty",
    {
      summary: "Go on or off duty. Duty ends with the session that last turned it on",
      body: record({ onDuty: boolean }, choiceFields),
      answer: Me,
      refusals: { 409: "no_truck" },
    },
    ({ caller, body }, reply) =>
      answerDriver(inCompanyTx, reply, async (ctx) => {
        await setDuty(ctx, caller, body.onDuty, choiceIn(body, ctx));
        return describeMe(ctx, caller);
      }),
  );

  route(
    "GET /trucks",
    { summary: "The company's trucks that are in service", answer: listOf(Truck) },
    ({ caller }) => listTrucks(readCtx(caller), { active: 1 }),
  );

  route(
    "POST /trucks/:id/attach",
    { summary: "Take a truck", answer: Truck, refusals: { 409: "truck_taken, already_attached" } },
    ({ caller, params }, reply) =>
      answerDriver(inCompanyTx, reply, (ctx) => attachTruck(ctx, caller, params.id)),
  );

  route(
    "POST /trucks/:id/detach",
    {
      summary: "Give the truck back and go off duty",
      body: record({}, choiceFields),
      answer: DetachedTruck,
      refusals: { 409: "job_active, truck_taken" },
    },
    ({ caller, params, body }, reply) =>
      answerDriver(inCompanyTx, reply, (ctx) =>
        detachTruck(ctx, caller, params.id, choiceIn(body, ctx)),
      ),
  );
};
