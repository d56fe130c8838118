import { randomInt } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { companyByKey } from "../server/auth/callers.js";
import { hashPassword, passwordMatches } from "../server/auth/passwords.js";
import { addDriver, editDriver } from "../server/auth/accounts.js";
import { addCompany, listCompanies, rotateKey } from "../server/auth/companyKeys.js";
import { editCompany, findCompany } from "../server/fleet/company.js";
import { driversAtWork } from "../server/fleet/roster.js";
import { attachTruck } from "../server/fleet/attachments.js";
import { addTruck, listTrucks } from "../server/fleet/trucks.js";

const COMPANY = "Alderford Towing";

const PHONE = "555-0100";

const DRIVERS = [
  { username: "ana", displayName: "Ana López" },
  { username: "ben", displayName: "Ben Okafor" },
  { username: "mei", displayName: "Mei Tanaka" },
];

/** Drivers whom the demo plays itself, each at a spot in metres from the town's centre. */
export const COLLEAGUES = [
  { username: "luis", displayName: "Luis Herrera", spot: [-2000, -1400] },
  { username: "sam", displayName: "Sam Whitlock", spot: [2100, -1500] },
];

const TRUCKS = [
  { unitNumber: "T-11", plate: "TOW-4821", type: "flatbed" },
  { unitNumber: "T-12", plate: "TOW-5307", type: "wheel_lift" },
  { unitNumber: "T-14", plate: "TOW-6152", type: "flatbed" },
  { unitNumber: "T-16", plate: "TOW-7733", type: "wheel_lift", holder: "luis" },
  { unitNumber: "T-18", plate: "TOW-8264", type: "flatbed", holder: "sam" },
  { unitNumber: "T-20", plate: "TOW-9040", type: "heavy", holder: "mei" },
];

const fileIn = (dataDir) => path.join(dataDir, "demo.json");

const remember = (dataDir, secrets) => {
  fs.writeFileSync(`${fileIn(dataDir)}.new`, JSON.stringify(secrets), { mode: 0o600, flush: true });
  fs.renameSync(`${fileIn(dataDir)}.new`, fileIn(dataDir));
};

/** Makes the folder the demo's own. A real server's folder would lose its map, so it is refused. */
export const ensureDemoFolder = (dataDir) => {
  if (fs.existsSync(fileIn(dataDir))) return;
  fs.mkdirSync(dataDir, { recursive: true });
  if (fs.readdirSync(dataDir).length > 0) {
    throw new Error(`${dataDir} is not the demo's folder. Give --data a new or empty one.`);
  }
  remember(dataDir, { password: `tow${randomInt(1000, 10_000)}` });
};

const companyFor = async (db, dispatchKey = "") => {
  // The folder has one company, which may have been renamed at the desk.
  const [company] = await listCompanies(db);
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
  return inCompanyTx({ companyId }, (ctx) =>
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
    [...DRIVERS, ...COLLEAGUES].map((fields) => ensureDriver(services, id, password, fields)),
  );
  await inCompanyTx({ companyId: id }, async (ctx) => {
    // A company with a number was set up before, and what the desk has changed since stays.
    if ((await findCompany(ctx)).phone) return;
    await editCompany(ctx, { phone: PHONE });
    const units = (await listTrucks(ctx, {})).map(({ unitNumber }) => unitNumber);
    for (const { holder, ...fields } of TRUCKS) {
      if (units.includes(fields.unitNumber)) continue;
      const truck = await addTruck(ctx, fields);
      const driver = drivers.find(({ username }) => username === holder);
      if (driver && !driver.truckId) await attachTruck(ctx, { driverId: driver.id }, truck.id);
    }
  });
  return {
    companyId: id,
    usernames: DRIVERS.map(({ username }) => username),
    password,
    dispatchKey,
  };
};
