import { routesFor } from "../../http/route.js";
import { id, listOf, message, record } from "../../http/schemas.js";
import { answerDriver } from "../../live/tellDrivers.js";
import { assignmentSeq } from "../schemas.js";
import { listComments } from "./queries.js";
import { Comment, DriverComment } from "./schemas.js";
import { commentAsDispatch, commentAsDriver } from "./thread.js";

const settles = {
  ...listOf(id),
  maxItems: 1000,
  description:
    "The flags that this answers. Left out, only those of kind `comment`, and with `assignmentSeq` only that driver's",
};

const addressee = {
  ...assignmentSeq,
  description:
    "To the driver of this assignment, and no other. Left out, it is to the job's driver, or the " +
    "next to accept it, and later drivers see it too",
};

const refusals = { 409: "too_many_comments" };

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
      refusals,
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
      body: record({ body: message }, { settles, assignmentSeq: addressee }),
      answer: Comment,
      refusals,
    },
    (request) =>
      idempotent(request, (ctx) => commentAsDispatch(ctx, request.params.id, request.body)),
  );
};
