import { nextSeq } from "../db/companyTx.js";

/** Notes an offer, a decline or an edit, as part of the job's next revision. */
export const addToLog = async ({ tx, now }, job, kind, details) =>
  tx
    .insertInto("logEntries")
    .values({
      jobId: job.id,
      seq: await nextSeq(tx, "logEntries", { jobId: job.id }),
      revision: job.revision + 1,
      at: now,
      kind,
      details: JSON.stringify(details),
    })
    .execute();
