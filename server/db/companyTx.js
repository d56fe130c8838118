/**
 * Returns `inCompanyTx(actor, work)`, the one way that a company's records are written. The
 * `actor` is a request's caller, or `{companyId}` alone for what the server does by itself.
 *
 * A company's changes run one at a time, across every server process, so `work` can read, decide
 * and write with no race. It gets `{tx, companyId, actor, now, hooks, emit, afterCommit}`. It must
 * use `tx` and never the outer database, which would wait for it for ever on SQLite.
 */
export const createCompanyTx =
  ({ db, lock, io, now, hooks }) =>
  async (actor, work) => {
    const { companyId } = actor;
    const effects = [];
    const afterCommit = (effect) => effects.push(effect);
    const emit = (rooms, ...event) => {
      // Socket.IO reads an empty list of rooms as everyone.
      if (rooms.length > 0) afterCommit(() => io.to(rooms).emit(...event));
    };
    const result = await db.transaction().execute(async (tx) => {
      await lock(tx, companyId);
      return work({ tx, companyId, actor, now: now(), hooks, emit, afterCommit });
    });
    for (const effect of effects) effect(io);
    return result;
  };

/** The next number in a sequence that is counted within the rows matching `scope`. */
export const nextSeq = async (tx, table, scope, column = "seq") => {
  const { last } = await tx
    .selectFrom(table)
    .select((eb) => eb.fn.max(column).as("last"))
    .where((eb) => eb.and(scope))
    .executeTakeFirst();
  return (last ?? 0) + 1;
};
