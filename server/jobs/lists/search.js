import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import { hasEnded } from "@tow/rules";
import { invalid } from "../../http/refusal.js";
import { findJob } from "../queries.js";
import { mentions } from "./searchText.js";
import { spanOf } from "./span.js";

const JOBS_A_SCAN = 4000;
const ORDERS = { created: ["seq"], ended: ["endedAt", "seq"] };

// "+ 0" hides a column's index from the database, so that it uses a better one.
const unindexed = (column) => sql`${sql.ref(column)} + 0`;

const lastFirst = (query, columns) =>
  columns.reduce((sorted, column) => sorted.orderBy(column, "desc"), query);

/** Keeps the jobs on one side of `job` in the order. */
const beside = (query, order, side, job, refer = sql.ref) => {
  if (!job) return query;
  const values = order.map((column) => job[column]);
  return query.where(sql`(${sql.join(order.map(refer))})`, side, sql`(${sql.join(values)})`);
};

const filtered = (jobs, { companyId }, search) => {
  const { q, status, updatedSince, attention } = search;
  let query = jobs.selectAll();
  if (q) query = query.where(mentions(q));
  if (status) query = query.where("status", "in", status.split(","));
  if (updatedSince) query = query.where("updatedAt", ">=", Date.parse(updatedSince));
  if (attention) {
    query = query.where("id", "in", (eb) =>
      eb.selectFrom("flags").select("jobId").where("flags.companyId", "=", companyId),
    );
  }
  const { from, to } = spanOf(search);
  return search.from || search.to
    ? query.where(unindexed("createdAt"), ">=", from).where(unindexed("createdAt"), "<=", to)
    : query;
};

/** Narrows a scan to the stretch in which jobs were created within the search's span. */
const withinSpan = async (jobs, search) => {
  if (!search.from && !search.to) return jobs;
  const { from, to } = spanOf(search);
  const { first, last } = await jobs
    .select((eb) => [
      eb.fn.min(unindexed("seq")).as("first"),
      eb.fn.max(unindexed("seq")).as("last"),
    ])
    .where("createdAt", ">=", from)
    .where("createdAt", "<=", to)
    .executeTakeFirst();
  return jobs.where("seq", ">=", first).where("seq", "<=", last);
};

/** Goes back through the company's jobs a stretch at a time, so that a long search stalls nothing. */
const scan = async (jobs, matching, order, cursor, limit) => {
  const found = [];
  for (let top = cursor; ; await nextTurn()) {
    const below = lastFirst(beside(jobs, order, "<", top), order);
    const bottom = await below.select(order).limit(1).offset(JOBS_A_SCAN).executeTakeFirst();
    const stretch = matching(beside(below, order, ">=", bottom));
    found.push(...(await stretch.limit(limit - found.length).execute()));
    if (!bottom || found.length === limit) return found;
    top = bottom;
  }
};

export const searchJobs = async (ctx, search) => {
  const { status, updatedSince, attention, sort, before, limit } = search;
  const order = ORDERS[sort];
  const cursor = before && (await findJob(ctx, before));
  if (cursor && cursor[order[0]] === null) {
    throw invalid("before must be a job that has ended", {
      field: "before",
      reason: "not_allowed",
    });
  }
  const company = ctx.tx.selectFrom("jobs").where("companyId", "=", ctx.companyId);
  const matching = (jobs) => filtered(jobs, ctx, search);
  const ended = (jobs, refer) =>
    sort === "ended" ? jobs.where(refer("endedAt"), "is not", null) : jobs;

  // Open, recent or flagged jobs are few, so they are found by their own index and then sorted.
  if (attention || updatedSince || status?.split(",").every((wanted) => !hasEnded(wanted))) {
    const jobs = beside(ended(company, unindexed), order, "<", cursor, unindexed);
    return lastFirst(matching(jobs), order.map(unindexed)).limit(limit).execute();
  }
  const jobs = sort === "ended" ? ended(company, sql.ref) : await withinSpan(company, search);
  return scan(jobs, matching, order, cursor, limit);
};
