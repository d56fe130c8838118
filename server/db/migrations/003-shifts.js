const required = (column) => column.notNull();

export const up = async (db) => {
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  await add("companies", "phone", "text");
  await add("trucks", "active", "integer", (column) => column.notNull().defaultTo(1));
  await add("sessions", "onDutySince", "bigint");
  await add("drivers", "phone", "text");
  await add("drivers", "shiftChosenAt", "bigint");
  await add("drivers", "shiftChosenBy", "text");
  await add("drivers", "otherChoiceAt", "bigint");
  await add("drivers", "dutyEndedAt", "bigint");
  await add("drivers", "truckReleasedAt", "bigint");

  await db.schema
    .createTable("knownDevices")
    .addColumn("driverId", "text", (column) => column.notNull().references("drivers.id"))
    .addColumn("keyHash", "text", required)
    .addColumn("usedAt", "bigint", required)
    .addPrimaryKeyConstraint("knownDevices_key", ["driverId", "keyHash"])
    .execute();
};
