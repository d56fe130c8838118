import { routesFor } from "../../http/route.js";
import {
  boolean,
  id,
  latitude,
  longitude,
  message,
  orNull,
  record,
  time,
} from "../../http/schemas.js";
import { answerDriver } from "../../live/tellDrivers.js";
import {
  assignmentSeq,
  described,
  detailFields,
  epoch,
  revision,
  seenAssignmentSeq,
  status,
} from "../schemas.js";
import { DispatchJob, Job } from "../views/schemas.js";
import { recordStep, takeStep } from "./steps.js";

const receiver = detailFields(({ field }) => field === "receivedBy");

const Step = record(
  { clientEventId: id, toStatus: status },
  {
    lat: orNull(latitude),
    lng: orNull(longitude),
    at: time,
    timeUncertain: boolean,
    assignmentSeq,
    revision: described(revision, "That of the job as the driver saw it"),
    epoch,
    seenAt: described(
      time,
      "Its `updatedAt`, for use in another epoch. With neither, receipts tell",
    ),
    ...receiver,
  },
);

const RecordedStep = record(
  { toStatus: status, reason: message },
  {
    at: { ...time, description: "Now by default, and kept between the step before and now" },
    assignmentSeq: seenAssignmentSeq,
    ...receiver,
  },
);

export default async (app, { inCompanyTx, idempotent, jobs }) => {
  const driverRoute = routesFor(app, "driver", "Driver: jobs");
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");

  driverRoute(
    "POST /jobs/:id/status",
    {
      summary: "Take the next step. A known clientEventId changes nothing",
      schema: {
        description:
          "A new step's answer has a `Towing-Sync-Version` header: the one `syncVersion` whose only news is this step",
      },
      body: Step,
      answer: Job,
      refusals: { 409: "wrong_step, job_cancelled" },
    },
    ({ caller, params, body }, reply) =>
      answerDriver(inCompanyTx, reply, (ctx) =>
        takeStep(ctx, caller, params.id, body, jobs.stepTaken),
      ),
  );

  dispatchRoute(
    "POST /dispatch/jobs/:id/steps",
    {
      summary: "Record the next step for a driver who phones it in",
      schema: {
        description:
          "It cannot be taken back. If the driver's own tap arrives later, it adds `tappedAt` and its position to the event. Their next steps keep their true times, which may be before this one's `at`",
      },
      repeatable: true,
      body: RecordedStep,
      answer: DispatchJob,
      refusals: { 409: "wrong_step, job_cancelled, job_changed" },
    },
    (request) =>
      idempotent(request, (ctx) =>
        recordStep(ctx, request.params.id, request.body, jobs.stepTaken),
      ),
  );
};
