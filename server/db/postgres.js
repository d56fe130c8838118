import { PostgresDialect, sql } from "kysely";
import pg from "pg";

// Times are epoch milliseconds in bigint columns, which fit a Number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const settingsFor = (connectionString) => ({
  connectionString,
  fallback_application_name: "towing",
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // A server that freezes in mid-change would otherwise hold its company's lock for ever.
  idle_in_transaction_session_timeout: 10_000,
});

// Unheard, a connection's error would end the process. Only its message is logged, because the
// error holds the whole client.
const surviveLoss = (client, log) =>
  client.on("error", (error) => log.warn(`A database connection was lost: ${error.message}`));

export const createClient = (databaseUrl, log) =>
  surviveLoss(new pg.Client(settingsFor(databaseUrl)), log);

// Left to the kernel, waybills pile up in memory and reach the disk at once, holding up every commit.
const writeSteadily = (client) => client.query("set backend_flush_after = '256kB'");

export const createPool = (databaseUrl, max, log) =>
  new pg.Pool({ ...settingsFor(databaseUrl), max, onConnect: writeSteadily })
    .on("connect", (client) => surviveLoss(client, log))
    .on("error", () => {});

export const postgresEngine = (databaseUrl, log) => {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error("The database URL must look like postgres://user:password@host:5432/name");
  }
  const { database, host, port } = createClient(databaseUrl, log);
  return {
    place: `"${database}" at ${host}:${port}`,
    dialect: new PostgresDialect({ pool: createPool(databaseUrl, 10, log) }),
    lock: (tx, key) => sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx),
    // Its disk cannot be seen from here.
    freeBytes: () => Infinity,
  };
};
