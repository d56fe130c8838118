import { PostgresAdapter, sql } from "kysely";

const [TEXT, INT, TIME, REAL] = ["text", "integer", "bigint", "double precision"];
const zeroAtFirst = (column) => column.notNull().defaultTo(0);

const NEW_COLUMNS = {
  jobs: [
    ["externalId", TEXT],
    ["client", TEXT],
    ["truckType", TEXT],
    ["requestedAt", TIME],
    ["dueAt", TIME],
    ["holdUntil", TIME],
    ["receivedBy", TEXT],
    ["cancelCode", TEXT],
    ["firstLoadedSeq", INT],
    ["hasContactStored", INT, zeroAtFirst],
  ],
  events: [
    ["by", TEXT],
    ["missed", TEXT],
  ],
  comments: [
    ["keyName", TEXT],
    ["addresseeId", TEXT],
    ["isPrivate", INT, zeroAtFirst],
    ["timeUncertain", INT, zeroAtFirst],
  ],
};

const changeTables = async (db) => {
  await sql`create table epoch (id text not null)`.execute(db);
  await sql`insert into epoch values ('')`.execute(db);
  await db.schema.alterTable("jobs").dropColumn("stopMovedAt").execute();
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const column of columns)
      await db.schema
        .alterTable(table)
        .addColumn(...column)
        .execute();
  }
};

// SQLite cannot alter a column, so there each is made anew.
const allowNoDropoff = async (db) => {
  const jobs = db.schema.alterTable("jobs");
  for (const [name, type] of Object.entries({ dropLat: REAL, dropLng: REAL, dropAddress: TEXT })) {
    const statements =
      db.getExecutor().adapter instanceof PostgresAdapter
        ? [jobs.alterColumn(name, (column) => column.dropNotNull())]
        : [
            jobs.addColumn("copy", type),
            db.updateTable("jobs").set({ copy: sql.ref(name) }),
            jobs.dropColumn(name),
            jobs.renameColumn("copy", name),
          ];
    for (const statement of statements) await statement.execute();
  }
};

const fillColumns = async (db) => {
  await sql`
    update jobs set "requestedAt" = "createdAt",
      "firstLoadedSeq" = (select min("assignmentSeq") from events
        where "jobId" = jobs.id and "toStatus" = 'loaded'),
      "hasContactStored" = case when coalesce("contactName", "contactPhone") is not null
        or exists (select 1 from "logEntries" where "jobId" = jobs.id and details like '%"contact%')
        then 1 else 0 end`.execute(db);
  await sql`
    update comments set "addresseeId" = (select "driverId" from assignments
      where assignments."jobId" = comments."jobId" and assignments.seq = comments."assignmentSeq")
    where "authorType" = 'dispatch'`.execute(db);
};

/** The release read these two kinds of entry off other tables. */
const fillLog = async (db) => {
  await sql`
    insert into "logEntries" ("jobId", seq, revision, at, kind, details)
    select id, 0, 0, "createdAt", 'created', '{}' from jobs`.execute(db);
  await sql`
    insert into "logEntries" ("jobId", seq, revision, at, kind, details)
    select jobs.id, version + (select max(seq) from "logEntries" where "jobId" = jobs.id),
      revision + 1, "issuedAt", 'waybill',
      '{"waybillId":"' || waybills.id || '","version":' || version || '}'
    from waybills join jobs on jobs.id = "jobId"`.execute(db);
};

// Copies of the rules of this release, so that a later change to them leaves the migration alone.
const searchTextOf = (job, assignments) => {
  const values = [
    ...[job.reference, job.pickupAddress, job.dropAddress, job.vehicleDesc],
    ...[job.contactName, job.contactPhone],
    ...assignments.flatMap(({ unitNumber, plate, frozenJob }) => [
      unitNumber,
      plate,
      JSON.parse(frozenJob)?.pickupAddress,
    ]),
  ].filter(Boolean);
  const keys = values.map((text) =>
    text
      .normalize("NFKD")
      .replace(/[\p{M}\p{Pd}\p{Cf}\s.,#()+]/gu, "")
      .toLowerCase(),
  );
  const shortNumbers = values.flatMap((text) => text.match(/(?<!\d)\d\d?(?!\d)/g) ?? []);
  return [...new Set([...keys, ...shortNumbers]), ""].join("\n");
};

const fillSearchText = async (db) => {
  const page = db.selectFrom("jobs").selectAll().orderBy("id").limit(1000);
  let jobs = await page.execute();
  while (jobs.length > 0) {
    const held = new Map(jobs.map(({ id }) => [id, []]));
    const assignments = db.selectFrom("assignments").where("jobId", "in", [...held.keys()]);
    for (const row of await assignments.selectAll().execute()) held.get(row.jobId).push(row);
    const texts = jobs.map((job) => sql`(${job.id}, ${searchTextOf(job, held.get(job.id))})`);
    await sql`
      with texts (id, body) as (values ${sql.join(texts)})
      update jobs set "searchText" = body from texts where texts.id = jobs.id`.execute(db);
    jobs = await page.where("id", ">", jobs.at(-1).id).execute();
  }
};

/** A driver who lost a job is never shown its contact, so their copy need not hold it. */
const stripFrozenJobs = async (db) => {
  const frozen = db.selectFrom("assignments").where("frozenJob", "is not", null);
  for (const { frozenJob, ...key } of await frozen
    .select(["jobId", "seq", "frozenJob"])
    .execute()) {
    const copy = {
      ...JSON.parse(frozenJob),
      contactName: null,
      contactPhone: null,
      searchText: null,
    };
    await db
      .updateTable("assignments")
      .set({ frozenJob: JSON.stringify(copy) })
      .where((eb) => eb.and(key))
      .execute();
  }
};

const createIndexes = async (db) => {
  await sql`create unique index jobs_by_external_id on jobs ("companyId", "externalId")
    where "externalId" is not null`.execute(db);
  await sql`create index jobs_with_contacts on jobs ("companyId", "hasContactStored", "endedAt")
    where "hasContactStored" = 1`.execute(db);
  await sql`create index comments_unread on comments ("addresseeId", "deliveredAt")
    where "readAt" is null and "deliveredAt" is not null`.execute(db);
};

export const up = async (db) => {
  await changeTables(db);
  await allowNoDropoff(db);
  await fillColumns(db);
  await fillLog(db);
  await fillSearchText(db);
  await stripFrozenJobs(db);
  await createIndexes(db);
};
