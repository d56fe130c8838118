import { routesFor } from "../../http/route.js";
import { findJob } from "../queries.js";
import { reviseForDispatch, reviseJob } from "../revise.js";
import { findFlag, settleFlags } from "./flags.js";

export default async (app, { inCompanyTx }) => {
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");

  dispatchRoute(
    "DELETE /dispatch/jobs/:id/attention/:flagId",
    { summary: "Settle a flag. One that has already ended changes nothing" },
    ({ caller, params }) =>
      inCompanyTx(caller, async (ctx) => {
        const job = await findJob(ctx, params.id);
        const flag = await findFlag(ctx, job.id, params.flagId);
        if (!flag) return;
        await settleFlags(ctx, job.id, [flag.id]);
        await (flag.kind === "cancel_request" ? reviseJob : reviseForDispatch)(ctx, job);
      }),
  );
};
