export const up = async (db) => {
  await db.schema
    .alterTable("drivers")
    .addColumn("syncVersion", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema.alterTable("waybills").addColumn("savedAt", "bigint").execute();
};
