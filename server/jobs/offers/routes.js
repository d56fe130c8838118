import { LIMITS } from "@tow/rules";
import { routesFor } from "../../http/route.js";
import { boolean, orNull, record, text } from "../../http/schemas.js";
import { answerDriver } from "../../live/tellDrivers.js";
import { reviewOffersTo } from "../attention/review.js";
import { noteDutyOnJob } from "../attention/tracking.js";
import { tellOpenOffers } from "../lists/driverLists.js";
import { Expected } from "../schemas.js";
import { DispatchJob, Job } from "../views/schemas.js";
import { acceptOffer, declineOffer } from "./answering.js";
import { offerAgain, wakeSweep } from "./offering.js";
import { offerFields } from "./schemas.js";

const expected = { ...Expected, properties: { ...Expected.properties, autoOffer: boolean } };

const Decline = record(
  {},
  {
    reason: orNull(text(LIMITS.messageCharacters, 0)),
    ifOpen: { ...boolean, description: "Refuse, saying why, if the offer had closed" },
  },
);

/** The hooks by which jobs and offers follow the fleet. Each is part of the fleet's transaction. */
const followDrivers = {
  dutyChanged: (ctx, driver) =>
    driver.activeJobId ? noteDutyOnJob(ctx, driver) : tellOpenOffers(ctx, driver.id),

  driverChanged: async (ctx, driverId) => {
    await reviewOffersTo(ctx, driverId);
    wakeSweep(ctx);
  },
};

export default async (app, { inCompanyTx, idempotent, hooks }) => {
  Object.assign(hooks, followDrivers);
  const driverRoute = routesFor(app, "driver", "Driver: jobs");
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");

  dispatchRoute(
    "POST /dispatch/jobs/:id/offer",
    {
      summary: "Offer a job afresh; open offers to other drivers close",
      schema: {
        description:
          "Give `offerTo`, which ends an automatic offer, or `autoOffer`. False alone offers it to nobody",
      },
      repeatable: true,
      body: record({}, { ...offerFields, expected }),
      answer: DispatchJob,
      refusals: { 409: "job_taken, job_cancelled, job_changed" },
    },
    (request) => idempotent(request, (ctx) => offerAgain(ctx, request.params.id, request.body)),
  );

  driverRoute(
    "POST /jobs/:id/accept",
    {
      summary: "Accept an offer; the winner may repeat it",
      answer: Job,
      refusals: { 409: "job_cancelled, job_taken, job_active, no_truck", 410: "offer_expired" },
    },
    ({ caller, params }, reply) =>
      answerDriver(inCompanyTx, reply, (ctx) => acceptOffer(ctx, caller, params.id)),
  );

  driverRoute(
    "POST /jobs/:id/decline",
    {
      summary: "Decline an offer",
      body: Decline,
      refusals: { 409: "job_cancelled, job_taken, job_yours", 410: "offer_expired" },
    },
    ({ caller, params, body }, reply) =>
      answerDriver(inCompanyTx, reply, (ctx) =>
        declineOffer(ctx, caller.driverId, params.id, body),
      ),
  );
};
