import { routesFor } from "../../http/route.js";
import { message, record } from "../../http/schemas.js";
import { offerFields } from "../offers/schemas.js";
import { pickupFields, seenAssignmentSeq } from "../schemas.js";
import { DispatchJob } from "../views/schemas.js";
import { reassignJob } from "./reassign.js";

export default async (app, { idempotent }) => {
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");

  dispatchRoute(
    "POST /dispatch/jobs/:id/reassign",
    {
      summary: "Take a job from its driver before Delivered, and offer it again",
      schema: {
        description:
          "The job returns to `offered` with its id, events, thread, waybills and links, and the next " +
          "driver starts from Accepted. Give the pickup if the car has moved. The driver who lost it " +
          "is free at once, and reads it as cancelled. Their points and comments are still taken, " +
          "and their queued steps are late steps",
      },
      repeatable: true,
      body: record(
        { reason: message },
        { ...offerFields, ...pickupFields, assignmentSeq: seenAssignmentSeq },
      ),
      answer: DispatchJob,
      refusals: { 409: "job_ended, not_assigned, job_changed, too_many_handovers" },
    },
    (request) =>
      idempotent(request, async (ctx) => {
        const job = await reassignJob(ctx, request.params.id, request.body);
        await ctx.hooks.handingOver(ctx, job.id);
        return job;
      }),
  );
};
