import { createAdapter } from "@socket.io/postgres-adapter";
import { createClient, createPool } from "../db/postgres.js";

const LOOK_EVERY_MS = 500;
const HEARTBEATS = { heartbeatInterval: 1000, heartbeatTimeout: 5000 };

/** Stands where the adapter expects a pool, to report what the adapter keeps to itself. */
const createLine = (databaseUrl, log, { onListening, onFailure }) => {
  // One connection, so that events leave in the order they were sent.
  const publisher = createPool(databaseUrl, 1, log);
  let listener;
  let isClosed = false;
  const hangUp = () => listener?.removeAllListeners("end").end();
  const reported = (promise) =>
    promise.catch((error) => {
      onFailure(error);
      throw error;
    });

  return {
    query: (...query) => reported(publisher.query(...query)),
    connect: async () => {
      hangUp();
      // The adapter answers a failure by trying again, also after it has been closed.
      if (isClosed) return new Promise(() => {});
      // The adapter's first query is LISTEN, and "drain" says that it is done.
      listener = createClient(databaseUrl, log).once("drain", onListening);
      listener.release = hangUp;
      return reported(listener.connect().then(() => listener));
    },
    close: async () => {
      isClosed = true;
      hangUp();
      await publisher.query("select 'after the last event'").catch(() => {});
      await publisher.end();
    },
  };
};

/**
 * Shares socket events with the other servers on this database. Events are lost while a server is
 * not listening, when it fails to publish, and when it dies between a commit and its event. After
 * each of those, every server that may have missed one runs `catchUp`.
 */
export const joinServers = async (app, { io, databaseUrl, catchUp }) => {
  const gap = { here: false, elsewhere: false };
  let servers = 1;
  let line;
  let timer;

  app.addHook("onClose", async () => {
    clearTimeout(timer);
    timer = null;
    io.sockets.adapter.close();
    await line.close();
  });

  await new Promise((resolve, reject) => {
    line = createLine(databaseUrl, app.log, {
      onListening: () => {
        gap.here = Boolean(timer);
        // A server that starts may be replacing one that died.
        gap.elsewhere = true;
        resolve();
      },
      onFailure: (error) => {
        gap.elsewhere = true;
        reject(error);
      },
    });
    io.adapter(createAdapter(line, HEARTBEATS));
  });
  io.on("gap", () => (gap.here = true));

  const announceHere = io.announce;
  io.on("announce", announceHere);
  io.announce = (event) => {
    announceHere(event);
    io.serverSideEmit("announce", event);
  };

  const mendGaps = async () => {
    const serversNow = await io.sockets.adapter.serverCount();
    const { here, elsewhere } = gap;
    Object.assign(gap, { here: false, elsewhere: false });
    if (elsewhere) io.serverSideEmit("gap");
    if (here || serversNow < servers) await catchUp().catch(() => (gap.here = true));
    servers = serversNow;
    timer?.refresh();
  };
  timer = setTimeout(mendGaps, LOOK_EVERY_MS);
};
