import { hashSecret } from "../auth/secrets.js";
import { conflict } from "../http/refusal.js";
import { HOUR_MS } from "../http/times.js";
import { findJob } from "../jobs/queries.js";
import { tellDispatch } from "../live/tellDispatch.js";

const MOST_LINKS = 50;

export const addLink = async (ctx, jobId, token) => {
  await findJob(ctx, jobId);
  await ctx.tx
    .insertInto("shareLinks")
    .values({ hash: hashSecret(token), jobId, revoked: 0 })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const { count } = await ctx.tx
    .selectFrom("shareLinks")
    .select((eb) => eb.fn.countAll().as("count"))
    .where((eb) => eb.and({ jobId, revoked: 0 }))
    .executeTakeFirst();
  if (count > MOST_LINKS) {
    const message = `A job has at most ${MOST_LINKS} links. Revoke them first`;
    throw conflict("too_many_links", message, { limit: MOST_LINKS });
  }
  return { token, path: `/share/${token}` };
};

export const revokeLinks = async (ctx, jobId) => {
  await findJob(ctx, jobId);
  await ctx.tx.updateTable("shareLinks").set({ revoked: 1 }).where("jobId", "=", jobId).execute();
  await tellDispatch(ctx, "links:revoked", { jobId });
};

export const findSharedJob = (db, token, now) =>
  db
    .selectFrom("shareLinks")
    .innerJoin("jobs", "jobs.id", "shareLinks.jobId")
    .selectAll("jobs")
    .where((eb) => eb.and({ hash: hashSecret(token), revoked: 0 }))
    .where((eb) => eb("endedAt", "is", null).or("endedAt", ">", now - HOUR_MS))
    .executeTakeFirst();
