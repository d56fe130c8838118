import { listCompanies } from "../auth/companyKeys.js";
import { openDatabase } from "../db/open.js";
import { requireSqliteFile } from "../db/sqlite.js";
import { nameKey } from "../fleet/names.js";
import { data, databaseUrl } from "./options.js";

/**
 * Has a command run `work(database, ...arguments, options)`, beside a running server or not, and print
 * what it resolves to as JSON. Unless it `mayCreate` the database, a mistyped folder is an error.
 */
export const onDatabase = (command, work, { mayCreate } = {}) =>
  command
    .addOption(data())
    .addOption(databaseUrl())
    .action(async (...given) => {
      const { data: dataDir, databaseUrl } = command.opts();
      if (!databaseUrl && !mayCreate) requireSqliteFile(dataDir);
      const database = await openDatabase({ dataDir, databaseUrl, log: console });
      const result = await work(database, ...given).finally(() => database.db.destroy());
      console.log(JSON.stringify(result, null, Array.isArray(result) ? 2 : 0));
    });

/** The one record that has `given` as its id, or as its `label`. */
export const pickOne = (what, records, given, label = "name") => {
  const matches = records.filter(
    (record) => record.id === given || nameKey(record[label]) === nameKey(given),
  );
  if (matches.length === 1) return matches[0];
  const known = records.map((record) => `\n  ${record.id}  ${record[label]}`).join("");
  throw new Error(
    `"${given}" does not name one ${what}. Give one of these ids:${known || " there are none"}`,
  );
};

export const companyIdOf = async (db, given) =>
  pickOne("company", await listCompanies(db), given).id;
