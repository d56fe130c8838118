import { addCompany } from "../server/auth/companyKeys.js";
import { startServer } from "../server/server.js";
import { clientFor, dispatchFor } from "./client.js";
import { socketServers } from "./socket.js";
import { scratchStore } from "./stores.js";

export { scratchFolder } from "./stores.js";

/**
 * A real server on a free port, with one company, `dispatch`. Options go to `startServer`;
 * `prepare(dataDir)` runs first, to import a map. `travel(ms)` moves the server's clock on.
 */
export const startTestServer = async ({ prepare, ...options } = {}) => {
  const store = await scratchStore();
  const { dataDir, databaseUrl } = store;
  await prepare?.(dataDir);
  let travelledMs = 0;
  const settings = { dataDir, databaseUrl, now: () => Date.now() + travelledMs, ...options };
  const start = async (port) => {
    const started = await startServer({ ...settings, port });
    socketServers.set(started.url, started.app.services.io);
    return started;
  };
  let server = await start(0);
  const { url } = server;
  const newCompany = async (name = "Harbour Towing") =>
    dispatchFor(url, await addCompany(server.app.services.db, name));

  return {
    url,
    dataDir,
    store,
    get app() {
      return server.app;
    },
    now: settings.now,
    anyone: clientFor(url),
    dispatch: await newCompany(),
    newCompany,
    travel: (ms) => {
      travelledMs += ms;
    },
    stop: () => server.close(),
    resume: async () => {
      server = await start(Number(new URL(url).port));
    },
    close: async () => {
      socketServers.delete(url);
      await server.close();
      await store.remove();
    },
  };
};
