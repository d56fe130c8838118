import { hash } from "node:crypto";
import { PostgresAdapter } from "kysely";
import { LRUCache } from "lru-cache";

const ROWS_A_STATEMENT = 50;
const SHAPES_KEPT = 200;

class Slot {
  constructor(index, field) {
    Object.assign(this, { index, field });
  }
}

const slotsFor = (row, index) =>
  Object.fromEntries(Object.keys(row).map((field) => [field, new Slot(index, field)]));

// PostgreSQL keeps the plan of a named statement, and Kysely hands `sql` to its driver as it is.
const named = (query) => ({ ...query, sql: { name: hash("sha1", query.sql), text: query.sql } });

/**
 * For the queries behind every request and every point, where building one costs more than running
 * it. `build(db, rows)` gets stand-ins for the values, once for each number of rows and list of
 * fields, and so must not look at them. Returns `run(db, rows)`, which takes rows 50 at a time and
 * resolves to all results.
 */
export const prepared = (build) => {
  const queries = new LRUCache({ max: SHAPES_KEPT });
  const runOnce = async (db, rows) => {
    const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
    const key = `${isPostgres} ${rows.length} ${Object.keys(rows[0])}`;
    if (!queries.has(key)) {
      const compiled = build(db, rows.map(slotsFor)).compile();
      queries.set(key, isPostgres ? named(compiled) : compiled);
    }
    const query = queries.get(key);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? rows[value.index][value.field] : value,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
  return async (db, rows) => {
    const results = [];
    for (let from = 0; from < rows.length; from += ROWS_A_STATEMENT) {
      results.push(...(await runOnce(db, rows.slice(from, from + ROWS_A_STATEMENT))));
    }
    return results;
  };
};
