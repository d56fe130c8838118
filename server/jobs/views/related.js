// The rows that go with jobs. Each loader takes job rows, and resolves to a Map of lists by job id.

export const loader = (table, build) => async (tx, jobs) => {
  const groups = new Map(jobs.map(({ id }) => [id, []]));
  if (jobs.length === 0) return groups;
  const rows = await build(tx.selectFrom(table), tx)
    .where(`${table}.jobId`, "in", [...groups.keys()])
    .execute();
  for (const row of rows) groups.get(row.jobId).push(row);
  return groups;
};

export const loadEvents = loader("events", (events) =>
  events.selectAll().orderBy("jobId").orderBy("seq"),
);
