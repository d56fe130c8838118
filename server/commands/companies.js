import { InvalidArgumentError, Option } from "commander";
import { isBlank } from "@tow/rules";
import { ACCESS_LEVELS } from "../auth/callers.js";
import {
  addCompany,
  addKey,
  listCompanies,
  listKeys,
  revokeKey,
  rotateKey,
} from "../auth/companyKeys.js";
import { newSecret } from "../auth/secrets.js";
import { createCompanyTx } from "../db/companyTx.js";
import { companyIdOf, onDatabase, pickOne } from "./records.js";

const asName = (given) => {
  if (!isBlank(given) && [...given.trim()].length <= 100) return given.trim();
  throw new InvalidArgumentError("It needs a name, of up to 100 characters.");
};

const inCompany =
  (work) =>
  async ({ db, lock }, company, ...given) => {
    const inCompanyTx = createCompanyTx({ db, lock, now: Date.now });
    return inCompanyTx({ companyId: await companyIdOf(db, company) }, (ctx) => work(ctx, ...given));
  };

export const addCompanyCommands = (program) => {
  const companies = program.command("company").description("manage companies");

  onDatabase(
    companies
      .command("add")
      .argument("<name>", "its name", asName)
      .description("add a company and show its first dispatch key, once"),
    ({ db }, name) => addCompany(db, name),
    { mayCreate: true },
  );

  onDatabase(companies.command("list").description("list the companies"), ({ db }) =>
    listCompanies(db),
  );

  onDatabase(
    companies
      .command("rotate-key <company>")
      .description("replace the first dispatch key of the company with this id or name"),
    async ({ db }, company) => rotateKey(db, await companyIdOf(db, company)),
  );
};

export const addKeyCommands = (program) => {
  const keys = program.command("key").description("manage a company's dispatch keys");

  onDatabase(
    keys
      .command("add <company>")
      .argument("<name>", "whose it is, as the log and drivers will see it", asName)
      .description("add a key and show it, once")
      .addOption(
        new Option("--access <level>", "what it may do").choices(ACCESS_LEVELS).default("dispatch"),
      ),
    inCompany(async (ctx, name, { access }) => {
      const key = newSecret();
      return { ...(await addKey(ctx, { name, access }, key)), key };
    }),
  );

  onDatabase(keys.command("list <company>").description("list its keys"), inCompany(listKeys));

  onDatabase(
    keys.command("revoke <company> <key>").description("revoke the key with this id or name"),
    inCompany(async (ctx, given) => {
      const key = pickOne("key", await listKeys(ctx), given);
      await revokeKey(ctx, key.id);
      return key;
    }),
  );
};
