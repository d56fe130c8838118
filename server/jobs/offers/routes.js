import { LIMITS } from "@tow/rules";
import { routesFor } from "../../http/route.js";
import { boolean, orNull, record, text } from "../../http/schemas.js";
import { answerDriver } from "../../live/tellDrivers.js";
import { tellOpenOffers } from "../lists/driverLists.js";
import { offerFields } from "../schemas.js";
import { DispatchJob, Job } from "../views/schemas.js";
import { acceptOffer, declineOffer } from "./answering.js";
import { offerAgain } from "./offering.js";

const { offerTo, offerSeconds } = offerFields;

const Decline = record(
  {},
  {
    reason: orNull(text(LIMITS.messageCharacters, 0)),
    ifOpen: { ...boolean, description: "Refuse, saying why, if the offer had closed" },
  },
);

export default async (app, { inCompanyTx, idempotent, hooks }) => {
  hooks.shiftChanged = (ctx, driver) => tellOpenOffers(ctx, driver.id);
  const driverRoute = routesFor(app, "driver", "Driver: jobs");
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");

  dispatchRoute(
    "POST /dispatch/jobs/:id/offer",
    {
      summary: "Offer a job afresh; open offers to other drivers close",
      repeatable: true,
      body: record({ offerTo: { ...offerTo, minItems: 1 } }, { offerSeconds }),
      answer: DispatchJob,
      refusals: { 409: "job_taken, job_cancelled" },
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
