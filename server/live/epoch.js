// A restore sets every number back. So each start of a server begins a new epoch, and a phone
// compares numbers and revisions only within one.
import { randomBytes } from "node:crypto";
import { sql } from "kysely";

export const currentEpoch = sql`(select id from epoch)`;

export const beginEpoch = (db) =>
  db
    .updateTable("epoch")
    .set({ id: randomBytes(6).toString("base64url") })
    .execute();
