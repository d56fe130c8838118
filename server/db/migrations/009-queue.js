import { sql } from "kysely";

const [TEXT, INT, TIME] = ["text", "integer", "bigint"];
const orElse = (value) => (column) => column.notNull().defaultTo(value);

const COLUMNS = {
  companies: [
    ["country", TEXT],
    ["keepPositionsDays", INT],
    ["keepContactsDays", INT],
  ],
  drivers: [
    ["externalId", TEXT],
    ["lostJobAt", TIME],
    ["truckPhoneId", TEXT],
    ["truckPhoneSince", TIME],
    ["lapses", TEXT, orElse("[]")],
  ],
  trucks: [["externalId", TEXT]],
  jobs: [
    ["autoOfferSeconds", INT],
    ["foundNobody", INT, orElse(0)],
    ["causes", TEXT, orElse("{}")],
    ["reviewAt", TIME],
    ["watchedPointId", TEXT],
    ["clockSetBack", INT, orElse(0)],
    ["trackErased", INT, orElse(0)],
  ],
  points: [["timeUncertain", INT]],
  positions: [["timeUncertain", INT]],
  offers: [["round", INT, orElse(0)]],
  flags: [
    ["assignmentSeq", INT],
    ["since", TIME],
  ],
};

const addColumns = async (db) => {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const column of columns) {
      await db.schema
        .alterTable(table)
        .addColumn(...column)
        .execute();
    }
  }
};

const createIndexes = async (db) => {
  const whereSet = (name, table, ...columns) =>
    db.schema.createIndex(name).on(table).columns(columns).where(columns.at(-1), "is not", null);
  const indexes = [
    whereSet("drivers_by_external_id", "drivers", "companyId", "externalId").unique(),
    whereSet("trucks_by_external_id", "trucks", "companyId", "externalId").unique(),
    whereSet("jobs_by_review", "jobs", "reviewAt"),
    whereSet("jobs_watched", "jobs", "watchedPointId"),
    whereSet("jobs_queued", "jobs", "autoOfferSeconds").where(sql.ref("status"), "=", "offered"),
    whereSet("jobs_with_tracks", "jobs", "companyId", "trackErased", "endedAt").where(
      sql.ref("trackErased"),
      "=",
      0,
    ),
    db.schema.createIndex("flags_by_kind").on("flags").column("kind"),
  ];
  for (const statement of indexes) await statement.execute();
};

const fillColumns = async (db) => {
  await sql`update jobs set "reviewAt" = 0 where "endedAt" is null`.execute(db);
  await sql`
    update flags set "assignmentSeq" = coalesce(
      (select "assignmentSeq" from comments
        where comments."jobId" = flags."jobId" and comments.seq = "commentSeq"),
      (select "assignmentSeq" from events
        where events."jobId" = flags."jobId" and events.id = "eventId"))`.execute(db);
  await sql`
    update drivers set ("truckPhoneId", "truckPhoneSince") =
      (select coalesce("deviceHash", id), "onDutySince" from sessions
        where "driverId" = drivers.id and "onDuty" = 1)`.execute(db);
};

export const up = async (db) => {
  await addColumns(db);
  await fillColumns(db);
  await createIndexes(db);
  await sql`create table clock ("seenAt" bigint not null, "setBackFrom" bigint not null)`.execute(
    db,
  );
  await sql`insert into clock values (0, 0)`.execute(db);
};
