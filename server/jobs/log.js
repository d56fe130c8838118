/** Who is acting, if a key is. Its name is kept as it is now, since the key may be revoked. */
export const actingKey = ({ actor: { key } }) => key && { id: key.id, name: key.name };

/** Where the job's log ends: the `seq` of its last entry, and its latest time, `at`. */
export const endOfLog = async ({ tx }, job) => {
  const latest = (table, column) =>
    tx
      .selectFrom(table)
      .select((eb) => eb.fn.max(column).as("latest"))
      .where("jobId", "=", job.id);
  const { seq, entryAt, eventAt } = await tx
    .selectNoFrom([
      latest("logEntries", "seq").as("seq"),
      latest("logEntries", "at").as("entryAt"),
      latest("events", "at").as("eventAt"),
    ])
    .executeTakeFirst();
  return { seq: seq ?? 0, at: Math.max(entryAt, eventAt) };
};

// How far two clocks that have been set may still be apart.
const CLOCK_ERROR_MS = 5000;

/** Whether a time had to be moved so far, to keep things in order, that it cannot be trusted. */
export const isMovedFar = (given, kept) => Math.abs(kept - given) > CLOCK_ERROR_MS;

/** Notes anything but a step, as part of the job's next revision, and after all that went before. */
export const addToLog = async (ctx, job, kind, details) => {
  const end = await endOfLog(ctx, job);
  const at = Math.max(ctx.now, end.at);
  const doubt = isMovedFar(ctx.now, at) && { timeUncertain: true };
  await ctx.tx
    .insertInto("logEntries")
    .values({
      jobId: job.id,
      seq: end.seq + 1,
      revision: job.revision + 1,
      at,
      kind,
      details: JSON.stringify({ ...details, ...doubt, by: actingKey(ctx) }),
    })
    .execute();
};

/** Dispatch's edits since a revision, oldest first, each with its `details` parsed. */
export const editsOf = async ({ tx }, job, sinceRevision = 0) => {
  const entries = await tx
    .selectFrom("logEntries")
    .selectAll()
    .where((eb) => eb.and({ jobId: job.id, kind: "edited" }))
    .where("revision", ">", sinceRevision)
    .orderBy("seq")
    .execute();
  return entries.map((entry) => ({ ...entry, details: JSON.parse(entry.details) }));
};
