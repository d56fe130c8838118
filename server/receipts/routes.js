import { routesFor } from "../http/route.js";
import { id, listOf, record } from "../http/schemas.js";
import { epoch, revision } from "../jobs/schemas.js";
import { takeReceipt } from "./receipts.js";

const ids = { ...listOf(id), maxItems: 500, default: [] };

const Receipt = record(
  {},
  {
    revision: { ...revision, default: 0, description: "That of the job that the phone has stored" },
    epoch,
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
