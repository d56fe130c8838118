const required = (column) => column.notNull();

export const up = (db) =>
  db.schema
    .createTable("legs")
    .addColumn("companyId", "text", (column) => column.notNull().references("companies.id"))
    .addColumn("seq", "integer", required)
    .addColumn("startedAt", "bigint", required)
    .addColumn("endedAt", "bigint", required)
    .addColumn("receivedAt", "bigint", required)
    .addColumn("drivenSeconds", "double precision", required)
    .addColumn("estimatedSeconds", "integer", required)
    .addColumn("outline", "text", required)
    .addPrimaryKeyConstraint("legs_key", ["companyId", "seq"])
    .execute();
