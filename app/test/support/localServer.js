import { randomUUID } from "node:crypto";
import { copyFileSync } from "node:fs";
import { sql } from "kysely";
import { buildApp } from "../../../server/app.js";
import { addCompany } from "../../../server/auth/companyKeys.js";
import { endSessions } from "../../../server/auth/sessions.js";
import { backUp } from "../../../server/db/backup.js";
import { requireSqliteFile } from "../../../server/db/sqlite.js";
import { findDriver } from "../../../server/fleet/roster.js";
import { CHEAPEST_HASH, PASSWORD, TRIP } from "../../../testing/client.js";
import { scratchStore } from "../../../testing/stores.js";

/** The real server on SQLite, called in this process and living on the timeline's clock. */
export const openLocalServer = async (timeline, { prepare, ...options } = {}) => {
  const { dataDir, remove } = await scratchStore(null);
  await prepare?.(dataDir);

  let clockErrorMs = 0;
  const now = () => timeline.now() + clockErrorMs;

  const boot = async () => {
    const app = await buildApp({ dataDir, now, hashCost: CHEAPEST_HASH, ...options });
    await app.ready();
    // No power is cut here, and waiting for the disk would be most of the run.
    await sql`pragma synchronous = off`.execute(app.services.db);
    return app;
  };
  let app = await boot();
  const { id: companyId, dispatchKey } = await addCompany(app.services.db, "Harbour Towing");

  const callAs = (token) => async (line, payload, headers) => {
    const [method, url] = line.split(" ");
    const authorization = `Bearer ${token}`;
    const answer = await app.inject({
      method,
      url,
      payload,
      headers: { authorization, ...headers },
    });
    if (answer.statusCode >= 300) throw new Error(`${line}: ${answer.statusCode} ${answer.body}`);
    return answer.body && answer.json();
  };
  const dispatch = callAs(dispatchKey);

  let count = 0;

  const server = {
    app: () => app,
    now,
    dispatch,
    callAs,
    isDown: false,
    connections: new Set(),

    addDriver: (displayName = "Ana López") =>
      dispatch("POST /dispatch/drivers", {
        username: `driver.${(count += 1)}`,
        password: PASSWORD,
        displayName,
      }),
    addTruck: () =>
      dispatch("POST /dispatch/trucks", {
        unitNumber: `T-${(count += 1)}`,
        plate: "TOW-4821",
        type: "flatbed",
      }),
    offer: (driver, fields) =>
      dispatch("POST /dispatch/jobs", {
        reference: `J-${(count += 1)}`,
        ...TRIP,
        offerTo: [driver].flat().map(({ id }) => id),
        ...fields,
      }),
    job: ({ id }) => dispatch(`GET /dispatch/jobs/${id}`),
    comments: ({ id }) => dispatch(`GET /dispatch/jobs/${id}/comments`),
    track: ({ id }) => {
      const from = new Date(timeline.now() - 7 * 86_400_000).toISOString();
      return dispatch(`GET /dispatch/drivers/${id}/track?from=${from}`);
    },
    driver: async ({ id }) => (await dispatch("GET /dispatch/drivers")).find((it) => it.id === id),
    /** As `driver`, without listing the whole company. */
    shiftOf: ({ id }) => findDriver({ tx: app.services.db, companyId }, id),
    cancel: ({ id }, reason = "Customer left") =>
      dispatch(`POST /dispatch/jobs/${id}/cancel`, { reason }),

    reassign: ({ id }, driver) =>
      dispatch(`POST /dispatch/jobs/${id}/reassign`, {
        reason: "Truck broke down",
        offerTo: [driver.id],
      }),

    sweep: () => app.services.sweep.run(),

    expireTokens: () => app.services.db.deleteFrom("accessTokens").execute(),

    endSessions: ({ id }) =>
      app.services.inCompanyTx({ companyId }, (ctx) => endSessions(ctx, { driverId: id })),

    /** Sockets close, and a proxy answers in the server's place. */
    goDown: (downMs) => {
      server.isDown = true;
      server.connections.forEach((connection) => connection.close());
      timeline.after(downMs, () => void (server.isDown = false));
    },

    /** Nothing but the database survives. */
    restart: async (downMs, whileStopped) => {
      server.goDown(downMs);
      await app.close();
      whileStopped?.();
      app = await boot();
    },
    backUp: () => {
      const file = `${dataDir}/backup-${randomUUID()}`;
      backUp(dataDir, file);
      return file;
    },
    restore: (backup, downMs = 0) =>
      server.restart(downMs, () => copyFileSync(backup, requireSqliteFile(dataDir))),
    setClockError: (ms) => void (clockErrorMs = ms),
    close: () => app.close().finally(remove),
  };
  return server;
};
