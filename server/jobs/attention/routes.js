import { routesFor } from "../../http/route.js";
import { findJob } from "../queries.js";
import { reviseJob } from "../revise.js";
import { settleFlags } from "./flags.js";

export default async (app, { inCompanyTx }) => {
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");

  dispatchRoute(
    "DELETE /dispatch/jobs/:id/attention/:flagId",
    { summary: "Settle a flag. One that has already ended changes nothing" },
    ({ caller, params }) =>
      inCompanyTx(caller, async (ctx) => {
        const job = await findJob(ctx, params.id);
        if (await settleFlags(ctx, job.id, [params.flagId])) await reviseJob(ctx, job);
      }),
  );
};
