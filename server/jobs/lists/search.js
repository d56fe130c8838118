import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import { hasEnded } from "@tow/rules";
import { invalid } from "../../http/refusal.js";
import { findJob } from "../queries.js";
import { wordConditions } from "./searchText.js";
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

const filtered = (jobs, { words, status, updatedSince, span }) => {
  let query = words.reduce((narrowed, word) => narrowed.where(word), jobs.selectAll());
  if (status) query = query.where("status", "in", status.split(","));
  if (updatedSince) query = query.where(unindexed("updatedAt"), ">=", Date.parse(updatedSince));
  const createdAt = unindexed("createdAt");
  return span ? query.where(createdAt, ">=", span.from).where(createdAt, "<=", span.to) : query;
};

const ofCompany = ({ tx, companyId }, table) =>
  tx.selectFrom(table).where("companyId", "=", companyId);

/** Resolves to `{jobs}` if an index narrows the search to so few that they can simply be sorted. */
const findFewJobs = async (ctx, { externalId, attention, status, updatedSince }) => {
  const jobs = ofCompany(ctx, "jobs");
  const recent =
    updatedSince && jobs.select("id").where("updatedAt", ">=", Date.parse(updatedSince));
  const idLists = [
    externalId && jobs.select("id").where("externalId", "=", externalId),
    attention && ofCompany(ctx, "flags").select("jobId"),
    recent && !(await recent.limit(1).offset(JOBS_A_SCAN).executeTakeFirst()) && recent,
  ].filter(Boolean);
  // With no company to go by, the database walks no index of jobs but their ids.
  const within = (query, ids) => query.where("id", "in", ids);
  if (idLists.length > 0) return { jobs: idLists.reduce(within, ctx.tx.selectFrom("jobs")) };
  return status?.split(",").every((wanted) => !hasEnded(wanted)) ? { jobs } : null;
};

/** Where a scan by creation starts and ends: just above the span's last job, and at its first. */
const endsOfSpan = async (jobs, { from, to }, cursor) => {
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

export const searchJobs = async (ctx, query) => {
  const span = (query.from || query.to) && spanOf(query);
  const search = { ...query, span, words: await wordConditions(ctx, query.q) };
  const isByEnd = search.sort === "ended";
  const cursor = search.before && (await findJob(ctx, search.before));
  if (isByEnd && cursor?.endedAt === null) {
    throw invalid("before must be a job that has ended", {
      field: "before",
      reason: "not_allowed",
    });
  }

  const few = await findFewJobs(ctx, search);
  if (few) {
    const order = ORDERS[search.sort];
    const page = beside(filtered(few.jobs, search), order, "<", cursor, unindexed);
    return lastFirst(page, order.map(unindexed))
      .$if(isByEnd, (sorted) => sorted.where(unindexed("endedAt"), "is not", null))
      .limit(search.limit)
      .execute();
  }
  const jobs = ofCompany(ctx, "jobs");
  if (isByEnd) return scan(jobs.where("endedAt", "is not", null), search, { start: cursor });
  const ends = span ? await endsOfSpan(jobs, span, cursor) : { start: cursor };
  // One status has an index in this order, so the jobs of the others need not be passed.
  const isOneStatus = search.status?.includes(",") === false;
  return scan(isOneStatus ? jobs.where("status", "=", search.status) : jobs, search, ends);
};
