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

const filtered = (jobs, search) => {
  const { q, status, updatedSince } = search;
  let query = jobs.selectAll();
  if (q) query = query.where(mentions(q));
  if (status) query = query.where("status", "in", status.split(","));
  if (updatedSince) query = query.where("updatedAt", ">=", Date.parse(updatedSince));
  const { from, to } = spanOf(search);
  return search.from || search.to
    ? query.where(unindexed("createdAt"), ">=", from).where(unindexed("createdAt"), "<=", to)
    : query;
};

// Flagged jobs are reached from their flags alone, so that no index of jobs is walked.
const companyJobs = ({ tx, companyId }, { attention }) => {
  const ofCompany = (table) => tx.selectFrom(table).where("companyId", "=", companyId);
  return attention
    ? tx.selectFrom("jobs").where("id", "in", ofCompany("flags").select("jobId"))
    : ofCompany("jobs");
};

/** Where a scan by creation starts and ends: just above the span's last job, and at its first. */
const endsOfSpan = async (jobs, search, cursor) => {
  const { from, to } = spanOf(search);
  const seq = unindexed("seq");
  const { first, last } = await jobs
    .select((eb) => [eb.fn.min(seq).as("first"), eb.fn.max(seq).as("last")])
    .where("createdAt", ">=", from)
    .where("createdAt", "<=", to)
    .executeTakeFirst();
  return { start: { seq: Math.min(last + 1, cursor?.seq ?? Infinity) }, end: { seq: first } };
};

/** Goes back through the company's jobs a stretch at a time, so that a long search stalls nothing. */
const scan = async (jobs, search, { start, end }) => {
  const order = ORDERS[search.sort];
  const found = [];
  for (let top = start; ; await nextTurn()) {
    const downTo = (job) =>
      lastFirst(beside(beside(jobs, order, "<", top), order, ">=", job), order);
    const bottom = await downTo(end).select(order).limit(1).offset(JOBS_A_SCAN).executeTakeFirst();
    const stretch = filtered(downTo(bottom ?? end), search);
    found.push(...(await stretch.limit(search.limit - found.length).execute()));
    if (!bottom || found.length === search.limit) return found;
    top = bottom;
  }
};

const isForFewJobs = ({ attention, updatedSince, status }) =>
  attention || updatedSince || status?.split(",").every((wanted) => !hasEnded(wanted));

export const searchJobs = async (ctx, search) => {
  const isByEnd = search.sort === "ended";
  const cursor = search.before && (await findJob(ctx, search.before));
  if (isByEnd && cursor?.endedAt === null) {
    throw invalid("before must be a job that has ended", {
      field: "before",
      reason: "not_allowed",
    });
  }
  const jobs = companyJobs(ctx, search);

  // Open, recent or flagged jobs are found by their own index, and then sorted.
  if (isForFewJobs(search)) {
    const order = ORDERS[search.sort];
    const page = beside(filtered(jobs, search), order, "<", cursor, unindexed);
    return lastFirst(page, order.map(unindexed))
      .$if(isByEnd, (query) => query.where(unindexed("endedAt"), "is not", null))
      .limit(search.limit)
      .execute();
  }
  if (isByEnd) return scan(jobs.where("endedAt", "is not", null), search, { start: cursor });
  const hasSpan = search.from || search.to;
  const ends = hasSpan ? await endsOfSpan(jobs, search, cursor) : { start: cursor };
  // One status has an index in this order, so the jobs of the others need not be passed.
  const isOneStatus = search.status?.includes(",") === false;
  return scan(isOneStatus ? jobs.where("status", "=", search.status) : jobs, search, ends);
};
