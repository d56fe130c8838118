import { STATUSES } from "@tow/rules";
import { routesFor } from "../http/route.js";
import { id, listOf, message, orNull, record, text, time } from "../http/schemas.js";
import { changesIn } from "../http/validation.js";
import { cancelJob, createJob, editJob } from "./dispatching.js";
import { offerAgain } from "./offers.js";
import { findJob, searchJobs } from "./queries.js";
import { DispatchJob, notes, offerSeconds, offerTo, tripFields } from "./schemas.js";
import { dispatchView, dispatchViews } from "./views.js";

const anyStatus = `(${STATUSES.join("|")})`;

const Search = record(
  {},
  {
    status: {
      type: "string",
      pattern: `^${anyStatus}(,${anyStatus})*$`,
      description: "One status, or several with commas between",
    },
    updatedSince: { ...time, description: "At or after this time. A comment counts as an update" },
    before: { ...id, description: "The last job id of the previous page" },
    limit: { type: "integer", minimum: 1, maximum: 1000, default: 100 },
  },
);

export default async (app, { inCompanyTx, idempotent, readCtx }) => {
  const route = routesFor(app, "dispatch", "Dispatch: jobs");

  route(
    "POST /dispatch/jobs",
    {
      summary: "Create a job and offer it to drivers",
      creates: true,
      body: record(
        { reference: text(100), ...tripFields, offerTo },
        { notes: orNull(notes), offerSeconds },
      ),
      answer: DispatchJob,
    },
    (request) => idempotent(request, (ctx) => createJob(ctx, request.body)),
  );

  route(
    "GET /dispatch/jobs",
    { summary: "Jobs, newest first", query: Search, answer: listOf(DispatchJob) },
    async ({ caller, query }) => {
      const ctx = readCtx(caller);
      return dispatchViews(ctx, await searchJobs(ctx, query));
    },
  );

  route(
    "GET /dispatch/jobs/:id",
    { summary: "One job", answer: DispatchJob },
    async ({ caller, params }) => {
      const ctx = readCtx(caller);
      return dispatchView(ctx, await findJob(ctx, params.id));
    },
  );

  route(
    "PATCH /dispatch/jobs/:id",
    {
      summary: "Edit a job",
      body: record({}, { ...tripFields, notes }),
      answer: DispatchJob,
      refusals: { 409: "job_ended" },
    },
    (request) =>
      inCompanyTx(request.caller.companyId, (ctx) =>
        editJob(ctx, request.params.id, changesIn(request)),
      ),
  );

  route(
    "POST /dispatch/jobs/:id/offer",
    {
      summary: "Offer a job afresh; open offers to other drivers close",
      body: record({ offerTo }, { offerSeconds }),
      answer: DispatchJob,
      refusals: { 409: "job_taken, job_cancelled" },
    },
    (request) => idempotent(request, (ctx) => offerAgain(ctx, request.params.id, request.body)),
  );

  route(
    "POST /dispatch/jobs/:id/cancel",
    {
      summary: "Cancel a job",
      body: record({ reason: message }),
      answer: DispatchJob,
      refusals: { 409: "job_ended" },
    },
    ({ caller, params, body }) =>
      inCompanyTx(caller.companyId, (ctx) => cancelJob(ctx, params.id, body.reason)),
  );
};
