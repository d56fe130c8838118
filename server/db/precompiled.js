const ROWS_A_STATEMENT = 50;

class Slot {
  constructor(index, field) {
    Object.assign(this, { index, field });
  }
}

const slotsFor = (row, index) =>
  Object.fromEntries(Object.keys(row).map((field) => [field, new Slot(index, field)]));

/**
 * Only for the queries behind every upload of points, which cost more to build than to run.
 * `build(db, rows)` gets stand-ins for the values, once for each number of rows, so it must not
 * look at them, and every row has the same fields. Returns `run({db, tx}, rows)`.
 */
export const precompiled = (build) => {
  const byDatabase = new WeakMap();
  return async ({ db, tx = db }, rows) => {
    if (!byDatabase.has(db)) byDatabase.set(db, []);
    const results = [];
    for (let from = 0; from < rows.length; from += ROWS_A_STATEMENT) {
      const some = rows.slice(from, from + ROWS_A_STATEMENT);
      const query = (byDatabase.get(db)[some.length] ??= build(db, some.map(slotsFor)).compile());
      const parameters = query.parameters.map((value) =>
        value instanceof Slot ? some[value.index][value.field] : value,
      );
      results.push(...(await tx.executeQuery({ ...query, parameters })).rows);
    }
    return results;
  };
};
