import { buildApp } from "./app.js";
import { claimFolder } from "./db/claimFolder.js";

const GRACE_MS = 5000;

const LISTEN_FAULTS = {
  EADDRINUSE: ({ port }) =>
    `Port ${port} is in use. Stop what is using it, or give another --port.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Give a --port above 1023.`,
  EADDRNOTAVAIL: ({ address }) => `${address} is not an address of this machine. Check --host.`,
};

/** Requests under way get their answer. A phone that lost its signal is not waited for. */
const closerFor = (app) => {
  const connections = new Set();
  app.server.on("connection", (connection) => {
    connections.add(connection);
    connection.once("close", () => connections.delete(connection));
  });
  return async () => {
    // A connection that was busy when the stop began would stay open after its answer.
    const tidy = setInterval(() => app.server.closeIdleConnections(), 50);
    const cutOff = setTimeout(() => connections.forEach((open) => open.destroy()), GRACE_MS);
    await app.close().finally(() => [tidy, cutOff].forEach(clearTimeout));
    app.log.info("Stopped");
  };
};

/** Builds the server and listens. Resolves to `{app, url, close}`. */
export const startServer = async ({ port, host = "127.0.0.1", ...options }) => {
  const release = options.databaseUrl ? () => {} : claimFolder(options.dataDir);
  const app = await buildApp(options).catch((error) => {
    release();
    throw error;
  });
  app.addHook("onClose", async () => release());
  const close = closerFor(app);
  try {
    return { app, url: await app.listen({ port, host }), close };
  } catch (error) {
    await app.close();
    const explain = error.syscall === "listen" && LISTEN_FAULTS[error.code];
    throw explain ? Object.assign(error, { message: explain(error) }) : error;
  }
};
