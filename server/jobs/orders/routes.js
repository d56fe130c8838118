import { routesFor } from "../../http/route.js";
import { boolean, message, record } from "../../http/schemas.js";
import { changesIn } from "../../http/validation.js";
import { detailFields, offerFields } from "../schemas.js";
import { DispatchJob } from "../views/schemas.js";
import { cancelJob, createJob, editJob } from "./orders.js";

const ifReferenceFree = {
  ...boolean,
  description: "Refuse if another open job has this reference",
};

const details = detailFields(({ isEditable }) => isEditable);

const Order = record(
  detailFields(({ isRequired }) => isRequired),
  { ...details, ...offerFields, ifReferenceFree },
);

const Edit = record(
  {},
  {
    ...details,
    ifReferenceFree,
    expected: {
      ...record({}, details),
      description: "The values that the editor saw. If one differs now, nothing changes",
    },
  },
);

export default async (app, { inCompanyTx, idempotent }) => {
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");

  dispatchRoute(
    "POST /dispatch/jobs",
    {
      summary: "Create a job, and offer it to drivers if any are named",
      creates: true,
      body: Order,
      answer: DispatchJob,
      refusals: { 409: "reference_open" },
    },
    (request) => idempotent(request, (ctx) => createJob(ctx, request.body)),
  );

  dispatchRoute(
    "PATCH /dispatch/jobs/:id",
    {
      summary: "Edit a job",
      body: Edit,
      answer: DispatchJob,
      refusals: { 409: "job_ended, job_changed, reference_open" },
    },
    ({ caller, params, routeOptions, body: { expected, ifReferenceFree, ...body } }) => {
      const changes = changesIn({ body, routeOptions });
      const conditions = { expected, ifReferenceFree };
      return inCompanyTx(caller, (ctx) => editJob(ctx, params.id, changes, conditions));
    },
  );

  dispatchRoute(
    "POST /dispatch/jobs/:id/cancel",
    {
      summary: "Cancel a job",
      body: record({ reason: message }),
      answer: DispatchJob,
      refusals: { 409: "job_ended" },
    },
    ({ caller, params, body }) =>
      inCompanyTx(caller, (ctx) => cancelJob(ctx, params.id, body.reason)),
  );
};
