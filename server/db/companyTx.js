import { createQueues } from "./turns.js";

const createEffects = () => {
  const effects = [];
  let event;
  const afterCommit = (effect) => {
    event = null;
    effects.push(effect);
  };
  /** `audience` is a room, or `{room, except}`. */
  const emit = (audience, name, payload, ...more) => {
    // An offer to a thousand drivers, each with their own number, crosses to other servers once.
    if (event?.name !== name || event.payload !== payload) {
      const next = { name, payload, to: [] };
      afterCommit((io) => io.announce(next));
      event = next;
    }
    event.to.push({ room: audience.room ?? audience, except: audience.except, more });
  };
  return { effects, emit, afterCommit };
};

/**
 * Returns `inCompanyTx(actor, work)`, the one way that a company's records are written. The
 * `actor` is a request's caller, or `{companyId}` alone for what the server does by itself.
 *
 * A company's changes run one at a time, across every server process, so `work` can read, decide
 * and write with no race. It gets `{tx, companyId, actor, now, hooks, emit, afterCommit}`. It must
 * use `tx` and never the outer database, which would wait for it for ever on SQLite.
 */
export const createCompanyTx = ({ db, lock, io, now, hooks = {} }) => {
  // Changes wait here, and not on the lock, where one company's would take every connection.
  const inQueue = createQueues(2);
  const run = async (actor, work) => {
    const { companyId } = actor;
    const { effects, emit, afterCommit } = createEffects();
    const result = await db.transaction().execute(async (tx) => {
      await lock(tx, companyId);
      return work({ tx, companyId, actor, now: now(), hooks, emit, afterCommit });
    });
    // A command has no sockets to tell.
    if (io) for (const effect of effects) effect(io);
    return result;
  };
  return (actor, work) => inQueue(actor.companyId, () => run(actor, work));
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
