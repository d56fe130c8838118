import { conflict } from "../http/refusal.js";

/** Resolves to a record's `externalId` as it is to be stored, unless another in `table` has it. */
export const freeExternalId = async ({ tx, companyId }, table, { id, externalId }) => {
  if (externalId === undefined) return undefined;
  if (!externalId) return null;
  const holder = await tx
    .selectFrom(table)
    .select("id")
    .where((eb) => eb.and({ companyId, externalId }))
    .executeTakeFirst();
  if (!holder || holder.id === id) return externalId;
  const details = { field: "externalId", id: holder.id };
  throw conflict("external_id_taken", "Another record has this externalId", details);
};
