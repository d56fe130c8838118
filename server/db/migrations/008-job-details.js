import { sql } from "kysely";

export const up = async (db) => {
  await sql`create table epoch (id text not null)`.execute(db);
  await sql`insert into epoch values ('')`.execute(db);
  await db.schema.alterTable("jobs").dropColumn("stopMovedAt").execute();
};
