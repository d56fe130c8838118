import numberingPlans from "libphonenumber-js/min/metadata";
import { invalid } from "../http/refusal.js";
import { tellDispatch } from "../live/tellDispatch.js";
import { tellDrivers } from "../live/tellDrivers.js";

/** What drivers and customers know of the company. */
export const presentContact = ({ name, phone, country }) => ({ name, phone, country });

export const findCompany = ({ tx, companyId }) =>
  tx
    .selectFrom("companies")
    .select(["id", "name", "phone", "country", "keepPositionsDays", "keepContactsDays"])
    .where("id", "=", companyId)
    .executeTakeFirstOrThrow();

const countryCodeOf = (typed) => {
  const code = typed?.toUpperCase() || null;
  if (code === null || Object.hasOwn(numberingPlans.countries, code)) return code;
  const details = { field: "country", reason: "not_allowed" };
  throw invalid("country must be a two-letter ISO 3166 code", details);
};

export const editCompany = async (ctx, { country, ...changes }) => {
  const { tx, companyId } = ctx;
  if (country !== undefined) changes.country = countryCodeOf(country);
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
  await tellDispatch(ctx, "company:updated", company);
  ctx.afterCommit(() => ctx.hooks.wakeSweep?.("periods"));
  return company;
};
