import { serverAnswered, serverSilent } from "../../store/runtime/live.js";

/** One session's calls to the server. `request` is the authorized sender. */
export const createApiClient = ({ request, store, clock }) => {
  const calls = { made: 0, lastAnswered: 0 };
  let syncedAt = store.getState().persisted.clock.syncedAt;

  /** Sends, and notes in the store whether the server is reachable. */
  const call = async (line, options) => {
    const number = (calls.made += 1);
    const outcome = await request(line, options);
    if (outcome.kind !== "later") syncedAt = clock.now();
    if (outcome.isAnswered) {
      calls.lastAnswered = Math.max(calls.lastAnswered, number);
      store.dispatch(serverAnswered(clock.now()));
    } else if (number > calls.lastAnswered && !options?.signal?.aborted) {
      store.dispatch(serverSilent());
    }
    return outcome;
  };

  return {
    call,
    /** A call whose silence says nothing about the link, because it has a deadline of its own. */
    request,
    syncedAt: () => syncedAt,
    /** Asks the time before sending what was timed in doubt. Resolves to false with no answer. */
    checkTimeOf: async ({ doubt }, signal) =>
      !clock.isInDoubt(doubt) || (await call("GET /health", { signal })).isAnswered,
  };
};
