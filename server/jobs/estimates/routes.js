import { routesFor } from "../../http/route.js";
import { boolean, latitude, longitude, oneOf, orNull, record, time } from "../../http/schemas.js";
import { assignmentSeq } from "../schemas.js";
import { Job } from "../views/schemas.js";
import { storeEstimate } from "./store.js";

const seconds = { type: "number", minimum: 0, maximum: 30 * 86_400 };

const Estimate = record(
  { etaSeconds: seconds },
  {
    lowSeconds: orNull(seconds),
    highSeconds: orNull(seconds),
    approximate: { ...boolean, default: false },
    computedAt: time,
    target: oneOf(["pickup", "dropoff"]),
    stopLat: { ...latitude, description: "With `stopLng`, the stop that it was made for" },
    stopLng: longitude,
    assignmentSeq,
  },
);

export default async (app, { inCompanyTx }) => {
  const driverRoute = routesFor(app, "driver", "Driver: jobs");

  driverRoute(
    "POST /jobs/:id/eta",
    {
      summary: "Report an estimate. An older one, or one for another stop, changes nothing",
      body: Estimate,
      answer: Job,
    },
    ({ caller, params, body }) =>
      inCompanyTx(caller, (ctx) => storeEstimate(ctx, caller, params.id, body)),
  );
};
