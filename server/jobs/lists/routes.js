import { setImmediate as nextTurn } from "node:timers/promises";
import { STATUSES } from "@tow/rules";
import { routesFor } from "../../http/route.js";
import { boolean, id, listOf, oneOf, record, text, time } from "../../http/schemas.js";
import { streamList } from "../../http/streamList.js";
import { findJob, findVisibleJob } from "../queries.js";
import { dispatchView, dispatchViews } from "../views/dispatchJob.js";
import { driverView, driverViews } from "../views/driverJob.js";
import { DispatchJob, Job } from "../views/schemas.js";
import { currentJobs, endedJobs, undeliveredJobs, unseenJobs } from "./driverLists.js";
import { searchJobs } from "./search.js";
import { spanFields } from "./span.js";

const SCOPES = { history: endedJobs, undelivered: undeliveredJobs, unseen: unseenJobs };

const scope = {
  ...oneOf(Object.keys(SCOPES)),
  description:
    "`history`: 30 days of ended jobs. `undelivered`: ended jobs, of any age, with a comment, " +
    "an edit or a cancellation that has no receipt. `unseen`: those, and any with an unread comment",
};

const anyStatus = `(${STATUSES.join("|")})`;

const Search = record(
  {},
  {
    q: {
      ...text(500, 0),
      description:
        "Words in any order, from the reference, vehicle, addresses, contact, client, drivers " +
        "or trucks, ignoring case, accents and separators",
    },
    externalId: id,
    status: {
      type: "string",
      pattern: `^${anyStatus}(,${anyStatus})*$`,
      description: "One status, or several with commas between",
    },
    ...spanFields,
    attention: { ...boolean, description: "True for flagged jobs only" },
    updatedSince: { ...time, description: "At or after this time. A comment counts as an update" },
    sort: {
      ...oneOf(["created", "ended"]),
      default: "created",
      description: "`ended` lists ended jobs only, by when they ended",
    },
    before: { ...id, description: "The last job id of the previous page" },
    limit: { type: "integer", minimum: 1, maximum: 1000, default: 100 },
  },
);

// Few, because each may have been offered to a thousand drivers.
const JOBS_A_TURN = 3;

async function* dispatchPages(ctx, jobs) {
  for (; jobs.length > 0; await nextTurn()) yield dispatchViews(ctx, jobs.splice(0, JOBS_A_TURN));
}

export default async (app, { readCtx }) => {
  const driverRoute = routesFor(app, "driver", "Driver: jobs");
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");

  driverRoute(
    "GET /jobs",
    {
      summary: "The active job or the open offers",
      query: record({}, { scope }),
      answer: listOf(Job),
    },
    async ({ caller, query }) => {
      const ctx = readCtx(caller);
      return driverViews(ctx, await (SCOPES[query.scope] ?? currentJobs)(ctx, caller));
    },
  );

  driverRoute("GET /jobs/:id", { summary: "One job", answer: Job }, async ({ caller, params }) => {
    const ctx = readCtx(caller);
    return driverView(ctx, await findVisibleJob(ctx, caller, params.id));
  });

  dispatchRoute(
    "GET /dispatch/jobs",
    { summary: "Jobs, newest first", query: Search, answer: listOf(DispatchJob) },
    async ({ caller, query }, reply) => {
      const ctx = readCtx(caller);
      return streamList(reply, dispatchPages(ctx, await searchJobs(ctx, query)), (job) => job);
    },
  );

  dispatchRoute(
    "GET /dispatch/jobs/:id",
    { summary: "One job", answer: DispatchJob },
    async ({ caller, params }) => {
      const ctx = readCtx(caller);
      return dispatchView(ctx, await findJob(ctx, params.id));
    },
  );
};
