import { LIMITS } from "@tow/rules";
import { presentPoint } from "../fleet/positions.js";
import { findDriver } from "../fleet/roster.js";
import { LocationPoint, streamFields } from "../fleet/schemas.js";
import { invalid } from "../http/refusal.js";
import { routesFor } from "../http/route.js";
import { integer, listOf, oneOf, orNull, record, string, time } from "../http/schemas.js";
import { streamList } from "../http/streamList.js";
import { DAY_MS } from "../http/times.js";
import { findJob } from "../jobs/queries.js";
import { createIntake } from "./intake.js";
import { UploadedPoint } from "./screening.js";
import { isTrackLongerThan, trackPages } from "./tracks.js";

const LONGEST_TRACK = 50_000;

const trackTooLong = () =>
  invalid(`from and to span more than ${LONGEST_TRACK} points; ask for a shorter time`, {
    field: "from",
    reason: "too_long",
    limit: LONGEST_TRACK,
  });

const batchOf = (point) =>
  record({ points: { ...listOf(point), maxItems: LIMITS.pointsPerBatch } });

const BatchResult = record({
  accepted: integer,
  duplicates: integer,
  ...streamFields,
  rejected: listOf(
    record({
      id: orNull(string),
      code: oneOf([
        "invalid",
        "inaccurate",
        "in_future",
        "wrong_driver",
        "wrong_job",
        "not_on_duty",
      ]),
    }),
  ),
});

export default async (app, services) => {
  const { readCtx } = services;
  const upload = createIntake(services);
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: locations");

  routesFor(app, "driver", "Driver: shift")(
    "POST /locations/batch",
    {
      summary: "Upload points. A bad one is rejected alone, and a known id is stored once",
      schema: {
        description:
          "A point is `not_on_duty` if it was recorded after the duty was taken from this phone, by another phone or by dispatch, and before it next went on duty",
      },
      body: batchOf(UploadedPoint),
      checkedAs: batchOf({}),
      answer: BatchResult,
    },
    ({ caller, body }) => upload(caller, body.points),
  );

  dispatchRoute(
    "GET /dispatch/drivers/:id/track",
    {
      summary: `Up to ${LONGEST_TRACK} of a driver's points, oldest first; by default the last day's`,
      query: record({}, { from: time, to: time }),
      answer: listOf(LocationPoint),
    },
    async ({ caller, params, query }, reply) => {
      const ctx = readCtx(caller);
      await findDriver(ctx, params.id);
      const to = query.to ? Date.parse(query.to) : ctx.now + LIMITS.pointFutureMs;
      const from = query.from ? Date.parse(query.from) : Math.min(to, ctx.now) - DAY_MS;
      if (from > to)
        throw invalid("from must not be after to", { field: "from", reason: "out_of_range" });
      const track = [ctx.tx, { driverId: params.id }, { from, to }];
      if (await isTrackLongerThan(...track, LONGEST_TRACK)) throw trackTooLong();
      return streamList(reply, trackPages(...track), presentPoint);
    },
  );

  dispatchRoute(
    "GET /dispatch/jobs/:id/track",
    {
      summary: "A job's points, oldest first; with `from`, those recorded then or later",
      query: record({}, { from: time }),
      answer: listOf(LocationPoint),
    },
    async ({ caller, params, query }, reply) => {
      const ctx = readCtx(caller);
      await findJob(ctx, params.id);
      const from = query.from && Date.parse(query.from);
      return streamList(reply, trackPages(ctx.tx, { jobId: params.id }, { from }), presentPoint);
    },
  );
};
