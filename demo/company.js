import { randomInt } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { companyByKey } from "../server/auth/callers.js";
import { hashPassword, passwordMatches } from "../server/auth/passwords.js";
import { addDriver, editDriver } from "../server/auth/accounts.js";
import { addCompany, listCompanies, rotateKey } from "../server/auth/companyKeys.js";
import { driversAtWork } from "../server/fleet/roster.js";
import { attachTruck } from "../server/fleet/attachments.js";
import { addTruck, listTrucks } from "../server/fleet/trucks.js";

const COMPANY = "Alderford Towing";

const DRIVERS = [
  { username: "ana", displayName: "Ana López" },
  { username: "ben", displayName: "Ben Okafor" },
  { username: "mei", displayName: "Mei Tanaka" },
];

const TRUCKS = [
  { unitNumber: "T-11", plate: "TOW-4821", type: "flatbed" },
  { unitNumber: "T-12", plate: "TOW-5307", type: "wheel_lift" },
  { unitNumber: "T-14", plate: "TOW-6152", type: "flatbed" },
  { unitNumber: "T-20", plate: "TOW-9040", type: "heavy" },
];

const fileIn = (dataDir) => path.join(dataDir, "demo.json");

const remember = (dataDir, secrets) => {
  fs.writeFileSync(`${fileIn(dataDir)}.new`, JSON.stringify(secrets), { mode: 0o600, flush: true });
  fs.renameSync(`${fileIn(dataDir)}.new`, fileIn(dataDir));
};

/** Makes the folder the demo's own. A real server's folder would lose its map, so it is refused. */
export const claimFolder = (dataDir) => {
  if (fs.existsSync(fileIn(dataDir))) return;
  fs.mkdirSync(dataDir, { recursive: true });
  if (fs.readdirSync(dataDir).length > 0) {
    throw new Error(`${dataDir} is not the demo's folder. Give --data a new or empty one.`);
  }
  remember(dataDir, { password: `tow${randomInt(1000, 10_000)}` });
};

const companyFor = async (db, dispatchKey = "") => {
  const company = (await listCompanies(db)).find(({ name }) => name === COMPANY);
  if (!company) return addCompany(db, COMPANY);
  return companyByKey(db, dispatchKey).then(
    () => ({ ...company, dispatchKey }),
    () => rotateKey(db, company.id),
  );
};

/** The printed password works at every start, even for a driver who was changed at the desk. */
const ensureDriver = async ({ db, inCompanyTx }, companyId, password, fields) => {
  const found = await driversAtWork(db)
    .where("usernameKey", "=", fields.username)
    .executeTakeFirst();
  if (found?.active && (await passwordMatches(found.passwordHash, password))) return found;
  const passwordHash = await hashPassword(password);
  return inCompanyTx(companyId, (ctx) =>
    found
      ? editDriver(ctx, found.id, { active: true, passwordHash })
      : addDriver(ctx, { ...fields, passwordHash }),
  );
};

/** Creates whatever is missing of the sample company. Resolves to its credentials. */
export const ensureCompany = async (services) => {
  const { dataDir, db, inCompanyTx } = services;
  const { password, dispatchKey: knownKey } = JSON.parse(fs.readFileSync(fileIn(dataDir), "utf8"));
  const { id, dispatchKey } = await companyFor(db, knownKey);
  remember(dataDir, { password, dispatchKey });

  const drivers = await Promise.all(
    DRIVERS.map((fields) => ensureDriver(services, id, password, fields)),
  );
  await inCompanyTx(id, async (ctx) => {
    if ((await listTrucks(ctx)).length > 0) return;
    let truck;
    for (const fields of TRUCKS) truck = await addTruck(ctx, fields);
    // One truck is held from the start, to show how that looks.
    await attachTruck(ctx, { driverId: drivers.at(-1).id }, truck.id);
  });
  return {
    companyId: id,
    usernames: DRIVERS.map(({ username }) => username),
    password,
    dispatchKey,
  };
};
