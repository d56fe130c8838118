import { addCompany } from "../server/auth/companyKeys.js";
import { startServer } from "../server/server.js";
import { CHEAPEST_HASH, clientFor, dispatchFor } from "./client.js";
import { socketServers } from "./socket.js";
import { copySqlite, scratchStore } from "./stores.js";

export { scratchFolder } from "./stores.js";

/**
 * A real server on a free port, with one company, `dispatch`. Options go to `startServer`;
 * `prepare(dataDir)` runs first, to import a map. `travel(ms)` moves the server's clock on.
 */
export const startTestServer = async ({ prepare, store, ...options } = {}) => {
  store ??= await scratchStore();
  const { dataDir, databaseUrl } = store;
  await prepare?.(dataDir);
  let travelledMs = 0;
  const now = () => Date.now() + travelledMs;
  const settings = { dataDir, databaseUrl, now, hashCost: CHEAPEST_HASH, ...options };
  const start = async (port) => {
    const started = await startServer({ ...settings, port });
    socketServers.set(started.url, started.app.services.io);
    return started;
  };
  let server = await start(0);
  const { url } = server;
  const newCompany = async (name = "Harbour Towing") =>
    dispatchFor(url, await addCompany(server.app.services.db, name));
  const stop = () => server.close();
  const resume = async () => {
    server = await start(Number(new URL(url).port));
  };
  const whileStopped = (work) => stop().then(work).finally(resume);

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
    stop,
    resume,
    /** Resolves to `restore()`, which starts the server again on the database as it is now. */
    backUp: async () => {
      const putBack = settings.databaseUrl
        ? await whileStopped(store.copyDatabase)
        : copySqlite(settings.dataDir);
      return () => whileStopped(putBack);
    },
    close: async () => {
      socketServers.delete(url);
      await server.close();
      await store.remove();
    },
  };
};
