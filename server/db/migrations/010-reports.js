import { sql } from "kysely";

const required = (column) => column.notNull();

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

export const up = async (db) => {
  await storeReports(db);
};
