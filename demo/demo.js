import fs from "node:fs";
import path from "node:path";
import { readMapState } from "../server/places/mapState.js";
import { importMap } from "../server/routing/importMap.js";
import { startServer } from "../server/server.js";
import { startColleagues } from "./colleagues.js";
import { ensureDemoFolder, ensureCompany } from "./company.js";
import { ensureHistory } from "./history.js";
import { demoRoutes } from "./routes.js";
import { samplePlaces, writeTown } from "./town.js";

/** The places are written last, so a start that was interrupted builds the town again. */
const ensureTown = async (dataDir, print) => {
  const [file, placesFile] = ["town.osm", "places.json"].map((name) => path.join(dataDir, name));
  if (!fs.existsSync(placesFile) || readMapState(dataDir).search !== "ready") {
    print("Building the town of Alderford.");
    writeTown(file);
    await importMap({ file, dataDir });
    fs.writeFileSync(file, JSON.stringify(samplePlaces()), { flush: true });
    fs.renameSync(file, placesFile);
  }
  return JSON.parse(fs.readFileSync(placesFile, "utf8"));
};

const welcome = (url, dataDir, { usernames, password, dispatchKey }) => `
Open ${url}/ for the driver's phone beside the dispatch desk.

  Driver app     ${url}/app/
  Dispatch desk  ${url}/desk/
  API reference  ${url}/docs

  Usernames      ${usernames.join(", ")}
  Password       ${password}
  Dispatch key   ${dispatchKey}

Ctrl+C stops the demo. To start afresh, delete ${path.resolve(dataDir)}
`;

/** A server on loopback with a sample company in a generated town. Resolves as `startServer` does. */
export const startDemo = async ({ port, dataDir, print = console.log, now }) => {
  ensureDemoFolder(dataDir);
  const places = await ensureTown(dataDir, print);
  let credentials;
  const demo = async (app, services) => {
    credentials = await ensureCompany(services);
    await demoRoutes(app, services, { ...credentials, places });
  };
  const server = await startServer({
    port,
    dataDir,
    now,
    host: "127.0.0.1",
    logger: { level: "error" },
    plugins: [demo],
  });
  await ensureHistory(server.app.services, credentials.companyId, places);
  const stopColleagues = await startColleagues(server.app, credentials.password);
  print(welcome(server.url, dataDir, credentials));
  return { ...server, close: () => stopColleagues().then(server.close) };
};
