import { routesFor } from "../http/route.js";
import { listOf, record, string, text } from "../http/schemas.js";
import { spanFields, spanOf } from "../jobs/lists/span.js";
import { findJob } from "../jobs/queries.js";
import { jobsCsv } from "./csv.js";
import { jobLog, LogEntry } from "./log.js";
import { jobReport } from "./report.js";
import { Report } from "./schemas.js";

const timeZone = { ...text(100), description: "Such as America/Mexico_City, for local times" };

export default async (app, { readCtx }) => {
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: reports");
  const ofJob =
    (read) =>
    async ({ caller, params }) => {
      const ctx = readCtx(caller);
      return read(ctx, await findJob(ctx, params.id));
    };

  dispatchRoute(
    "GET /dispatch/jobs/:id/log",
    { summary: "What has happened to a job, oldest first", answer: listOf(LogEntry) },
    ofJob(jobLog),
  );

  dispatchRoute(
    "GET /dispatch/jobs/:id/report",
    { summary: "A job's times and distances, each null when unknown", answer: Report },
    ofJob(jobReport),
  );

  dispatchRoute(
    "GET /dispatch/jobs.csv",
    {
      summary: "Jobs with their reports, oldest first, for a spreadsheet",
      query: record({}, { ...spanFields, timeZone }),
      answer: string,
      schema: { produces: ["text/csv"] },
    },
    ({ caller, query }, reply) => {
      const csv = jobsCsv(readCtx(caller), spanOf(query), query.timeZone);
      reply.header("Content-Disposition", 'attachment; filename="jobs.csv"');
      return reply.type("text/csv; charset=utf-8").send(csv);
    },
  );
};
