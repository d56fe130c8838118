import { randomUUID } from "node:crypto";
import { sortedBy } from "../fleet/names.js";
import { conflict, notFound } from "../http/refusal.js";
import { toIso } from "../http/times.js";
import { keyRoom } from "../live/rooms.js";
import { hashSecret, newSecret } from "./secrets.js";

const MOST_KEYS = 500;

/** A company's first key has the company's own id. This replaces it, or brings it back if revoked. */
export const rotateKey = async (db, id) => {
  const { name } = await db
    .selectFrom("companies")
    .select("name")
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  const dispatchKey = newSecret();
  const fresh = { hash: hashSecret(dispatchKey), createdAt: Date.now() };
  await db
    .insertInto("dispatchKeys")
    .values({ id, companyId: id, name, access: "owner", ...fresh })
    .onConflict((clash) => clash.column("id").doUpdateSet(fresh))
    .execute();
  return { id, name, dispatchKey };
};

export const addCompany = (db, name) =>
  db.transaction().execute(async (tx) => {
    const id = randomUUID();
    await tx.insertInto("companies").values({ id, name }).execute();
    return rotateKey(tx, id);
  });

export const listCompanies = (db) =>
  db.selectFrom("companies").select(["id", "name"]).orderBy("name").execute();

const presentKey = ({ id, name, access, createdAt }) => ({
  id,
  name,
  access,
  createdAt: toIso(createdAt),
});

export const listKeys = async ({ tx, companyId }) => {
  const keys = tx.selectFrom("dispatchKeys").selectAll().where("companyId", "=", companyId);
  return sortedBy("name", await keys.orderBy("id").execute()).map(presentKey);
};

export const addKey = async (ctx, { name, access }, secret) => {
  const { tx, companyId, now } = ctx;
  if ((await listKeys(ctx)).length >= MOST_KEYS) {
    const message = `A company has at most ${MOST_KEYS} keys. Revoke one first`;
    throw conflict("too_many_keys", message, { limit: MOST_KEYS });
  }
  const key = { id: randomUUID(), companyId, name, access, createdAt: now };
  await tx
    .insertInto("dispatchKeys")
    .values({ ...key, hash: hashSecret(secret) })
    .execute();
  return presentKey(key);
};

export const revokeKey = async (ctx, id) => {
  const keys = await listKeys(ctx);
  if (!keys.some((key) => key.id === id)) throw notFound("key");
  if (!keys.some((key) => key.id !== id && key.access === "owner")) {
    throw conflict("last_owner_key", "This is the company's last owner key. Add another first");
  }
  await ctx.tx.deleteFrom("dispatchKeys").where("id", "=", id).execute();
  ctx.afterCommit((io) => io.in(keyRoom(id)).disconnectSockets(true));
};
