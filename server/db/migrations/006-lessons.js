import { PostgresAdapter } from "kysely";

const required = (column) => column.notNull();
const ofCompany = (column) => column.notNull().references("companies.id");

const createTables = async (db) => {
  const bytes = db.getExecutor().adapter instanceof PostgresAdapter ? "bytea" : "blob";
  await db.schema
    .createTable("observations")
    .addColumn("companyId", "text", ofCompany)
    .addColumn("seq", "integer", required)
    .addColumn("receivedAt", "bigint", required)
    .addColumn("body", "text", required)
    .addPrimaryKeyConstraint("observations_key", ["companyId", "seq"])
    .execute();
  await db.schema
    .createTable("lessons")
    .addColumn("companyId", "text", (column) => ofCompany(column).primaryKey())
    .addColumn("seq", "integer", required)
    .addColumn("notes", "text", required)
    .addColumn("tables", bytes, required)
    .execute();
};

const toObservation = ({ companyId, seq, receivedAt, startedAt, endedAt, ...leg }) => {
  const example = {
    outline: JSON.parse(leg.outline),
    drivenSeconds: leg.drivenSeconds,
    tookSeconds: (endedAt - startedAt) / 1000,
  };
  const body = JSON.stringify({ endedAt, examples: [example], roadTimes: [] });
  return { companyId, seq, receivedAt, body };
};

/** What a leg teaches moves to `observations`. `legs` keeps how good its estimate was. */
export const up = async (db) => {
  await createTables(db);
  for (const { id } of await db.selectFrom("companies").select("id").execute()) {
    const legs = await db.selectFrom("legs").selectAll().where("companyId", "=", id).execute();
    if (legs.length > 0)
      await db.insertInto("observations").values(legs.map(toObservation)).execute();
  }
  for (const column of ["receivedAt", "drivenSeconds", "outline"]) {
    await db.schema.alterTable("legs").dropColumn(column).execute();
  }
};
