import { PostgresDialect, sql } from "kysely";
import pg from "pg";

// Times are epoch milliseconds in bigint columns, which fit a Number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const createPool = (connectionString, max, log) => {
  const pool = new pg.Pool({ connectionString, max, connectionTimeoutMillis: 5000 });
  pool.on("error", (error) => log.warn({ err: error }, "A database connection was lost"));
  return pool;
};

export const postgresEngine = (databaseUrl, log) => {
  const pool = createPool(databaseUrl, 10, log);
  // A connection that drops while in use fails its query; unheard, it would also end the process.
  pool.on("connect", (client) => client.on("error", () => {}));
  return {
    dialect: new PostgresDialect({ pool }),
    lock: (tx, key) => sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx),
  };
};
