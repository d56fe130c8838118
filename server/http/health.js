import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import { isDiskFull } from "../db/faults.js";
import { diskFull } from "./refusal.js";
import { routesFor } from "./route.js";
import { boolean, record } from "./schemas.js";

// More than any one write needs.
const ROOM_BYTES = 1024 * 1024;

const writeProbe = async (db) => {
  await db
    .insertInto("diskProbes")
    .values({ bytes: randomBytes(ROOM_BYTES) })
    .execute();
  await db.deleteFrom("diskProbes").execute();
};

/**
 * Register it before the other routes. Once a write has failed for lack of room, the check makes a
 * write of its own until one succeeds, since `freeBytes` sees neither quotas nor PostgreSQL's disk.
 */
export const registerHealth = (app, { db, freeBytes }) => {
  let hasWriteFailed = false;
  app.addHook("onError", async (_request, _reply, error) => {
    hasWriteFailed ||= isDiskFull(error);
  });

  routesFor(app, "public", "Operation")(
    "GET /health",
    { summary: "200 when the database answers and has room", answer: record({ ok: boolean }) },
    async () => {
      await sql`select 1`.execute(db);
      if (freeBytes() < ROOM_BYTES) throw diskFull();
      if (hasWriteFailed) await writeProbe(db);
      hasWriteFailed = false;
      return { ok: true };
    },
  );
};
