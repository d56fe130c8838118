import { PostgresAdapter, sql } from "kysely";

const PIECE_BYTES = 256 * 1024;

const required = (column) => column.notNull();
const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

const addSyncVersions = (db) =>
  db.schema
    .alterTable("drivers")
    .addColumn("syncVersion", "integer", (column) => column.notNull().defaultTo(0))
    .execute();

const addPositions = async (db) => {
  await db.schema
    .createTable("positions")
    .addColumn("driverId", "text", (column) => column.primaryKey().notNull())
    .addColumn("id", "text", required)
    .addColumn("jobId", "text")
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("speed", "double precision")
    .addColumn("heading", "double precision")
    .addColumn("accuracyM", "double precision", required)
    .addColumn("recordedAt", "bigint", required)
    .execute();
  await sql`insert into positions
    select points.* from drivers join points on points."driverId" = drivers.id and points.id =
      (select id from points as latest where latest."driverId" = drivers.id
        order by "recordedAt" desc limit 1)`.execute(db);
};

const cutWaybillsIntoPieces = async (db, bytesType) => {
  await db.schema
    .createTable("waybillPieces")
    .addColumn("waybillId", "text", required)
    .addColumn("start", "integer", required)
    .addColumn("bytes", bytesType, required)
    .addPrimaryKeyConstraint("waybillPieces_key", ["waybillId", "start"])
    .execute();
  // Waybills are compressed already, and PostgreSQL would try again.
  if (isPostgres(db))
    await sql`alter table "waybillPieces" alter bytes set storage external`.execute(db);
  await db.schema
    .createTable("waybillUploads")
    .addColumn("waybillId", "text", (column) => column.primaryKey().notNull())
    .addColumn("startedAt", "bigint", required)
    .execute();

  for (const { id } of await db.selectFrom("waybills").select("id").execute()) {
    const { bytes } = await db
      .selectFrom("waybills")
      .select("bytes")
      .where("id", "=", id)
      .executeTakeFirst();
    // Emptied first, so that the pieces can take its room.
    await db
      .updateTable("waybills")
      .set({ bytes: Buffer.alloc(0) })
      .where("id", "=", id)
      .execute();
    for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
      const piece = { waybillId: id, start, bytes: bytes.subarray(start, start + PIECE_BYTES) };
      await db.insertInto("waybillPieces").values(piece).execute();
    }
  }
  await db.schema.alterTable("waybills").dropColumn("bytes").execute();
};

export const up = async (db) => {
  const bytesType = isPostgres(db) ? "bytea" : "blob";
  await addSyncVersions(db);
  await addPositions(db);
  await cutWaybillsIntoPieces(db, bytesType);
  await db.schema.alterTable("waybills").addColumn("savedAt", "bigint").execute();
  await db.schema.createTable("diskProbes").addColumn("bytes", bytesType, required).execute();
};
