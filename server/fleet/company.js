import { dispatchRoom } from "../live/rooms.js";
import { tellDrivers } from "../live/tellDrivers.js";

/** What drivers and customers know of the company. */
export const presentContact = ({ name, phone }) => ({ name, phone });

export const findCompany = ({ tx, companyId }) =>
  tx
    .selectFrom("companies")
    .select(["id", "name", "phone"])
    .where("id", "=", companyId)
    .executeTakeFirstOrThrow();

export const editCompany = async (ctx, changes) => {
  const { tx, companyId } = ctx;
  await tx.updateTable("companies").set(changes).where("id", "=", companyId).execute();
  const company = await findCompany(ctx);
  const drivers = await tx
    .selectFrom("drivers")
    .select("id")
    .where("companyId", "=", companyId)
    .execute();
  await tellDrivers(
    ctx,
    drivers.map(({ id }) => id),
    "resync",
    { company: presentContact(company) },
  );
  ctx.emit(dispatchRoom(companyId), "company:updated", company);
  return company;
};
