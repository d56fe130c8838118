import { sql } from "kysely";

const [TEXT, INT, TIME] = ["text", "integer", "bigint"];
const required = (column) => column.notNull();
const orElse = (value) => (column) => column.notNull().defaultTo(value);
const idOf = (table) => (column) => column.notNull().references(`${table}.id`);

const addColumns = async (db, table, columns) => {
  for (const column of columns) {
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
};

const createJobTable = (db, name, key, columns) =>
  [["jobId", TEXT, idOf("jobs")], [key, INT, required], ...columns]
    .reduce((table, column) => table.addColumn(...column), db.schema.createTable(name))
    .addPrimaryKeyConstraint(`${name}_key`, ["jobId", key])
    .execute();

const extendTables = async (db) => {
  await addColumns(db, "jobs", [
    ["assignmentSeq", INT, orElse(1)],
    ["contactName", TEXT],
    ["contactPhone", TEXT],
    ["searchText", TEXT, orElse("")],
    ["offeredAt", TIME],
    ["stopMovedAt", TIME],
    ["etaStop", TEXT],
    ["etaLowSeconds", INT],
    ["etaHighSeconds", INT],
    ["firstEtaSeconds", INT],
  ]);
  await addColumns(db, "events", [
    ["assignmentSeq", INT, orElse(1)],
    ["revision", INT, orElse(1)],
    ["recordedBy", TEXT, orElse("driver")],
    ["reason", TEXT],
    ["tappedAt", TIME],
    ["timeUncertain", INT, orElse(0)],
    ["distanceToStopM", INT],
  ]);
  await addColumns(db, "comments", [
    ["assignmentSeq", INT, orElse(1)],
    ["system", TEXT],
    ["deliveredAt", TIME],
    ["readAt", TIME],
  ]);
};

const createTables = async (db) => {
  await createJobTable(db, "assignments", "seq", [
    ["driverId", TEXT, idOf("drivers")],
    ["truckId", TEXT, idOf("trucks")],
    ["unitNumber", TEXT, required],
    ["plate", TEXT, required],
    ["acceptedAt", TIME, required],
    ["handedOverAt", TIME],
    ["frozenJob", TEXT],
  ]);
  await createJobTable(db, "flags", "seq", [
    ["id", TEXT, required],
    ["companyId", TEXT, required],
    ["kind", TEXT, required],
    ["at", TIME, required],
    ["commentSeq", INT],
    ["eventId", TEXT],
  ]);
  await createJobTable(db, "undelivered", "revision", [
    ["assignmentSeq", INT, required],
    ["driverId", TEXT],
    ["commentId", TEXT],
    ["at", TIME, required],
  ]);
  await createJobTable(db, "logEntries", "seq", [
    ["revision", INT, required],
    ["at", TIME, required],
    ["kind", TEXT, required],
    ["details", TEXT, required],
  ]);
};

const createIndexes = async (db) => {
  await db.schema.dropIndex("one_event_a_status").execute();
  const index = (name, table, columns) => db.schema.createIndex(name).on(table).columns(columns);
  const indexes = [
    index("one_event_a_step", "events", ["jobId", "assignmentSeq", "toStatus"]).unique(),
    index("handovers_by_driver", "assignments", ["driverId", "handedOverAt"]).where(
      "handedOverAt",
      "is not",
      null,
    ),
    index("flags_by_company", "flags", ["companyId"]),
    index("undelivered_by_driver", "undelivered", ["driverId"]),
    index("jobs_by_creation", "jobs", ["companyId", "createdAt", "seq"]),
    index("jobs_by_company_end", "jobs", ["companyId", "endedAt", "seq"]),
  ];
  for (const statement of indexes) await statement.execute();
};

const fillAssignments = async (db) => {
  await sql`
    insert into assignments ("jobId", seq, "driverId", "truckId", "unitNumber", plate, "acceptedAt")
    select jobs.id, 1, "assignedDriverId", "truckId", "unitNumber", plate, events.at
    from jobs
    join trucks on trucks.id = "truckId"
    join events on events."jobId" = jobs.id and "toStatus" = 'accepted'`.execute(db);
  await sql`
    update events set "recordedBy" = 'dispatch',
      reason = (select "cancelReason" from jobs where jobs.id = "jobId")
    where "toStatus" = 'cancelled'`.execute(db);
};

// The release kept these codes only as English sentences.
const systemOf = ({ id, body }) => {
  if (!id.startsWith("after-cancellation-")) return { code: "tracking_lost", cause: null };
  const toStatus = body.split(": ").at(-1).toLowerCase().replace(" ", "_");
  return { code: "late_steps", toStatus, after: "cancellation" };
};

const fillSystemCodes = async (db) => {
  const { rows } = await sql`
    select "jobId", seq, id, body from comments
    where "authorType" = 'driver' and substr(body, 1, 8) = '[SYSTEM]'`.execute(db);
  for (const { jobId, seq, ...comment } of rows) {
    await db
      .updateTable("comments")
      .set({ system: JSON.stringify(systemOf(comment)) })
      .where((eb) => eb.and({ jobId, seq }))
      .execute();
  }
};

/** Every request and system comment since dispatch last wrote, where the release kept one. */
const fillFlags = async (db) => {
  await sql`
    insert into flags ("jobId", seq, id, "companyId", kind, at, "commentSeq")
    select "jobId", comments.seq, "jobId" || '-' || comments.seq, "companyId",
      case when comments.system is null then 'cancel_request'
        when comments.id like 'after-cancellation-%' then 'late_steps'
        else 'tracking_lost' end,
      "receivedAt", comments.seq
    from jobs join comments on "jobId" = jobs.id
    where "unansweredSeq" is not null and "authorType" = 'driver'
      and (comments.system is not null
        or (substr(body, 1, 16) = '[CANCEL REQUEST]' and "endedAt" is null))
      and (status <> 'cancelled' or "receivedAt" >= "endedAt")
      and not exists (select 1 from comments answer
        where answer."jobId" = jobs.id and answer."authorType" = 'dispatch'
          and answer.seq > comments.seq)`.execute(db);
  await db.schema.alterTable("jobs").dropColumn("unansweredSeq").execute();
};

// Copies of the rules of this release, so that a later change to them leaves the migration alone.
const searchTextOf = (job) =>
  [job.reference, job.vehicleDesc, job.pickupAddress, job.dropAddress]
    .map((text) => text.normalize("NFKD").replace(/[\p{M}\p{Pd}\p{Cf}\s.,#]/gu, ""))
    .join("\n")
    .toLowerCase();

const etaStopOf = (job) => {
  if (job.etaSeconds === null) return null;
  return ["loaded", "in_transit"].includes(job.status)
    ? `dropoff ${job.dropLat} ${job.dropLng}`
    : `pickup ${job.pickupLat} ${job.pickupLng}`;
};

/** The release kept who was offered a job and who declined, but not when. */
const logOf = (job, offers) =>
  [
    [
      "offered",
      { driverIds: offers.map(({ driverId }) => driverId), expiresAt: job.offerExpiresAt },
    ],
    ...offers
      .filter(({ state }) => state === "declined")
      .map(({ driverId, reason }) => ["declined", { driverId, reason }]),
  ].map(([kind, details], index) => ({
    jobId: job.id,
    seq: index + 1,
    revision: 0,
    at: job.createdAt,
    kind,
    details: JSON.stringify({ ...details, timeUncertain: true }),
  }));

const fillJob = async (db, job) => {
  await db
    .updateTable("jobs")
    .set({ searchText: searchTextOf(job), etaStop: etaStopOf(job), offeredAt: job.createdAt })
    .where("id", "=", job.id)
    .execute();
  const offers = await db.selectFrom("offers").selectAll().where("jobId", "=", job.id).execute();
  await db.insertInto("logEntries").values(logOf(job, offers)).execute();
};

const fillJobs = async (db) => {
  const page = db.selectFrom("jobs").selectAll().orderBy("id").limit(1000);
  let jobs = await page.execute();
  while (jobs.length > 0) {
    for (const job of jobs) await fillJob(db, job);
    jobs = await page.where("id", ">", jobs.at(-1).id).execute();
  }
};

export const up = async (db) => {
  await extendTables(db);
  await createTables(db);
  await fillAssignments(db);
  await fillSystemCodes(db);
  await fillFlags(db);
  await fillJobs(db);
  await createIndexes(db);
};
