import { SERVICES } from "@tow/rules";
import { routesFor } from "../../http/route.js";
import { boolean, message, oneOf, record } from "../../http/schemas.js";
import { changesIn } from "../../http/validation.js";
import { offerFields } from "../offers/schemas.js";
import { Expected, described, detailFields } from "../schemas.js";
import { DispatchJob } from "../views/schemas.js";
import { eraseContact } from "./contacts.js";
import { cancelJob, correctJob, createJob, editJob } from "./orders.js";

const ifReferenceFree = {
  ...boolean,
  description: "Refuse if another open job has this reference",
};

const details = detailFields(({ isEditable }) => isEditable);
const correctable = detailFields(({ isCorrectable }) => isCorrectable);

const service = described(
  { ...oneOf(SERVICES), default: "tow" },
  "A tow needs a drop-off. A roadside job has none, and no waybill",
);

const Order = record(
  detailFields(({ isRequired, stop }) => isRequired && stop !== "dropoff"),
  { service, ...details, ...offerFields, ifReferenceFree },
);

const Edit = record({}, { ...details, ifReferenceFree, expected: Expected });

export default async (app, { inCompanyTx, idempotent, clearLog }) => {
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");

  dispatchRoute(
    "POST /dispatch/jobs",
    {
      summary: "Create a job, and offer it to drivers if any are named",
      creates: true,
      body: Order,
      answer: DispatchJob,
      refusals: { 409: "reference_open, external_id_taken" },
    },
    (request) => idempotent(request, (ctx) => createJob(ctx, request.body)),
  );

  dispatchRoute(
    "PATCH /dispatch/jobs/:id",
    {
      summary: "Edit a job",
      schema: {
        description:
          "An edit whose values are already in place succeeds, and makes no new revision. A stop at 0,0 is refused, and a tow cannot lose its drop-off",
      },
      body: Edit,
      answer: DispatchJob,
      refusals: { 409: "job_ended, job_changed, reference_open, external_id_taken" },
    },
    ({ caller, params, body: { expected, ifReferenceFree, ...body } }) => {
      const changes = changesIn({ body }, details);
      const conditions = { expected, ifReferenceFree };
      return inCompanyTx(caller, (ctx) => editJob(ctx, params.id, changes, conditions));
    },
  );

  dispatchRoute(
    "POST /dispatch/jobs/:id/cancel",
    {
      summary: "Cancel a job. One that is already cancelled stays as it is",
      body: record({ reason: message }, { code: correctable.cancelCode, expected: Expected }),
      answer: DispatchJob,
      refusals: { 409: "job_ended, job_changed" },
    },
    ({ caller, params, body }) => inCompanyTx(caller, (ctx) => cancelJob(ctx, params.id, body)),
  );

  dispatchRoute(
    "POST /dispatch/jobs/:id/corrections",
    {
      summary: "Correct an ended job. The log keeps the old values, and the reason",
      repeatable: true,
      body: record({ reason: message }, correctable),
      answer: DispatchJob,
      refusals: { 409: "job_open" },
    },
    (request) => {
      const { reason, ...body } = request.body;
      const changes = changesIn({ body }, correctable);
      return idempotent(request, (ctx) => correctJob(ctx, request.params.id, changes, reason));
    },
  );

  dispatchRoute(
    "DELETE /dispatch/jobs/:id/contact",
    {
      summary: "Erase a job's contact from everything stored",
      schema: {
        description: "What people typed elsewhere, as in notes and comments, is left alone",
      },
    },
    async ({ caller, params }) => {
      await inCompanyTx(caller, (ctx) => eraseContact(ctx, params.id));
      await clearLog();
    },
  );
};
