import { randomUUID } from "node:crypto";
import { hashSecret, newSecret } from "./secrets.js";

export const addCompany = async (db, name) => {
  const id = randomUUID();
  const dispatchKey = newSecret();
  await db
    .insertInto("companies")
    .values({ id, name, keyHash: hashSecret(dispatchKey) })
    .execute();
  return { id, name, dispatchKey };
};

export const listCompanies = (db) =>
  db.selectFrom("companies").select(["id", "name"]).orderBy("name").execute();

export const rotateKey = async (db, id) => {
  const dispatchKey = newSecret();
  const company = await db
    .updateTable("companies")
    .set({ keyHash: hashSecret(dispatchKey) })
    .where("id", "=", id)
    .returning(["id", "name"])
    .executeTakeFirstOrThrow();
  return { ...company, dispatchKey };
};
