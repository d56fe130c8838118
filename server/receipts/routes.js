import { routesFor } from "../http/route.js";
import { id, listOf, record } from "../http/schemas.js";
import { takeReceipt } from "./receipts.js";

const ids = { ...listOf(id), maxItems: 500, default: [] };

const Receipt = record(
  {},
  {
    revision: {
      type: "integer",
      minimum: 0,
      maximum: 2 ** 31 - 1,
      default: 0,
      description: "The revision of the job that the phone has stored",
    },
    storedCommentIds: ids,
    readCommentIds: ids,
    savedWaybillIds: ids,
  },
);

export default async (app, { inCompanyTx }) => {
  const driverRoute = routesFor(app, "driver", "Driver: jobs");

  driverRoute(
    "POST /jobs/:id/receipts",
    { summary: "Say what the phone has stored and what the driver has read", body: Receipt },
    ({ caller, params, body }) =>
      inCompanyTx(caller, (ctx) => takeReceipt(ctx, caller, params.id, body)),
  );
};
