import { LIMITS } from "@tow/rules";
import { routesFor } from "../http/route.js";
import {
  boolean,
  id,
  latitude,
  listOf,
  longitude,
  oneOf,
  orNull,
  record,
  text,
  time,
} from "../http/schemas.js";
import { acceptOffer, declineOffer } from "./offers.js";
import { currentJobs, endedJobs, findVisibleJob } from "./queries.js";
import { Job, status } from "./schemas.js";
import { storeEstimate, takeStep } from "./steps.js";
import { driverView, driverViews } from "./views.js";

const Step = record(
  { clientEventId: id, toStatus: status },
  { lat: orNull(latitude), lng: orNull(longitude), at: time },
);

const Estimate = record(
  { etaSeconds: { type: "number", minimum: 0, maximum: 30 * 86_400 } },
  {
    approximate: { ...boolean, default: false },
    computedAt: time,
    target: oneOf(["pickup", "dropoff"]),
  },
);

export default async (app, { inCompanyTx, readCtx, jobs }) => {
  const route = routesFor(app, "driver", "Driver: jobs");

  route(
    "GET /jobs",
    {
      summary: "The active job or the open offers; with scope=history, 30 days of ended jobs",
      query: record({}, { scope: oneOf(["history"]) }),
      answer: listOf(Job),
    },
    async ({ caller, query }) => {
      const ctx = readCtx(caller);
      const find = query.scope === "history" ? endedJobs : currentJobs;
      return driverViews(ctx, await find(ctx, caller.driverId));
    },
  );

  route("GET /jobs/:id", { summary: "One job", answer: Job }, async ({ caller, params }) => {
    const ctx = readCtx(caller);
    return driverView(ctx, await findVisibleJob(ctx, caller, params.id));
  });

  route(
    "POST /jobs/:id/accept",
    {
      summary: "Accept an offer; the winner may repeat it",
      answer: Job,
      refusals: { 409: "job_cancelled, job_taken, job_active, no_truck", 410: "offer_expired" },
    },
    ({ caller, params }) =>
      inCompanyTx(caller.companyId, (ctx) => acceptOffer(ctx, caller.driverId, params.id)),
  );

  route(
    "POST /jobs/:id/decline",
    {
      summary: "Decline an offer",
      body: record({}, { reason: orNull(text(LIMITS.messageCharacters, 0)) }),
    },
    ({ caller, params, body }) =>
      inCompanyTx(caller.companyId, (ctx) =>
        declineOffer(ctx, caller.driverId, params.id, body.reason),
      ),
  );

  route(
    "POST /jobs/:id/status",
    {
      summary: "Take the next step. A known clientEventId changes nothing",
      body: Step,
      answer: Job,
      refusals: { 409: "wrong_step, job_cancelled" },
    },
    async ({ caller, params, body }) => {
      const { job, isNew, refusal } = await inCompanyTx(caller.companyId, (ctx) =>
        takeStep(ctx, caller, params.id, body),
      );
      if (refusal) throw refusal;
      if (isNew) jobs.stepTaken(job);
      return job;
    },
  );

  route(
    "POST /jobs/:id/eta",
    {
      summary: "Report an estimate. An older one, or one for another stop, changes nothing",
      body: Estimate,
      answer: Job,
    },
    ({ caller, params, body }) =>
      inCompanyTx(caller.companyId, (ctx) => storeEstimate(ctx, caller, params.id, body)),
  );
};
