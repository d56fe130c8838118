import { isRealPlace } from "@tow/rules";
import { invalid } from "../http/refusal.js";
import { routesFor } from "../http/route.js";
import { listOf } from "../http/schemas.js";
import { streamListIn } from "../http/streamList.js";
import { findVisibleJob } from "../jobs/queries.js";
import { trackPages } from "../locations/tracks.js";
import { recentAccuracy } from "./accuracy.js";
import { createRoadAhead } from "./jobRoute.js";
import { nearestTrucks } from "./nearest.js";
import {
  Accuracy,
  Estimate,
  JobRoute,
  NearestQuery,
  NearTruck,
  RouteQuery,
  Trip,
  tripOf,
} from "./schemas.js";
import { truckOfDriver } from "./trucks.js";

const JOB_ROUTE = {
  summary:
    "The road still ahead (empty when routing fails) and, unless track=false, the way driven",
  query: RouteQuery,
  answer: JobRoute,
};

export default async (app, services) => {
  const { db, readCtx, estimator } = services;
  const driverRoute = routesFor(app, "driver", "Driver: estimates");
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: estimates");
  const roadAhead = createRoadAhead(services);

  driverRoute(
    "POST /route/eta",
    {
      summary: "The time by road for the driver's truck, corrected by the company's finished legs",
      schema: {
        description:
          "With no route, it is the straight line as the company's legs have taught it. It is refused only until five are known",
      },
      body: Trip,
      answer: Estimate,
      refusals: { 422: "no_route", 503: "routing_unavailable" },
    },
    async ({ caller, body }) =>
      estimator.estimate({
        companyId: caller.companyId,
        ...tripOf(body),
        truck: await truckOfDriver(db, caller.driverId),
      }),
  );

  const showRoute = async ({ caller, params, query }, reply) => {
    const job = await findVisibleJob(readCtx(caller), caller, params.id);
    const points = await roadAhead(job, caller.driverId);
    if (!query.track) return { points };
    // A job can pass through several hands, and a driver sees only their own way.
    const scope = { jobId: job.id, ...(caller.kind === "driver" && { driverId: caller.driverId }) };
    const present = ({ lat, lng }) => ({ lat, lng });
    return streamListIn(reply, { points }, "track", trackPages(db, scope), present);
  };
  driverRoute("GET /jobs/:id/route", JOB_ROUTE, showRoute);
  dispatchRoute("GET /dispatch/jobs/:id/route", JOB_ROUTE, showRoute);

  dispatchRoute(
    "GET /dispatch/estimates/accuracy",
    {
      summary: "How far off the estimates were that phones gave as the last 100 legs began",
      answer: Accuracy,
    },
    ({ caller }) => recentAccuracy(readCtx(caller)),
  );

  dispatchRoute(
    "GET /dispatch/nearest",
    {
      summary: "Free drivers on duty who reported in the last 5 minutes, soonest at a place first",
      query: NearestQuery,
      answer: listOf(NearTruck),
    },
    ({ caller, query: { lat, lng, ...wanted } }) => {
      const to = { lat, lng };
      if (!isRealPlace(to))
        throw invalid("lat and lng must not both be 0", { field: "lat", reason: "not_allowed" });
      return nearestTrucks(readCtx(caller), estimator, { to, ...wanted });
    },
  );
};
