import { setImmediate as nextTurn } from "node:timers/promises";
import { changedDetails, fieldsWhere } from "@tow/rules";
import { amendFirstAnswers } from "../../http/idempotency.js";
import { DAY_MS } from "../../http/times.js";
import { loadSearchText } from "../lists/searchText.js";
import { addToLog, editsOf } from "../log.js";
import { findJob } from "../queries.js";
import { reviseForDispatch, reviseJob } from "../revise.js";
import { awaitReceipt } from "../undelivered.js";

const CONTACT = fieldsWhere(({ notice }) => notice === "contact");
const NO_CONTACT = Object.fromEntries(CONTACT.map((field) => [field, null]));
const JOBS_A_COMMIT = 20;
const COMMITS_A_SWEEP = 50;

const eraseFromLog = async (ctx, job) => {
  for (const { jobId, seq, details } of await editsOf(ctx, job)) {
    const fields = CONTACT.filter((field) => field in details.changes);
    if (fields.length === 0) continue;
    for (const field of fields) details.changes[field] = { old: null, new: null };
    await ctx.tx
      .updateTable("logEntries")
      .set({ details: JSON.stringify(details) })
      .where((eb) => eb.and({ jobId, seq }))
      .execute();
  }
  await addToLog(ctx, job, "contact_erased");
};

// Frozen copies and steps never hold a contact.
const erase = async (ctx, jobs) => {
  for (const job of jobs) {
    await eraseFromLog(ctx, job);
    const searchText = await loadSearchText(ctx, { ...job, ...NO_CONTACT });
    await ctx.tx
      .updateTable("jobs")
      .set({ ...NO_CONTACT, searchText, hasContactStored: 0 })
      .where("id", "=", job.id)
      .execute();
  }
  const jobIds = jobs.map(({ id }) => id);
  await amendFirstAnswers(ctx, jobIds, NO_CONTACT);
};

export const eraseContact = async (ctx, jobId) => {
  const job = await findJob(ctx, jobId);
  if (!job.hasContactStored) return;
  await erase(ctx, [job]);
  const isOnPhone = changedDetails(job, { ...job, ...NO_CONTACT }).length > 0;
  if (isOnPhone) await awaitReceipt(ctx, job);
  await (isOnPhone ? reviseJob : reviseForDispatch)(ctx, job);
};

const findExpired = ({ tx, companyId, now }, days) =>
  tx
    .selectFrom("jobs")
    .selectAll()
    .where("companyId", "=", companyId)
    .where((eb) => eb("hasContactStored", "=", eb.lit(1)))
    .where("endedAt", "<=", now - days * DAY_MS)
    .limit(JOBS_A_COMMIT)
    .execute();

/** The sweep's step. It revises no job, or setting the period would send every desk a year of them. */
export const eraseOldContacts = async ({ db, inCompanyTx, readCtx, clearLog }) => {
  const companies = await db
    .selectFrom("companies")
    .select(["id as companyId", "keepContactsDays as days"])
    .where("keepContactsDays", "is not", null)
    .execute();
  for (const { days, ...company } of companies) {
    for (let commits = 0; commits < COMMITS_A_SWEEP; commits++, await nextTurn()) {
      if ((await findExpired(readCtx(company), days)).length === 0) break;
      await inCompanyTx(company, async (ctx) => erase(ctx, await findExpired(ctx, days)));
      await clearLog();
    }
  }
};
