import { sql } from "kysely";

const required = (column) => column.notNull();
const zero = (column) => column.notNull().defaultTo(0);

/** Jobs that have already ended get their measures from the sweep, while the server answers. */
const storeReports = async (db) => {
  await db.schema.alterTable("jobs").addColumn("measures", "text").execute();
  await db.schema
    .createIndex("unsettled_jobs")
    .on("jobs")
    .column("endedAt")
    .where(sql.ref("measures"), "is", null)
    .where("endedAt", "is not", null)
    .execute();
  await db.schema
    .createTable("latePoints")
    .addColumn("jobId", "text", (column) => column.primaryKey().notNull())
    .addColumn("receivedAt", "bigint", required)
    .addColumn("uploads", "integer", required)
    .execute();
};

/** A lesson of version 0 is learned again from the observations. */
const versionLessons = async (db) => {
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  await add("lessons", "version", "integer", zero);
  await add("observations", "leg", "text");
  await add("observations", "points", "integer", zero);
  await add("observations", "amendment", "integer", zero);
  const index = (name, columns) => db.schema.createIndex(name).on("observations").columns(columns);
  await index("one_observation_a_leg", ["leg"]).unique().execute();
  await index("observations_by_amendment", ["companyId", "amendment"]).execute();
};

const keepGivenEstimates = async (db) => {
  await db.schema
    .createTable("givenEstimates")
    .addColumn("companyId", "text", (column) => column.notNull().references("companies.id"))
    .addColumn("leg", "text", required)
    .addColumn("stop", "text")
    .addColumn("isUnderWay", "integer", zero)
    .addColumn("estimatedSeconds", "integer", required)
    .addColumn("startedAt", "bigint", required)
    .addColumn("endedAt", "bigint")
    .addPrimaryKeyConstraint("givenEstimates_key", ["companyId", "leg"])
    .execute();
  await sql`
    insert into "givenEstimates" ("companyId", leg, "estimatedSeconds", "startedAt", "endedAt")
    select "companyId", cast(seq as text), "estimatedSeconds", "startedAt", "endedAt"
    from legs`.execute(db);
  await db.schema.dropTable("legs").execute();
};

export const up = async (db) => {
  await storeReports(db);
  await versionLessons(db);
  await keepGivenEstimates(db);
};
