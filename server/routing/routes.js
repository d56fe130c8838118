import { routesFor } from "../http/route.js";
import { integer, latitude, listOf, longitude, number, orNull, record } from "../http/schemas.js";
import { findVisibleJob } from "../jobs/queries.js";
import { createEstimator } from "./estimator.js";
import { finishedLeg } from "./finishedLeg.js";
import { jobRoute, unroutedAs } from "./jobRoute.js";
import { recentAccuracy } from "./legs.js";
import { truckOfDriver } from "./trucks.js";

const Line = listOf(record({ lat: number, lng: number }));

const JOB_ROUTE = {
  summary: "The road still ahead (empty when routing fails), and the way driven",
  answer: record({ points: Line, track: Line }),
};

const learnFromSteps = (app, { db, jobs }, estimator) => {
  const learning = new Set();
  const learnFrom = async (job) => {
    const leg = await finishedLeg(db, job);
    if (leg) await estimator.learnFrom(leg).catch(unroutedAs(null));
  };
  jobs.onStep((job) => {
    const work = learnFrom(job).finally(() => learning.delete(work));
    learning.add(work);
    return work;
  });
  // Runs before the database closes, so a leg that ends during a shutdown is still stored.
  app.addHook("onClose", () => Promise.allSettled(learning));
};

export default async (app, services) => {
  const { db, readCtx } = services;
  const estimator = createEstimator(services);
  const driverRoute = routesFor(app, "driver", "Driver: estimates");
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: estimates");
  learnFromSteps(app, services, estimator);

  driverRoute(
    "POST /route/eta",
    {
      summary: "The time by road for the driver's truck, corrected by the company's finished legs",
      body: record({ fromLat: latitude, fromLng: longitude, toLat: latitude, toLng: longitude }),
      answer: record({ etaSeconds: integer, distanceM: integer }),
      refusals: { 422: "no_route", 503: "routing_unavailable" },
    },
    async ({ caller, body }) =>
      estimator.estimate({
        companyId: caller.companyId,
        from: { lat: body.fromLat, lng: body.fromLng },
        to: { lat: body.toLat, lng: body.toLng },
        truck: await truckOfDriver(db, caller.driverId),
      }),
  );

  const showRoute = async ({ caller, params }) =>
    jobRoute(services, await findVisibleJob(readCtx(caller), caller, params.id), caller.driverId);
  driverRoute("GET /jobs/:id/route", JOB_ROUTE, showRoute);
  dispatchRoute("GET /dispatch/jobs/:id/route", JOB_ROUTE, showRoute);

  dispatchRoute(
    "GET /dispatch/estimates/accuracy",
    {
      summary: "How far off the last 100 legs' estimates were, each as it stood when its leg began",
      answer: record({
        legs: integer,
        medianErrorPercent: orNull(integer),
        medianErrorSeconds: orNull(integer),
      }),
    },
    ({ caller }) => recentAccuracy(db, caller.companyId),
  );
};
