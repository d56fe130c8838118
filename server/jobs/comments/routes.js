import { routesFor } from "../../http/route.js";
import { id, listOf, message, record } from "../../http/schemas.js";
import { answerDriver } from "../../live/tellDrivers.js";
import { listComments } from "./queries.js";
import { Comment, DriverComment } from "./schemas.js";
import { commentAsDispatch, commentAsDriver } from "./thread.js";

const settles = {
  ...listOf(id),
  maxItems: 1000,
  description: "The flags that this answers. Left out, every flag that a comment raised",
};

export default async (app, { inCompanyTx, idempotent, readCtx }) => {
  const driverRoute = routesFor(app, "driver", "Driver: jobs");
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");

  const thread = { summary: "A job's comments, in the order received", answer: listOf(Comment) };
  const sendThread = ({ caller, params }) => listComments(readCtx(caller), caller, params.id);
  driverRoute("GET /jobs/:id/comments", thread, sendThread);
  dispatchRoute("GET /dispatch/jobs/:id/comments", thread, sendThread);

  driverRoute(
    "POST /jobs/:id/comments",
    {
      summary: "Write to dispatch. A known id is answered again and stored once",
      creates: true,
      body: DriverComment,
      answer: Comment,
    },
    ({ caller, params, body }, reply) =>
      answerDriver(inCompanyTx, reply, (ctx) =>
        commentAsDriver(ctx, caller, { ...body, jobId: params.id }),
      ),
  );

  dispatchRoute(
    "POST /dispatch/jobs/:id/comments",
    {
      summary: "Write to the job's driver",
      creates: true,
      body: record({ body: message }, { settles }),
      answer: Comment,
    },
    (request) =>
      idempotent(request, (ctx) => commentAsDispatch(ctx, request.params.id, request.body)),
  );
};
