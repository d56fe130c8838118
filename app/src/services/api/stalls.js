const PATIENCE_MS = { least: 10_000, most: 25_000 };
const HUNG_MS = 2000;
const TRIPS_OF_PATIENCE = 3;
const STALLS_BEFORE_FULL_PATIENCE = 2;
// The phone's own limit covers a whole call, so it is only for when no JavaScript runs to watch it.
const NATIVE_TIMEOUT_MS = { read: 5 * 60_000, write: 60_000 };

/**
 * Wraps `send` so that a call is given up only when nothing has moved for a while, however long
 * it takes in all. It keeps no timer: a locked Android runs none, so each tick and run checks.
 */
export const watchForStalls = (send, now) => {
  const calls = new Set();
  let tripMs = 0;
  let stalls = 0;
  let heardAt = 0;

  const idleMs = (call) => Math.abs(now() - call.movedAt);

  // Calls that keep stalling may be on a link that is slower than any that has answered yet.
  const patienceMs = ({ isProbe }) =>
    stalls >= STALLS_BEFORE_FULL_PATIENCE && !isProbe
      ? PATIENCE_MS.most
      : Math.min(PATIENCE_MS.most, Math.max(PATIENCE_MS.least, TRIPS_OF_PATIENCE * tripMs));

  const abortWhere = (isOver, wasInterrupted) => {
    for (const call of [...calls].filter(isOver)) {
      calls.delete(call);
      stalls += wasInterrupted ? 0 : 1;
      call.wasInterrupted = wasInterrupted;
      call.controller.abort();
    }
  };

  /** A probe is what finds out that the link is back, so it never waits long. */
  const watchedSend = async (line, { isProbe, ...options } = {}) => {
    const startedAt = now();
    const isRead = line.startsWith("GET");
    const call = { isProbe, isRead, movedAt: startedAt, controller: new AbortController() };
    calls.add(call);
    const outcome = await send(line, {
      ...options,
      timeout: isRead ? NATIVE_TIMEOUT_MS.read : NATIVE_TIMEOUT_MS.write,
      signal: call.controller.signal,
      onUploadProgress: () => void (call.movedAt = now()),
      onDownloadProgress: () => {
        call.movedAt = heardAt = now();
        call.firstByteAt ??= heardAt;
      },
    });
    calls.delete(call);
    if (outcome.isAnswered)
      [tripMs, stalls, heardAt] = [(call.firstByteAt ?? now()) - startedAt, 0, now()];
    return { ...outcome, wasInterrupted: call.wasInterrupted };
  };

  return {
    send: watchedSend,
    /** When anything last came from the server. */
    heardAt: () => heardAt,
    abortStalled: () => abortWhere((call) => idleMs(call) >= patienceMs(call), false),
    /** For when the link is seen to be back: what has hung since before will never be answered. */
    abortHung: () =>
      abortWhere((call) => idleMs(call) > Math.max(HUNG_MS, TRIPS_OF_PATIENCE * tripMs), true),
    /** For when nothing may run later to find that a read was lost. */
    abortUnansweredReads: () => abortWhere((call) => call.isRead && !call.firstByteAt, true),
    /** A round trip that was measured some other way. */
    noteTrip: (ms) => void (tripMs = ms),
    /** For when the phone has moved to another network. */
    abortAll: () => abortWhere(() => true, true),
  };
};
