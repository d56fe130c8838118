import { routesFor } from "../http/route.js";
import { listOf, record, string } from "../http/schemas.js";
import { spanFields, spanOf } from "../jobs/lists/span.js";
import { findJob } from "../jobs/queries.js";
import { jobsCsv } from "./exports/csv.js";
import { jobsXlsx } from "./exports/xlsx.js";
import { jobLog, LogEntry } from "./log.js";
import { jobReport } from "./report.js";
import { Report } from "./schemas.js";
import { followSteps } from "./settle.js";

const EXPORTS = [
  {
    file: "jobs.csv",
    summary: "Jobs with their reports, oldest first. Given a `timeZone`, times are local",
    description:
      "UTF-8 with a byte order mark. Text that a spreadsheet would run as a formula, such as a number that starts with `+`, gets a leading `'`. Local times follow the zone rules in the server's Node",
    type: "text/csv; charset=utf-8",
    write: jobsCsv,
  },
  {
    file: "jobs.xlsx",
    summary: "The CSV's rows as a workbook, with text as text, and numbers and times as such",
    type: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    write: jobsXlsx,
  },
];

export default async (app, services) => {
  const { readCtx, roads } = services;
  followSteps(app, services);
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
    {
      summary: "A job's times and distances, each null when unknown",
      schema: { description: "A distance is known once its leg has ended, also by a cancellation" },
      answer: Report,
    },
    ofJob((ctx, job) => jobReport(ctx, roads, job)),
  );

  for (const { file, summary, description, type, write } of EXPORTS) {
    dispatchRoute(
      `GET /dispatch/${file}`,
      {
        summary,
        query: record({}, spanFields),
        answer: string,
        schema: { description, produces: [type.split(";")[0]] },
      },
      ({ caller, query }, reply) => {
        const wanted = {
          ctx: readCtx(caller),
          roads,
          span: spanOf(query),
          timeZone: query.timeZone,
        };
        reply.header("Content-Disposition", `attachment; filename="${file}"`);
        return reply.type(type).send(write(wanted));
      },
    );
  }
};
