import { PostgresAdapter, sql } from "kysely";

const required = (column) => column.notNull();
const primary = (column) => column.notNull().primaryKey();
const fromZero = (column) => column.notNull().defaultTo(0);
const ofCompany = (column) => column.notNull().references("companies.id");
const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

const addText = (db, table, column) =>
  db.schema.alterTable(table).addColumn(column, "text").execute();
const addIndex = (db, name, table, column) =>
  db.schema.createIndex(name).on(table).column(column).execute();

/** A company's one key becomes its first owner's key, with the company's id and name. */
const nameKeys = async (db) => {
  await db.schema
    .createTable("dispatchKeys")
    .addColumn("id", "text", primary)
    .addColumn("companyId", "text", ofCompany)
    .addColumn("name", "text", required)
    .addColumn("access", "text", required)
    .addColumn("hash", "text", (column) => column.notNull().unique())
    .addColumn("createdAt", "bigint")
    .execute();
  await addIndex(db, "keys_by_company", "dispatchKeys", "companyId");
  await sql`insert into "dispatchKeys" (id, "companyId", name, access, hash)
    select id, id, name, 'owner', "keyHash" from companies`.execute(db);
  await db.schema.dropIndex("companies_by_key").execute();
  await db.schema.alterTable("companies").dropColumn("keyHash").execute();
};

const createFeed = (db) =>
  db.schema
    .createTable("feed")
    .addColumn("companyId", "text", required)
    .addColumn("seq", "bigint", required)
    .addColumn("tag", "text", required)
    .addColumn("type", "text")
    .addColumn("at", "bigint", required)
    .addColumn("jobId", "text")
    .addColumn("driverId", "text")
    .addColumn("truckId", "text")
    .addPrimaryKeyConstraint("feed_key", ["companyId", "seq"])
    .execute();

const createWebhooks = (db) =>
  db.schema
    .createTable("webhooks")
    .addColumn("id", "text", primary)
    .addColumn("companyId", "text", ofCompany)
    .addColumn("url", "text", required)
    .addColumn("secret", "text", required)
    .addColumn("afterSeq", "bigint", required)
    .addColumn("skipped", "bigint", fromZero)
    .addColumn("dueAt", "bigint", fromZero)
    .addColumn("lease", "text")
    .addColumn("failures", "integer", fromZero)
    .addColumn("failingSince", "bigint")
    .addColumn("lastError", "text")
    .execute();

const describePhones = async (db) => {
  await addText(db, "drivers", "appVersion");
  await addText(db, "sessions", "appVersion");
  await addText(db, "sessions", "deviceHash");
  await db.schema.alterTable("sessions").addColumn("isOldApp", "integer", fromZero).execute();
  // Which phone a session is on was not kept, but is plain where a driver has one of each.
  await sql`update sessions set "deviceHash" =
      (select "keyHash" from "knownDevices" where "driverId" = sessions."driverId")
    where "driverId" in (select "driverId" from "knownDevices" group by 1 having count(*) = 1)
      and "driverId" in (select "driverId" from sessions group by 1 having count(*) = 1)
  `.execute(db);
};

const describeFirstAnswers = async (db) => {
  await addText(db, "firstAnswers", "fingerprint");
  await addText(db, "firstAnswers", "recordId");
  const answer = isPostgres(db) ? sql`answer::json` : sql`answer`;
  await sql`update "firstAnswers" set "recordId" = ${answer} ->> 'id'`.execute(db);
  await addIndex(db, "answers_by_record", "firstAnswers", "recordId");
  await addIndex(db, "answers_by_age", "firstAnswers", "createdAt");
};

export const up = async (db) => {
  await nameKeys(db);
  await createFeed(db);
  await createWebhooks(db);
  await describePhones(db);
  await describeFirstAnswers(db);
};
