// The rows that go with jobs. Each loader takes job rows, and resolves to a Map of lists by job id.
import { driversAtWork } from "../../fleet/roster.js";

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

/** Each flag with the columns of the comment that raised it, which are null if none did. */
export const loadFlags = loader("flags", (flags) =>
  flags
    .leftJoin("comments", (join) =>
      join.onRef("comments.jobId", "=", "flags.jobId").onRef("comments.seq", "=", "commentSeq"),
    )
    .leftJoin("drivers", "drivers.id", "authorId")
    .selectAll("comments")
    .select(["flags.jobId", "flags.id as flagId", "kind", "at", "eventId"])
    .select("displayName as authorName")
    .orderBy("flags.seq"),
);

export const loadOffers = loader("offers", (offers, db) =>
  offers
    .innerJoin(driversAtWork(db).as("driver"), "driver.id", "offers.driverId")
    .selectAll("offers")
    .select(["dutySessionId", "activeJobId"])
    .orderBy("usernameKey"),
);

export const loadAssignments = loader("assignments", (assignments) =>
  assignments
    .innerJoin("drivers", "drivers.id", "driverId")
    .selectAll("assignments")
    .select("displayName as driverName")
    .select((eb) =>
      eb
        .selectFrom("undelivered")
        .select((inner) => inner.fn.min("at").as("at"))
        .whereRef("undelivered.jobId", "=", "assignments.jobId")
        .whereRef("assignmentSeq", "=", "assignments.seq")
        .where("commentId", "is", null)
        .as("undeliveredSince"),
    )
    .orderBy("seq"),
);
